// No Node imports: the app's stand-ins import this file too.

import type { GameIdentity } from '@contracts/game-service'
import type { PurchaseReceipt } from '@contracts/product'

/** "stand-in" in base 64. */
export const STAND_IN_SIGNATURE = 'c3RhbmQtaW4='

/** A Game Center identity that only the stand-in verifier accepts. */
export function createStandInIdentity(playerId: string): GameIdentity {
  return {
    platform: 'gameCenter',
    teamPlayerId: playerId,
    publicKeyUrl: 'https://game-center.invalid/stand-in.cer',
    signature: STAND_IN_SIGNATURE,
    salt: STAND_IN_SIGNATURE,
    timestampMs: 0,
  }
}

/** A receipt in the fake `Billing`'s format, which only the stand-in verifier accepts. */
export function createStandInReceipt(transactionId: string, expiresAt: Date, isRevoked = false): PurchaseReceipt {
  return { store: 'appStore', token: JSON.stringify({ transactionId, expiresAt, isRevoked }) }
}
