import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing } from '@/theme/tokens'

import type { PropsWithChildren, ReactNode } from 'react'

const styles = StyleSheet.create({
  overlay: { position: 'absolute', gap: spacing.md, pointerEvents: 'box-none' },
})

/** A column over the stage, within the safe area, for a heading, `SessionPrompt` and `SessionControls`. */
export function SessionOverlay({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets()
  const bounds = {
    top: insets.top + spacing.sm,
    right: insets.right + spacing.lg,
    bottom: Math.max(insets.bottom, spacing.lg),
    left: insets.left + spacing.lg,
  }
  return <View style={[styles.overlay, bounds]}>{children}</View>
}
