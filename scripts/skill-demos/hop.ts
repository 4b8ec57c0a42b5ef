import { countLoopFrames } from './choreography'
import { computeSmoothstep, interpolateNumber } from './vector'

import type { Keyframe } from './choreography'

/** Frames between a keyframe and the take-off after it, and between a landing and its keyframe. */
export const HALF_CONTACT_FRAME_COUNT = 6
/** Frames per rope turn at the instant of a keyframe. */
const KEYFRAME_TURN_FRAME_COUNT = 30
/** How far the hips sink below their take-off height. */
export const CONTACT_DEPTH = 0.06

/** One instant between two keyframes. */
export interface Hop {
  previous: Keyframe
  from: Keyframe
  to: Keyframe
  /** Frames since `from`; may be fractional. */
  elapsedFrames: number
}

/** `frameIndex` may lie outside the loop, which repeats in both directions. */
export function findHop(keyframes: Keyframe[], frameIndex: number): Hop {
  const loopFrameCount = countLoopFrames(keyframes)
  let elapsedFrames = (frameIndex % loopFrameCount + loopFrameCount) % loopFrameCount
  let index = 0
  while (elapsedFrames >= keyframes[index].frameCount) {
    elapsedFrames -= keyframes[index].frameCount
    index += 1
  }
  const getKeyframe = (offset: number): Keyframe => keyframes[(index + offset + keyframes.length) % keyframes.length]
  return { previous: getKeyframe(-1), from: getKeyframe(0), to: getKeyframe(1), elapsedFrames }
}

/** Height above the take-off height: a parabola in flight, 0 on the floor. */
export function computeFlightHeight({ from, elapsedFrames }: Hop): number {
  const fraction = (elapsedFrames - HALF_CONTACT_FRAME_COUNT) / (from.frameCount - 2 * HALF_CONTACT_FRAME_COUNT)
  return Math.max(0, 4 * from.hopHeight * fraction * (1 - fraction))
}

/** 1 at a keyframe, falling to 0 at take-off. */
export function computeCompression({ from, elapsedFrames }: Hop): number {
  const framesFromKeyframe = Math.min(elapsedFrames, from.frameCount - elapsedFrames, HALF_CONTACT_FRAME_COUNT)
  return Math.cos(framesFromKeyframe / HALF_CONTACT_FRAME_COUNT * Math.PI / 2)
}

export function computeBodyRise(hop: Hop): number {
  return computeFlightHeight(hop) - CONTACT_DEPTH * computeCompression(hop)
}

/** Radians: 0 is overhead, π/2 in front and π under the feet. */
export function computeRopeAngle({ from, elapsedFrames }: Hop): number {
  const steadyTurnCount = from.frameCount / KEYFRAME_TURN_FRAME_COUNT
  const extraTurnCount = (from.ropeTurnCount - steadyTurnCount) * computeSmoothstep(0, from.frameCount, elapsedFrames)
  return 2 * Math.PI * (elapsedFrames / KEYFRAME_TURN_FRAME_COUNT + extraTurnCount)
}

/** 0 with the arms open, 1 with them crossed. They change over while the rope falls in front of the body. */
export function computeArmCrossing({ previous, from, elapsedFrames }: Hop): number {
  const fraction = computeSmoothstep(0, 0.36 * from.frameCount, elapsedFrames)
  return interpolateNumber(Number(previous.isCrossed), Number(from.isCrossed), fraction)
}
