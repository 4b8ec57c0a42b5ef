import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'

import { PlayerAvatar } from '@/components/account/player-avatar'
import { BadgeHalo } from '@/components/achievements/badge-halo'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { formatCount, formatQuantity } from '@/domain/format'
import { palette } from '@/theme/colors'
import { radius, spacing } from '@/theme/tokens'

import { describeEntry, PERIOD_LABELS } from './leaderboard-labels'

import type { Leaderboard, LeaderboardEntry } from '@contracts/leaderboard'
import type { ReactNode } from 'react'

/** By rank, so that tied players stand equally high. */
const STEPS = [
  { height: 88, avatarSize: 64, colors: ['#FDE047', '#F59E0B'] },
  { height: 64, avatarSize: 52, colors: ['#E2E8F0', '#A8B3C4'] },
  { height: 48, avatarSize: 52, colors: ['#FDBA74', '#E07B39'] },
] as const

/** Indexes into the entries, from left to right. */
const DISPLAY_ORDER = [1, 0, 2]

const styles = StyleSheet.create({
  card: { paddingBottom: 0, overflow: 'hidden' },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, minWidth: 0, alignItems: 'center' },
  avatar: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.sm },
  ring: { padding: 2, borderWidth: 2.5, borderRadius: radius.pill },
  alias: { maxWidth: '100%' },
  step: { alignSelf: 'stretch', alignItems: 'center', marginTop: spacing.sm, paddingTop: spacing.xs, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  rank: { color: palette.neutral[950] },
  vacant: { opacity: 0.4 },
})

function PodiumColumn({ entry, rank }: { entry: LeaderboardEntry | undefined, rank: number }): ReactNode {
  const { height, avatarSize, colors } = STEPS[rank - 1]
  const step = (
    <LinearGradient colors={colors} style={[styles.step, { height }]}>
      <AppText variant="display" allowFontScaling={false} style={styles.rank}>{rank}</AppText>
    </LinearGradient>
  )

  if (entry === undefined) {
    return (
      <View aria-hidden style={[styles.column, styles.vacant]}>
        <PlayerAvatar alias={null} size={avatarSize} />
        {step}
      </View>
    )
  }
  return (
    <View accessible role="listitem" aria-label={describeEntry(entry)} style={styles.column}>
      {rank === 1 && <Icon name="crown" size={26} color={colors[1]} />}
      <View style={styles.avatar}>
        {rank === 1 && <BadgeHalo color={colors[1]} size={124} />}
        <View style={[styles.ring, { borderColor: colors[1] }]}><PlayerAvatar alias={entry.alias} size={avatarSize} /></View>
      </View>
      <AppText variant="captionStrong" color={entry.isOwn ? 'accentText' : 'textSecondary'} numberOfLines={1} style={styles.alias}>{entry.isOwn ? 'You' : entry.alias}</AppText>
      <AppText variant="heading" isTabular maxFontSizeMultiplier={1.1}>{formatCount(entry.value)}</AppText>
      {step}
    </View>
  )
}

export function Podium({ leaderboard: { period, entries, playerCount } }: { leaderboard: Leaderboard }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="smallStrong">{PERIOD_LABELS[period].caption}</AppText>
        <AppText variant="small" color="textSecondary">{formatQuantity(playerCount, 'player')}</AppText>
      </View>
      <View style={styles.steps}>
        {DISPLAY_ORDER.map(index => <PodiumColumn key={index} entry={entries.at(index)} rank={entries.at(index)?.rank ?? index + 1} />)}
      </View>
    </Card>
  )
}
