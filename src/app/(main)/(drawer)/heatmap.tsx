import { parseISO } from 'date-fns'
import { useState } from 'react'

import { HeatmapTotals } from '@/components/history/heatmap-totals'
import { PeriodSwitcher } from '@/components/history/period-switcher'
import { YearGrid } from '@/components/history/year-grid'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { computeYearHeatmap, getHeatmapYearRange } from '@/domain/heatmap'
import { useToday } from '@/hooks/use-today'
import { useWorkoutHistory } from '@/hooks/use-workout-history'

import type { ReactNode } from 'react'

export default function HeatmapScreen(): ReactNode {
  const history = useWorkoutHistory()
  const today = useToday()
  const [year, setYear] = useState(() => parseISO(today).getFullYear())
  const { firstYear, lastYear } = getHeatmapYearRange(history, today)
  const months = computeYearHeatmap(history, year)

  return (
    <Screen title="Heatmap" leading="menu">
      {history.countActiveDates() === 0 && <Banner icon="fire" tint="orange" title="A blank year" message="Every day you jump lights up a square. Save a workout to light the first." />}
      <Card>
        <PeriodSwitcher unit="year" label={String(year)} hasPrevious={year > firstYear} hasNext={year < lastYear} onStep={offset => setYear(year + offset)} />
        <YearGrid months={months} today={today} />
      </Card>
      <Card>
        <HeatmapTotals days={months.flatMap(month => month.days)} />
      </Card>
    </Screen>
  )
}
