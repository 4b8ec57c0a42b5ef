import type { KeyValueStorage } from '@/services/storage/key-value-storage'

/** Must be safe to run twice: the app can be killed before the new version is recorded. */
export type StorageMigration = (storage: KeyValueStorage) => void

const SCHEMA_VERSION_KEY = 'schemaVersion'

/** The entry at index 0 upgrades schema version 1 to 2, and so on. Append only. */
const STORAGE_MIGRATIONS: StorageMigration[] = []

/** Upgrades stored data to the current schema version. Data of a later version is left untouched. */
export function migrateStorage(storage: KeyValueStorage, migrations: StorageMigration[] = STORAGE_MIGRATIONS): void {
  const currentVersion = migrations.length + 1
  if (storage.getString(SCHEMA_VERSION_KEY) === undefined)
    storage.set(SCHEMA_VERSION_KEY, String(currentVersion))

  const storedVersion = Number(storage.getString(SCHEMA_VERSION_KEY))
  if (storedVersion > currentVersion)
    throw new Error(`stored schemaVersion must be at most ${currentVersion}, received ${storedVersion}`)

  for (let version = storedVersion; version < currentVersion; version++) {
    migrations[version - 1](storage)
    storage.set(SCHEMA_VERSION_KEY, String(version + 1))
  }
}
