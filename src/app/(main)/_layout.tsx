import { Stack } from 'expo-router'

import { useNotificationTaps } from '@/hooks/use-notification-taps'
import { useSessionExpiryRedirect } from '@/hooks/use-sign-in-navigation'
import { useStackOptions } from '@/hooks/use-stack-options'

import type { ReactNode } from 'react'

// A deep link opens on top of the drawer, so that Back leads to Home.
export const unstable_settings = { anchor: '(drawer)' }

export default function MainLayout(): ReactNode {
  useNotificationTaps()
  useSessionExpiryRedirect()
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(drawer)" />
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="sign-in" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  )
}
