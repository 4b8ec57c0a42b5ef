import { ROPE_RADIUS } from './rope'
import { HEEL_LENGTH, locateOnFoot, locateOnSpine, TOE_LENGTH } from './skeleton'
import { createEllipsoid, createSphere, createTube, sampleProfile } from './surface'
import { addVectors, createFractions, interpolateNumber, interpolateVector, subtractVectors } from './vector'

import type { Foot, Limb, Skeleton } from './skeleton'
import type { Profile, Ring, Surface } from './surface'
import type { Vector } from './vector'

const COLOURS = {
  skin: '#DFA074',
  hair: '#3A2119',
  lips: '#A8453C',
  shirt: '#FF7A1A',
  shorts: '#1B1E2B',
  white: '#FFFFFF',
  rope: '#FEF08A',
}

/** `[fraction of the limb, radius]`; the middle joint is at 0.5. */
const LEG_PROFILE: Profile = [[0, 0.082], [0.12, 0.084], [0.3, 0.07], [0.47, 0.051], [0.55, 0.049], [0.66, 0.055], [0.82, 0.039], [0.94, 0.03], [1, 0.031]]
const ARM_PROFILE: Profile = [[0, 0.047], [0.14, 0.046], [0.3, 0.041], [0.48, 0.032], [0.62, 0.035], [0.88, 0.022], [1, 0.028]]
const PONYTAIL_PROFILE: Profile = [[0, 0.018], [0.12, 0.022], [0.38, 0.04], [0.7, 0.03], [1, 0.003]]

/** `[height above the hip joints, half width, half depth, forward offset]` */
const SHORTS_PROFILE: Profile = [[-0.09, 0.03, 0.04, 0], [-0.05, 0.125, 0.082, -0.02], [0.01, 0.168, 0.1, -0.016], [0.08, 0.152, 0.099, -0.006], [0.14, 0.125, 0.08, 0]]
const SHIRT_PROFILE: Profile = [[0.09, 0.155, 0.104, -0.005], [0.19, 0.127, 0.088, 0.002], [0.28, 0.138, 0.1, 0.008], [0.35, 0.15, 0.114, 0.014], [0.42, 0.17, 0.094, 0.002], [0.468, 0.178, 0.07, -0.005], [0.497, 0.115, 0.06, -0.006], [0.52, 0.05, 0.05, -0.004]]
const NECK_PROFILE: Profile = [[0.49, 0.05, 0.05, -0.002], [0.52, 0.045, 0.046, -0.002], [0.55, 0.04, 0.043, 0], [0.62, 0.04, 0.044, 0.004]]
const HEAD_PROFILE: Profile = [[0.556, 0.006, 0.006, 0.062], [0.566, 0.032, 0.036, 0.052], [0.6, 0.062, 0.074, 0.028], [0.65, 0.077, 0.092, 0.015], [0.7, 0.08, 0.095, 0.012], [0.75, 0.062, 0.074, 0.008]]
const HEADBAND_PROFILE: Profile = [[0.71, 0.091, 0.108, 0.002], [0.722, 0.091, 0.108, 0.002], [0.734, 0.089, 0.105, 0.002]]

/** `[distance forward of the ball, half width, half height, height of the centre]` */
const SHOE_PROFILE: Profile = [[-HEEL_LENGTH, 0.004, 0.012, 0.04], [-0.168, 0.03, 0.042, 0.048], [-0.12, 0.039, 0.048, 0.052], [-0.07, 0.042, 0.044, 0.047], [0, 0.047, 0.028, 0.031], [0.055, 0.037, 0.021, 0.024], [TOE_LENGTH, 0.006, 0.006, 0.019]]
const SOLE_PROFILE: Profile = [[-HEEL_LENGTH - 0.004, 0.008, 0.008, 0.016], [-0.168, 0.038, 0.017, 0.016], [-0.09, 0.045, 0.016, 0.015], [0, 0.053, 0.013, 0.012], [0.058, 0.041, 0.011, 0.011], [TOE_LENGTH + 0.005, 0.006, 0.006, 0.012]]

/** Half the fraction of a limb over which its middle joint is rounded. */
const JOINT_ROUNDING = 0.08

function locateOnLimb({ root, joint, end }: Limb, fraction: number): Vector {
  const locateOnBones = (position: number): Vector => position < 0.5 ? interpolateVector(root, joint, position * 2) : interpolateVector(joint, end, position * 2 - 1)
  if (Math.abs(fraction - 0.5) >= JOINT_ROUNDING)
    return locateOnBones(fraction)
  const t = (fraction - 0.5 + JOINT_ROUNDING) / (2 * JOINT_ROUNDING)
  return interpolateVector(interpolateVector(locateOnBones(0.5 - JOINT_ROUNDING), joint, t), interpolateVector(joint, locateOnBones(0.5 + JOINT_ROUNDING), t), t)
}

/** Skin, or with a `thickness` clothing, over the part of `limb` from `start` to `end`. */
function createLimbLayer(limb: Limb, profile: Profile, layer: { start: number, end: number, thickness: number, colour: string }): Surface {
  const getPosition = (fraction: number): number => interpolateNumber(layer.start, layer.end, fraction)
  const points = createFractions(Math.ceil(48 * (layer.end - layer.start))).map(fraction => locateOnLimb(limb, getPosition(fraction)))
  return createTube(points, fraction => sampleProfile(profile, getPosition(fraction))[0] + layer.thickness, layer.colour)
}

function loftProfile(profile: Profile, colour: string, createRing: (position: number, values: number[]) => Ring): Surface {
  const rings = createFractions(32).map((fraction) => {
    const position = interpolateNumber(profile[0][0], profile[profile.length - 1][0], fraction)
    return createRing(position, sampleProfile(profile, position))
  })
  return { rings, colour, sideCount: 28 }
}

function loftAlongSpine(skeleton: Skeleton, profile: Profile, colour: string): Surface {
  return loftProfile(profile, colour, (height, [halfWidth, halfDepth, forward]) => (
    { centre: locateOnSpine(skeleton, [0, height, forward]), widthAxis: [halfWidth, 0, 0], depthAxis: [0, 0, halfDepth] }
  ))
}

function loftAlongFoot(foot: Foot, profile: Profile, colour: string): Surface {
  return loftProfile(profile, colour, (forward, [halfWidth, halfHeight, height]) => {
    const centre = locateOnFoot(foot, forward, height)
    return { centre, widthAxis: [halfWidth, 0, 0], depthAxis: subtractVectors(locateOnFoot(foot, forward, height + halfHeight), centre) }
  })
}

function createLeg(leg: Skeleton['legs'][number]): Surface[] {
  return [
    createLimbLayer(leg, LEG_PROFILE, { start: 0.1, end: 1, thickness: 0, colour: COLOURS.skin }),
    createLimbLayer(leg, LEG_PROFILE, { start: 0, end: 0.25, thickness: 0.004, colour: COLOURS.shorts }),
    createLimbLayer(leg, LEG_PROFILE, { start: 0.235, end: 0.25, thickness: 0.006, colour: COLOURS.white }),
    createLimbLayer(leg, LEG_PROFILE, { start: 0.88, end: 1, thickness: 0.003, colour: COLOURS.white }),
    createSphere(leg.root, 0.083, COLOURS.shorts),
    createSphere(leg.end, 0.034, COLOURS.white),
    loftAlongFoot(leg.foot, SHOE_PROFILE, COLOURS.white),
    loftAlongFoot(leg.foot, SOLE_PROFILE, COLOURS.shirt),
  ]
}

function createArm(arm: Skeleton['arms'][number]): Surface[] {
  const handleBase = interpolateVector(arm.end, arm.handleTip, -0.45)
  return [
    createLimbLayer(arm, ARM_PROFILE, { start: 0.05, end: 1, thickness: 0, colour: COLOURS.skin }),
    createLimbLayer(arm, ARM_PROFILE, { start: 0, end: 0.2, thickness: 0.005, colour: COLOURS.shirt }),
    createSphere(arm.root, 0.052, COLOURS.shirt),
    createEllipsoid(arm.end, [0.038, 0.036, 0.04], COLOURS.skin),
    createTube([handleBase, arm.handleTip], () => 0.013, COLOURS.white),
    ...[handleBase, arm.handleTip].map(point => createSphere(point, 0.013, COLOURS.white)),
  ]
}

function createHead(skeleton: Skeleton): Surface[] {
  const locatePoint = (x: number, y: number, z: number): Vector => locateOnSpine(skeleton, [x, y, z])
  const swing = skeleton.delayedRise
  const ponytail = createFractions(20).map(t => addVectors(
    locatePoint(0, 0.745, -0.085),
    [0.09 * t * t, 0.1 * t - 0.3 * t * t + 0.8 * swing * t * t, -0.17 * t + 0.08 * t * t - 0.5 * swing * t * t],
  ))
  const smile = createFractions(8).map(t => locatePoint(0.042 * (t - 0.5), 0.614 - 0.008 * Math.sin(Math.PI * t), 0.1 + 0.004 * Math.sin(Math.PI * t)))
  return [
    loftAlongSpine(skeleton, HEAD_PROFILE, COLOURS.skin),
    loftAlongSpine(skeleton, HEADBAND_PROFILE, COLOURS.white),
    createEllipsoid(locatePoint(0, 0.718, 0), [0.088, 0.084, 0.104], COLOURS.hair),
    createEllipsoid(locatePoint(0, 0.676, -0.018), [0.089, 0.088, 0.084], COLOURS.hair),
    createTube(ponytail, t => sampleProfile(PONYTAIL_PROFILE, t)[0], COLOURS.hair),
    createEllipsoid(locatePoint(0, 0.645, 0.104), [0.011, 0.016, 0.014], COLOURS.skin),
    createTube(smile, () => 0.0032, COLOURS.lips, 8),
    ...[1, -1].flatMap(side => [
      createEllipsoid(locatePoint(side * 0.031, 0.669, 0.097), [0.0075, 0.0095, 0.006], COLOURS.hair),
      createEllipsoid(locatePoint(side * 0.08, 0.657, 0.018), [0.009, 0.021, 0.014], COLOURS.skin),
    ]),
  ]
}

export function createFigureSurfaces(skeleton: Skeleton, ropePoints: Vector[]): Surface[] {
  const collar = createFractions(32).map(t => locateOnSpine(skeleton, [0.056 * Math.cos(2 * Math.PI * t), 0.512 - 0.01 * Math.sin(2 * Math.PI * t), 0.054 * Math.sin(2 * Math.PI * t)]))
  return [
    loftAlongSpine(skeleton, SHORTS_PROFILE, COLOURS.shorts),
    loftAlongSpine(skeleton, SHIRT_PROFILE, COLOURS.shirt),
    loftAlongSpine(skeleton, NECK_PROFILE, COLOURS.skin),
    createTube(collar, () => 0.008, COLOURS.white, 10),
    ...createHead(skeleton),
    ...skeleton.legs.flatMap(createLeg),
    ...skeleton.arms.flatMap(createArm),
    createTube(ropePoints, () => ROPE_RADIUS, COLOURS.rope, 8),
  ]
}
