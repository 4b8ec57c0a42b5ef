import { credentialsSchema } from '@/services/token-storage/token-storage'

import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { TokenStorage } from '@/services/token-storage/token-storage'

const CREDENTIALS_KEY = 'credentials'

/** Like the iOS keychain, `keychain` outlives the app's own storage. */
export function createStandInTokenStorage(keychain: Pick<KeyValueStorage, 'getString' | 'set'>): TokenStorage {
  return {
    load: async () => credentialsSchema.nullable().parse(JSON.parse(keychain.getString(CREDENTIALS_KEY) ?? 'null')),
    save: async credentials => keychain.set(CREDENTIALS_KEY, JSON.stringify(credentials)),
    clear: async () => keychain.set(CREDENTIALS_KEY, 'null'),
  }
}
