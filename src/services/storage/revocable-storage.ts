import type { KeyValueStorage } from './key-value-storage'

export interface RevocableStorage extends KeyValueStorage {
  /** Ignores every later write, so that a request still in flight cannot restore deleted data. */
  revoke: () => void
}

export function createRevocableStorage(storage: KeyValueStorage): RevocableStorage {
  let writableStorage: KeyValueStorage | null = storage
  return {
    getString: key => storage.getString(key),
    getAllKeys: () => storage.getAllKeys(),
    set: (key, value) => writableStorage?.set(key, value),
    remove: key => writableStorage?.remove(key),
    clearAll: () => writableStorage?.clearAll(),
    revoke() {
      writableStorage = null
    },
  }
}
