import { View } from 'react-native'

import { PlayerAvatar } from '@/components/account/player-avatar'
import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { formatCount } from '@/domain/format'
import { useIsLargeText } from '@/hooks/use-large-text'
import { createThemedStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { describeEntry } from './leaderboard-labels'

import type { LeaderboardEntry } from '@contracts/leaderboard'
import type { ReactNode } from 'react'

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10, paddingLeft: spacing.md },
  ownRow: { borderColor: colors.accent, backgroundColor: colors.tints.orange.background },
  rank: { minWidth: 22 },
  names: { flex: 1 },
}))

export function LeaderboardRow({ entry, detail, testID }: { entry: LeaderboardEntry, detail?: string, testID?: string }): ReactNode {
  const isLargeText = useIsLargeText()
  const styles = useStyles()
  return (
    <Card accessible role="listitem" aria-label={describeEntry(entry)} testID={testID} style={[styles.row, entry.isOwn && styles.ownRow]}>
      <AppText variant="smallStrong" color={entry.isOwn ? 'accentText' : 'textSecondary'} align="center" isTabular style={styles.rank}>{formatCount(entry.rank)}</AppText>
      {!isLargeText && <PlayerAvatar alias={entry.alias} size={36} />}
      <View style={styles.names}>
        <AppText variant="bodyStrong" numberOfLines={1}>{entry.isOwn ? 'You' : entry.alias}</AppText>
        {detail !== undefined && <AppText variant="caption" color="textSecondary">{detail}</AppText>}
      </View>
      <AppText variant="bodyStrong" isTabular>{formatCount(entry.value)}</AppText>
    </Card>
  )
}
