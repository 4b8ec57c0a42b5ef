import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { AppReactContext } from '@/hooks/use-app-context'
import { createRevocableStorage } from '@/services/storage/revocable-storage'
import { createAppStores } from '@/stores/app-stores'
import { signOut } from '@/sync/account/session'
import { startBackgroundTasks } from '@/sync/background-tasks'

import type { AppServices } from '@/services/app-services'
import type { AppContext } from '@/sync/app-context'
import type { PropsWithChildren, ReactNode } from 'react'

function openAppContext(entryServices: AppServices): AppContext & { revokeStorage: () => void } {
  const storage = createRevocableStorage(entryServices.storage)
  const services = { ...entryServices, storage }
  return { services, stores: createAppStores(services), revokeStorage: storage.revoke }
}

export function AppContextProvider({ services, children }: PropsWithChildren<{ services: AppServices }>): ReactNode {
  const [context, setContext] = useState(() => openAppContext(services))

  useEffect(() => startBackgroundTasks(context), [context])

  function resetAppData(): void {
    context.revokeStorage()
    signOut(context)
    services.storage.clearAll()
    setContext(openAppContext(services))
  }

  return (
    <AppReactContext value={{ services: context.services, stores: context.stores, resetAppData }}>
      <QueryClientProvider client={context.stores.queryClient}>{children}</QueryClientProvider>
    </AppReactContext>
  )
}
