import { computeArmCrossing, computeBodyRise, computeCompression, computeFlightHeight, computeRopeAngle, CONTACT_DEPTH, findHop, HALF_CONTACT_FRAME_COUNT } from './hop'
import { addVectors, computeDistance, computeSmoothstep, convertToRadians, interpolateNumber, interpolateVector, normaliseVector, orthogonaliseVector, scaleVector, subtractVectors } from './vector'

import type { Keyframe } from './choreography'
import type { Hop } from './hop'
import type { Vector } from './vector'

export const THIGH_LENGTH = 0.43
export const SHIN_LENGTH = 0.425
export const UPPER_ARM_LENGTH = 0.29
/** From the elbow to the centre of the fist. */
export const FOREARM_LENGTH = 0.305
export const HEEL_LENGTH = 0.185
export const TOE_LENGTH = 0.08
const TAKE_OFF_HIP_HEIGHT = 0.968
const TAKE_OFF_PITCH_DEG = 18
const MAX_TOE_BEND_DEG = 34
const TOE_OUT_SLOPE = 0.12
const HANDLE_LENGTH = 0.12

/** 1 is the figure's left, -1 its right. */
export type Side = 1 | -1

export interface Foot {
  side: Side
  /** On the sole. */
  ball: Vector
  pitchDeg: number
  clearance: number
}

export interface Limb {
  root: Vector
  joint: Vector
  end: Vector
}

export interface Skeleton {
  pelvis: Vector
  /** Horizontal displacement of the spine per metre of height. */
  lean: Vector
  legs: (Limb & { foot: Foot })[]
  arms: (Limb & { side: Side, handleTip: Vector })[]
  /** The body's rise a few frames earlier, which the hair follows. */
  delayedRise: number
}

/** Two-bone inverse kinematics: the middle joint bends toward `pole`. */
function solveLimb(root: Vector, end: Vector, [rootLength, endLength]: [number, number], pole: Vector): Limb {
  const distance = computeDistance(root, end)
  const axis = normaliseVector(subtractVectors(end, root))
  const axialOffset = (rootLength ** 2 - endLength ** 2 + distance ** 2) / (2 * distance)
  const radialOffset = Math.sqrt(Math.max(0, rootLength ** 2 - axialOffset ** 2))
  return { root, joint: addVectors(root, scaleVector(axis, axialOffset), scaleVector(orthogonaliseVector(pole, axis), radialOffset)), end }
}

/** The point `forward` of the ball along the sole and `up` from it. The toes bend to stay on the floor. */
export function locateOnFoot({ ball, pitchDeg, side }: Foot, forward: number, up: number): Vector {
  const toeBendDeg = Math.min(Math.max(pitchDeg, 0), MAX_TOE_BEND_DEG)
  const pitch = convertToRadians(pitchDeg - toeBendDeg * computeSmoothstep(-0.03, 0.02, forward))
  const z = forward * Math.cos(pitch) + up * Math.sin(pitch)
  return addVectors(ball, [side * TOE_OUT_SLOPE * z, up * Math.cos(pitch) - forward * Math.sin(pitch), z])
}

export function locateOnSpine({ pelvis, lean }: Pick<Skeleton, 'pelvis' | 'lean'>, offset: Vector): Vector {
  return addVectors(pelvis, offset, scaleVector(lean, offset[1]))
}

function computeFoot(hop: Hop, side: Side): Foot {
  const [from, to] = [hop.from, hop.to].map(keyframe => side === 1 ? keyframe.left : keyframe.right)
  // A foot that bears weight moves only between take-off and landing, so it never slides.
  const startFrame = from.bearsWeight ? HALF_CONTACT_FRAME_COUNT : 0
  const endFrame = hop.from.frameCount - (to.bearsWeight ? HALF_CONTACT_FRAME_COUNT : 0)
  const fraction = computeSmoothstep(startFrame, endFrame, hop.elapsedFrames)
  const keyPitchDeg = interpolateNumber(from.pitchDeg, to.pitchDeg, fraction)
  const flatFootWeight = 1 - computeSmoothstep(15, 40, Math.abs(keyPitchDeg))
  const pitchDeg = keyPitchDeg + TAKE_OFF_PITCH_DEG * flatFootWeight * (1 - computeCompression(hop))
  const freeFootRise = interpolateNumber(Number(!from.bearsWeight), Number(!to.bearsWeight), fraction) * CONTACT_DEPTH * (1 - computeCompression(hop))
  const clearance = interpolateNumber(from.clearance, to.clearance, fraction) + freeFootRise + computeFlightHeight(hop)

  const footAtOrigin: Foot = { side, ball: [0, 0, 0], pitchDeg, clearance }
  const lowestY = Math.min(0, locateOnFoot(footAtOrigin, -HEEL_LENGTH, 0)[1], locateOnFoot(footAtOrigin, TOE_LENGTH, 0)[1])
  const ball: Vector = [side * interpolateNumber(from.outward, to.outward, fraction), clearance - lowestY, interpolateNumber(from.forward, to.forward, fraction)]
  return { ...footAtOrigin, ball }
}

function computeLeg(hop: Hop, pelvis: Vector, side: Side): Skeleton['legs'][number] {
  const foot = computeFoot(hop, side)
  const hip = addVectors(pelvis, [side * 0.082, 0, 0])
  return { ...solveLimb(hip, locateOnFoot(foot, -0.125, 0.085), [THIGH_LENGTH, SHIN_LENGTH], [side * 0.04, 0.3, 1]), foot }
}

function computeArm(hop: Hop, spine: Pick<Skeleton, 'pelvis' | 'lean'>, side: Side): Skeleton['arms'][number] {
  const crossing = computeArmCrossing(hop)
  // The hands lead the rope around a small circle.
  const handAngle = computeRopeAngle(hop) + 0.7
  const radial: Vector = [0, Math.cos(handAngle), Math.sin(handAngle)]
  const shoulder = locateOnSpine(spine, interpolateVector([side * 0.158, 0.428, -0.005], [side * 0.145, 0.422, 0.04], crossing))
  const handOffset = interpolateVector([side * 0.35, 0.02, 0.17], [side * -0.19, 0.1 + side * 0.025, 0.2 + side * 0.025], crossing)
  const forwardArc: Vector = [0, 0.05, 0.1 + side * 0.03]
  const hand = addVectors(locateOnSpine(spine, handOffset), scaleVector(radial, 0.022), scaleVector(forwardArc, Math.sin(Math.PI * crossing)))
  const elbowPole = interpolateVector([side * -0.05, -0.3, -1], [side * 0.8, -0.6, 0.75], crossing)
  const handleDirection = normaliseVector(addVectors([side * (1 - 2 * crossing), 0, 0.2], scaleVector(radial, 0.4)))
  return {
    ...solveLimb(shoulder, hand, [UPPER_ARM_LENGTH, FOREARM_LENGTH], elbowPole),
    side,
    handleTip: addVectors(hand, scaleVector(handleDirection, HANDLE_LENGTH)),
  }
}

export function computeSkeleton(keyframes: Keyframe[], frameIndex: number): Skeleton {
  const hop = findHop(keyframes, frameIndex)
  const [fromPelvis, toPelvis] = [hop.from, hop.to].map((key): Vector => [key.hipX, TAKE_OFF_HIP_HEIGHT - key.hipDrop, key.hipZ])
  const fraction = computeSmoothstep(0, hop.from.frameCount, hop.elapsedFrames)
  const pelvis = addVectors(interpolateVector(fromPelvis, toPelvis, fraction), [0, computeBodyRise(hop), -0.015 * computeCompression(hop)])
  // The chest counterbalances the hips and stays near the centre.
  const lean: Vector = [-0.7 * pelvis[0], 0, 0.05 - 0.7 * pelvis[2] + 0.08 * computeArmCrossing(hop)]
  const sides: Side[] = [1, -1]
  return {
    pelvis,
    lean,
    legs: sides.map(side => computeLeg(hop, pelvis, side)),
    arms: sides.map(side => computeArm(hop, { pelvis, lean }, side)),
    delayedRise: computeBodyRise(findHop(keyframes, frameIndex - 6)) - computeBodyRise(hop),
  }
}
