import type { Roi } from './pose-crop'
import type { PoseEstimate } from './pose-decoder'

/**
 * The first person found may be an onlooker who was there before the player. So until the tracked
 * person has jumped, the tracker yields to someone at least as large who stands in the centre.
 */
export interface CenterProbe {
  roi: Roi
  isEnabled: boolean
  lastProbeMs: number
  matchCount: number
}

/** In sides of the central ROI. */
const MIN_TRACKED_OFFSET = 0.28
const MAX_MATCH_OFFSET = 0.1
const MIN_MATCH_PRESENCE = 0.95
const MIN_MATCH_SIDE_RATIO = 0.9
/** Someone walking through the centre is not there for two probes in a row. */
const REQUIRED_MATCH_COUNT = 2
const PROBE_INTERVAL_MS = 700

export function createCenterProbe(roi: Roi): CenterProbe {
  'worklet'
  return { roi, isEnabled: true, lastProbeMs: -Infinity, matchCount: 0 }
}

/** The central ROI when the tracked person is outside it and a probe is due, otherwise `null`. */
export function takeCenterProbeRoi(probe: CenterProbe, trackedRoi: Roi, timestampMs: number): Roi | null {
  'worklet'
  const isOffCenter = Math.abs(trackedRoi.centerX - probe.roi.centerX) > MIN_TRACKED_OFFSET * probe.roi.side
  if (!probe.isEnabled || !isOffCenter || timestampMs - probe.lastProbeMs < PROBE_INTERVAL_MS)
    return null
  probe.lastProbeMs = timestampMs
  return probe.roi
}

/** Records a probe's result. Returns whether the tracker should move to the person in `estimate`. */
export function recordCenterProbe(probe: CenterProbe, estimate: PoseEstimate, trackedRoi: Roi): boolean {
  'worklet'
  const isMatch = estimate.presence >= MIN_MATCH_PRESENCE
    && estimate.isStanding
    && Math.abs(estimate.roi.centerX - probe.roi.centerX) <= MAX_MATCH_OFFSET * probe.roi.side
    && estimate.roi.side >= MIN_MATCH_SIDE_RATIO * trackedRoi.side
  probe.matchCount = isMatch ? probe.matchCount + 1 : 0
  return probe.matchCount >= REQUIRED_MATCH_COUNT
}
