import { SplashScreen } from 'expo-router'
import { useEffect } from 'react'
import { ScrollView, StyleSheet, useColorScheme } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { StateView } from '@/components/ui/state-view'
import { ThemeContext, THEMES } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: spacing.huge },
})

/** Renders outside the app's providers, because one of them may be what failed. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light']

  useEffect(() => {
    void SplashScreen.hideAsync()
  }, [])

  return (
    <ThemeContext value={theme}>
      <ScrollView style={{ backgroundColor: theme.colors.background }} contentContainerStyle={styles.content}>
        <StateView
          pose="tangled"
          title="We tripped on the rope"
          message="Something went wrong. Your saved workouts are safe."
          action={{ label: 'Try again', onPress: () => void retry() }}
        >
          <AppText variant="caption" color="textSecondary" align="center" numberOfLines={4} selectable>{error.message}</AppText>
        </StateView>
      </ScrollView>
    </ThemeContext>
  )
}
