import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { StatTile } from '@/components/workout/workout-stats-card'
import { formatCount, formatQuantity } from '@/domain/format'
import { useWorkoutHistory } from '@/hooks/use-workout-history'
import { spacing } from '@/theme/tokens'

import type { Skill } from '@/domain/skill-catalogue'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})

export function SkillBestCard({ skill }: { skill: Skill }): ReactNode {
  const { workoutCount, jumpCount, bestStreak, mostJumps, bestSpeedScore } = useWorkoutHistory().getStatistics('all', `skill:${skill.id}`)

  if (workoutCount === 0)
    return <ListCard><ListRow icon="trophy-outline" tint="amber" title="No best yet" subtitle="Practise once to set a streak to beat." /></ListCard>

  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyStrong">Your best</AppText>
        <AppText variant="small" color="textSecondary">{formatQuantity(workoutCount, 'workout')}</AppText>
      </View>
      <View style={styles.tiles}>
        <StatTile value={formatCount(bestStreak)} label="Best streak" />
        <StatTile value={formatCount(bestSpeedScore)} label="Best minute" />
        <StatTile value={formatCount(mostJumps)} label="Most jumps" />
        <StatTile value={formatCount(jumpCount)} label="Total jumps" />
      </View>
    </Card>
  )
}
