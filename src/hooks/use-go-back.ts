import { useRouter } from 'expo-router'

import { useStores } from './use-app-context'

/** Replaces the screen with Home, or with Onboarding while Home is still guarded. */
export function useGoHome(): () => void {
  const router = useRouter()
  const { profile } = useStores()
  return () => router.replace(profile.getState().hasCompletedOnboarding ? '/' : '/onboarding')
}

/** Goes to Home when the screen was opened by a link and has nothing beneath it. */
export function useGoBack(): () => void {
  const router = useRouter()
  const goHome = useGoHome()
  return () => router.canGoBack() ? router.back() : goHome()
}
