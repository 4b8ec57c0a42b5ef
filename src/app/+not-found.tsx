import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { useGoHome } from '@/hooks/use-go-back'

import type { ReactNode } from 'react'

export default function NotFoundScreen(): ReactNode {
  const goHome = useGoHome()
  return (
    <Screen>
      <StateView
        pose="tangled"
        icon="link-variant-off"
        title="That link leads nowhere"
        message="It may be mistyped, or made for a newer version of Skipline."
        action={{ label: 'Go to Home', onPress: goHome }}
      />
    </Screen>
  )
}
