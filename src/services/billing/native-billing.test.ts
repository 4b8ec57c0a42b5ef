import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'

import { PRO_PRODUCT_ID } from '@contracts/product'
import { createManualClock } from '@test/manual-clock'

import { createNativeBilling } from './native-billing'

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }))
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }))

const NOW_MS = Date.parse('2027-01-11T12:00:00Z')
// StoreKit dates are fractional seconds, and it omits willRenew while offline.
const APP_STORE_PURCHASE = { token: 'jws', purchasedAtMs: NOW_MS + 0.4, expiresAtMs: Date.parse('2028-01-11T12:00:00Z'), isRevoked: false }
const PLAY_PURCHASE = { token: 'purchase-token', purchasedAtMs: NOW_MS, isRevoked: false, willRenew: true }

function createBilling(billingModule, platform = 'ios') {
  Platform.OS = platform
  requireNativeModule.mockReturnValue(billingModule)
  return createNativeBilling(createManualClock(NOW_MS))
}

describe('native billing', () => {
  it('asks for the price of the Pro product', async () => {
    const getDisplayPrice = jest.fn().mockResolvedValue('14,99 €')

    expect(await createBilling({ getDisplayPrice }).getProduct()).toEqual({ displayPrice: '14,99 €' })
    expect(getDisplayPrice).toHaveBeenCalledWith(PRO_PRODUCT_ID)
  })

  it('maps an App Store purchase', async () => {
    expect(await createBilling({ getPurchase: async () => APP_STORE_PURCHASE }).getPurchase()).toEqual({
      receipt: { store: 'appStore', token: 'jws' },
      purchasedAt: '2027-01-11T12:00:00.000Z',
      expiresAt: '2028-01-11T12:00:00.000Z',
      isRevoked: false,
      willRenew: null,
    })
  })

  it('maps a Google Play purchase, which has no expiry', async () => {
    const billing = createBilling({ buy: async () => ({ status: 'purchased', purchase: PLAY_PURCHASE }) }, 'android')

    expect((await billing.buy()).purchase).toMatchObject({ receipt: { store: 'playStore', token: 'purchase-token' }, expiresAt: null, willRenew: true })
  })

  it.each(['pending', 'cancelled'])('passes on the purchase status %s', async (status) => {
    expect(await createBilling({ buy: async () => ({ status }) }).buy()).toEqual({ status })
  })

  it.each([
    ['an App Store purchase', APP_STORE_PURCHASE, true],
    ['a Google Play purchase', PLAY_PURCHASE, true],
    ['an expired purchase', { ...APP_STORE_PURCHASE, expiresAtMs: NOW_MS }, false],
    ['a revoked purchase', { ...APP_STORE_PURCHASE, isRevoked: true }, false],
    ['null', null, false],
    ['undefined', undefined, false],
  ])('answers isPro for %s', async (_, nativePurchase, expectedIsPro) => {
    expect(await createBilling({ getPurchase: async () => nativePurchase }).isPro()).toBe(expectedIsPro)
  })

  it('rejects getPurchase when the store is unreachable', async () => {
    const billing = createBilling({ getPurchase: jest.fn().mockRejectedValue(new Error('networkError')) })

    await expect(billing.getPurchase()).rejects.toThrow('networkError')
  })

  it('reads the purchase after syncing for restore', async () => {
    let nativePurchase = null
    async function syncPurchases() {
      nativePurchase = APP_STORE_PURCHASE
      return true
    }

    const result = await createBilling({ syncPurchases, getPurchase: async () => nativePurchase }).restore()

    expect(result).toMatchObject({ status: 'completed', purchase: { receipt: { token: 'jws' } } })
  })

  it('reports a dismissed sign-in prompt as a cancelled restore', async () => {
    expect(await createBilling({ syncPurchases: async () => false }).restore()).toEqual({ status: 'cancelled' })
  })

  it('removes its native listener on unsubscribe', () => {
    const remove = jest.fn()
    const addListener = jest.fn(() => ({ remove }))
    const listener = jest.fn()

    createBilling({ addListener }).subscribe(listener)()

    expect(addListener).toHaveBeenCalledWith('onPurchasesChange', listener)
    expect(remove).toHaveBeenCalledTimes(1)
  })
})
