import { Oval } from '@shopify/react-native-skia'
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated'

import { getFootPoint } from './skeleton-geometry'

import type { ProjectedPose } from './skeleton-geometry'
import type { DerivedValue } from 'react-native-reanimated'

interface FloorRingProps {
  pose: DerivedValue<ProjectedPose | null>
  boneWidth: DerivedValue<number>
  color: string
}

/** In torso lengths. */
const RING_WIDTH = 1.3
const RING_HEIGHT = 0.22
/** The share of the distance to raised feet that the ring moves per frame: it follows a walk, not a jump. */
const RISE_RATE = 0.03
const OPACITY = 0.7

/** Marks the floor under the player, which makes each lift visible from a distance. */
export function FloorRing({ pose, boneWidth, color }: FloorRingProps) {
  const floorPoint = useSharedValue<{ x: number, y: number } | null>(null)
  useAnimatedReaction(() => getFootPoint(pose.get()), (footPoint) => {
    const floorY = floorPoint.get()?.y ?? -Infinity
    const isRaised = footPoint !== null && footPoint.y < floorY
    floorPoint.set(isRaised ? { x: footPoint.x, y: floorY + (footPoint.y - floorY) * RISE_RATE } : footPoint)
  })
  const rect = useDerivedValue(() => {
    const { x, y } = floorPoint.get() ?? { x: 0, y: 0 }
    const torsoLength = pose.get()?.torsoLength ?? 0
    const width = torsoLength * RING_WIDTH
    const height = torsoLength * RING_HEIGHT
    return { x: x - width / 2, y: y - height / 2, width, height }
  })
  const opacity = useDerivedValue(() => floorPoint.get() === null ? 0 : OPACITY)
  const strokeWidth = useDerivedValue(() => boneWidth.get() / 2)
  return <Oval rect={rect} style="stroke" strokeWidth={strokeWidth} color={color} opacity={opacity} />
}
