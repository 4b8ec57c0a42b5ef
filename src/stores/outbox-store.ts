import { z } from 'zod'

import { createPersistedCollection } from './persistence/persisted-collection'

import type { ReadableStore } from './persistence/persisted-store'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'

const outboxItemSchema = z.object({
  id: z.string(),
  /** `null` for work that belongs to the device, such as a health write. */
  accountId: z.string().nullable(),
  kind: z.string(),
  subjectId: z.string(),
  payload: z.json(),
  /** Orders the items, and tells an item from the one that replaced it. */
  sequence: z.int(),
})

export type OutboxItem = z.infer<typeof outboxItemSchema>
export type OutboxQueue = Pick<OutboxItem, 'accountId' | 'kind'>
export type OutboxKey = OutboxQueue & Pick<OutboxItem, 'subjectId'>

/** Work that must survive a restart, at most one item per (account, kind, subject). */
export interface OutboxStore extends ReadableStore<ReadonlyMap<string, OutboxItem>> {
  /** Replaces the item with the same key, even one that is being delivered. */
  enqueue: (key: OutboxKey, payload?: OutboxItem['payload']) => void
  findItem: (key: OutboxKey) => OutboxItem | undefined
  /** Oldest first. */
  listItems: (queue: OutboxQueue) => OutboxItem[]
  removeItem: (key: OutboxKey) => void
}

function getItemId({ accountId, kind, subjectId }: OutboxKey): string {
  return `${accountId ?? 'device'}:${kind}:${subjectId}`
}

export function createOutboxStore(storage: KeyValueStorage): OutboxStore {
  const { put, remove, ...store } = createPersistedCollection(storage, { keyPrefix: 'outbox:', schema: outboxItemSchema })
  let latestSequence = [...store.getState().values()].reduce((maximum, item) => Math.max(maximum, item.sequence), 0)

  return {
    ...store,
    enqueue({ accountId, kind, subjectId }, payload = null) {
      const key = { accountId, kind, subjectId }
      latestSequence += 1
      put({ ...key, id: getItemId(key), payload, sequence: latestSequence })
    },
    findItem: key => store.getState().get(getItemId(key)),
    listItems: ({ accountId, kind }) => [...store.getState().values()]
      .filter(item => item.accountId === accountId && item.kind === kind)
      .sort((a, b) => a.sequence - b.sequence),
    removeItem: key => remove(getItemId(key)),
  }
}
