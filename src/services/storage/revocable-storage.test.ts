import { createMemoryStorage } from '@test/memory-storage'

import { createRevocableStorage } from './revocable-storage'

it('drops writes after revoke', () => {
  const storage = createMemoryStorage()
  const revocableStorage = createRevocableStorage(storage)

  revocableStorage.set('before', '1')
  revocableStorage.revoke()
  revocableStorage.set('after', '2')

  expect(storage.getAllKeys()).toEqual(['before'])
})
