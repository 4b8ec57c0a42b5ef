import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'

import { darkColors, lightColors } from './colors'

import type { ThemeColors } from './colors'

export type ColorScheme = 'light' | 'dark'

export interface Theme {
  scheme: ColorScheme
  colors: ThemeColors
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
}

export const ThemeContext = createContext<Theme>(THEMES.light)

export function useTheme(): Theme {
  return use(ThemeContext)
}

/** Builds a style sheet once per colour scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme = { light: StyleSheet.create(buildStyles(THEMES.light)), dark: StyleSheet.create(buildStyles(THEMES.dark)) }
  return function useStyles() {
    return stylesByScheme[useTheme().scheme]
  }
}
