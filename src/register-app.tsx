import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'

import { EntryContext } from '@/providers/entry-context'

import type { AppServices } from '@/services/app-services'
import type { ReactNode } from 'react'

const routeModules = require.context('./app')

export function registerApp(services: AppServices, overlay?: ReactNode): void {
  const entry = { services, overlay }
  registerRootComponent(() => (
    <EntryContext value={entry}>
      <ExpoRoot context={routeModules} />
    </EntryContext>
  ))
}
