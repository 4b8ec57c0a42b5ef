import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '@/components/ui/app-text'
import { Screen } from '@/components/ui/screen'
import { createThemedStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { CoverFan } from './cover-fan'
import { PaywallBackdrop } from './paywall-backdrop'
import { useIsShortScreen } from './use-is-short-screen'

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

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.lg, paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
  shortBody: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    borderTopLeftRadius: spacing.xxl,
    borderTopRightRadius: spacing.xxl,
    backgroundColor: colors.surface1,
  },
}))

export function PaywallLayout({ frontGameId, titlePrefix, subtitle, actions, children }: PropsWithChildren<PaywallLayoutProps>): ReactNode {
  const styles = useStyles()
  const isShortScreen = useIsShortScreen()
  const insets = useSafeAreaInsets()
  const areActionsPinned = useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE
  const actionBar = <View style={[styles.actions, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>{actions}</View>
  return (
    <Screen leading="close" isScrollable={false} backdrop={<PaywallBackdrop />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.body, isShortScreen && styles.shortBody]}>
          <CoverFan frontGameId={frontGameId} />
          <View>
            <AppText role="heading" variant="display" align="center">
              {`${titlePrefix} `}
              <AppText variant="display" color="accentText">Pro</AppText>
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
