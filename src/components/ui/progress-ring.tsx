import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps } from 'react-native-reanimated'
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg'

import { useAnimatedProgress } from '@/hooks/use-animated-progress'
import { palette } from '@/theme/colors'
import { useTheme } from '@/theme/theme'

import type { PropsWithChildren, ReactNode } from 'react'

interface ProgressRingProps {
  /** 0 to 1. */
  progress: number
  size: number
  strokeWidth?: number
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  canvas: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})

/** `children` are centred inside the ring. */
export function ProgressRing({ progress, size, strokeWidth = size * 0.095, children }: PropsWithChildren<ProgressRingProps>): ReactNode {
  const { colors } = useTheme()
  const gradientId = useId()
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' }
  const circumference = 2 * Math.PI * circle.r
  const animatedProgress = useAnimatedProgress(progress)
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - animatedProgress.get()) }))

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.canvas} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="1" y1="1" x2="0" y2="0">
            <Stop offset="0" stopColor={palette.orange[600]} />
            <Stop offset="1" stopColor={palette.orange[300]} />
          </LinearGradient>
        </Defs>
        <Circle {...circle} stroke={colors.surface2} />
        {progress > 0 && (
          <AnimatedCircle {...circle} stroke={`url(#${gradientId})`} strokeLinecap="round" strokeDasharray={circumference} animatedProps={animatedProps} />
        )}
      </Svg>
      {children}
    </View>
  )
}
