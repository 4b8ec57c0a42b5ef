import type { AppServices } from '@/services/app-services'
import type { AppStores } from '@/stores/app-stores'

export interface AppContext {
  services: AppServices
  stores: AppStores
}

/** Work that runs for as long as the app does. Returns the function that stops it. */
export type BackgroundTask = (context: AppContext) => () => void
