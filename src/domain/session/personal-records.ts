import type { WorkoutStatistics } from '@/domain/workout-statistics'
import type { WorkoutData } from '@contracts/workout'

export type PersonalRecord = 'mostJumps' | 'bestStreak' | 'bestMinute' | 'longestWorkout'

function listRecords(workout: WorkoutData, statistics: WorkoutStatistics, isRecord: (value: number, best: number) => boolean): PersonalRecord[] {
  const comparisons: [PersonalRecord, number, number][] = [
    ['mostJumps', workout.jumps, statistics.mostJumps],
    ['bestStreak', workout.bestStreak, statistics.bestStreak],
    ['bestMinute', workout.speedScore, statistics.bestSpeedScore],
    ['longestWorkout', workout.activeSec, statistics.longestActiveSec],
  ]
  return comparisons.filter(([, value, best]) => isRecord(value, best)).map(([record]) => record)
}

/** The records that an unsaved `workout` breaks. A first workout breaks none, because there is nothing to beat. */
export function findBrokenRecords(workout: WorkoutData, statistics: WorkoutStatistics): PersonalRecord[] {
  return statistics.workoutCount === 0 ? [] : listRecords(workout, statistics, (value, best) => value > best)
}

/** The records that a saved `workout` holds, alone or jointly. `statistics` includes it. */
export function findHeldRecords(workout: WorkoutData, statistics: WorkoutStatistics): PersonalRecord[] {
  return statistics.workoutCount < 2 ? [] : listRecords(workout, statistics, (value, best) => value >= best)
}
