import { Canvas } from '@shopify/react-native-skia'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Ellipse, FeGaussianBlur, Filter, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg'

import { Silhouette } from './silhouette'

import type { Size } from '@/components/camera/skeleton-geometry'
import type { PoseFrame } from '@/counting/pose-frame'
import type { SharedValue } from 'react-native-reanimated'

const styles = StyleSheet.create({
  canvas: { flex: 1 },
})

function RoomBackdrop() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="room-wall" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#292725" />
          <Stop offset="0.6" stopColor="#57524D" />
          <Stop offset="1" stopColor="#46423E" />
        </LinearGradient>
        <LinearGradient id="room-floor" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#35302C" />
          <Stop offset="1" stopColor="#141211" />
        </LinearGradient>
        <RadialGradient id="room-light">
          <Stop offset="0" stopColor="#FFF1DE" stopOpacity={0.13} />
          <Stop offset="1" stopColor="#FFF1DE" stopOpacity={0} />
        </RadialGradient>
        <Filter id="room-defocus" x="-50%" y="-50%" width="200%" height="200%">
          <FeGaussianBlur stdDeviation={1.1} />
        </Filter>
      </Defs>
      <Rect width={100} height={73} fill="url(#room-wall)" />
      <Rect y={72} width={100} height={28} fill="url(#room-floor)" />
      <Rect y={71} width={100} height={1} fill="#2B2825" opacity={0.6} />
      <Ellipse cx={84} cy={48} rx={48} ry={28} fill="url(#room-light)" />
      <Ellipse cx={56} cy={84} rx={52} ry={9} fill="url(#room-light)" />
      <Rect x={77} y={36} width={26} height={22} fill="#E7E5E4" opacity={0.26} filter="url(#room-defocus)" />
    </Svg>
  )
}

/** What the stand-in camera "films": a dim room with one silhouette per player. */
export function SyntheticRoom({ poses, playerCount }: { poses: SharedValue<PoseFrame[]>, playerCount: 1 | 2 }) {
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 })
  return (
    <View
      testID="camera-preview"
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => setViewSize({ width: layout.width, height: layout.height })}
    >
      <RoomBackdrop />
      <Canvas style={styles.canvas}>
        <Silhouette poses={poses} playerIndex={0} viewSize={viewSize} />
        {playerCount === 2 && <Silhouette poses={poses} playerIndex={1} viewSize={viewSize} />}
      </Canvas>
    </View>
  )
}
