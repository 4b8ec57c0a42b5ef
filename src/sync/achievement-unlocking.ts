import { findUnlocks } from '@/domain/achievements/unlocks'
import { addLocalDays, toLocalDate } from '@/domain/local-date'

import type { AppContext } from './app-context'
import type { Workout } from '@/domain/workout'

interface UnlockingContext {
  services: Pick<AppContext['services'], 'clock'>
  stores: AppContext['stores']
}

/** Checked again at launch, because the app can be killed between a save and its unlocks. */
const RECHECK_DAY_COUNT = 3

/** Persists the unlocks of every workout that reaches the store, whether from this phone, its watch or cloud sync. */
export function startAchievementUnlocking({ services: { clock }, stores }: UnlockingContext): () => void {
  function unlockAchievements(changedWorkouts: Workout[]): void {
    const facts = { ...stores.achievementFacts.getState(), wallTimeMs: clock.getWallTimeMs() }
    const unlocks = findUnlocks(facts, stores.achievements.getState(), changedWorkouts)
    try {
      stores.achievements.mergeUnlocks(unlocks)
    }
    catch (error) {
      // Full storage must fail neither the launch nor the write that led here.
      console.warn('Failed to store achievement unlocks', error)
    }
  }

  const today = toLocalDate(clock.getWallTimeMs())
  const recentDates = Array.from({ length: RECHECK_DAY_COUNT }, (_, dayIndex) => addLocalDays(today, -dayIndex))
  unlockAchievements(recentDates.flatMap(stores.workouts.getState().listWorkoutsOnDate))

  const stopFunctions = [
    stores.workouts.subscribeToChanges(changes => unlockAchievements(changes.flatMap(({ record }) => record.deleted ? [] : record))),
    // A change to any other store that rules read.
    stores.achievementFacts.subscribe(({ history }, previousFacts) => history === previousFacts.history && unlockAchievements([])),
  ]
  return () => stopFunctions.forEach(stop => stop())
}
