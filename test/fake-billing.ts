import { addYears } from 'date-fns'

import { isPurchaseActive } from '@/domain/entitlement'

import type { ProPurchase } from '@/domain/entitlement'
import type { Billing, PurchaseResult } from '@/services/billing/billing'
import type { Clock } from '@/services/clock/clock'
import type { NetworkStatus } from '@/services/network-status/network-status'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'

/** The subscription of the fake store's account. Plain JSON, so that it can be copied to another device. */
export interface FakeSubscription {
  /** The same across renewal, refund and restore. */
  transactionId: string
  purchasedAt: string
  expiresAt: string
  isRevoked: boolean
  willRenew: boolean
}

export type FakePurchaseOutcome = 'complete' | 'pend' | 'cancel' | 'fail'
/** `stalled` holds every call until the availability changes. */
export type FakeStoreAvailability = 'available' | 'unavailable' | 'stalled'

export type StoreAccountStorage = Pick<KeyValueStorage, 'getString' | 'set'>

interface FakeBillingOptions {
  clock: Clock
  createId: () => string
  networkStatus: NetworkStatus
  /** Separate from the app's storage: a store account outlives "Delete all data". */
  accountStorage: StoreAccountStorage
}

export type FakeBilling = ReturnType<typeof createFakeBilling>

export const FAKE_DISPLAY_PRICE = '£14.99'
const SUBSCRIPTION_KEY = 'fakeStoreSubscription'

function toProPurchase({ transactionId, purchasedAt, expiresAt, isRevoked, willRenew }: FakeSubscription): ProPurchase {
  return { receipt: { store: 'appStore', token: JSON.stringify({ transactionId, expiresAt, isRevoked }) }, purchasedAt, expiresAt, isRevoked, willRenew }
}

/** What happens to a subscription at the store. Every change is sent to the listeners. */
function createStoreAccount({ clock, createId, accountStorage }: FakeBillingOptions) {
  const listeners = new Set<() => void>()

  function getSubscription(): FakeSubscription | null {
    return JSON.parse(accountStorage.getString(SUBSCRIPTION_KEY) ?? 'null')
  }

  function setSubscription(subscription: FakeSubscription | null): void {
    accountStorage.set(SUBSCRIPTION_KEY, JSON.stringify(subscription))
    listeners.forEach(listener => listener())
  }

  function updateSubscription(getChanges: (subscription: FakeSubscription) => Partial<FakeSubscription>): void {
    const subscription = getSubscription()
    setSubscription(subscription && { ...subscription, ...getChanges(subscription) })
  }

  return {
    getSubscription,
    setSubscription,
    /** A pending purchase is approved, or the account buys Pro on another device. */
    completePurchase(): ProPurchase {
      const now = new Date(clock.getWallTimeMs())
      const subscription = { transactionId: createId(), purchasedAt: now.toISOString(), expiresAt: addYears(now, 1).toISOString(), isRevoked: false, willRenew: true }
      setSubscription(subscription)
      return toProPurchase(subscription)
    },
    renew: () => updateSubscription(({ expiresAt }) => ({ expiresAt: addYears(expiresAt, 1).toISOString(), willRenew: true })),
    cancelRenewal: () => updateSubscription(() => ({ willRenew: false })),
    expire: () => updateSubscription(() => ({ expiresAt: new Date(clock.getWallTimeMs()).toISOString(), willRenew: false })),
    refund: () => updateSubscription(() => ({ isRevoked: true, willRenew: false })),
    subscribe(listener: () => void): () => void {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

/** A store that completes, pends, cancels, fails, expires or refunds on command. It is unreachable while offline. */
export function createFakeBilling(options: FakeBillingOptions) {
  const account = createStoreAccount(options)
  const stalledCalls: (() => void)[] = []
  let availability: FakeStoreAvailability = 'available'
  let purchaseOutcome: FakePurchaseOutcome = 'complete'
  let manageCount = 0

  async function connectToStore(): Promise<void> {
    if (availability === 'stalled')
      await new Promise<void>(resolve => stalledCalls.push(resolve))
    if (availability === 'unavailable' || !options.networkStatus.isOnline())
      throw new Error('The fake store is unreachable')
  }

  async function getPurchase(): Promise<ProPurchase | null> {
    await connectToStore()
    const subscription = account.getSubscription()
    return subscription && toProPurchase(subscription)
  }

  async function buy(): Promise<PurchaseResult> {
    await connectToStore()
    if (purchaseOutcome === 'fail')
      throw new Error('The fake store declined the payment')
    if (purchaseOutcome === 'complete')
      return { status: 'purchased', purchase: account.completePurchase() }
    return { status: purchaseOutcome === 'pend' ? 'pending' : 'cancelled' }
  }

  const billing: Billing = {
    store: 'appStore',
    getPurchase,
    buy,
    subscribe: account.subscribe,
    restore: async () => ({ status: 'completed', purchase: await getPurchase() }),
    isPro: async () => isPurchaseActive(await getPurchase(), options.clock.getWallTimeMs()),
    async getProduct() {
      await connectToStore()
      return { displayPrice: FAKE_DISPLAY_PRICE }
    },
    async manageSubscription() {
      await connectToStore()
      manageCount += 1
    },
  }

  return {
    ...account,
    ...billing,
    getManageCount: () => manageCount,
    getPurchaseOutcome: () => purchaseOutcome,
    setPurchaseOutcome(outcome: FakePurchaseOutcome): void {
      purchaseOutcome = outcome
    },
    getAvailability: () => availability,
    setAvailability(newAvailability: FakeStoreAvailability): void {
      availability = newAvailability
      stalledCalls.splice(0).forEach(resume => resume())
    },
  }
}
