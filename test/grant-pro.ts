import type { FakeBilling } from './fake-billing'
import type { AppStores } from '@/stores/app-stores'

/** Buys Pro in the fake store and caches it, so that the app is Pro from its first render. Fits `renderApp`'s `prepare`. */
export function grantPro({ services, stores }: { services: { billing: FakeBilling }, stores: Pick<AppStores, 'entitlement'> }): void {
  stores.entitlement.setPurchase(services.billing.completePurchase())
}
