import { createStore } from 'zustand/vanilla'

import type { NetworkStatus } from '@/services/network-status/network-status'

export interface StandInNetworkStatus extends NetworkStatus {
  setOnline: (isOnline: boolean) => void
}

export function createStandInNetworkStatus(): StandInNetworkStatus {
  const isOnlineStore = createStore<boolean>(() => true)
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe, setOnline: isOnline => isOnlineStore.setState(isOnline) }
}
