import { addHours, addMinutes, max, min } from 'date-fns'
import { and, eq } from 'drizzle-orm'

import { ApiError } from '@server/http/api-error'
import { callUpstream } from '@server/http/upstream'

import { purchases } from './tables'

import type { VerifiedPurchase } from './receipt-verifier'
import type { PurchaseRow } from './tables'
import type { PurchaseRequest } from '@contracts/account'
import type { PurchaseReceipt } from '@contracts/product'
import type { ServerDependencies } from '@server/dependencies'

/** The longest that a refund goes unnoticed. */
export const ACTIVE_RECHECK_HOURS = 6
/** For a lapsed purchase, and after a check that failed. */
export const INACTIVE_RECHECK_MINUTES = 15

type PurchaseState = Pick<PurchaseRow, 'entitledUntil' | 'nextCheckAt'>

function createPurchaseState(entitledUntil: Date | null, now: Date): PurchaseState {
  const isActive = entitledUntil !== null && entitledUntil > now
  return {
    entitledUntil,
    nextCheckAt: isActive ? min([entitledUntil, addHours(now, ACTIVE_RECHECK_HOURS)]) : addMinutes(now, INACTIVE_RECHECK_MINUTES),
  }
}

async function verifyReceipt({ receiptVerifiers }: ServerDependencies, { store, token }: PurchaseReceipt): Promise<VerifiedPurchase> {
  const verify = receiptVerifiers[store]
  if (!verify)
    throw new ApiError('service_unavailable', `this server is not configured for ${store}`, { field: 'receipt.store' })
  return callUpstream(store, () => verify(token))
}

export async function linkPurchase(dependencies: ServerDependencies, accountId: string, { receipt, isRestore }: PurchaseRequest): Promise<void> {
  const { purchaseId, entitledUntil } = await verifyReceipt(dependencies, receipt)
  const values = { accountId, receiptToken: receipt.token, ...createPurchaseState(entitledUntil, dependencies.getTime()) }
  const { rowCount } = await dependencies.database.insert(purchases)
    .values({ store: receipt.store, purchaseId, ...values })
    .onConflictDoUpdate({
      target: [purchases.store, purchases.purchaseId],
      set: values,
      setWhere: isRestore ? undefined : eq(purchases.accountId, accountId),
    })
  if (rowCount === 0)
    throw new ApiError('purchase_owned_by_other_account', 'another account holds this purchase; set isRestore to move it', { field: 'receipt' })
}

async function fetchPurchaseState(dependencies: ServerDependencies, purchase: PurchaseRow): Promise<PurchaseState> {
  const now = dependencies.getTime()
  try {
    const { entitledUntil } = await verifyReceipt(dependencies, { store: purchase.store, token: purchase.receiptToken })
    return createPurchaseState(entitledUntil, now)
  }
  catch (error) {
    if (error instanceof ApiError && error.code === 'receipt_invalid')
      return createPurchaseState(null, now)
    // An outage at the store neither ends nor extends the entitlement.
    dependencies.logger.warn({ err: error, store: purchase.store }, 'purchase check failed')
    return { entitledUntil: purchase.entitledUntil, nextCheckAt: addMinutes(now, INACTIVE_RECHECK_MINUTES) }
  }
}

async function refreshPurchase(dependencies: ServerDependencies, purchase: PurchaseRow): Promise<PurchaseState> {
  const state = await fetchPurchaseState(dependencies, purchase)
  await dependencies.database.update(purchases).set(state).where(and(
    eq(purchases.store, purchase.store),
    eq(purchases.purchaseId, purchase.purchaseId),
    // Leaves alone a row that another request refreshed while the store was answering.
    eq(purchases.nextCheckAt, purchase.nextCheckAt),
  ))
  return state
}

/** The end of the account's Pro entitlement, or null without one. Asks the store when a check is due. */
export async function getProExpiry(dependencies: ServerDependencies, accountId: string): Promise<Date | null> {
  const now = dependencies.getTime()
  const rows = await dependencies.database.select().from(purchases).where(eq(purchases.accountId, accountId))
  const states = await Promise.all(rows.map(async row => row.nextCheckAt <= now ? refreshPurchase(dependencies, row) : row))
  const expiry = max([now, ...states.flatMap(state => state.entitledUntil ?? [])])
  return expiry > now ? expiry : null
}
