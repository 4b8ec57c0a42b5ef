import { createMemoryStorage } from '@test/memory-storage'

import { migrateStorage } from './migrate-storage'

const migrations = ['a', 'b'].map(step => storage => storage.set('steps', (storage.getString('steps') ?? '') + step))

describe('migrateStorage', () => {
  it('stamps empty storage with the current version and runs no migration', () => {
    const storage = createMemoryStorage()

    migrateStorage(storage, migrations)

    expect([storage.getString('schemaVersion'), storage.getString('steps')]).toEqual(['3', undefined])
  })

  it.each([['1', 'ab'], ['2', 'b'], ['3', undefined]])('runs the migrations after version %s in order', (version, expectedSteps) => {
    const storage = createMemoryStorage([['schemaVersion', version]])

    migrateStorage(storage, migrations)

    expect(storage.getString('steps')).toBe(expectedSteps)
  })

  it('writes nothing to data of the current version, so that full storage still opens', () => {
    const storage = createMemoryStorage([['schemaVersion', '3']])
    const setSpy = jest.spyOn(storage, 'set')

    migrateStorage(storage, migrations)

    expect(setSpy).not.toHaveBeenCalled()
  })

  it('refuses data of a later version', () => {
    expect(() => migrateStorage(createMemoryStorage([['schemaVersion', '4']]), migrations)).toThrow('at most 3, received 4')
  })
})
