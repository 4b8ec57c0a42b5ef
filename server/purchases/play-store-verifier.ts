import { createHash } from 'node:crypto'

import { z } from 'zod'

import { APPLICATION_ID, PRO_PRODUCT_ID } from '@contracts/product'
import { assertSuccessStatus, fetchUpstream } from '@server/http/upstream'

import { createInvalidReceiptError } from './receipt-verifier'

import type { VerifyReceipt } from './receipt-verifier'

interface PlayStoreOptions {
  /** The origin of the Google Play Developer API. */
  apiUrl: string
  getAccessToken: () => Promise<string>
}

/** A cancelled subscription runs until its `expiryTime`. Every other state is denied. */
const ENTITLED_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'SUBSCRIPTION_STATE_CANCELED']
/** Malformed, unknown, and expired too long ago to query. */
const INVALID_TOKEN_STATUSES = [400, 404, 410]

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
})

export function createPlayStoreVerifier({ apiUrl, getAccessToken }: PlayStoreOptions): VerifyReceipt {
  return async (token) => {
    // The token becomes a path segment, where "/" or ".." would select another endpoint.
    if (!/^[\w-][\w.-]*$/.test(token))
      throw createInvalidReceiptError('token is not a Play purchase token')

    const response = await fetchUpstream(
      `${apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens/${token}`,
      { headers: { authorization: `Bearer ${await getAccessToken()}` } },
    )
    if (INVALID_TOKEN_STATUSES.includes(response.status))
      throw createInvalidReceiptError(`Google Play refused token with status ${response.status}`)
    assertSuccessStatus(response, 'purchases.subscriptionsv2.get')

    const { subscriptionState, lineItems } = subscriptionSchema.parse(await response.json())
    const proItem = lineItems.find(item => item.productId === PRO_PRODUCT_ID)
    if (!proItem)
      throw createInvalidReceiptError(`the purchase has no line item with productId ${PRO_PRODUCT_ID}`)
    return {
      // Hashed, because a token can be longer than PostgreSQL's limit for an index entry.
      purchaseId: createHash('sha256').update(token).digest('hex'),
      entitledUntil: ENTITLED_STATES.includes(subscriptionState) ? proItem.expiryTime ?? null : null,
    }
  }
}
