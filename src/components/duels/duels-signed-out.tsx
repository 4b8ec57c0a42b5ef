import { useRouter } from 'expo-router'

import { StateView } from '@/components/ui/state-view'
import { getSignInHref } from '@/hooks/use-sign-in-navigation'

import type { ReactNode } from 'react'

export function DuelsSignedOut(): ReactNode {
  const router = useRouter()
  return (
    <StateView
      icon="sword-cross"
      title="Who’s quicker?"
      message="Challenge a friend to 60 seconds of jumping, wherever they are. The most jumps wins."
      action={{ label: 'Sign in', onPress: () => router.navigate(getSignInHref('duels')) }}
    />
  )
}
