import { unparse } from 'papaparse'

import type { Workout } from './workout'
import type { WorkoutHistory } from './workout-history'

const COLUMNS: Record<string, (workout: Workout) => string | number | boolean | null | undefined> = {
  date: workout => workout.localDate,
  started_at: workout => workout.startedAt,
  mode: workout => workout.mode,
  source: workout => workout.source,
  jumps: workout => workout.jumps,
  duration_sec: workout => workout.durationSec,
  active_sec: workout => Math.round(workout.activeSec),
  jumps_per_minute: workout => Number(workout.avgPace.toFixed(1)),
  best_streak: workout => workout.bestStreak,
  speed_score: workout => workout.speedScore,
  calories_kcal: workout => Number(workout.calories.toFixed(1)),
  calories_estimated: workout => workout.isCalorieEstimate,
  work_sec: workout => workout.intervalConfig?.workSec,
  rest_sec: workout => workout.intervalConfig?.restSec,
  rounds: workout => workout.intervalConfig?.rounds,
  skill: workout => workout.skillId,
  game: workout => workout.gameId,
  game_score: workout => workout.gameResult?.score,
  id: workout => workout.id,
}

/** Every workout, newest first, under a header row. */
export function formatHistoryCsv(history: WorkoutHistory): string {
  const workouts = history.listActiveDates().flatMap(history.listWorkoutsOnDate)
  const cellGetters = Object.values(COLUMNS)
  return unparse({ fields: Object.keys(COLUMNS), data: workouts.map(workout => cellGetters.map(getCell => getCell(workout))) }, { escapeFormulae: true })
}
