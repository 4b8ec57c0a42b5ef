import { ScrollView, StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Confetti } from '@/components/ui/confetti'
import { spacing } from '@/theme/tokens'

import type { GameOutcome } from '@/components/games/game-definition'
import type { PropsWithChildren, ReactNode } from 'react'

const MAX_CONTENT_WIDTH = 480

const styles = StyleSheet.create({
  screen: { backgroundColor: 'rgba(5, 3, 20, 0.93)' },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, rowGap: spacing.md, paddingHorizontal: spacing.xs },
  fact: { flexGrow: 1, minWidth: '33%', alignItems: 'center', paddingHorizontal: spacing.xs },
})

interface EndScreenProps {
  /** A row of buttons that stays at the bottom. */
  actions: ReactNode
  hasConfetti: boolean
}

/** A scrolling column over the dimmed scene. */
export function EndScreen({ actions, hasConfetti, children }: PropsWithChildren<EndScreenProps>): ReactNode {
  const insets = useSafeAreaInsets()
  const padding = { paddingTop: insets.top, paddingRight: insets.right, paddingBottom: Math.max(insets.bottom, spacing.lg), paddingLeft: insets.left }
  return (
    <Animated.View entering={FadeIn} style={[StyleSheet.absoluteFill, styles.screen, padding]}>
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>{children}</ScrollView>
      <View style={[styles.column, styles.actions]}>{actions}</View>
      {hasConfetti && <Confetti />}
    </Animated.View>
  )
}

/** Three figures to a row. */
export function FactsCard({ facts }: Pick<GameOutcome, 'facts'>): ReactNode {
  return (
    <Card style={styles.facts}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.fact}>
          <AppText variant="heading" align="center" isTabular>{value}</AppText>
          <AppText variant="caption" color="textSecondary" align="center">{label}</AppText>
        </View>
      ))}
    </Card>
  )
}
