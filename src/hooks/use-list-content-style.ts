import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing } from '@/theme/tokens'

import type { ViewStyle } from 'react-native'

/** The `contentContainerStyle` of a screen's scroll view or virtualised list: margins, and room for the home bar. */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets()
  return { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xxl + insets.bottom }
}
