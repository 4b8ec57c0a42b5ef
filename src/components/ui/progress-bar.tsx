import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useAnimatedProgress } from '@/hooks/use-animated-progress'
import { createThemedStyles } from '@/theme/theme'
import { radius } from '@/theme/tokens'

import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

interface ProgressBarProps {
  /** 0 to 1. */
  progress: number
  /** Read by screen readers. */
  label: string
  style?: StyleProp<ViewStyle>
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.surface3, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}))

export function ProgressBar({ progress, label, style }: ProgressBarProps): ReactNode {
  const styles = useStyles()
  const animatedProgress = useAnimatedProgress(progress)
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(100, Math.round(progress * 100))}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  )
}
