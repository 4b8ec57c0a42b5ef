import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { formatCount, formatDuration } from '@/domain/format'
import { useGridItemStyle } from '@/hooks/use-large-text'
import { createThemedStyles } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import type { WorkoutData } from '@contracts/workout'
import type { ReactNode } from 'react'

/** Below this, calories keep a decimal, so that a short workout does not show 0. */
const MIN_WHOLE_CALORIES = 10

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  tile: { padding: spacing.md, paddingRight: spacing.xs, borderRadius: radius.md, backgroundColor: colors.surface2 },
}))

export function StatTile({ value, label }: { value: string, label: string }): ReactNode {
  const gridItemStyle = useGridItemStyle()
  return (
    <View accessible aria-label={`${label}: ${value}`} style={[gridItemStyle, useStyles().tile]}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color="textSecondary">{label}</AppText>
    </View>
  )
}

export function WorkoutStatsCard({ workout }: { workout: WorkoutData }): ReactNode {
  const caloriesText = workout.calories < MIN_WHOLE_CALORIES ? workout.calories.toFixed(1) : formatCount(workout.calories)
  return (
    <Card style={useStyles().card}>
      <StatTile value={formatDuration(workout.durationSec)} label="Duration" />
      <StatTile value={`${formatCount(workout.avgPace)} /min`} label="Average pace" />
      <StatTile value={`${caloriesText} kcal`} label={workout.isCalorieEstimate ? 'Calories · estimate' : 'Calories'} />
      <StatTile value={formatCount(workout.bestStreak)} label="Best streak" />
    </Card>
  )
}
