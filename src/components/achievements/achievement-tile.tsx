import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { formatProgress, formatUnlockDay } from '@/domain/achievements/progress'
import { spacing } from '@/theme/tokens'

import { AchievementBadge } from './achievement-badge'

import type { AchievementProgress } from '@/domain/achievements/progress'
import type { LocalDate } from '@/domain/local-date'
import type { ReactNode } from 'react'

interface AchievementTileProps {
  progress: AchievementProgress
  today: LocalDate
  onPress: () => void
}

const BADGE_SIZE = 68

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: spacing.xs, paddingTop: 14, paddingBottom: spacing.md },
  title: { flexGrow: 1, marginTop: spacing.sm, fontSize: 13, lineHeight: 18 },
  barSlot: { width: '60%', height: 20, justifyContent: 'center' },
})

export function AchievementTile({ progress, today, onPress }: AchievementTileProps): ReactNode {
  const { achievement, fraction, unlockedAt } = progress
  const unlockDay = unlockedAt && formatUnlockDay(unlockedAt, today)
  const status = unlockDay === null ? `locked, ${formatProgress(progress)}` : `unlocked ${unlockDay}`
  return (
    <Card aria-label={`${achievement.title}, ${status}`} onPress={onPress} style={styles.tile}>
      <AchievementBadge achievement={achievement} size={BADGE_SIZE} isLocked={unlockDay === null} />
      <AppText variant="smallStrong" align="center" style={styles.title}>{achievement.title}</AppText>
      {unlockDay === null
        ? <View aria-hidden style={styles.barSlot}><ProgressBar progress={fraction} label={achievement.title} /></View>
        : <AppText variant="caption" color="textSecondary" align="center">{unlockDay}</AppText>}
    </Card>
  )
}
