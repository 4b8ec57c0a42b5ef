import { useRouter } from 'expo-router'
import { useEffect } from 'react'

import { useServices } from './use-app-context'

import type { Href } from 'expo-router'

/** Opens a tapped notification's screen, unless a workout, game or form is open above the drawer. */
export function useNotificationTaps(): void {
  const { notifications } = useServices()
  const router = useRouter()

  useEffect(() => notifications.subscribeToTaps((href) => {
    if (!router.canDismiss())
      router.navigate(href as Href)
  }), [notifications, router])
}
