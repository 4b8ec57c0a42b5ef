// targets/watch/MotionDetector.swift is the same algorithm. Change the two together.
import type { JumpEvent } from './jump-event'

/** Vertical acceleration, gravity included. */
export const PEAK_THRESHOLD_G = 1.8
export const MIN_PEAK_INTERVAL_MS = 180

export interface Vector3 {
  x: number
  y: number
  z: number
}

/** Core Motion's device motion: both vectors are in g, in the sensor's own axes. */
export interface MotionSample {
  timestampMs: number
  gravity: Vector3
  userAcceleration: Vector3
}

export interface MotionDetector {
  /** The highest sample since the signal rose above the threshold, or `null` while it is below. */
  peak: { timeMs: number, accelerationG: number } | null
  previousSampleMs: number
  previousJumpMs: number
}

export function createMotionDetector(): MotionDetector {
  return { peak: null, previousSampleMs: -Infinity, previousJumpMs: -Infinity }
}

/** 1 at rest and 0 in flight, however the sensor is tilted. */
export function computeVerticalAccelerationG({ gravity, userAcceleration }: MotionSample): number {
  return 1 + userAcceleration.x * gravity.x + userAcceleration.y * gravity.y + userAcceleration.z * gravity.z
}

function closePeak(detector: MotionDetector): JumpEvent | null {
  const { peak } = detector
  detector.peak = null
  if (peak === null || peak.timeMs - detector.previousJumpMs < MIN_PEAK_INTERVAL_MS)
    return null
  detector.previousJumpMs = peak.timeMs
  return { t: peak.timeMs, confidence: 1 }
}

/** Changes `detector` in place. A peak is reported once the signal has fallen below the threshold, or after a gap in the samples. */
export function stepMotionDetector(detector: MotionDetector, sample: MotionSample): JumpEvent | null {
  const accelerationG = computeVerticalAccelerationG(sample)
  const isAboveThreshold = accelerationG > PEAK_THRESHOLD_G
  const isAfterGap = sample.timestampMs - detector.previousSampleMs >= MIN_PEAK_INTERVAL_MS
  const jump = isAfterGap || !isAboveThreshold ? closePeak(detector) : null
  if (isAboveThreshold && accelerationG > (detector.peak?.accelerationG ?? 0))
    detector.peak = { timeMs: sample.timestampMs, accelerationG }
  detector.previousSampleMs = sample.timestampMs
  return jump
}
