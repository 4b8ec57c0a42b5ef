import { format, parseISO } from 'date-fns'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Touchable } from '@/components/ui/touchable'
import { formatDayLabel } from '@/domain/date-labels'
import { formatQuantity } from '@/domain/format'
import { listWeekDates } from '@/domain/local-date'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { MIN_TARGET_SIZE, radius } from '@/theme/tokens'

import type { HeatmapMonth } from '@/domain/heatmap'
import type { LocalDate } from '@/domain/local-date'
import type { ReactNode } from 'react'

interface MonthCalendarProps {
  heatmapMonth: HeatmapMonth
  today: LocalDate
  selectedDate: LocalDate
  onSelect: (localDate: LocalDate) => void
}

/** Just under a seventh, so that rounding never wraps a week early. */
const COLUMN_WIDTH_PERCENT = 14.28

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${COLUMN_WIDTH_PERCENT}%` },
  cell: { width: `${COLUMN_WIDTH_PERCENT}%`, height: MIN_TARGET_SIZE + 2, padding: 1, borderRadius: radius.md, borderWidth: 2, borderColor: 'transparent' },
  selectedCell: { borderColor: colors.text },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md - 3 },
}))

export function MonthCalendar({ heatmapMonth: { firstWeekdayIndex, days }, today, selectedDate, onSelect }: MonthCalendarProps): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View style={styles.grid}>
      {listWeekDates(today).map(localDate => (
        <AppText key={localDate} aria-hidden variant="caption" color="textSecondary" align="center" style={styles.weekday}>{format(parseISO(localDate), 'EEEEE')}</AppText>
      ))}
      <View style={{ width: `${firstWeekdayIndex * COLUMN_WIDTH_PERCENT}%` }} />
      {days.map(({ localDate, jumpCount, level }, dayIndex) => (
        <Touchable
          key={localDate}
          aria-label={`${formatDayLabel(localDate, today)}: ${formatQuantity(jumpCount, 'jump')}`}
          aria-selected={localDate === selectedDate}
          disabled={localDate > today && jumpCount === 0}
          onPress={() => onSelect(localDate)}
          style={[styles.cell, localDate === selectedDate && styles.selectedCell]}
        >
          <View style={[styles.fill, { backgroundColor: colors.heatLevels[level] }]}>
            <AppText variant="smallStrong" maxFontSizeMultiplier={1.3} style={{ color: colors.onHeatLevels[level] }}>{dayIndex + 1}</AppText>
          </View>
        </Touchable>
      ))}
    </View>
  )
}
