import { router } from 'expo-router'

import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'

import type { ReactNode } from 'react'

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <StateView
        pose="tangled"
        icon="link-variant-off"
        title="That link leads nowhere"
        message="It may be mistyped, or made for a newer version of Skipline."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  )
}
