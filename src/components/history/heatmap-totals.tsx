import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { formatCount } from '@/domain/format'
import { summariseHeatmap } from '@/domain/heatmap'
import { spacing } from '@/theme/tokens'

import type { HeatmapDay } from '@/domain/heatmap'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
})

export function HeatmapTotals({ days }: { days: HeatmapDay[] }): ReactNode {
  const summary = summariseHeatmap(days)
  const totals = { 'Jumps': summary.jumpCount, 'Active days': summary.activeDayCount, 'Best day': summary.bestDayJumpCount, 'Best run': summary.longestRunDayCount }
  return (
    <View style={styles.totals}>
      {Object.entries(totals).map(([label, value]) => (
        <View key={label} accessible aria-label={`${label}: ${formatCount(value)}`}>
          <AppText variant="bodyStrong" isTabular>{formatCount(value)}</AppText>
          <AppText variant="caption" color="textSecondary">{label}</AppText>
        </View>
      ))}
    </View>
  )
}
