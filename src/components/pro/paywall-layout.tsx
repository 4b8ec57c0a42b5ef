import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '@/components/ui/app-text'
import { Screen } from '@/components/ui/screen'
import { spacing } from '@/theme/tokens'

import { CoverFan } from './cover-fan'
import { PaywallBackdrop } from './paywall-backdrop'

import type { PropsWithChildren, ReactNode } from 'react'

interface PaywallLayoutProps {
  frontGameId?: string
  /** Followed by the word "Pro". */
  titlePrefix: string
  subtitle: string
  actions: ReactNode
}

/** Above this text scale, pinned actions would leave no room for the rest. */
const MAX_PINNED_FONT_SCALE = 1.3

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.lg, paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
  heading: { gap: spacing.xs },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
})

export function PaywallLayout({ frontGameId, titlePrefix, subtitle, actions, children }: PropsWithChildren<PaywallLayoutProps>): ReactNode {
  const insets = useSafeAreaInsets()
  const areActionsPinned = useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE
  const actionBar = <View style={[styles.actions, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>{actions}</View>
  return (
    <Screen leading="close" isScrollable={false} backdrop={<PaywallBackdrop />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.body}>
          <CoverFan frontGameId={frontGameId} />
          <View style={styles.heading}>
            <AppText role="heading" variant="display" align="center" maxFontSizeMultiplier={1.4}>
              {`${titlePrefix} `}
              <AppText variant="display" color="accentText" maxFontSizeMultiplier={1.4}>Pro</AppText>
            </AppText>
            <AppText color="textSecondary" align="center">{subtitle}</AppText>
          </View>
          {children}
        </View>
        {!areActionsPinned && actionBar}
      </ScrollView>
      {areActionsPinned && actionBar}
    </Screen>
  )
}
