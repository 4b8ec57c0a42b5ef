import type { AppContext } from './app-context'

export type BuyOutcome = 'purchased' | 'alreadyPro' | 'pending' | 'cancelled' | 'failed'
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreCancelled' | 'restoreFailed'

export async function buyPro({ services: { billing }, stores: { entitlement } }: AppContext): Promise<BuyOutcome> {
  try {
    // The store account may have bought Pro on another device since the last refresh.
    if (await billing.isPro()) {
      await entitlement.refreshPurchase(billing.getPurchase)
      return 'alreadyPro'
    }
    const result = await billing.buy()
    if (result.status !== 'purchased')
      return result.status
    entitlement.setPurchase(result.purchase)
    return entitlement.getState().isPro ? 'purchased' : 'failed'
  }
  catch {
    return 'failed'
  }
}

export async function restorePro({ services: { billing }, stores: { entitlement } }: AppContext): Promise<RestoreOutcome> {
  try {
    const result = await billing.restore()
    if (result.status === 'cancelled')
      return 'restoreCancelled'
    entitlement.setRestoredPurchase(result.purchase)
    return entitlement.getState().isPro ? 'restored' : 'nothingToRestore'
  }
  catch {
    return 'restoreFailed'
  }
}
