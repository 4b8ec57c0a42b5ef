import { listWeekDates } from '@/domain/local-date'

import type { GoalPeriod } from './plan-state'
import type { LocalDate } from '@/domain/local-date'
import type { WorkoutHistory } from '@/domain/workout-history'

const DAY_MS = 24 * 60 * 60 * 1000

/** `pending` is a training day, today or later, whose target has not been reached. */
export type PlanDayStatus = 'met' | 'missed' | 'pending' | 'rest' | 'noPlan'

export interface PlanDay {
  date: LocalDate
  /** 0 is Sunday. */
  weekday: number
  jumpCount: number
  status: PlanDayStatus
}

export interface PlanProgressInput {
  goalPeriods: GoalPeriod[]
  history: Pick<WorkoutHistory, 'getStatistics'>
  today: LocalDate
}

export function computePlanDay({ goalPeriods, history, today }: PlanProgressInput, date: LocalDate): PlanDay {
  // The latest goal is in force from today, also when travel or a clock correction has moved today before its startDate.
  const goal = goalPeriods.findLast(period => date >= today || period.startDate <= date)?.goal
  const day = { date, weekday: new Date(date).getUTCDay(), jumpCount: history.getStatistics(date).jumpCount }
  if (!goal)
    return { ...day, status: 'noPlan' }
  if (day.jumpCount >= goal.dailyTarget)
    return { ...day, status: 'met' }
  if (!goal.weekdays.includes(day.weekday))
    return { ...day, status: 'rest' }
  return { ...day, status: date < today ? 'missed' : 'pending' }
}

/** Monday to Sunday of the current week. */
export function computePlanWeek(input: PlanProgressInput): PlanDay[] {
  return listWeekDates(input.today).map(date => computePlanDay(input, date))
}

/**
 * The met days since the last day that was missed or had no plan. Rest days and an unfinished today break no run.
 * With `lookBackDayCount`, it is the longest run that was unbroken that many days ago or later. Counting stops at `maxDayCount`.
 */
export function countMetDayRun(input: PlanProgressInput, { lookBackDayCount = 0, maxDayCount = Infinity } = {}): number {
  // A run can span years, so this steps in UTC, where every day is DAY_MS long, without date-fns.
  const todayMs = Date.parse(input.today)
  let runDayCount = 0
  let longestDayCount = 0
  for (let dayOffset = 0; longestDayCount < maxDayCount; dayOffset++) {
    const { status } = computePlanDay(input, new Date(todayMs - dayOffset * DAY_MS).toISOString().slice(0, 10))
    const isBreak = status === 'missed' || status === 'noPlan'
    if (isBreak && dayOffset >= lookBackDayCount)
      break
    runDayCount = isBreak ? 0 : runDayCount + Number(status === 'met')
    longestDayCount = Math.max(longestDayCount, runDayCount)
  }
  return longestDayCount
}
