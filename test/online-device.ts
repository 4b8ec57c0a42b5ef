import { requestSignInCode } from '@/api/account-api'
import { createApiClient } from '@/api/api-client'
import { signIn } from '@/sync/account/session'
import { startOnlineTasks } from '@/sync/online-tasks'
import { createFakeGameService } from '@dev/stand-ins/fake-game-service'
import { createFakePushService } from '@dev/stand-ins/fake-push-service'
import { createStandInApiConnection } from '@dev/stand-ins/stand-in-api-connection'
import { createStandInNetworkStatus } from '@dev/stand-ins/stand-in-network-status'
import { createStandInAppActivity } from '@dev/stand-ins/stand-in-phone'
import { createStandInTokenStorage } from '@dev/stand-ins/stand-in-token-storage'

import { createTestContext } from './app-context'
import { createFakeBilling } from './fake-billing'
import { createManualClock } from './manual-clock'
import { createMemoryStorage } from './memory-storage'
import { setUpServer, START_TIME_MS, waitUntil } from './server/test-server'

export const DEVICE_TODAY = '2027-01-13'

export function createOnlineServices(apiUrl?: string) {
  const clock = createManualClock(START_TIME_MS)
  const networkStatus = createStandInNetworkStatus()
  return {
    apiConnection: createStandInApiConnection(networkStatus, apiUrl),
    appActivity: createStandInAppActivity(),
    billing: createFakeBilling({ clock, networkStatus, createId: () => crypto.randomUUID(), accountStorage: createMemoryStorage() }),
    clock,
    gameService: createFakeGameService(networkStatus),
    networkStatus,
    pushService: createFakePushService(),
    storage: createMemoryStorage(),
    tokenStorage: createStandInTokenStorage(createMemoryStorage()),
  }
}

/** The real API for the test file, and devices that run the app's online tasks against it over HTTP. */
export function setUpOnlineDevices() {
  const server = setUpServer()
  const stopFunctions = []
  afterEach(() => stopFunctions.splice(0).forEach(stop => stop()))

  /** Pass a stopped device's `services` to relaunch it. */
  function launchDevice(services = createOnlineServices(server.apiUrl)) {
    const context = createTestContext(services)
    const stop = startOnlineTasks(context)
    stopFunctions.push(stop)
    return {
      ...context,
      stop,
      getAccount: () => context.stores.account.getState().account,
      waitForEmptyOutbox: () => waitUntil(() => context.stores.outbox.getState().size === 0),
      async signIn(name = 'skipper') {
        const email = `${name}@skipline.test`
        await requestSignInCode(createApiClient(services), email)
        await signIn(context, { email, code: server.getSignInCode(email) })
        return context.stores.account.getState().account.id
      },
    }
  }

  return { server, launchDevice }
}
