import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import { createPersistedStore } from './persistence/persisted-store'
import { readRecord } from './persistence/read-record'

import type { PersistedStore } from './persistence/persisted-store'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { StoreApi } from 'zustand/vanilla'

const EXCLUDED_IDS_KEY = 'cloudSyncExcludedIds'

const cloudSyncStateSchema = z.object({
  /** The account that `cursor` and every record's `cloudState` refer to. */
  accountId: z.string().nullable(),
  cursor: z.int(),
  /** True until every record's `cloudState` has been rewritten for `accountId`. */
  isResetDue: z.boolean(),
})

export type CloudSyncState = z.infer<typeof cloudSyncStateSchema>

export interface SyncProgress {
  isTransferring: boolean
  hasFailed: boolean
  pendingCount: number
  /** Records that the server refused. They are sent again at the next launch. */
  rejectedCount: number
  lastSyncedAtMs: number | null
}

export interface CloudSyncStore extends PersistedStore<CloudSyncState> {
  /** Not persisted. */
  progress: StoreApi<SyncProgress>
  /** Starts again from cursor 0. `excludedIds` are the workouts and achievements that stay off the account. */
  assignAccount: (accountId: string, excludedIds: string[]) => void
  readExcludedIds: () => Set<string>
}

export const INITIAL_SYNC_PROGRESS: SyncProgress = { isTransferring: false, hasFailed: false, pendingCount: 0, rejectedCount: 0, lastSyncedAtMs: null }

export function createCloudSyncStore(storage: KeyValueStorage): CloudSyncStore {
  const store = createPersistedStore<CloudSyncState>(storage, { key: 'cloudSync', schema: cloudSyncStateSchema, initialState: { accountId: null, cursor: 0, isResetDue: false } })
  return {
    ...store,
    progress: createStore(() => INITIAL_SYNC_PROGRESS),
    assignAccount(accountId, excludedIds) {
      // Under its own key: the list can hold every workout id, and the cursor is written for each page.
      storage.set(EXCLUDED_IDS_KEY, JSON.stringify(excludedIds))
      store.update({ accountId, cursor: 0, isResetDue: true })
    },
    readExcludedIds: () => new Set(readRecord(storage, EXCLUDED_IDS_KEY, z.array(z.string()))),
  }
}
