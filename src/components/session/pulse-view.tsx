import { useEffect } from 'react'
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated'

import type { PropsWithChildren, ReactNode } from 'react'

/** Swells briefly whenever `value` changes. */
export function PulseView({ value, peakScale, children }: PropsWithChildren<{ value: number, peakScale: number }>): ReactNode {
  const scale = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => {
    scale.set(withSequence(withTiming(peakScale, { duration: 60 }), withTiming(1, { duration: 180 })))
  }, [peakScale, scale, value])

  return <Animated.View style={pulseStyle}>{children}</Animated.View>
}
