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
  const goal = goalPeriods.findLast(period => period.startDate <= date)?.goal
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
 * The met days up to `endDate` since the last day that was missed or had no plan.
 * Rest days and an unfinished today break no run. Counting stops at `maxDayCount`.
 */
export function countMetDayRun(input: PlanProgressInput, endDate: LocalDate = input.today, maxDayCount = Infinity): number {
  let metDayCount = 0
  // A run can span years, so this steps in UTC, where every day is DAY_MS long, and parses no text.
  for (let timeMs = Date.parse(endDate); metDayCount < maxDayCount; timeMs -= DAY_MS) {
    const { status } = computePlanDay(input, new Date(timeMs).toISOString().slice(0, 10))
    if (status === 'missed' || status === 'noPlan')
      break
    if (status === 'met')
      metDayCount += 1
  }
  return metDayCount
}
