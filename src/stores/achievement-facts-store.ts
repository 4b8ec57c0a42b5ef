import { createStore } from 'zustand/vanilla'

import type { AppStores } from './app-stores'
import type { ReadableStore } from './persistence/persisted-store'
import type { StoredFacts } from '@/domain/achievements/achievement'

/** Joins the stores that achievement rules read into one state, which changes when any of them does. */
export function createAchievementFactsStore({ duels, plans, workouts }: Omit<AppStores, 'achievementFacts'>): ReadableStore<StoredFacts> {
  const sourceStores = [duels, plans, workouts]
  const readFacts = (): StoredFacts => ({ history: workouts.getState(), goalPeriods: plans.getState().goalPeriods, duelWinCount: duels.getState().wonDuelIds.length })

  const { setState, ...store } = createStore(readFacts)
  for (const sourceStore of sourceStores)
    sourceStore.subscribe(() => setState(readFacts(), true))
  return store
}
