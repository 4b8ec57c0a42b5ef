import type { BodyPose, Point3d } from './body-pose'

export const BODY_HEIGHT_M = 1.7

const HIP_HEIGHT_M = 0.9
const ANKLE_HEIGHT_M = 0.08
const TORSO_LENGTH_M = 0.5
const HIP_TO_NOSE_M = 0.68
/** Length of the thigh and of the shin. */
const LEG_SEGMENT_M = 0.415

/** -1 for the limbs on the left of the frame, 1 for those on the right. */
type Side = -1 | 1

function getTorsoPoint(pose: BodyPose, distanceFromHip: number, x: number): Point3d {
  return {
    x: pose.hipX + x,
    y: HIP_HEIGHT_M + pose.hipY + distanceFromHip * Math.cos(pose.torsoLean),
    z: pose.hipZ + distanceFromHip * Math.sin(pose.torsoLean),
  }
}

function buildArm(pose: BodyPose, side: Side): Point3d[] {
  const shoulder = getTorsoPoint(pose, TORSO_LENGTH_M, side * 0.185)
  const elbow = {
    x: shoulder.x + side * (0.045 + 0.035 * pose.armSpread) + 0.4 * pose.handX,
    y: shoulder.y - 0.28 + 0.3 * pose.handY,
    z: shoulder.z - 0.03,
  }
  const wrist = {
    x: shoulder.x + side * (0.065 + 0.18 * pose.armSpread) + pose.handX,
    y: shoulder.y - 0.53 + 0.1 * pose.armSpread + pose.handY,
    z: shoulder.z + 0.04 + 0.1 * pose.armSpread + pose.handZ,
  }
  return [shoulder, elbow, wrist]
}

/** The knee lies midway between the hip and the ankle, displaced forward so that both segments keep their length. */
function getKnee(hip: Point3d, ankle: Point3d, side: Side): Point3d {
  const legLength = Math.hypot(hip.y - ankle.y, hip.z - ankle.z)
  const flexion = Math.sqrt(Math.max(0, LEG_SEGMENT_M ** 2 - (legLength / 2) ** 2))
  return {
    x: (hip.x + ankle.x) / 2 + side * (0.008 + 0.16 * flexion),
    y: (hip.y + ankle.y) / 2 + flexion * (ankle.z - hip.z) / legLength,
    z: (hip.z + ankle.z) / 2 + flexion * (hip.y - ankle.y) / legLength,
  }
}

function buildLeg(pose: BodyPose, side: Side): Point3d[] {
  const [footY, footZ, heelY] = side < 0
    ? [pose.leftFootY, pose.leftFootZ, pose.leftHeelY]
    : [pose.rightFootY, pose.rightFootZ, pose.rightHeelY]
  const footX = side * (0.085 + pose.stanceX)
  const hip = getTorsoPoint(pose, 0, side * 0.105)
  const ankle = { x: footX, y: ANKLE_HEIGHT_M + footY + 0.75 * heelY, z: footZ }
  const heel = { x: footX - side * 0.012, y: 0.03 + footY + heelY, z: footZ - 0.05 }
  const toe = { x: footX + side * 0.05, y: 0.005 + footY, z: footZ + 0.15 }
  return [hip, getKnee(hip, ankle, side), ankle, heel, toe]
}

/** Returns the 17 joints in the order of `LANDMARK_INDEX`. */
export function buildSkeleton(pose: BodyPose): Point3d[] {
  const leftJoints = [...buildArm(pose, -1), ...buildLeg(pose, -1)]
  const rightJoints = [...buildArm(pose, 1), ...buildLeg(pose, 1)]
  const joints = [getTorsoPoint(pose, HIP_TO_NOSE_M, 0), ...leftJoints.flatMap((joint, index) => [joint, rightJoints[index]])]
  return joints.map(joint => ({ x: joint.x + pose.bodyX, y: joint.y, z: joint.z + pose.bodyZ }))
}
