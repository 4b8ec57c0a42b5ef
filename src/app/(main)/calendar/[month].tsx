import { addMonths, format, parseISO } from 'date-fns'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { DayWorkouts } from '@/components/history/day-workouts'
import { HeatmapTotals } from '@/components/history/heatmap-totals'
import { MonthCalendar } from '@/components/history/month-calendar'
import { PeriodSwitcher } from '@/components/history/period-switcher'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { formatMonthLabel } from '@/domain/date-labels'
import { computeYearHeatmap, getHeatmapYearRange } from '@/domain/heatmap'
import { toLocalDate, toLocalMonth } from '@/domain/local-date'
import { useToday } from '@/hooks/use-today'
import { useWorkoutHistory } from '@/hooks/use-workout-history'

import type { ReactNode } from 'react'

export default function CalendarScreen(): ReactNode {
  const { month } = useLocalSearchParams<{ month: string }>()
  const history = useWorkoutHistory()
  const today = useToday()
  const [pressedDate, setPressedDate] = useState<string>()

  if (!/^[12]\d{3}-(?:0[1-9]|1[0-2])$/.test(month))
    return <Redirect href="/heatmap" />

  const firstDay = parseISO(month)
  const heatmapMonth = computeYearHeatmap(history, firstDay.getFullYear())[firstDay.getMonth()]
  const { days } = heatmapMonth
  const selectedDay = days.find(day => day.localDate === pressedDate) ?? days.findLast(day => day.jumpCount > 0 || day.localDate === today) ?? days[0]

  return (
    <Screen title="Calendar" leading="back">
      <Card>
        <PeriodSwitcher
          unit="month"
          label={format(firstDay, 'MMM yyyy')}
          hasPrevious={month > `${getHeatmapYearRange(history, today).firstYear}-01`}
          hasNext={month < toLocalMonth(today)}
          onStep={offset => router.setParams({ month: toLocalMonth(toLocalDate(addMonths(firstDay, offset))) })}
        />
        <MonthCalendar heatmapMonth={heatmapMonth} today={today} selectedDate={selectedDay.localDate} onSelect={setPressedDate} />
      </Card>
      <DayWorkouts localDate={selectedDay.localDate} />
      <SectionHeader title={formatMonthLabel(month)} />
      <Card>
        <HeatmapTotals days={days} />
      </Card>
    </Screen>
  )
}
