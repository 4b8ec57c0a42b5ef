import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { useGoBack } from '@/hooks/use-go-back'

import type { ReactNode } from 'react'

export function InvalidWorkoutLink({ message = 'The link’s settings are missing or out of range.' }: { message?: string }): ReactNode {
  return (
    <Screen>
      <StateView pose="tangled" icon="link-variant-off" title="We can’t open that workout" message={message} action={{ label: 'Go back', onPress: useGoBack() }} />
    </Screen>
  )
}
