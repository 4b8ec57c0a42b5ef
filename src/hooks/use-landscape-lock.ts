import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

import { useServices } from './use-app-context'

/** Holds the screen in landscape while the calling screen is in front. */
export function useLandscapeLock(): void {
  const { screenOrientation } = useServices()
  const isFocused = useIsFocused()
  useEffect(() => isFocused ? screenOrientation.lockLandscape() : undefined, [isFocused, screenOrientation])
}
