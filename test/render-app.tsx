import { act, renderRouter, screen } from 'expo-router/testing-library'

import { useStores } from '@/hooks/use-app-context'
import { EntryContext } from '@/providers/entry-context'
import { createAppStores } from '@/stores/app-stores'
import { createStandInServices } from '@dev/stand-ins/stand-in-services'

import { createMemoryStorage } from './memory-storage'

import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { AppStores } from '@/stores/app-stores'
import type { StandInServices } from '@dev/stand-ins/stand-in-services'

/** Monday noon, local time. */
export const TEST_WALL_TIME_MS = new Date(2027, 0, 11, 12).getTime()

interface RenderAppOptions {
  url?: string
  isOnboarded?: boolean
  storage?: KeyValueStorage
  /** Runs before launch, to store data and configure stand-ins. */
  prepare?: (context: { services: StandInServices, stores: AppStores }) => void
}

/** Renders the real routes with stand-in services. */
export async function renderApp({ url = '/', isOnboarded = true, storage = createMemoryStorage(), prepare }: RenderAppOptions = {}) {
  const services = createStandInServices({ storage, wallTimeMs: TEST_WALL_TIME_MS })
  let stores = createAppStores(services)
  stores.profile.update({ hasCompletedOnboarding: isOnboarded })
  prepare?.({ services, stores })

  function StoresProbe() {
    stores = useStores()
    return null
  }

  const entry = { services, overlay: <StoresProbe /> }
  renderRouter('src/app', { initialUrl: url, wrapper: ({ children }) => <EntryContext value={entry}>{children}</EntryContext> })
  await act(async () => {})

  return {
    services,
    stores,
    advanceClock: (durationMs: number) => act(async () => services.clock.advanceBy(durationMs)),
  }
}

/** Kills the app, so that no cleanup reaches its storage, and launches it again with new stand-ins. */
export async function relaunchApp({ services: { storage } }: { services: StandInServices }) {
  const storageAtKill = createMemoryStorage(storage.getAllKeys().map(key => [key, storage.getString(key) as string]))
  screen.unmount()
  return renderApp({ storage: storageAtKill })
}
