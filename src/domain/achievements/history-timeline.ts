import { fromDayNumber, toDayNumber } from '@/domain/local-date'
import { computeStatisticsTable, EMPTY_STATISTICS, mergeStatistics, mergeStatisticsTables } from '@/domain/workout-statistics'

import type { HistorySnapshot } from './achievement'
import type { LocalDate } from '@/domain/local-date'
import type { Workout } from '@/domain/workout'
import type { StatisticsPeriod, WorkoutHistory } from '@/domain/workout-history'
import type { WorkoutCategory, WorkoutStatistics } from '@/domain/workout-statistics'

/** Snapshots of one `WorkoutHistory`. It reads each day at most once. */
export interface HistoryTimeline {
  /** Oldest first. */
  listActiveDates: () => LocalDate[]
  getDayStatistics: (dayNumber: number) => WorkoutStatistics
  getSnapshotAfterDay: (localDate: LocalDate) => HistorySnapshot
  /** Oldest first. */
  listSnapshotsAfterWorkouts: (localDate: LocalDate) => { workout: Workout, snapshot: HistorySnapshot }[]
}

function listNumbersBelow(start: number, end: number): string[] {
  return Array.from({ length: end - start }, (_, index) => String(start + index).padStart(2, '0'))
}

/** The years, months and days that together cover `firstYear` up to the day before `localDate`. */
function listPeriodsBefore(localDate: LocalDate, firstYear: number): StatisticsPeriod[] {
  const [year, month, day] = localDate.split('-')
  return [
    ...listNumbersBelow(firstYear, Number(year)),
    ...listNumbersBelow(1, Number(month)).map(earlierMonth => `${year}-${earlierMonth}`),
    ...listNumbersBelow(1, Number(day)).map(earlierDay => `${year}-${month}-${earlierDay}`),
  ]
}

export function createHistoryTimeline(history: WorkoutHistory): HistoryTimeline {
  const workoutsByDate = new Map<LocalDate, Workout[]>()
  const statisticsByDayNumber = new Map<number, WorkoutStatistics>()
  let activeDates: LocalDate[] | undefined

  function listActiveDates(): LocalDate[] {
    activeDates ??= history.listActiveDates().reverse()
    return activeDates
  }

  function listWorkouts(localDate: LocalDate): Workout[] {
    const workouts = workoutsByDate.get(localDate) ?? history.listWorkoutsOnDate(localDate).reverse()
    workoutsByDate.set(localDate, workouts)
    return workouts
  }

  function getDayStatistics(dayNumber: number): WorkoutStatistics {
    let statistics = statisticsByDayNumber.get(dayNumber)
    if (statistics === undefined) {
      statistics = history.getStatistics(fromDayNumber(dayNumber))
      statisticsByDayNumber.set(dayNumber, statistics)
    }
    return statistics
  }

  function createSnapshot(localDate: LocalDate, getLastDay: (category: WorkoutCategory) => WorkoutStatistics): HistorySnapshot {
    const dayNumber = toDayNumber(localDate)
    return {
      localDate,
      getDayStatistics: dayIndex => dayIndex === 0 ? getLastDay('all') : getDayStatistics(dayNumber - dayIndex),
      getTotals(category = 'all') {
        const firstYear = Number.parseInt(listActiveDates()[0] ?? localDate, 10)
        return listPeriodsBefore(localDate, firstYear).map(period => history.getStatistics(period, category)).reduce(mergeStatistics, getLastDay(category))
      },
    }
  }

  return {
    listActiveDates,
    getDayStatistics,
    getSnapshotAfterDay: localDate => createSnapshot(localDate, category => history.getStatistics(localDate, category)),
    listSnapshotsAfterWorkouts: localDate => listWorkouts(localDate).map((workout, index, workouts) => {
      const table = mergeStatisticsTables(workouts.slice(0, index + 1).map(computeStatisticsTable))
      return { workout, snapshot: createSnapshot(localDate, category => table[category] ?? EMPTY_STATISTICS) }
    }),
  }
}
