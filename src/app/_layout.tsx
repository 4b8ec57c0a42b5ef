import { SplashScreen, Stack } from 'expo-router'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { ToastHost } from '@/components/ui/toast-host'
import { useAppFonts } from '@/hooks/use-app-fonts'
import { useProfile } from '@/hooks/use-profile'
import { useStackOptions } from '@/hooks/use-stack-options'
import { AppContextProvider } from '@/providers/app-context-provider'
import { useEntry } from '@/providers/entry-context'
import { ThemeProvider } from '@/providers/theme-provider'

import type { ReactNode } from 'react'

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen'

void SplashScreen.preventAutoHideAsync()

function RootStack(): ReactNode {
  const { hasCompletedOnboarding } = useProfile()
  const screenOptions = useStackOptions()

  useEffect(() => {
    void SplashScreen.hideAsync()
  }, [])

  return (
    <Stack screenOptions={{ ...screenOptions, animation: 'fade' }}>
      <Stack.Protected guard={hasCompletedOnboarding}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasCompletedOnboarding}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      {/* Unguarded, because Health Connect links to it also before Onboarding. */}
      <Stack.Screen name="privacy" options={{ animation: 'default' }} />
    </Stack>
  )
}

export default function RootLayout(): ReactNode {
  const { services, overlay } = useEntry()
  const areFontsReady = useAppFonts()

  return areFontsReady && (
    <GestureHandlerRootView>
      <AppContextProvider services={services}>
        <ThemeProvider>
          <RootStack />
          <ToastHost />
          {overlay}
        </ThemeProvider>
      </AppContextProvider>
    </GestureHandlerRootView>
  )
}
