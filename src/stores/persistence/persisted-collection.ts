import { createStore } from 'zustand/vanilla'

import { readRecord } from './read-record'

import type { ReadableStore } from './persisted-store'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { z } from 'zod'

export interface PersistedCollection<Item> extends ReadableStore<ReadonlyMap<string, Item>> {
  /** Throws, and changes nothing, when `item` is invalid or the write fails. */
  put: (item: Item) => void
  remove: (id: string) => void
}

interface PersistedCollectionOptions<Item> {
  keyPrefix: string
  schema: z.ZodType<Item>
}

/** Items by id, each under its own key, so that a damaged item does not affect the others. */
export function createPersistedCollection<Item extends { id: string }>(
  storage: KeyValueStorage,
  { keyPrefix, schema }: PersistedCollectionOptions<Item>,
): PersistedCollection<Item> {
  const storedItems = storage.getAllKeys()
    .filter(key => key.startsWith(keyPrefix))
    .flatMap(key => readRecord(storage, key, schema) ?? [])
  const { setState, ...store } = createStore<ReadonlyMap<string, Item>>(() => new Map(storedItems.map(item => [item.id, item])))

  return {
    ...store,
    put(item) {
      storage.set(keyPrefix + item.id, JSON.stringify(schema.parse(item)))
      setState(new Map(store.getState()).set(item.id, item), true)
    },
    remove(id) {
      storage.remove(keyPrefix + id)
      const items = new Map(store.getState())
      items.delete(id)
      setState(items, true)
    },
  }
}
