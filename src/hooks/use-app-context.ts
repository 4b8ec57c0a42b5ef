import { createContext, use } from 'react'

import type { AppServices } from '@/services/app-services'
import type { AppStores } from '@/stores/app-stores'
import type { AppContext } from '@/sync/app-context'

export interface AppContextValue extends AppContext {
  /** Empties the device's storage and restarts every store and background task. */
  resetAppData: () => void
}

export const AppReactContext = createContext<AppContextValue | null>(null)

export function useAppContext(): AppContextValue {
  const context = use(AppReactContext)
  if (context === null)
    throw new Error('useAppContext must be called below AppContextProvider')
  return context
}

export function useServices(): AppServices {
  return useAppContext().services
}

export function useStores(): AppStores {
  return useAppContext().stores
}
