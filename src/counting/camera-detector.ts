import { stepApexFinder } from './detector/apex-finder'
import { measureBody, smoothBodyScale } from './detector/body-sample'
import { addHop, countRunHops, createJumpRun, deferHop, isRunActive } from './detector/jump-run'
import { APEX_HALF_WINDOW_MS, measureLift } from './detector/lift-measurement'
import { areFeetVisible, isHop, isMarginalHop, isSingleJump } from './detector/lift-rules'
import { createStepFinder, findRunningSteps } from './detector/step-finder'

import type { ApexFinderState, Rise } from './detector/apex-finder'
import type { BodySample } from './detector/body-sample'
import type { JumpRunState } from './detector/jump-run'
import type { StepFinderState } from './detector/step-finder'
import type { JumpEvent } from './jump-event'
import type { PoseFrame } from './pose-frame'

/** `game` also counts a single low hop, so that no input is lost or late. */
export type CameraDetectorMode = 'workout' | 'game'

/** An unbroken series of samples of one person. */
interface Track {
  /** The last `HISTORY_MS` of samples, oldest first. */
  history: BodySample[]
  apexFinder: ApexFinderState
  stepFinder: StepFinderState
  /** Rises whose apex is too recent to be measured. */
  unmeasuredRises: Rise[]
}

/** Plain data, mutated by `stepCameraDetector`. The rules are described in docs/counting.md. */
export interface CameraDetectorState {
  mode: CameraDetectorMode
  track: Track | null
  /** Outlives a track, so that a run continues after a short loss of tracking. */
  run: JumpRunState
}

const HISTORY_MS = 1400
/** Closer frames are ignored, which also bounds the history's length. */
const MIN_FRAME_INTERVAL_MS = 4
const MAX_FRAME_INTERVAL_MS = 180
/** In torso lengths. No body moves this far between two frames, so the tracker has moved to something else. */
const MAX_FRAME_DISPLACEMENT = 0.7

export function createCameraDetector(mode: CameraDetectorMode): CameraDetectorState {
  'worklet'
  return { mode, track: null, run: createJumpRun() }
}

function createTrack(sample: BodySample): Track {
  'worklet'
  return { history: [sample], apexFinder: { rise: { trough: sample, apex: sample } }, stepFinder: createStepFinder(), unmeasuredRises: [] }
}

function isContinuous(previous: BodySample, sample: BodySample): boolean {
  'worklet'
  const displacement = Math.abs(sample.trunkHeight - previous.trunkHeight) / Math.max(previous.bodyScale, sample.bodyScale)
  return sample.timestampMs - previous.timestampMs <= MAX_FRAME_INTERVAL_MS && displacement <= MAX_FRAME_DISPLACEMENT
}

function detectTrunkJumps({ run, mode }: CameraDetectorState, track: Track, sample: BodySample): JumpEvent[] {
  'worklet'
  const rise = stepApexFinder(track.apexFinder, sample, isRunActive(run, sample.timestampMs) ? run.trunkRise : 0)
  if (rise)
    track.unmeasuredRises.push(rise)
  const jumps: JumpEvent[] = []
  while (track.unmeasuredRises.length > 0 && sample.timestampMs - track.unmeasuredRises[0].apex.timestampMs >= APEX_HALF_WINDOW_MS) {
    const lift = measureLift(track.history, track.unmeasuredRises.shift()!)
    if (isHop(lift, isRunActive(run, lift.timestampMs)))
      jumps.push(...addHop(run, lift, { isSingleJump: isSingleJump(lift, mode === 'game'), areFeetVisible: areFeetVisible(lift) }))
    else if (isMarginalHop(lift))
      deferHop(run, lift)
  }
  return jumps
}

function detectRunningSteps(run: JumpRunState, track: Track, previous: BodySample, sample: BodySample): JumpEvent[] {
  'worklet'
  const steps = findRunningSteps(track.stepFinder, previous, sample).map(timestampMs => ({ timestampMs, trunkRise: 0, acceleration: 0 }))
  return steps.length > 0 ? countRunHops(run, steps) : []
}

/**
 * Advances `state` by one frame and returns the jumps that the frame confirms, oldest first.
 * A frame without a usable pose, or whose timestamp does not advance, is ignored.
 */
export function stepCameraDetector(state: CameraDetectorState, frame: PoseFrame): JumpEvent[] {
  'worklet'
  const { track } = state
  const previous = track?.history[track.history.length - 1]
  const sample = measureBody(frame)
  if (!sample || (previous && sample.timestampMs - previous.timestampMs < MIN_FRAME_INTERVAL_MS))
    return []
  if (!track || !previous || !isContinuous(previous, sample)) {
    state.run.untrackedMs += previous ? sample.timestampMs - previous.timestampMs : 0
    state.track = createTrack(sample)
    return []
  }
  sample.bodyScale = smoothBodyScale(previous, sample)
  track.history.push(sample)
  while (track.history[0].timestampMs < sample.timestampMs - HISTORY_MS)
    track.history.shift()
  return [...detectTrunkJumps(state, track, sample), ...detectRunningSteps(state.run, track, previous, sample)]
}
