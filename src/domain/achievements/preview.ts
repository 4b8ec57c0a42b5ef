import { computeStatisticsTable, mergeStatistics } from '@/domain/workout-statistics'

import { ACHIEVEMENTS } from './catalogue'
import { findUnlocks } from './unlocks'

import type { AchievementFacts, AchievementUnlocks } from './achievement'
import type { Achievement } from './catalogue'
import type { Workout } from '@/domain/workout'
import type { WorkoutHistory } from '@/domain/workout-history'

/** A view of `history` as it will be once `workout` is saved. */
function includeWorkout(history: WorkoutHistory, workout: Workout): WorkoutHistory {
  const table = computeStatisticsTable(workout)
  const newDates = history.getStatistics(workout.localDate).workoutCount === 0 ? [workout.localDate] : []
  return {
    getWorkout: id => id === workout.id ? workout : history.getWorkout(id),
    listWorkoutsOnDate: localDate => [...history.listWorkoutsOnDate(localDate), ...localDate === workout.localDate ? [workout] : []]
      .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt)),
    listActiveDates: () => [...newDates, ...history.listActiveDates()].sort().reverse(),
    countActiveDates: () => history.countActiveDates() + newDates.length,
    getStatistics(period, category = 'all') {
      const statistics = history.getStatistics(period, category)
      const isIncluded = category in table && (period === 'all' || workout.localDate.startsWith(period))
      return isIncluded ? mergeStatistics(statistics, table[category]) : statistics
    },
  }
}

/** For a workout that has just ended: what saving it will unlock or, once it is saved, what has unlocked since it started. */
export function listNewAchievements(facts: AchievementFacts, unlocks: AchievementUnlocks, workout: Workout): Achievement[] {
  const isSaved = facts.history.getWorkout(workout.id) !== undefined
  const newUnlocks = isSaved
    ? [...unlocks.values()].filter(({ unlockedAt }) => Date.parse(unlockedAt) > Date.parse(workout.startedAt))
    : findUnlocks({ ...facts, history: includeWorkout(facts.history, workout) }, unlocks, [workout]).filter(({ id }) => !unlocks.has(id))
  return ACHIEVEMENTS.filter(achievement => newUnlocks.some(({ id }) => id === achievement.id))
}
