import type { Roi } from './pose-crop'

/** An ROI that followed every frame would move with the jumper and damp the measured lift. */
const MAX_CENTER_DRIFT = 0.12
const MAX_SIDE_RATIO = 1.2
/** Averages the height and size over about one jump, so that the jump itself never moves the ROI. */
const SMOOTHING_TIME_MS = 300

/** Distance between the centres of `roi` and `reference`, in sides of `reference`. */
export function computeRoiOffset(roi: Roi, reference: Roi): number {
  'worklet'
  return Math.hypot(roi.centerX - reference.centerX, roi.centerY - reference.centerY) / reference.side
}

/** The larger side divided by the smaller. */
export function computeSideRatio(roi: Roi, reference: Roi): number {
  'worklet'
  return Math.max(roi.side / reference.side, reference.side / roi.side)
}

/** Moves `smoothed` towards `observed`. Jumps are vertical, so `centerX` needs no smoothing. */
export function smoothRoi(smoothed: Roi, observed: Roi, elapsedMs: number): Roi {
  'worklet'
  const weight = 1 - Math.exp(-Math.max(elapsedMs, 0) / SMOOTHING_TIME_MS)
  return {
    centerX: observed.centerX,
    centerY: smoothed.centerY + (observed.centerY - smoothed.centerY) * weight,
    side: smoothed.side + (observed.side - smoothed.side) * weight,
  }
}

/** Keeps `current` until `target` has drifted or changed size beyond the hysteresis limits. */
export function followRoi(current: Roi, target: Roi): Roi {
  'worklet'
  const isWithinLimits = computeRoiOffset(target, current) <= MAX_CENTER_DRIFT && computeSideRatio(target, current) <= MAX_SIDE_RATIO
  return isWithinLimits ? current : target
}
