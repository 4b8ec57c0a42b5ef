import { z } from 'zod'

import { createMemoryStorage } from '@test/memory-storage'

import { createPersistedCollection } from './persisted-collection'
import { createPersistedStore } from './persisted-store'

const storeOptions = { key: 'counter', schema: z.object({ count: z.int() }), initialState: { count: 0 } }
const collectionOptions = { keyPrefix: 'item:', schema: z.object({ id: z.string() }) }

describe('createPersistedStore', () => {
  it('reads an update after a restart', () => {
    const storage = createMemoryStorage()
    createPersistedStore(storage, storeOptions).update({ count: 3 })

    expect(createPersistedStore(storage, storeOptions).getState()).toEqual({ count: 3 })
  })

  it('rejects an invalid update and keeps its state', () => {
    const store = createPersistedStore(createMemoryStorage(), storeOptions)

    expect(() => store.update({ count: 1.5 })).toThrow('count')
    expect(store.getState()).toEqual({ count: 0 })
  })

  it('fault 20: keeps each damaged value through later writes', () => {
    const storage = createMemoryStorage()

    for (const damagedText of ['{"cou', '{"count":"x"}']) {
      storage.set('counter', damagedText)
      createPersistedStore(storage, storeOptions).update({ count: 1 })
    }

    expect([storage.getString('damaged:0:counter'), storage.getString('damaged:1:counter')]).toEqual(['{"cou', '{"count":"x"}'])
  })
})

describe('createPersistedCollection', () => {
  it('omits a removed item after a restart', () => {
    const storage = createMemoryStorage()
    const collection = createPersistedCollection(storage, collectionOptions)
    collection.put({ id: 'a' })
    collection.put({ id: 'b' })
    collection.remove('a')

    expect([...createPersistedCollection(storage, collectionOptions).getState().keys()]).toEqual(['b'])
  })

  it('fault 20: loads the other items when one is corrupt', () => {
    const storage = createMemoryStorage([['item:a', 'null'], ['item:b', '{"id":"b"}']])

    expect([...createPersistedCollection(storage, collectionOptions).getState().keys()]).toEqual(['b'])
  })
})
