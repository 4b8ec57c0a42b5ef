import { useSyncExternalStore } from 'react'

import { useServices } from './use-app-context'

export function useIsForeground(): boolean {
  const { appActivity } = useServices()
  return useSyncExternalStore(appActivity.subscribe, appActivity.isForeground)
}
