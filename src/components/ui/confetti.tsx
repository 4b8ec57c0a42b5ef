import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import ConfettiCannon from 'react-native-confetti-cannon'
import { useReducedMotion } from 'react-native-reanimated'

import { palette } from '@/theme/colors'

import type { ReactNode } from 'react'

const COLORS = [palette.orange[500], palette.orange[300], '#FACC15', '#34D399', '#38BDF8']

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
})

/** One burst over its parent when it mounts. There is none under reduced motion. */
export function Confetti(): ReactNode {
  const { width } = useWindowDimensions()
  const [isOver, setIsOver] = useState(useReducedMotion())
  return !isOver && (
    <View aria-hidden style={styles.layer}>
      <ConfettiCannon count={70} colors={COLORS} origin={{ x: width / 2, y: -20 }} fallSpeed={2600} fadeOut onAnimationEnd={() => setIsOver(true)} />
    </View>
  )
}
