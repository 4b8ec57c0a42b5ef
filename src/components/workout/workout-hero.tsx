import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SOURCE_OPTIONS } from '@/components/profile/source-options'
import { AppText } from '@/components/ui/app-text'
import { Numeral } from '@/components/ui/numeral'
import { Pill } from '@/components/ui/pill'
import { formatCount, formatQuantity } from '@/domain/format'
import { useCountUp } from '@/hooks/use-count-up'
import { spacing } from '@/theme/tokens'

import { formatIntervalConfig, getWorkoutTitle } from './workout-labels'

import type { PersonalRecord } from '@/domain/session/personal-records'
import type { WorkoutData } from '@contracts/workout'
import type { ReactNode } from 'react'

const RECORD_LABELS: Record<PersonalRecord, string> = {
  mostJumps: 'Most jumps in a workout',
  bestStreak: 'Longest streak',
  bestMinute: 'Fastest minute',
  longestWorkout: 'Longest workout',
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: spacing.xs },
  unit: { marginTop: -spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm, marginTop: spacing.md },
})

/** The mode and source, the jump count and the personal records. */
export function WorkoutHero({ workout, records }: { workout: WorkoutData, records: PersonalRecord[] }): ReactNode {
  const { width } = useWindowDimensions()
  const displayedJumpCount = useCountUp(workout.jumps)
  const { intervalConfig } = workout
  return (
    <View style={styles.hero}>
      <AppText role="heading" variant="small" color="textSecondary" align="center">{`${getWorkoutTitle(workout)} · ${SOURCE_OPTIONS[workout.source].title}`}</AppText>
      <View accessible aria-label={formatQuantity(workout.jumps, 'jump')}>
        <Numeral text={formatCount(displayedJumpCount)} maxFontSize={80} maxWidth={width - 2 * spacing.lg} />
        <AppText variant="smallStrong" color="textSecondary" align="center" style={styles.unit}>{workout.jumps === 1 ? 'jump' : 'jumps'}</AppText>
      </View>
      {(records.length > 0 || intervalConfig !== null) && (
        <View style={styles.pills}>
          {intervalConfig && <Pill icon="timer-outline" tint="sky" label={formatIntervalConfig(intervalConfig)} />}
          {records.map(record => <Pill key={record} icon="trophy" label={RECORD_LABELS[record]} />)}
        </View>
      )}
    </View>
  )
}
