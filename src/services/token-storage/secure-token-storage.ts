import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

import { credentialsSchema } from './token-storage'

import type { TokenStorage } from './token-storage'

const CREDENTIALS_KEY = 'credentials'
// Readable by a request that outlasts locking the phone, and never restored to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export function createSecureTokenStorage(): TokenStorage {
  let latestOperation: Promise<unknown> = Promise.resolve()

  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = latestOperation.then(operation, operation)
    latestOperation = result
    return result
  }

  return {
    async load() {
      const json = await runInOrder(() => getItemAsync(CREDENTIALS_KEY, OPTIONS))
      return json === null ? null : credentialsSchema.parse(JSON.parse(json))
    },
    save: credentials => runInOrder(() => setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), OPTIONS)),
    clear: () => runInOrder(() => deleteItemAsync(CREDENTIALS_KEY, OPTIONS)),
  }
}
