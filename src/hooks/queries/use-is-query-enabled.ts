import { useIsFocused } from 'expo-router'

import { useIsForeground } from '@/hooks/use-is-foreground'
import { useIsOnline } from '@/hooks/use-is-online'

/** True while the screen is in front and online. A query fetches again each time that this turns true. */
export function useIsQueryEnabled(): boolean {
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()
  return isFocused && isForeground && isOnline
}
