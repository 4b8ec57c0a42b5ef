import { createStore } from 'zustand/vanilla'

import { createEntitlement, entitlementSchema, getProStatus } from '@/domain/entitlement'

import { readRecord } from './persistence/read-record'

import type { ReadableStore } from './persistence/persisted-store'
import type { Entitlement, ProPurchase, ProStatus } from '@/domain/entitlement'
import type { Clock } from '@/services/clock/clock'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { PurchaseReceipt } from '@contracts/product'

export interface EntitlementState {
  entitlement: Entitlement | null
  status: ProStatus
  isPro: boolean
}

/** The last purchase that the store reported, cached so that Pro works offline. */
export interface EntitlementStore extends ReadableStore<EntitlementState> {
  setPurchase: (purchase: ProPurchase | null) => void
  /** Caches the result of `loadPurchase`, unless a later result has arrived first. A rejection changes nothing. */
  refreshPurchase: (loadPurchase: () => Promise<ProPurchase | null>) => Promise<void>
  /** Applies the entitlement rule at the current time. */
  refreshStatus: () => void
  /** `setPurchase` for the Restore button. */
  setRestoredPurchase: (purchase: ProPurchase | null) => void
  /** Calls `listener` after each Restore that found an active purchase. Returns the unsubscribe function. */
  subscribeToRestores: (listener: (receipt: PurchaseReceipt) => void) => () => void
}

const ENTITLEMENT_KEY = 'entitlement'

export function createEntitlementStore(storage: KeyValueStorage, clock: Clock): EntitlementStore {
  const restoreListeners = new Set<(receipt: PurchaseReceipt) => void>()
  let requestCount = 0
  let appliedRequestIndex = -1

  function createState(entitlement: Entitlement | null): EntitlementState {
    const status = getProStatus(entitlement, clock.getWallTimeMs())
    return { entitlement, status, isPro: status === 'active' }
  }

  const { setState, ...store } = createStore(() => createState(readRecord(storage, ENTITLEMENT_KEY, entitlementSchema.nullable()) ?? null))

  function applyPurchase(purchase: ProPurchase | null, requestIndex: number): void {
    if (requestIndex < appliedRequestIndex)
      return
    appliedRequestIndex = requestIndex
    const entitlement = createEntitlement(purchase, clock.getWallTimeMs())
    try {
      storage.set(ENTITLEMENT_KEY, JSON.stringify(entitlement))
    }
    catch (error) {
      // A full disk must not withhold what was paid for. The next refresh writes again.
      console.warn('Failed to cache the entitlement', error)
    }
    setState(createState(entitlement), true)
  }

  return {
    ...store,
    setPurchase: purchase => applyPurchase(purchase, requestCount++),
    setRestoredPurchase(purchase) {
      applyPurchase(purchase, requestCount++)
      if (purchase !== null && store.getState().isPro)
        restoreListeners.forEach(listener => listener(purchase.receipt))
    },
    subscribeToRestores(listener) {
      restoreListeners.add(listener)
      return () => restoreListeners.delete(listener)
    },
    async refreshPurchase(loadPurchase) {
      const requestIndex = requestCount++
      applyPurchase(await loadPurchase(), requestIndex)
    },
    refreshStatus() {
      const state = createState(store.getState().entitlement)
      if (state.status !== store.getState().status)
        setState(state, true)
    },
  }
}
