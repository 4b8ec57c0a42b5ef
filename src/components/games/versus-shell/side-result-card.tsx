import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Numeral } from '@/components/ui/numeral'
import { formatQuantity } from '@/domain/format'
import { darkColors } from '@/theme/colors'
import { radius, spacing } from '@/theme/tokens'

import type { SideStyle } from '@/components/games/versus/versus-sides'
import type { ReactNode } from 'react'

interface SideResultCardProps {
  side: SideStyle
  /** The figure that decided the match. */
  fact: { label: string, value: string }
  jumpCount: number
  isWinner: boolean
}

const FIGURE_HEIGHT_FRACTION = 0.15
const FIGURE_MAX_WIDTH = 180

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: 0, paddingVertical: spacing.sm, borderWidth: 2 },
  trophy: { position: 'absolute', top: spacing.sm, left: spacing.sm, padding: 6, borderRadius: radius.pill },
})

export function SideResultCard({ side, fact, jumpCount, isWinner }: SideResultCardProps): ReactNode {
  const { height } = useWindowDimensions()
  const jumps = formatQuantity(jumpCount, 'jump')
  return (
    <Card accessible aria-label={`${side.name} player: ${fact.value} ${fact.label}, ${jumps}`} style={[styles.card, isWinner && { borderColor: side.color, boxShadow: `0 0 28px ${side.color}66` }]}>
      {isWinner && <View style={[styles.trophy, { backgroundColor: side.color }]}><Icon name="trophy" size={20} color={darkColors.onAccent} /></View>}
      <AppText variant="bodyStrong">{side.name}</AppText>
      <Numeral text={fact.value} maxFontSize={FIGURE_HEIGHT_FRACTION * height} maxWidth={FIGURE_MAX_WIDTH} style={{ color: side.color }} />
      <AppText variant="small" color="textSecondary" align="center">{`${fact.label} · ${jumps}`}</AppText>
    </Card>
  )
}
