import type { LocalDate } from './local-date'
import type { Workout } from './workout'
import type { WorkoutCategory, WorkoutStatistics } from './workout-statistics'

/** `all`, `yyyy`, `yyyy-MM` or `yyyy-MM-dd`. */
export type StatisticsPeriod = string

/** Read access to the saved workouts. Deleted ones are never included. */
export interface WorkoutHistory {
  getWorkout: (id: string) => Workout | undefined
  /** Newest first. */
  listWorkoutsOnDate: (localDate: LocalDate) => Workout[]
  /** The days that have a workout, newest first. */
  listActiveDates: () => LocalDate[]
  countActiveDates: () => number
  /** Constant time: reads no workout. `category` defaults to `all`. */
  getStatistics: (period: StatisticsPeriod, category?: WorkoutCategory) => WorkoutStatistics
}
