import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { formatCount } from '@/domain/format'
import { spacing } from '@/theme/tokens'

import { PaceChart } from './pace-chart'
import { StreakBars } from './streak-bars'

import type { WorkoutData } from '@contracts/workout'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.md },
})

/** The pace curve, the best minute and one bar per streak. */
export function PaceCard({ workout }: { workout: WorkoutData }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">Pace</AppText>
        <AppText variant="small" color="textSecondary">{`Best minute ${formatCount(workout.speedScore)}`}</AppText>
      </View>
      <PaceChart paceSeries={workout.paceSeries} />
      <StreakBars streakLengths={workout.streakLengths} />
    </Card>
  )
}
