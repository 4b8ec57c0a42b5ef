import { computeRoiOffset, computeSideRatio } from './roi-follower'

import type { Roi } from './pose-crop'

/**
 * Where the tracked person last stayed. The model follows whoever is most prominent, so a bystander
 * can carry the ROI away; probing the anchor finds the person who was left behind.
 */
export interface TrackingAnchor {
  roi: Roi | null
  /** Where and since when the tracked person has been stationary. */
  dwell: { roi: Roi, sinceMs: number } | null
  lastProbeMs: number
}

/** In ROI sides. A person is about 0.2 sides wide. */
const MAX_DWELL_OFFSET = 0.12
const MAX_MATCH_OFFSET = 0.2
const MAX_MATCH_SIDE_RATIO = 1.25
const MIN_DWELL_MS = 1000
/** A probe takes the frame's only model run, so probes are spaced. */
const PROBE_INTERVAL_MS = 200

export function createTrackingAnchor(): TrackingAnchor {
  'worklet'
  return { roi: null, dwell: null, lastProbeMs: -Infinity }
}

export function matchesAnchor(anchor: TrackingAnchor, roi: Roi): boolean {
  'worklet'
  return anchor.roi !== null
    && computeRoiOffset(roi, anchor.roi) <= MAX_MATCH_OFFSET
    && computeSideRatio(roi, anchor.roi) <= MAX_MATCH_SIDE_RATIO
}

/** Moves the anchor to the tracked person once they have been stationary for `MIN_DWELL_MS`. */
export function updateAnchor(anchor: TrackingAnchor, trackedRoi: Roi, timestampMs: number): void {
  'worklet'
  if (anchor.dwell === null || computeRoiOffset(trackedRoi, anchor.dwell.roi) > MAX_DWELL_OFFSET)
    anchor.dwell = { roi: trackedRoi, sinceMs: timestampMs }
  else if (timestampMs - anchor.dwell.sinceMs >= MIN_DWELL_MS)
    anchor.roi = { ...trackedRoi, centerX: anchor.dwell.roi.centerX }
}

/** The anchor's ROI when the tracked person has left it sideways and a probe is due, otherwise `null`. */
export function takeAnchorProbeRoi(anchor: TrackingAnchor, trackedRoi: Roi, timestampMs: number): Roi | null {
  'worklet'
  if (anchor.roi === null || timestampMs - anchor.lastProbeMs < PROBE_INTERVAL_MS)
    return null
  if (Math.abs(trackedRoi.centerX - anchor.roi.centerX) <= MAX_MATCH_OFFSET * anchor.roi.side)
    return null
  anchor.lastProbeMs = timestampMs
  return anchor.roi
}
