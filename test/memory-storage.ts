import type { KeyValueStorage } from '@/services/storage/key-value-storage'

export function createMemoryStorage(entries: Iterable<[string, string]> = []): KeyValueStorage {
  const values = new Map(entries)
  return {
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  }
}
