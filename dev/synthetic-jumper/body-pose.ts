/** A point in metres from the jumper's starting position: x to the right of the frame, y up, z toward the camera. */
export interface Point3d {
  x: number
  y: number
  z: number
}

/**
 * The joint parameters from which a skeleton is built. All are offsets from standing still,
 * in metres or radians, so that two poses can be interpolated field by field.
 */
export const STANDING_POSE = {
  /** Horizontal displacement of the whole body. */
  bodyX: 0,
  bodyZ: 0,
  hipX: 0,
  hipY: 0,
  hipZ: 0,
  /** Forward lean of the torso, in radians. */
  torsoLean: 0,
  leftFootY: 0,
  leftFootZ: 0,
  /** Height of the heel above the toe. */
  leftHeelY: 0,
  rightFootY: 0,
  rightFootZ: 0,
  rightHeelY: 0,
  /** Distance that each foot moves outward. */
  stanceX: 0,
  /** 0 with the arms hanging, 1 with the forearms out, holding a rope. */
  armSpread: 0,
  handX: 0,
  handY: 0,
  handZ: 0,
}

export type BodyPose = typeof STANDING_POSE

const POSE_FIELDS = Object.keys(STANDING_POSE) as (keyof BodyPose)[]

/** Eases from `from` at `progress` 0 to `to` at `progress` 1. */
export function interpolatePose(from: BodyPose, to: BodyPose, progress: number): BodyPose {
  const weight = (1 - Math.cos(Math.PI * progress)) / 2
  const pose = { ...from }
  for (const field of POSE_FIELDS)
    pose[field] += (to[field] - from[field]) * weight
  return pose
}
