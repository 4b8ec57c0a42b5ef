import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'
import { z } from 'zod'

import { isPurchaseActive } from '@/domain/entitlement'
import { PRO_PRODUCT_ID } from '@contracts/product'

import type { Billing, PurchaseResult } from './billing'
import type { ProPurchase } from '@/domain/entitlement'
import type { Clock } from '@/services/clock/clock'

/** The module in modules/skipline-billing. */
interface BillingModule {
  getDisplayPrice: (productId: string) => Promise<string>
  getPurchase: (productId: string) => Promise<unknown>
  buy: (productId: string) => Promise<unknown>
  /** Resolves to `false` when the user dismisses the store's sign-in prompt. */
  syncPurchases: () => Promise<boolean>
  manageSubscription: (productId: string) => Promise<void>
  addListener: (eventName: 'onPurchasesChange', listener: () => void) => { remove: () => void }
}

const nativePurchaseSchema = z.object({
  token: z.string(),
  purchasedAtMs: z.number(),
  expiresAtMs: z.number().nullish(),
  isRevoked: z.boolean(),
  willRenew: z.boolean().nullish(),
})

const nativePurchaseResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('purchased'), purchase: nativePurchaseSchema }),
  z.object({ status: z.enum(['pending', 'cancelled']) }),
])

export function createNativeBilling(clock: Clock): Billing {
  const billingModule = requireNativeModule<BillingModule>('SkiplineBilling')
  const store = Platform.OS === 'ios' ? 'appStore' : 'playStore'

  function toProPurchase({ token, purchasedAtMs, expiresAtMs, isRevoked, willRenew }: z.infer<typeof nativePurchaseSchema>): ProPurchase {
    return {
      receipt: { store, token },
      purchasedAt: new Date(purchasedAtMs).toISOString(),
      expiresAt: typeof expiresAtMs === 'number' ? new Date(expiresAtMs).toISOString() : null,
      isRevoked,
      willRenew: willRenew ?? null,
    }
  }

  async function getPurchase(): Promise<ProPurchase | null> {
    const nativePurchase = nativePurchaseSchema.nullish().parse(await billingModule.getPurchase(PRO_PRODUCT_ID))
    return nativePurchase ? toProPurchase(nativePurchase) : null
  }

  async function buy(): Promise<PurchaseResult> {
    const result = nativePurchaseResultSchema.parse(await billingModule.buy(PRO_PRODUCT_ID))
    return result.status === 'purchased' ? { status: 'purchased', purchase: toProPurchase(result.purchase) } : { status: result.status }
  }

  return {
    store,
    getPurchase,
    buy,
    getProduct: async () => ({ displayPrice: await billingModule.getDisplayPrice(PRO_PRODUCT_ID) }),
    restore: async () => await billingModule.syncPurchases() ? { status: 'completed', purchase: await getPurchase() } : { status: 'cancelled' },
    isPro: async () => isPurchaseActive(await getPurchase(), clock.getWallTimeMs()),
    manageSubscription: () => billingModule.manageSubscription(PRO_PRODUCT_ID),
    subscribe(listener) {
      const subscription = billingModule.addListener('onPurchasesChange', listener)
      return () => subscription.remove()
    },
  }
}
