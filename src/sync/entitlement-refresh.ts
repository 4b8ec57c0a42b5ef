import type { BackgroundTask } from './app-context'

const EXPIRY_POLL_INTERVAL_MS = 30_000

/** Asks the store at launch, on foreground, on reconnect, on a store update and when the cached entitlement expires. */
export const startEntitlementRefresh: BackgroundTask = ({ services: { appActivity, billing, clock, networkStatus }, stores: { entitlement } }) => {
  function refreshEntitlement(): void {
    entitlement.refreshStatus()
    // An unreachable store leaves the cached entitlement in force until its expiry.
    entitlement.refreshPurchase(billing.getPurchase).catch(() => {})
  }

  function checkExpiry(): void {
    const wasPro = entitlement.getState().isPro
    entitlement.refreshStatus()
    if (wasPro && !entitlement.getState().isPro)
      refreshEntitlement()
  }

  const stopFunctions = [
    billing.subscribe(refreshEntitlement),
    appActivity.subscribe(() => appActivity.isForeground() && refreshEntitlement()),
    networkStatus.subscribe(() => networkStatus.isOnline() && refreshEntitlement()),
    clock.startInterval(checkExpiry, EXPIRY_POLL_INTERVAL_MS),
  ]
  refreshEntitlement()
  return () => stopFunctions.forEach(stop => stop())
}
