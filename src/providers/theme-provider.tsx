import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect } from 'react'
import { useColorScheme } from 'react-native'

import { useServices } from '@/hooks/use-app-context'
import { useProfile } from '@/hooks/use-profile'
import { ThemeContext, THEMES } from '@/theme/theme'

import type { PropsWithChildren, ReactNode } from 'react'

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useServices()
  const { themePreference } = useProfile()
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const theme = THEMES[themePreference === 'system' ? systemScheme : themePreference]

  useEffect(() => appearance.setThemePreference(themePreference), [appearance, themePreference])

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background)
  }, [theme])

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  )
}
