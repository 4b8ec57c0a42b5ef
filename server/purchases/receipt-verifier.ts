import { ApiError } from '@server/http/api-error'

import type { PurchaseReceipt } from '@contracts/product'

export interface VerifiedPurchase {
  /** The same across renewals. */
  purchaseId: string
  /** The end of the paid or grace period, which may have passed. Null after a refund or on hold. */
  entitledUntil: Date | null
}

/**
 * Returns the purchase's state at the store now, whatever it was when `token` was issued. Throws
 * `receipt_invalid` for anything but a genuine Pro receipt; any other error means an outage.
 */
export type VerifyReceipt = (token: string) => Promise<VerifiedPurchase>

/** A store that the operator has not configured has no verifier. */
export type ReceiptVerifiers = Partial<Record<PurchaseReceipt['store'], VerifyReceipt>>

export function createInvalidReceiptError(reason: string): ApiError {
  return new ApiError('receipt_invalid', reason, { field: 'receipt.token' })
}
