import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { ProgressRing } from '@/components/ui/progress-ring'
import { findNextAchievement, formatRemainder } from '@/domain/achievements/progress'
import { spacing } from '@/theme/tokens'

import type { AchievementProgress } from '@/domain/achievements/progress'
import type { ReactNode } from 'react'

const RING_SIZE = 64

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
  title: { fontSize: 18 },
})

function describeNextStep(next: AchievementProgress | undefined): string {
  if (next === undefined)
    return 'Every badge is yours. Take a bow.'
  if (next.value === 0)
    return next.achievement.description
  return `${formatRemainder(next)} to go for ${next.achievement.title}`
}

export function AchievementOverview({ progressList }: { progressList: AchievementProgress[] }): ReactNode {
  const unlockedCount = progressList.filter(({ unlockedAt }) => unlockedAt !== null).length
  return (
    <Card accessible style={styles.card}>
      <ProgressRing progress={unlockedCount / progressList.length} size={RING_SIZE}>
        <AppText aria-hidden variant="heading" isTabular maxFontSizeMultiplier={1.3}>{unlockedCount}</AppText>
      </ProgressRing>
      <View style={styles.text}>
        <AppText variant="heading" style={styles.title}>{`${unlockedCount} of ${progressList.length} unlocked`}</AppText>
        <AppText variant="small" color="textSecondary">{describeNextStep(findNextAchievement(progressList))}</AppText>
      </View>
    </Card>
  )
}
