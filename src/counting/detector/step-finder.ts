import type { BodySample } from './body-sample'

export interface StepFinderState {
  /** 1 while the left foot is the raised one, -1 for the right, 0 before either. */
  raisedSide: number
  /** When the feet last passed each other. */
  crossingMs: number
  /** Times of the latest consecutive steps at a running cadence. */
  stepTimesMs: number[]
}

/** In torso lengths: how far one foot must rise above the other. */
const MIN_FOOT_SEPARATION = 0.2
/** 400 steps a minute. Anything faster is the model exchanging left and right. */
const MIN_STEP_INTERVAL_MS = 150
/** 158 steps a minute. Walking and marching, which keep a foot planted, are slower. */
const MAX_STEP_INTERVAL_MS = 380
const MIN_STEP_COUNT = 4

export function createStepFinder(): StepFinderState {
  'worklet'
  return { raisedSide: 0, crossingMs: 0, stepTimesMs: [] }
}

function recordStep(state: StepFinderState): void {
  'worklet'
  const { stepTimesMs, crossingMs } = state
  const intervalMs = stepTimesMs.length > 0 ? crossingMs - stepTimesMs[stepTimesMs.length - 1] : Infinity
  const isRunningCadence = intervalMs >= MIN_STEP_INTERVAL_MS && intervalMs <= MAX_STEP_INTERVAL_MS
  state.stepTimesMs = isRunningCadence ? [...stepTimesMs, crossingMs].slice(-MIN_STEP_COUNT) : [crossingMs]
}

/**
 * Finds fast alternate-foot steps, in which the trunk hardly moves. The feet pass each other once per step, in flight.
 * At each step of a long enough series, returns the times of its latest steps, including some returned before.
 */
export function findRunningSteps(state: StepFinderState, previous: BodySample, sample: BodySample): number[] {
  'worklet'
  const separation = (sample.leftFootHeight - sample.rightFootHeight) / sample.bodyScale
  if (separation * (previous.leftFootHeight - previous.rightFootHeight) <= 0)
    state.crossingMs = (previous.timestampMs + sample.timestampMs) / 2
  if (sample.visibleFootCount === 0 || Math.abs(separation) < MIN_FOOT_SEPARATION || Math.sign(separation) === state.raisedSide)
    return []
  state.raisedSide = Math.sign(separation)
  recordStep(state)
  return state.stepTimesMs.length >= MIN_STEP_COUNT ? state.stepTimesMs : []
}
