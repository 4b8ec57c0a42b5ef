import NetInfo from '@react-native-community/netinfo'
import { createStore } from 'zustand/vanilla'

import type { NetworkStatus } from './network-status'

export function createNativeNetworkStatus(): NetworkStatus {
  // NetInfo's reachability probe calls a third-party host; the app sends nothing before sign-in.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  const isOnlineStore = createStore<boolean>(() => true)
  // isConnected is null while unknown.
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false))

  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe }
}
