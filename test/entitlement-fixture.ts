import { createEntitlementStore } from '@/stores/entitlement-store'
import { startEntitlementRefresh } from '@/sync/entitlement-refresh'
import { createStandInNetworkStatus } from '@dev/stand-ins/stand-in-network-status'
import { createStandInAppActivity } from '@dev/stand-ins/stand-in-phone'

import { createFakeBilling } from './fake-billing'
import { createManualClock } from './manual-clock'
import { createMemoryStorage } from './memory-storage'

export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve))
}

/** A phone with the fake store. Each `launch` opens the entitlement store on the same storage and starts its refresh task. */
export function createEntitlementFixture() {
  const clock = createManualClock(Date.parse('2027-01-11T12:00:00Z'))
  const networkStatus = createStandInNetworkStatus()
  const billing = createFakeBilling({ clock, networkStatus, createId: () => crypto.randomUUID(), accountStorage: createMemoryStorage() })
  const services = { appActivity: createStandInAppActivity(), billing, clock, networkStatus, storage: createMemoryStorage() }
  let stopTask = () => {}

  async function launchApp() {
    stopTask()
    const context = { services, stores: { entitlement: createEntitlementStore(services.storage, clock) } }
    stopTask = startEntitlementRefresh(context)
    await flushPromises()
    return { context, entitlement: context.stores.entitlement }
  }

  return { ...services, launch: launchApp }
}
