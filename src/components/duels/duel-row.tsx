import { StyleSheet, View } from 'react-native'

import { PlayerAvatar } from '@/components/account/player-avatar'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Pill } from '@/components/ui/pill'
import { formatDayLabel } from '@/domain/date-labels'
import { isDuelOpen } from '@/domain/duels/local-duel'
import { toLocalDate } from '@/domain/local-date'
import { useIsLargeText } from '@/hooks/use-large-text'
import { spacing } from '@/theme/tokens'

import { describeDuel, formatTimeLeft, getOpponentName } from './duel-labels'

import type { LocalDuel } from '@/domain/duels/local-duel'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: spacing.md },
  names: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end' },
  figuresOnOwnLine: { width: '100%', alignItems: 'flex-start' },
})

export function DuelRow({ duel, wallTimeMs, onPress }: { duel: LocalDuel, wallTimeMs: number, onPress: () => void }): ReactNode {
  const isLargeText = useIsLargeText()
  const { label, tint, icon } = describeDuel(duel)
  const time = isDuelOpen(duel) ? formatTimeLeft(duel, wallTimeMs) : formatDayLabel(toLocalDate(Date.parse(duel.createdAt)), toLocalDate(wallTimeMs))
  const score = duel.theirJumps === null ? duel.myJumps?.toString() : `${duel.myJumps}–${duel.theirJumps}`

  return (
    <Card aria-label={[getOpponentName(duel), label, score, time].filter(Boolean).join(', ')} style={styles.row} onPress={onPress}>
      {!isLargeText && <PlayerAvatar alias={duel.opponentAlias} size={44} />}
      <View style={styles.names}>
        <AppText variant="bodyStrong" numberOfLines={1}>{getOpponentName(duel)}</AppText>
        <Pill label={label} tint={tint} icon={icon} />
      </View>
      <View style={isLargeText ? styles.figuresOnOwnLine : styles.figures}>
        {score !== undefined && <AppText variant="bodyStrong" isTabular>{score}</AppText>}
        <AppText variant="caption" color="textSecondary">{time}</AppText>
      </View>
    </Card>
  )
}
