import { useEffect } from 'react'
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated'

import type { SharedValue } from 'react-native-reanimated'

const PROGRESS_ANIMATION_MS = 700

/** Follows `progress`, clamped to 0..1, starting from 0. Reanimated skips the animation under reduced motion. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0)
  useEffect(() => {
    animatedProgress.set(withTiming(Math.min(1, Math.max(0, progress)), { duration: PROGRESS_ANIMATION_MS, easing: Easing.out(Easing.cubic) }))
  }, [animatedProgress, progress])
  return animatedProgress
}
