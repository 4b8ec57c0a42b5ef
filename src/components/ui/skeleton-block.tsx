import { useEffect } from 'react'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'

import { useTheme } from '@/theme/theme'
import { radius } from '@/theme/tokens'

import type { ReactNode } from 'react'
import type { DimensionValue } from 'react-native'

interface SkeletonBlockProps {
  width?: DimensionValue
  height: number
  borderRadius?: number
}

const PULSE_DURATION_MS = 800

/** A pulsing placeholder with the shape of the content that is loading. */
export function SkeletonBlock({ width = '100%', height, borderRadius = radius.sm }: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme()
  const opacity = useSharedValue(0.9)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true))
  }, [opacity])

  return <Animated.View aria-hidden style={[{ width, height, borderRadius, backgroundColor: colors.surface3 }, pulseStyle]} />
}
