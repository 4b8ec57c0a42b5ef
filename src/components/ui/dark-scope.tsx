import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'

import { ThemeContext, THEMES } from '@/theme/theme'

import type { PropsWithChildren, ReactNode } from 'react'

/** Wraps a screen that is dark in both themes, and lightens the status bar while it is in front. */
export function DarkScope({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused()
  return (
    <ThemeContext value={THEMES.dark}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  )
}
