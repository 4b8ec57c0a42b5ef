import { computeSideRatio } from './roi-follower'

import type { Roi } from './pose-crop'
import type { PoseFrame } from './pose-frame'

interface Sighting {
  roi: Roi
  timestampMs: number
}

/**
 * Withholds poses after the body has changed faster than a person can move. While a bystander overlaps
 * the player the model reports the bystander, whose other hip height would read as a lift.
 */
export interface ContinuityFilter {
  lastAccepted: Sighting
  lastSeen: Sighting
  withheldPoses: PoseFrame[]
}

/** In ROI sides: landmark noise, and 2 m/s of sideways movement. */
const MAX_NOISE_OFFSET = 0.03
const MAX_SPEED_PER_MS = 0.0009
const MAX_SIDE_RATIO = 1.15
/** A passer-by is gone by then. A body that stays is the player, after a camera knock or a scene cut. */
const MAX_WITHHOLD_MS = 400

export function createContinuityFilter(roi: Roi, timestampMs: number): ContinuityFilter {
  'worklet'
  return { lastAccepted: { roi, timestampMs }, lastSeen: { roi, timestampMs }, withheldPoses: [] }
}

function isContinuous(previous: Sighting, next: Sighting): boolean {
  'worklet'
  const maxOffset = MAX_NOISE_OFFSET + MAX_SPEED_PER_MS * (next.timestampMs - previous.timestampMs)
  return Math.abs(next.roi.centerX - previous.roi.centerX) <= maxOffset * previous.roi.side
    && computeSideRatio(next.roi, previous.roi) <= MAX_SIDE_RATIO
}

/** Returns the poses that belong to the player, oldest first: `pose`, none, or all that were withheld. */
export function filterPose(filter: ContinuityFilter, pose: PoseFrame, roi: Roi): PoseFrame[] {
  'worklet'
  const sighting = { roi, timestampMs: pose.timestampMs }
  const isOtherBodyStill = filter.withheldPoses.length > 0 && isContinuous(filter.lastSeen, sighting)
  const isPlayer = !isOtherBodyStill && isContinuous(filter.lastAccepted, sighting)
  filter.lastSeen = sighting
  filter.withheldPoses.push(pose)
  if (!isPlayer && pose.timestampMs - filter.withheldPoses[0].timestampMs < MAX_WITHHOLD_MS)
    return []

  const poses = isPlayer ? [pose] : filter.withheldPoses
  filter.lastAccepted = sighting
  filter.withheldPoses = []
  return poses
}
