import { LANDMARK_INDEX, MIN_POSE_PRESENCE } from './pose-frame'

import type { DetectedJump } from './jump-event'
import type { PoseFrame } from './pose-frame'

export type CameraDetectorMode = 'workout' | 'game'

interface HeightSample {
  timestampMs: number
  hipHeight: number
  footHeight: number
}

/** Plain data, mutated by `stepCameraDetector`. */
export interface CameraDetectorState {
  mode: CameraDetectorMode
  trough: HeightSample | null
  apex: HeightSample | null
}

const MIN_LIFT = 0.03
const MAX_JUMP_MS = 900

export function createCameraDetector(mode: CameraDetectorMode): CameraDetectorState {
  'worklet'
  return { mode, trough: null, apex: null }
}

function stepHeights(state: CameraDetectorState, sample: HeightSample): DetectedJump[] {
  'worklet'
  const { trough, apex } = state
  if (!trough || !apex || sample.hipHeight < trough.hipHeight || sample.timestampMs - trough.timestampMs > 2 * MAX_JUMP_MS) {
    state.trough = state.apex = sample
    return []
  }
  if (sample.hipHeight > apex.hipHeight)
    state.apex = sample
  const lift = apex.hipHeight - trough.hipHeight
  if (lift < MIN_LIFT / 2 || apex.hipHeight - sample.hipHeight < lift / 3)
    return []
  state.trough = state.apex = sample
  return apex.footHeight - trough.footHeight > lift / 5 ? [{ t: apex.timestampMs, confidence: 1 }] : []
}

/** Advances `state` by one frame and returns the jumps that it confirms, oldest first. */
export function stepCameraDetector(state: CameraDetectorState, frame: PoseFrame): DetectedJump[] {
  'worklet'
  const { landmarks, timestampMs } = frame
  if (!landmarks || frame.presence < MIN_POSE_PRESENCE)
    return []
  const hipHeight = -(landmarks[LANDMARK_INDEX.leftHip].y + landmarks[LANDMARK_INDEX.rightHip].y) / 2
  const footHeight = -Math.max(landmarks[LANDMARK_INDEX.leftAnkle].y, landmarks[LANDMARK_INDEX.rightAnkle].y)
  return stepHeights(state, { timestampMs, hipHeight, footHeight })
}
