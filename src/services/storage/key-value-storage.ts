/** Synchronous string storage: the part of MMKV that the stores use. */
export interface KeyValueStorage {
  getString: (key: string) => string | undefined
  set: (key: string, value: string) => void
  remove: (key: string) => void
  getAllKeys: () => string[]
  clearAll: () => void
}
