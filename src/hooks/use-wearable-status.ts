import { useSyncExternalStore } from 'react'

import { useServices } from './use-app-context'

import type { EarbudStatus } from '@/services/earbud-motion/earbud-motion'
import type { WatchStatus } from '@/services/watch-connection/watch-connection'

export function useWearableStatus(): { watch: WatchStatus, earbuds: EarbudStatus } {
  const { earbudMotion, watchConnection } = useServices()
  return {
    watch: useSyncExternalStore(watchConnection.subscribe, watchConnection.getStatus),
    earbuds: useSyncExternalStore(earbudMotion.subscribe, earbudMotion.getStatus),
  }
}
