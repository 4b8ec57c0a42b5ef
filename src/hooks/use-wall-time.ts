import { useSyncExternalStore } from 'react'

import { useServices } from './use-app-context'

/** The current Unix time, rounded down to `resolutionMs`. */
export function useWallTimeMs(resolutionMs: number): number {
  const { clock } = useServices()
  return useSyncExternalStore(
    onChange => clock.startInterval(onChange, resolutionMs),
    () => Math.floor(clock.getWallTimeMs() / resolutionMs) * resolutionMs,
  )
}
