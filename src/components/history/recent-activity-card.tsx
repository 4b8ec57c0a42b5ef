import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { formatQuantity } from '@/domain/format'
import { computeRecentHeatmap, summariseHeatmap } from '@/domain/heatmap'
import { useToday } from '@/hooks/use-today'
import { useWorkoutHistory } from '@/hooks/use-workout-history'
import { useTheme } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { HeatGrid } from './heat-grid'

import type { ReactNode } from 'react'

const WEEK_COUNT = 26

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1 },
  detail: { flexShrink: 1 },
})

/** The latest weeks of the heatmap, one column each. */
export function RecentActivityCard(): ReactNode {
  const { colors } = useTheme()
  const today = useToday()
  const days = computeRecentHeatmap(useWorkoutHistory(), today, WEEK_COUNT)
  return (
    <Card onPress={() => router.navigate('/heatmap')}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>Six months</AppText>
        <AppText variant="small" color="textSecondary" style={styles.detail}>{formatQuantity(summariseHeatmap(days).activeDayCount, 'active day')}</AppText>
        <Icon name="chevron-right" size={18} color={colors.textSecondary} />
      </View>
      <HeatGrid days={days} columnCount={WEEK_COUNT} rowCount={7} today={today} getCell={dayIndex => ({ columnIndex: Math.floor(dayIndex / 7), rowIndex: dayIndex % 7 })} />
    </Card>
  )
}
