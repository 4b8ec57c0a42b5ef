import { z } from 'zod'

import { duelAttemptSchema } from '@/domain/duels/local-duel'
import { duelSchema } from '@contracts/duel'

import { createPersistedCollection } from './persistence/persisted-collection'
import { createPersistedStore } from './persistence/persisted-store'

import type { PersistedCollection } from './persistence/persisted-collection'
import type { ReadableStore } from './persistence/persisted-store'
import type { DuelAttempt } from '@/domain/duels/local-duel'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { Duel } from '@contracts/duel'

const duelCacheSchema = z.object({
  /** The account whose `duels` these are. */
  accountId: z.string().nullable(),
  duels: z.array(duelSchema),
  /** Every win that this device has seen, for achievements. It outlives `duels`. */
  wonDuelIds: z.array(z.string()),
})

export type DuelCache = z.infer<typeof duelCacheSchema>

/** The server's duels as last seen. Persisted, so that a duel can be opened and played offline. */
export interface DuelStore extends ReadableStore<DuelCache> {
  attempts: PersistedCollection<DuelAttempt>
  setDuels: (accountId: string | null, duels: Duel[]) => void
  putDuel: (accountId: string, duel: Duel) => void
}

const NO_DUELS: Duel[] = []

export function selectDuels(cache: DuelCache, accountId: string): Duel[] {
  return cache.accountId === accountId ? cache.duels : NO_DUELS
}

export function createDuelStore(storage: KeyValueStorage): DuelStore {
  const { update, ...store } = createPersistedStore<DuelCache>(storage, { key: 'duels', schema: duelCacheSchema, initialState: { accountId: null, duels: [], wonDuelIds: [] } })

  function setDuels(accountId: string | null, duels: Duel[]): void {
    const wonDuelIds = new Set([...store.getState().wonDuelIds, ...duels.filter(duel => duel.outcome === 'won').map(duel => duel.id)])
    update({ accountId, duels, wonDuelIds: [...wonDuelIds] })
  }

  return {
    ...store,
    attempts: createPersistedCollection(storage, { keyPrefix: 'duelAttempt:', schema: duelAttemptSchema }),
    setDuels,
    putDuel(accountId, duel) {
      const duels = selectDuels(store.getState(), accountId)
      setDuels(accountId, duels.some(({ id }) => id === duel.id) ? duels.map(current => current.id === duel.id ? duel : current) : [duel, ...duels])
    },
  }
}
