import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useListContentStyle } from '@/hooks/use-list-content-style'
import { createThemedStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { OfflineBanner } from './offline-banner'
import { ScreenHeader } from './screen-header'

import type { ScreenHeaderProps } from './screen-header'
import type { PropsWithChildren, ReactNode } from 'react'

interface ScreenProps extends ScreenHeaderProps {
  /** `false` when the child is a virtualised list, which takes `useListContentStyle()`. */
  isScrollable?: boolean
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode
  /** Drawn behind the header and the content, edge to edge. */
  backdrop?: ReactNode
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { gap: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.xxl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface1,
  },
}))

/** Safe area, header, keyboard avoidance, offline banner and sticky footer. */
export function Screen({ isScrollable = true, footer, backdrop, children, ...headerProps }: PropsWithChildren<ScreenProps>): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const contentStyle = useListContentStyle()
  const hasHeader = headerProps.title !== undefined || headerProps.leading !== undefined

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {backdrop}
      <View style={[styles.body, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
        {hasHeader && <ScreenHeader {...headerProps} />}
        <OfflineBanner />
        {isScrollable
          ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[contentStyle, styles.content, Boolean(footer) && styles.contentAboveFooter]}>
                {children}
              </ScrollView>
            )
          : children}
      </View>
      {Boolean(footer) && <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>{footer}</View>}
    </KeyboardAvoidingView>
  )
}
