import { z } from 'zod'

import { workoutDataSchema } from '@contracts/workout'

import type { JumpSource, WorkoutMode } from '@contracts/workout'

/** The fields of a workout that statistics depend on. */
export const statisticsInputSchema = workoutDataSchema.pick({
  mode: true,
  source: true,
  skillId: true,
  gameId: true,
  gameResult: true,
  jumps: true,
  durationSec: true,
  activeSec: true,
  calories: true,
  bestStreak: true,
  speedScore: true,
})

const statisticsSchema = z.object({
  workoutCount: z.number(),
  jumpCount: z.number(),
  durationSec: z.number(),
  activeSec: z.number(),
  calories: z.number(),
  mostJumps: z.number(),
  bestStreak: z.number(),
  bestSpeedScore: z.number(),
  longestActiveSec: z.number(),
  bestGameScore: z.number(),
})

/** Statistics by category. A category without workouts is absent. */
export const statisticsTableSchema = z.record(z.string(), statisticsSchema)

/** Sums and maxima over a set of workouts. */
export type WorkoutStatistics = z.infer<typeof statisticsSchema>
export type StatisticsInput = z.infer<typeof statisticsInputSchema>
export type StatisticsTable = z.infer<typeof statisticsTableSchema>
export type WorkoutCategory = 'all' | `mode:${WorkoutMode}` | `source:${JumpSource}` | `game:${string}` | `skill:${string}`

export const EMPTY_STATISTICS: WorkoutStatistics = {
  workoutCount: 0,
  jumpCount: 0,
  durationSec: 0,
  activeSec: 0,
  calories: 0,
  mostJumps: 0,
  bestStreak: 0,
  bestSpeedScore: 0,
  longestActiveSec: 0,
  bestGameScore: 0,
}

export function mergeStatistics(a: WorkoutStatistics, b: WorkoutStatistics): WorkoutStatistics {
  return {
    workoutCount: a.workoutCount + b.workoutCount,
    jumpCount: a.jumpCount + b.jumpCount,
    durationSec: a.durationSec + b.durationSec,
    activeSec: a.activeSec + b.activeSec,
    calories: a.calories + b.calories,
    mostJumps: Math.max(a.mostJumps, b.mostJumps),
    bestStreak: Math.max(a.bestStreak, b.bestStreak),
    bestSpeedScore: Math.max(a.bestSpeedScore, b.bestSpeedScore),
    longestActiveSec: Math.max(a.longestActiveSec, b.longestActiveSec),
    bestGameScore: Math.max(a.bestGameScore, b.bestGameScore),
  }
}

export function mergeStatisticsTables(tables: StatisticsTable[]): StatisticsTable {
  const merged: StatisticsTable = {}
  for (const table of tables) {
    for (const category of Object.keys(table))
      merged[category] = category in merged ? mergeStatistics(merged[category], table[category]) : table[category]
  }
  return merged
}

function listCategories(workout: StatisticsInput): WorkoutCategory[] {
  const categories: WorkoutCategory[] = ['all', `mode:${workout.mode}`, `source:${workout.source}`]
  if (workout.gameId !== null)
    categories.push(`game:${workout.gameId}`)
  if (workout.skillId !== null)
    categories.push(`skill:${workout.skillId}`)
  return categories
}

export function computeStatisticsTable(workout: StatisticsInput): StatisticsTable {
  const statistics: WorkoutStatistics = {
    workoutCount: 1,
    jumpCount: workout.jumps,
    durationSec: workout.durationSec,
    activeSec: workout.activeSec,
    calories: workout.calories,
    mostJumps: workout.jumps,
    bestStreak: workout.bestStreak,
    bestSpeedScore: workout.speedScore,
    longestActiveSec: workout.activeSec,
    bestGameScore: workout.gameResult?.score ?? 0,
  }
  return Object.fromEntries(listCategories(workout).map(category => [category, statistics]))
}
