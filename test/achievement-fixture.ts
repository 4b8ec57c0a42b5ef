import { listNewAchievements } from '@/domain/achievements/preview'
import { listAchievementProgress } from '@/domain/achievements/progress'
import { addLocalDays } from '@/domain/local-date'
import { createAppStores } from '@/stores/app-stores'
import { startAchievementUnlocking } from '@/sync/achievement-unlocking'

import { createManualClock } from './manual-clock'
import { createMemoryStorage } from './memory-storage'
import { createWorkoutFixture } from './workout-fixture'

import type { Workout } from '@/domain/workout'

/** A Monday. */
export const RIG_TODAY = '2027-01-11'

/** The real stores with the unlocking task running, late on `RIG_TODAY`. */
export function createAchievementFixture(storage = createMemoryStorage()) {
  const clock = createManualClock(Date.parse(`${RIG_TODAY}T22:00:00`))
  const stores = createAppStores({ clock, createId: () => crypto.randomUUID(), storage })
  const stop = startAchievementUnlocking({ services: { clock }, stores })
  const readFacts = () => ({ ...stores.achievementFacts.getState(), wallTimeMs: clock.getWallTimeMs() })
  return {
    storage,
    stores,
    stop,
    getUnlockedAt: (id: string) => stores.achievements.getState().get(id)?.unlockedAt,
    listNewIds: (workout: Workout) => listNewAchievements(readFacts(), stores.achievements.getState(), workout).map(({ id }) => id),
    listProgress: () => listAchievementProgress(readFacts(), stores.achievements.getState()),
  }
}

/** One workout on each of `dayCount` consecutive days that end on `lastDate`, oldest first. */
export function createDailyWorkouts(dayCount: number, lastDate = RIG_TODAY, overrides: Partial<Workout> = {}): Workout[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => createWorkoutFixture({ localDate: addLocalDays(lastDate, dayIndex + 1 - dayCount), ...overrides }))
}
