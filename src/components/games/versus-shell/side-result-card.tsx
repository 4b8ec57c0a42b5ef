import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Mascot } from '@/components/ui/mascot'
import { Numeral } from '@/components/ui/numeral'
import { formatQuantity } from '@/domain/format'
import { darkColors } from '@/theme/colors'
import { spacing } from '@/theme/tokens'

import type { SideStyle } from '@/components/games/versus/versus-sides'
import type { ReactNode } from 'react'

interface SideResultCardProps {
  side: SideStyle
  /** The figure that decided the match. */
  fact: { label: string, value: string }
  jumpCount: number
  isWinner: boolean
}

const MASCOT_SIZE = 84
const FIGURE_FONT_SIZE = 52
const FIGURE_MAX_WIDTH = 104

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-evenly', gap: 0, padding: spacing.sm, borderWidth: 2 },
  figures: { alignItems: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})

export function SideResultCard({ side, fact, jumpCount, isWinner }: SideResultCardProps): ReactNode {
  const jumps = formatQuantity(jumpCount, 'jump')
  return (
    <Card accessible aria-label={`${side.name} player: ${fact.value} ${fact.label}, ${jumps}`} style={[styles.card, isWinner && { borderColor: side.color, boxShadow: `0 0 28px ${side.color}66` }]}>
      <Mascot pose={isWinner ? 'cheering' : 'resting'} size={MASCOT_SIZE} />
      <View style={styles.figures}>
        <View style={styles.name}>
          {isWinner && <Icon name="trophy" size={18} color={darkColors.warning} />}
          <AppText variant="bodyStrong">{side.name}</AppText>
        </View>
        <Numeral text={fact.value} maxFontSize={FIGURE_FONT_SIZE} maxWidth={FIGURE_MAX_WIDTH} style={{ color: side.color }} />
        <AppText variant="caption" color="textSecondary" align="center">{`${fact.label} · ${jumps}`}</AppText>
      </View>
    </Card>
  )
}
