import { useTheme } from '@/theme/theme'

import type { NativeStackNavigationOptions } from 'expo-router'

/** Every screen draws its own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useTheme().colors.background } }
}
