import { clear, del, entries, set } from 'idb-keyval'

import { createMemoryStorage } from '@test/memory-storage'

import type { KeyValueStorage } from '@/services/storage/key-value-storage'

export interface BrowserStorage extends KeyValueStorage {
  /** Resolves when every earlier write has reached IndexedDB. */
  flush: () => Promise<void>
}

/** Memory, written through to IndexedDB. MMKV's browser build uses localStorage, which cannot hold 10,000 workouts. */
export async function openBrowserStorage(): Promise<BrowserStorage> {
  const memory = createMemoryStorage(await entries<string, string>())
  // IndexedDB commits write transactions in order, so the latest one stands for all of them.
  let latestWrite = Promise.resolve()

  return {
    ...memory,
    set(key, value) {
      memory.set(key, value)
      latestWrite = set(key, value)
    },
    remove(key) {
      memory.remove(key)
      latestWrite = del(key)
    },
    clearAll() {
      memory.clearAll()
      latestWrite = clear()
    },
    flush: () => latestWrite,
  }
}
