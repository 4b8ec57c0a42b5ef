import { useSyncExternalStore } from 'react'

import { useServices } from './use-app-context'

export function useIsOnline(): boolean {
  const { networkStatus } = useServices()
  return useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline)
}
