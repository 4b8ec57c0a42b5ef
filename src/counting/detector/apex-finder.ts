import type { BodySample } from './body-sample'

/** A rise of the trunk from `trough` to `apex`. */
export interface Rise {
  trough: BodySample
  apex: BodySample
}

export interface ApexFinderState {
  /** The rise in progress. */
  rise: Rise
}

/** In torso lengths. Landmark jitter is smaller than this. */
const MIN_HYSTERESIS = 0.025
/** A wobble smaller than this fraction of a jump is part of that jump. */
const HYSTERESIS_FRACTION = 0.2
/** In torso lengths. Caps the fall that confirms an apex, so that a high jump is reported as early as a low one. */
const MAX_CONFIRMING_FALL = 0.1
/** A trunk that has not begun to fall by then is standing, not in flight. */
const APEX_TIMEOUT_MS = 450

function isApexConfirmed({ trough, apex }: Rise, sample: BodySample, typicalRise: number): boolean {
  'worklet'
  const rise = (apex.trunkHeight - trough.trunkHeight) / sample.bodyScale
  const fall = (apex.trunkHeight - sample.trunkHeight) / sample.bodyScale
  const hysteresis = Math.max(MIN_HYSTERESIS, HYSTERESIS_FRACTION * typicalRise)
  return rise >= hysteresis && fall >= Math.max(hysteresis, Math.min(MAX_CONFIRMING_FALL, HYSTERESIS_FRACTION * rise))
}

/**
 * Finds the local maxima of the trunk's height, with hysteresis. Returns a rise once the trunk has fallen from its apex.
 * `typicalRise` is the rise of the current run's jumps in torso lengths, or 0 outside a run.
 */
export function stepApexFinder(state: ApexFinderState, sample: BodySample, typicalRise: number): Rise | null {
  'worklet'
  const { rise } = state
  if (isApexConfirmed(rise, sample, typicalRise)) {
    state.rise = { trough: sample, apex: sample }
    return rise
  }
  if (sample.trunkHeight < rise.trough.trunkHeight || sample.timestampMs - rise.apex.timestampMs > APEX_TIMEOUT_MS)
    state.rise = { trough: sample, apex: sample }
  else if (sample.trunkHeight > rise.apex.trunkHeight)
    rise.apex = sample
  return null
}
