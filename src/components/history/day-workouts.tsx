import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { SectionHeader } from '@/components/ui/section-header'
import { getWorkoutTitle, MODE_APPEARANCE } from '@/components/workout/workout-labels'
import { formatDayLabel, formatStartTime } from '@/domain/date-labels'
import { formatCount, formatDuration, formatQuantity } from '@/domain/format'
import { useToday } from '@/hooks/use-today'
import { useWorkoutHistory } from '@/hooks/use-workout-history'
import { spacing } from '@/theme/tokens'

import type { LocalDate } from '@/domain/local-date'
import type { Workout } from '@/domain/workout'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  day: { gap: spacing.sm },
})

function WorkoutRow({ workout }: { workout: Workout }): ReactNode {
  const { icon, tint } = MODE_APPEARANCE[workout.mode]
  const title = getWorkoutTitle(workout)
  const startTime = formatStartTime(workout.startedAt)
  return (
    <ListRow
      testID="workout-row"
      aria-label={`${title} at ${startTime}, ${formatQuantity(workout.jumps, 'jump')}`}
      icon={icon}
      tint={tint}
      title={title}
      subtitle={`${startTime} · ${formatDuration(workout.durationSec)} · ${formatCount(workout.avgPace)}\u00A0/\u2060min`}
      trailing={<AppText variant="heading" isTabular>{formatCount(workout.jumps)}</AppText>}
      onPress={() => router.navigate(`/history/${workout.id}`)}
    />
  )
}

/** One day's total and its workouts, newest first. */
export function DayWorkouts({ localDate }: { localDate: LocalDate }): ReactNode {
  const today = useToday()
  const history = useWorkoutHistory()
  const workouts = history.listWorkoutsOnDate(localDate)
  return (
    <View style={styles.day}>
      <SectionHeader title={formatDayLabel(localDate, today)} detail={formatQuantity(history.getStatistics(localDate).jumpCount, 'jump')} />
      <ListCard>
        {workouts.map(workout => <WorkoutRow key={workout.id} workout={workout} />)}
        {workouts.length === 0 && <ListRow icon="weather-night" tint="neutral" title="No workouts" subtitle="Pick a coloured day to see its workouts" />}
      </ListCard>
    </View>
  )
}
