import { isEarliestUnlock } from '@/domain/achievements/unlocks'
import { achievementUnlockSchema } from '@contracts/achievement'

import { createPersistedCollection } from './persistence/persisted-collection'

import type { ReadableStore } from './persistence/persisted-store'
import type { AchievementUnlocks } from '@/domain/achievements/achievement'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { AchievementUnlock } from '@contracts/achievement'

/** Unlocks by achievement id. Nothing removes one. */
export interface AchievementStore extends ReadableStore<AchievementUnlocks> {
  /** Keeps the earliest date of each achievement, including ids that only a later app version knows. */
  mergeUnlocks: (unlocks: AchievementUnlock[]) => void
}

export function createAchievementStore(storage: KeyValueStorage): AchievementStore {
  const { getState, getInitialState, subscribe, put } = createPersistedCollection(storage, { keyPrefix: 'achievement:', schema: achievementUnlockSchema })
  return {
    getState,
    getInitialState,
    subscribe,
    mergeUnlocks(unlocks) {
      for (const unlock of unlocks) {
        if (isEarliestUnlock(getState(), unlock))
          put(unlock)
      }
    },
  }
}
