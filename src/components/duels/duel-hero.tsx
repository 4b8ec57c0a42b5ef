import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Mascot } from '@/components/ui/mascot'
import { useIsLargeText } from '@/hooks/use-large-text'
import { ThemeContext, THEMES } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import type { LocalDuel } from '@/domain/duels/local-duel'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.lg, overflow: 'hidden' },
  top: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
  disc: { position: 'absolute', top: -36, right: -24, width: 168, height: 168, borderRadius: radius.pill, backgroundColor: '#4C0519', opacity: 0.5 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
  outlinedAction: { borderWidth: 1, borderColor: 'rgba(255, 255, 255, 0.55)', backgroundColor: 'rgba(76, 5, 25, 0.35)' },
})

function describeRecord(duels: LocalDuel[]): string {
  const [wonCount, lostCount, drawCount] = ['won', 'lost', 'draw'].map(outcome => duels.filter(duel => duel.outcome === outcome).length)
  if (wonCount + lostCount + drawCount === 0)
    return 'Most jumps wins.'
  return `${wonCount} won · ${lostCount} lost${drawCount > 0 ? ` · ${drawCount} drawn` : ''}`
}

export function DuelHero({ duels, onChallenge, onEnterCode }: { duels: LocalDuel[], onChallenge: () => void, onEnterCode: () => void }): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <ThemeContext value={THEMES.dark}>
      <LinearGradient colors={['#881337', '#BE123C', '#E11D48']} start={{ x: 0, y: 0.2 }} end={{ x: 1, y: 0.8 }} style={styles.card}>
        <View style={styles.disc} />
        <View style={styles.top}>
          <View style={styles.text}>
            <AppText role="heading" variant="title">{'60 seconds,\nhead to head'}</AppText>
            <AppText variant="small">{describeRecord(duels)}</AppText>
          </View>
          {!isLargeText && <Mascot size={96} />}
        </View>
        <View style={styles.actions}>
          <Button label="Challenge" icon="sword-cross" size="small" style={styles.action} onPress={onChallenge} />
          <Button label="Enter code" variant="ghost" size="small" style={[styles.action, styles.outlinedAction]} onPress={onEnterCode} />
        </View>
      </LinearGradient>
    </ThemeContext>
  )
}
