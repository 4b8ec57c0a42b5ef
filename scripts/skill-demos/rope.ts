import { computeArmCrossing, computeRopeAngle, findHop } from './hop'
import { computeSkeleton } from './skeleton'
import { addVectors, createFractions, interpolateVector } from './vector'

import type { Keyframe } from './choreography'
import type { Vector } from './vector'

export const ROPE_RADIUS = 0.0075
const LOOP_RADIUS = 1.03
/** Gravity shortens the loop overhead and lengthens it underfoot. */
const LOOP_SAG = 0.08
const CROSSED_EXTRA_RADIUS = 0.06
/** How far the loop bows outside the handles. */
const LOOP_BULGE = 0.12
/** Air drag holds the middle of the rope this far behind its ends. */
const DRAG_ANGLE = 0.45
const CROSSING_DELAY_FRAMES = 3
const FLOOR_BEND_HEIGHT = 0.025
const SEGMENT_COUNT = 140

/** Points along the rope, from the left handle to the right. */
export function computeRopePoints(keyframes: Keyframe[], frameIndex: number): Vector[] {
  const [leftArm, rightArm] = computeSkeleton(keyframes, frameIndex).arms
  const hop = findHop(keyframes, frameIndex)
  const crossing = computeArmCrossing(hop)
  const loopRadius = LOOP_RADIUS + CROSSED_EXTRA_RADIUS * crossing - LOOP_SAG * Math.cos(computeRopeAngle(hop))

  return createFractions(SEGMENT_COUNT).map((fraction) => {
    const reach = Math.sin(Math.PI * fraction)
    const across = Math.cos(Math.PI * fraction)
    const angle = computeRopeAngle(hop) + DRAG_ANGLE * (1 - reach)
    // The far end of the loop changes sides after the hands do, which makes the visible cross.
    const delayedCrossing = computeArmCrossing(findHop(keyframes, frameIndex - CROSSING_DELAY_FRAMES * reach))
    const bulge = LOOP_BULGE * Math.sqrt(reach) * (1 - 2 * delayedCrossing) + 0.7 * (crossing - delayedCrossing)
    const [x, y, z] = addVectors(
      interpolateVector(rightArm.handleTip, leftArm.handleTip, (1 + across) / 2),
      [across * bulge, loopRadius * reach * Math.cos(angle), loopRadius * reach * Math.sin(angle)],
    )
    // A softplus in place of max(y, 0) lays the rope on the floor without a kink.
    return [x, ROPE_RADIUS + FLOOR_BEND_HEIGHT * Math.log1p(Math.exp(y / FLOOR_BEND_HEIGHT)), z]
  })
}
