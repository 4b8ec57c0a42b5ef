import { createAppStores } from '@/stores/app-stores'

import { createManualClock } from './manual-clock'
import { createMemoryStorage } from './memory-storage'

import type { AppServices } from '@/services/app-services'
import type { AppContext } from '@/sync/app-context'

/** An `AppContext` for plain Node tests, with only the services that the test passes. */
export function createTestContext<Services extends Partial<AppServices>>(extraServices: Services) {
  const services = {
    clock: createManualClock(Date.parse('2027-01-11T12:00:00Z')),
    createId: () => crypto.randomUUID(),
    storage: createMemoryStorage(),
    ...extraServices,
  }
  return { services, stores: createAppStores(services) } as AppContext & { services: typeof services }
}

/** Lets every pending promise callback run. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve))
}
