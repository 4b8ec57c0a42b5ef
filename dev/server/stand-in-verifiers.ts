import { z } from 'zod'

import { playerIdSchema } from '@contracts/game-service'
import { timestampSchema } from '@contracts/workout'
import { createInvalidIdentityError } from '@server/game-service/identity-verifier'
import { createInvalidReceiptError } from '@server/purchases/receipt-verifier'

import { STAND_IN_SIGNATURE } from './stand-in-credentials'

import type { IdentityVerifiers } from '@server/game-service/identity-verifier'
import type { ReceiptVerifiers, VerifiedPurchase } from '@server/purchases/receipt-verifier'

const transactionSchema = z.object({ transactionId: z.coerce.string(), expiresAt: timestampSchema, isRevoked: z.boolean() })

async function verifyStandInReceipt(token: string): Promise<VerifiedPurchase> {
  try {
    const { transactionId, expiresAt, isRevoked } = transactionSchema.parse(JSON.parse(token))
    return { purchaseId: transactionId, entitledUntil: isRevoked ? null : new Date(expiresAt) }
  }
  catch {
    throw createInvalidReceiptError('token must be JSON with transactionId, expiresAt and isRevoked')
  }
}

export const STAND_IN_RECEIPT_VERIFIERS: ReceiptVerifiers = { appStore: verifyStandInReceipt, playStore: verifyStandInReceipt }

export const STAND_IN_IDENTITY_VERIFIERS: IdentityVerifiers = {
  async gameCenter({ signature, teamPlayerId }) {
    if (signature !== STAND_IN_SIGNATURE)
      throw createInvalidIdentityError('signature', `must be ${STAND_IN_SIGNATURE}`)
    return teamPlayerId
  },
  async playGames({ serverAuthCode }) {
    if (!playerIdSchema.safeParse(serverAuthCode).success)
      throw createInvalidIdentityError('serverAuthCode', 'must be the player id')
    return serverAuthCode
  },
}
