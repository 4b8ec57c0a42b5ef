import { useStore } from 'zustand'

import { selectLocalDuels } from '@/sync/duels/duel-list'

import { useSignedInAccount } from './use-account'
import { useStores } from './use-app-context'
import { useWallTimeMs } from './use-wall-time'

import type { LocalDuel } from '@/domain/duels/local-duel'

const TIME_RESOLUTION_MS = 10_000

/** The signed-in account's duels, newest first, from this device's storage. */
export function useLocalDuels(): { duels: LocalDuel[], wallTimeMs: number } {
  const stores = useStores()
  const account = useSignedInAccount()
  const cache = useStore(stores.duels)
  const attempts = useStore(stores.duels.attempts)
  const outboxItems = useStore(stores.outbox)
  const wallTimeMs = useWallTimeMs(TIME_RESOLUTION_MS)
  return { duels: account === null ? [] : selectLocalDuels({ cache, attempts, outboxItems }, account.id, wallTimeMs), wallTimeMs }
}
