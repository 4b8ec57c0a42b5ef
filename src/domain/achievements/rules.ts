import { getISODay, parseISO } from 'date-fns'

import type { AchievementRule, HistorySnapshot } from './achievement'
import type { WorkoutCategory, WorkoutStatistics } from '@/domain/workout-statistics'
import type { WorkoutData } from '@contracts/workout'

interface Metric {
  unit: string
  progressLabel: string
  read: (statistics: WorkoutStatistics) => number
}

const METRICS = {
  workoutCount: { unit: 'workout', progressLabel: 'So far', read: ({ workoutCount }) => workoutCount },
  gameCount: { unit: 'game', progressLabel: 'So far', read: ({ workoutCount }) => workoutCount },
  jumpCount: { unit: 'jump', progressLabel: 'So far', read: ({ jumpCount }) => jumpCount },
  activeMinutes: { unit: 'minute', progressLabel: 'So far', read: ({ activeSec }) => Math.floor(activeSec / 60) },
  mostJumps: { unit: 'jump', progressLabel: 'Your best', read: ({ mostJumps }) => mostJumps },
  longestActiveMinutes: { unit: 'minute', progressLabel: 'Your best', read: ({ longestActiveSec }) => Math.floor(longestActiveSec / 60) },
  bestStreak: { unit: 'jump', progressLabel: 'Your best', read: ({ bestStreak }) => bestStreak },
  bestSpeedScore: { unit: 'jump', progressLabel: 'Your best minute', read: ({ bestSpeedScore }) => bestSpeedScore },
} satisfies Record<string, Metric>

const ISO_SATURDAY = 6

/** A sum or a record over all workouts of `category`. */
export function createMetricRule(metricName: keyof typeof METRICS, target: number, category: WorkoutCategory = 'all'): AchievementRule {
  const { unit, progressLabel, read } = METRICS[metricName]
  return { kind: 'lifetime', target, unit, progressLabel, measure: getTotals => read(getTotals(category)) }
}

/** Counts the `categories` that have a workout. */
export function createVarietyRule(categories: WorkoutCategory[], unit: string, target = categories.length): AchievementRule {
  return { kind: 'lifetime', target, unit, progressLabel: 'So far', measure: getTotals => categories.filter(category => getTotals(category).workoutCount > 0).length }
}

export function createWorkoutRule(measure: (workout: WorkoutData) => number, target: number, unit: string): AchievementRule {
  return { kind: 'workout', target, unit, progressLabel: 'Today', measure }
}

/** A workout that starts from `fromHour` and before `beforeHour`, by the clock of the place where it was done. */
export function createStartHourRule(fromHour: number, beforeHour: number): AchievementRule {
  return createWorkoutRule(({ startedAt }) => {
    const hour = Number(startedAt.slice('yyyy-MM-ddT'.length, 'yyyy-MM-ddTHH'.length))
    return hour >= fromHour && hour < beforeHour ? 1 : 0
  }, 1, 'workout')
}

export function createDayJumpsRule(target: number): AchievementRule {
  return { kind: 'window', dayCount: 1, target, unit: 'jump', progressLabel: 'Today', measure: ({ getDayStatistics }) => getDayStatistics(0).jumpCount }
}

function isDayActive({ getDayStatistics }: HistorySnapshot, dayIndex: number): boolean {
  return getDayStatistics(dayIndex).workoutCount > 0
}

/** Consecutive days with a workout. A run that reached yesterday still stands until today ends. */
export function createDayRunRule(target: number): AchievementRule {
  function measureProgress(snapshot: HistorySnapshot): number {
    const firstDayIndex = isDayActive(snapshot, 0) ? 0 : 1
    let runLength = 0
    while (runLength < target && isDayActive(snapshot, firstDayIndex + runLength))
      runLength += 1
    return runLength
  }
  return { kind: 'window', dayCount: target + 1, target, unit: 'day', progressLabel: 'Current run', measure: measureProgress }
}

/** A workout on both days of one weekend. */
export function createWeekendRule(): AchievementRule {
  function measureProgress(snapshot: HistorySnapshot): number {
    const saturdayIndex = getISODay(parseISO(snapshot.localDate)) - ISO_SATURDAY
    return [0, 1].filter(dayIndex => dayIndex <= saturdayIndex && isDayActive(snapshot, dayIndex)).length
  }
  return { kind: 'window', dayCount: 2, target: 2, unit: 'day', progressLabel: 'This weekend', measure: measureProgress }
}

/** Work phases that ran to their end. An interval workout's `activeSec` is its work time. */
export function countCompletedRounds({ intervalConfig, activeSec }: WorkoutData): number {
  return intervalConfig === null ? 0 : Math.floor(Math.round(activeSec) / intervalConfig.workSec)
}

export function createDuelWinRule(target: number): AchievementRule {
  return { kind: 'facts', target, unit: 'win', progressLabel: 'So far', measure: ({ duelWinCount }) => duelWinCount }
}
