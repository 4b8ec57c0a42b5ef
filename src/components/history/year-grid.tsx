import { format, parseISO } from 'date-fns'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import { formatMonthLabel } from '@/domain/date-labels'
import { formatQuantity } from '@/domain/format'
import { summariseHeatmap } from '@/domain/heatmap'
import { toLocalMonth } from '@/domain/local-date'
import { useTheme } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { HeatGrid } from './heat-grid'

import type { HeatmapMonth } from '@/domain/heatmap'
import type { LocalDate } from '@/domain/local-date'
import type { ReactNode } from 'react'

const MAX_WEEKS_IN_MONTH = 6

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  month: { width: '30.5%', gap: 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  hint: { flexGrow: 1 },
  swatch: { width: 11, height: 11, borderRadius: 3 },
})

function MonthTile({ heatmapMonth: { month, firstWeekdayIndex, days }, today }: { heatmapMonth: HeatmapMonth, today: LocalDate }): ReactNode {
  const { activeDayCount, jumpCount } = summariseHeatmap(days)
  return (
    <Touchable
      aria-label={`${formatMonthLabel(month)}: ${formatQuantity(activeDayCount, 'active day')}, ${formatQuantity(jumpCount, 'jump')}`}
      onPress={() => router.navigate(`/calendar/${month}`)}
      style={styles.month}
    >
      <AppText variant="captionStrong" color={month === toLocalMonth(today) ? 'accentText' : 'textSecondary'}>{format(parseISO(month), 'MMM')}</AppText>
      <HeatGrid
        days={days}
        columnCount={7}
        rowCount={MAX_WEEKS_IN_MONTH}
        today={today}
        getCell={dayIndex => ({ columnIndex: (firstWeekdayIndex + dayIndex) % 7, rowIndex: Math.floor((firstWeekdayIndex + dayIndex) / 7) })}
      />
    </Touchable>
  )
}

/** Every day of a year, as twelve months. A day is too small to tap, so a month opens its calendar. */
export function YearGrid({ months, today }: { months: HeatmapMonth[], today: LocalDate }): ReactNode {
  const { colors } = useTheme()
  return (
    <>
      <View style={styles.grid}>
        {months.map(heatmapMonth => <MonthTile key={heatmapMonth.month} heatmapMonth={heatmapMonth} today={today} />)}
      </View>
      <View aria-hidden style={styles.legend}>
        <AppText variant="caption" color="textSecondary" style={styles.hint}>Tap a month</AppText>
        <AppText variant="caption" color="textSecondary">Less</AppText>
        {colors.heatLevels.map(backgroundColor => <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />)}
        <AppText variant="caption" color="textSecondary">More</AppText>
      </View>
    </>
  )
}
