import { getItemAsync } from 'expo-secure-store'

import { createSecureTokenStorage } from './secure-token-storage'

jest.mock('expo-secure-store', () => {
  const items = new Map()
  return {
    getItemAsync: jest.fn(async (key) => {
      await new Promise(resolve => setImmediate(resolve))
      return items.get(key) ?? null
    }),
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async key => items.delete(key),
  }
})

const CREDENTIALS = { accountId: 'account', token: 'token' }

describe('secure TokenStorage', () => {
  it('applies overlapping calls in order', async () => {
    const storage = createSecureTokenStorage()
    const [, beforeClear, , afterClear] = await Promise.all([storage.save(CREDENTIALS), storage.load(), storage.clear(), storage.load()])
    expect([beforeClear, afterClear]).toEqual([CREDENTIALS, null])
  })

  it('recovers from a failed read', async () => {
    const storage = createSecureTokenStorage()
    await storage.save(CREDENTIALS)
    getItemAsync.mockRejectedValueOnce(new Error('keychain is locked'))
    await expect(storage.load()).rejects.toThrow('keychain is locked')
    expect(await storage.load()).toEqual(CREDENTIALS)
  })
})
