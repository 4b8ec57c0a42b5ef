import type { ProPurchase } from '@/domain/entitlement'
import type { PurchaseReceipt } from '@contracts/product'

export interface ProProduct {
  /** The price of one year, formatted by the store in the account's currency. */
  displayPrice: string
}

export type PurchaseResult
  = | { status: 'purchased', purchase: ProPurchase }
    /** Awaits a parent's approval or a delayed payment. `subscribe` reports its completion. */
    | { status: 'pending' }
    | { status: 'cancelled' }

export type RestoreResult
  = | { status: 'completed', purchase: ProPurchase | null }
    /** The user dismissed the store's sign-in prompt. */
    | { status: 'cancelled' }

/** The Pro subscription in the platform's store. Every promise rejects when the store is unreachable or refuses. */
export interface Billing {
  store: PurchaseReceipt['store']
  getProduct: () => Promise<ProProduct>
  buy: () => Promise<PurchaseResult>
  /** May ask the user to sign in to the store, so call it only from a button. */
  restore: () => Promise<RestoreResult>
  /** The store's current answer. Screens read the cached entitlement, which also works offline. */
  isPro: () => Promise<boolean>
  /** The latest purchase, which may be expired or revoked. `null` when the store reports none. */
  getPurchase: () => Promise<ProPurchase | null>
  /** Calls `listener` when `getPurchase()` may have changed outside `buy`. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void
  /** Opens the store's page for cancelling the subscription. */
  manageSubscription: () => Promise<void>
}
