import { Group, Path } from '@shopify/react-native-skia'
import { useDerivedValue } from 'react-native-reanimated'

import { EMPTY_PATH, getMidpoint, projectPose } from '@/components/camera/skeleton-geometry'
import { LANDMARK_INDEX } from '@/counting/pose-frame'

import type { Point, ProjectedPose, Size } from '@/components/camera/skeleton-geometry'
import type { PoseFrame } from '@/counting/pose-frame'
import type { SharedValue } from 'react-native-reanimated'

const BODY_COLOR = '#171514'
/** Each limb as its landmarks, with the body's radius there in torso lengths. */
const LIMBS = (['left', 'right'] as const).flatMap(side => [
  [[LANDMARK_INDEX[`${side}Shoulder`], 0.14], [LANDMARK_INDEX[`${side}Elbow`], 0.1], [LANDMARK_INDEX[`${side}Wrist`], 0.075]],
  [[LANDMARK_INDEX[`${side}Hip`], 0.185], [LANDMARK_INDEX[`${side}Knee`], 0.125], [LANDMARK_INDEX[`${side}Ankle`], 0.08], [LANDMARK_INDEX[`${side}FootIndex`], 0.08]],
])

/** A tapered capsule. All are wound the same way, so overlapping ones fill as one shape. */
function formatCapsule(from: Point, fromRadius: number, to: Point, toRadius: number): string {
  'worklet'
  const angle = Math.atan2(to.y - from.y, to.x - from.x)
  const formatEdgePoint = (center: Point, offset: number) => `${center.x + Math.sin(angle) * offset} ${center.y - Math.cos(angle) * offset}`
  return `M${formatEdgePoint(from, fromRadius)}L${formatEdgePoint(to, toRadius)}`
    + `A${toRadius} ${toRadius} 0 0 1 ${formatEdgePoint(to, -toRadius)}L${formatEdgePoint(from, -fromRadius)}`
    + `A${fromRadius} ${fromRadius} 0 0 1 ${formatEdgePoint(from, fromRadius)}Z`
}

function buildBodyPath({ points, torsoLength }: ProjectedPose): string {
  'worklet'
  const { nose, leftShoulder, rightShoulder, leftHip, rightHip } = LANDMARK_INDEX
  const neck = getMidpoint(points[leftShoulder], points[rightShoulder])
  const pelvis = getMidpoint(points[leftHip], points[rightHip])
  const chest = getMidpoint(neck, getMidpoint(neck, pelvis))
  const crown = { x: points[nose].x, y: points[nose].y - 0.07 * torsoLength }
  const limbCapsules = LIMBS.flatMap(limb => limb.slice(1).map(([index, radius], previous) =>
    formatCapsule(points[limb[previous][0]], limb[previous][1] * torsoLength, points[index], radius * torsoLength)))
  return [
    formatCapsule(crown, 0.2 * torsoLength, points[nose], 0.18 * torsoLength),
    formatCapsule(points[nose], 0.09 * torsoLength, neck, 0.12 * torsoLength),
    formatCapsule(points[leftShoulder], 0.14 * torsoLength, points[rightShoulder], 0.14 * torsoLength),
    formatCapsule(chest, 0.39 * torsoLength, getMidpoint(pelvis, getMidpoint(neck, pelvis)), 0.31 * torsoLength),
    formatCapsule(points[leftHip], 0.185 * torsoLength, points[rightHip], 0.185 * torsoLength),
    ...limbCapsules,
  ].join('')
}

interface SilhouetteProps {
  poses: SharedValue<PoseFrame[]>
  playerIndex: number
  viewSize: Size
}

export function Silhouette({ poses, playerIndex, viewSize }: SilhouetteProps) {
  const path = useDerivedValue(() => {
    const pose = projectPose(poses.get()[playerIndex], viewSize)
    return pose === null || pose.torsoLength === 0 ? EMPTY_PATH : buildBodyPath(pose)
  })
  return (
    <Group color={BODY_COLOR}>
      <Path path={path} style="stroke" strokeWidth={4} strokeJoin="round" opacity={0.3} />
      <Path path={path} />
    </Group>
  )
}
