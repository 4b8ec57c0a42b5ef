import { addDays, addYears, differenceInYears } from 'date-fns'
import { z } from 'zod'

import { timestampSchema } from '@contracts/workout'

import type { Game } from './game-catalogue'

const proPurchaseSchema = z.object({
  receipt: z.object({ store: z.enum(['appStore', 'playStore']), token: z.string() }),
  purchasedAt: timestampSchema,
  /** The end of the paid period or of its billing grace period. `null` on Google Play, which does not tell the app. */
  expiresAt: timestampSchema.nullable(),
  isRevoked: z.boolean(),
  /** `null` when the store could not say. */
  willRenew: z.boolean().nullable(),
})

export const entitlementSchema = z.object({
  purchase: proPurchaseSchema,
  /** When the store last reported `purchase`. */
  confirmedAt: timestampSchema,
})

/** The store account's latest purchase of Pro. */
export type ProPurchase = z.infer<typeof proPurchaseSchema>
export type Entitlement = z.infer<typeof entitlementSchema>
export type ProStatus = 'free' | 'active' | 'expired' | 'refunded'

/** Covers a renewal date that Google Play has moved, for example after a payment was recovered. */
const MIN_OFFLINE_DAY_COUNT = 30

/** Without an `expiresAt`, the paid year is taken to end on the first anniversary of the purchase after `confirmedAt`. */
function computeExpiryMs({ purchase, confirmedAt }: Entitlement): number {
  if (purchase.expiresAt !== null)
    return Date.parse(purchase.expiresAt)

  const anniversary = addYears(purchase.purchasedAt, differenceInYears(confirmedAt, purchase.purchasedAt) + 1)
  return Math.max(anniversary.getTime(), addDays(confirmedAt, MIN_OFFLINE_DAY_COUNT).getTime())
}

/** The app's only entitlement rule. */
export function getProStatus(entitlement: Entitlement | null, wallTimeMs: number): ProStatus {
  if (entitlement === null)
    return 'free'
  if (entitlement.purchase.isRevoked)
    return 'refunded'
  return wallTimeMs < computeExpiryMs(entitlement) ? 'active' : 'expired'
}

export function createEntitlement(purchase: ProPurchase | null, wallTimeMs: number): Entitlement | null {
  return purchase && { purchase, confirmedAt: new Date(wallTimeMs).toISOString() }
}

/** Whether `purchase`, which the store has just reported, grants Pro. */
export function isPurchaseActive(purchase: ProPurchase | null, wallTimeMs: number): boolean {
  return getProStatus(createEntitlement(purchase, wallTimeMs), wallTimeMs) === 'active'
}

export function canPlayGame(game: Pick<Game, 'requiresPro'>, isPro: boolean): boolean {
  return isPro || !game.requiresPro
}
