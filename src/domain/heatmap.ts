import { addDays, eachDayOfInterval, endOfMonth, getISODay, parseISO, startOfISOWeek, subWeeks } from 'date-fns'

import { toLocalDate } from './local-date'

import type { LocalDate } from './local-date'
import type { WorkoutHistory } from './workout-history'

export const MAX_HEAT_LEVEL = 4
/** Days at or above this quantile of the active days get the top level, so that one huge day does not fade the rest. */
const TOP_LEVEL_QUANTILE = 0.9

export interface HeatmapDay {
  localDate: LocalDate
  jumpCount: number
  /** 0 for no jumps, otherwise 1 to `MAX_HEAT_LEVEL`. */
  level: number
}

export interface HeatmapMonth {
  /** `yyyy-MM` */
  month: string
  /** Weekday of the first day, with Monday as 0. */
  firstWeekdayIndex: number
  days: HeatmapDay[]
}

export interface HeatmapSummary {
  jumpCount: number
  activeDayCount: number
  bestDayJumpCount: number
  longestRunDayCount: number
}

function computeHeatmapDays(history: WorkoutHistory, localDates: LocalDate[]): HeatmapDay[] {
  const jumpCounts = localDates.map(localDate => history.getStatistics(localDate).jumpCount)
  const activeJumpCounts = jumpCounts.filter(jumpCount => jumpCount > 0).sort((a, b) => a - b)
  const topLevelJumpCount = activeJumpCounts[Math.floor(activeJumpCounts.length * TOP_LEVEL_QUANTILE)] ?? 1

  return localDates.map((localDate, dayIndex) => ({
    localDate,
    jumpCount: jumpCounts[dayIndex],
    level: Math.min(MAX_HEAT_LEVEL, Math.ceil(MAX_HEAT_LEVEL * jumpCounts[dayIndex] / topLevelJumpCount)),
  }))
}

export function computeYearHeatmap(history: WorkoutHistory, year: number): HeatmapMonth[] {
  const firstDays = Array.from({ length: 12 }, (_, monthIndex) => new Date(year, monthIndex, 1))
  const datesByMonth = firstDays.map(start => eachDayOfInterval({ start, end: endOfMonth(start) }).map(toLocalDate))
  const remainingDays = computeHeatmapDays(history, datesByMonth.flat())

  return firstDays.map((firstDay, monthIndex) => ({
    month: `${year}-${String(monthIndex + 1).padStart(2, '0')}`,
    firstWeekdayIndex: getISODay(firstDay) - 1,
    days: remainingDays.splice(0, datesByMonth[monthIndex].length),
  }))
}

/** The days from the Monday `weekCount - 1` weeks ago to `today`. */
export function computeRecentHeatmap(history: WorkoutHistory, today: LocalDate, weekCount: number): HeatmapDay[] {
  const start = subWeeks(startOfISOWeek(parseISO(today)), weekCount - 1)
  const localDates = Array.from({ length: weekCount * 7 }, (_, dayIndex) => toLocalDate(addDays(start, dayIndex)))
  return computeHeatmapDays(history, localDates.filter(localDate => localDate <= today))
}

/** `days` are consecutive. */
export function summariseHeatmap(days: HeatmapDay[]): HeatmapSummary {
  const summary = { jumpCount: 0, activeDayCount: 0, bestDayJumpCount: 0, longestRunDayCount: 0 }
  let runDayCount = 0
  for (const { jumpCount } of days) {
    runDayCount = jumpCount > 0 ? runDayCount + 1 : 0
    summary.jumpCount += jumpCount
    summary.activeDayCount += jumpCount > 0 ? 1 : 0
    summary.bestDayJumpCount = Math.max(summary.bestDayJumpCount, jumpCount)
    summary.longestRunDayCount = Math.max(summary.longestRunDayCount, runDayCount)
  }
  return summary
}

/** From the first year with a workout to the current year, or to a later one that has a workout. */
export function getHeatmapYearRange(history: WorkoutHistory, today: LocalDate): { firstYear: number, lastYear: number } {
  const activeDates = history.listActiveDates()
  const years = [today, activeDates.at(0) ?? today, activeDates.at(-1) ?? today].map(localDate => parseISO(localDate).getFullYear())
  return { firstYear: Math.min(...years), lastYear: Math.max(...years) }
}
