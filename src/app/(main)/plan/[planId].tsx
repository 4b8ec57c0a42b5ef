import { useLocalSearchParams, useRouter } from 'expo-router'
import { useState } from 'react'

import { PlanEditor } from '@/components/plans/plan-editor'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { useStores } from '@/hooks/use-app-context'

import type { ReactNode } from 'react'

export default function EditPlanScreen(): ReactNode {
  const router = useRouter()
  const { planId } = useLocalSearchParams<{ planId: string }>()
  const { plans } = useStores()
  // Read once, so that the form stays on screen while it closes after a deletion.
  const [plan] = useState(() => plans.getState().plans.find(({ id }) => id === planId))

  if (!plan) {
    return (
      <Screen title="Edit plan" leading="back">
        <StateView pose="tangled" title="Plan not found" message="It may have been deleted." action={{ label: 'See your plans', onPress: () => router.dismissTo('/plans') }} />
      </Screen>
    )
  }

  return <PlanEditor plan={plan} />
}
