import { StyleSheet, View } from 'react-native'

import { StatTile } from '@/components/workout/workout-stats-card'
import { formatCount, formatQuantity } from '@/domain/format'
import { summariseHeatmap } from '@/domain/heatmap'
import { spacing } from '@/theme/tokens'

import type { HeatmapDay } from '@/domain/heatmap'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})

export function HeatmapTotals({ days }: { days: HeatmapDay[] }): ReactNode {
  const summary = summariseHeatmap(days)
  return (
    <View style={styles.totals}>
      <StatTile label="Jumps" value={formatCount(summary.jumpCount)} />
      <StatTile label="Active days" value={formatCount(summary.activeDayCount)} />
      <StatTile label="Best day" value={formatCount(summary.bestDayJumpCount)} />
      <StatTile label="Longest run" value={formatQuantity(summary.longestRunDayCount, 'day')} />
    </View>
  )
}
