import { createContext, use } from 'react'

import type { AppServices } from '@/services/app-services'
import type { ReactNode } from 'react'

/** What an entry point passes to the app. */
export interface AppEntry {
  services: AppServices
  /** Rendered above every screen, inside the app's providers. */
  overlay?: ReactNode
}

export const EntryContext = createContext<AppEntry | null>(null)

export function useEntry(): AppEntry {
  const entry = use(EntryContext)
  if (entry === null)
    throw new Error('EntryContext is missing: start the app with registerApp(services)')
  return entry
}
