import { createStore } from 'zustand/vanilla'

import type { AppStores } from './app-stores'
import type { ReadableStore } from './persistence/persisted-store'
import type { StoredFacts } from '@/domain/achievements/achievement'

/** Joins the stores that achievement rules read into one state, which changes when any of them does. */
export function createAchievementFactsStore({ plans, workouts }: Omit<AppStores, 'achievementFacts'>): ReadableStore<StoredFacts> {
  const sourceStores = [plans, workouts]
  const readFacts = (): StoredFacts => ({ history: workouts.getState(), goalPeriods: plans.getState().goalPeriods })

  const { setState, ...store } = createStore(readFacts)
  for (const sourceStore of sourceStores)
    sourceStore.subscribe(() => setState(readFacts(), true))
  return store
}
