import { Canvas, Group, Path } from '@shopify/react-native-skia'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'

import { palette } from '@/theme/colors'

import { FloorRing } from './floor-ring'
import { buildBonesPath, buildJointsPath, projectPose } from './skeleton-geometry'

import type { Size } from './skeleton-geometry'
import type { PoseFrame } from '@/counting/pose-frame'
import type { DerivedValue, SharedValue } from 'react-native-reanimated'

export interface PoseSkeletonProps {
  /** From `usePoseValues`. */
  poses: SharedValue<PoseFrame[]>
}

/** Left to right. */
const PLAYER_COLORS = [palette.orange[400], '#38BDF8']
const HIGHLIGHT_COLOR = palette.white
/** Bone width per torso length, and its limits in points. */
const BONE_WIDTH_RATIO = 0.04
const MIN_BONE_WIDTH = 1.5
const MAX_BONE_WIDTH = 7
/** Stacked translucent strokes glow like a blur, without a blur pass on every camera frame. */
const BONE_LAYERS = [
  { widthScale: 5, opacity: 0.06 },
  { widthScale: 3.6, opacity: 0.1 },
  { widthScale: 2.3, opacity: 0.2 },
  { widthScale: 1, opacity: 1 },
]
const JOINT_WIDTH_SCALE = 2.1

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
})

interface StrokeProps {
  path: DerivedValue<string>
  boneWidth: DerivedValue<number>
  widthScale: number
  color: string
  opacity: number
}

function Stroke({ path, boneWidth, widthScale, color, opacity }: StrokeProps) {
  const strokeWidth = useDerivedValue(() => boneWidth.get() * widthScale)
  return <Path path={path} style="stroke" strokeCap="round" strokeWidth={strokeWidth} color={color} opacity={opacity} />
}

interface PlayerSkeletonProps {
  poses: SharedValue<PoseFrame[]>
  playerIndex: number
  color: string
  viewSize: Size
}

function PlayerSkeleton({ poses, playerIndex, color, viewSize }: PlayerSkeletonProps) {
  const pose = useDerivedValue(() => projectPose(poses.get()[playerIndex], viewSize))
  const bonesPath = useDerivedValue(() => buildBonesPath(pose.get()))
  const jointsPath = useDerivedValue(() => buildJointsPath(pose.get()))
  const boneWidth = useDerivedValue(() =>
    Math.min(Math.max((pose.get()?.torsoLength ?? 0) * BONE_WIDTH_RATIO, MIN_BONE_WIDTH), MAX_BONE_WIDTH))
  return (
    <Group>
      <FloorRing pose={pose} color={color} boneWidth={boneWidth} />
      {BONE_LAYERS.map(layer => <Stroke key={layer.widthScale} path={bonesPath} boneWidth={boneWidth} color={color} {...layer} />)}
      <Stroke path={bonesPath} boneWidth={boneWidth} widthScale={0.45} color={HIGHLIGHT_COLOR} opacity={0.45} />
      <Stroke path={jointsPath} boneWidth={boneWidth} widthScale={JOINT_WIDTH_SCALE} color={HIGHLIGHT_COLOR} opacity={1} />
    </Group>
  )
}

/** Lies over a camera view of any size and draws each tracked player on the UI thread, with no React render per frame. */
export function PoseSkeleton({ poses }: PoseSkeletonProps) {
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 })
  return (
    <View
      testID="pose-skeleton"
      aria-hidden
      style={styles.overlay}
      onLayout={({ nativeEvent: { layout } }) => setViewSize({ width: layout.width, height: layout.height })}
    >
      <Canvas style={styles.canvas}>
        {PLAYER_COLORS.map((color, index) => (
          <PlayerSkeleton key={color} poses={poses} playerIndex={index} color={color} viewSize={viewSize} />
        ))}
      </Canvas>
    </View>
  )
}
