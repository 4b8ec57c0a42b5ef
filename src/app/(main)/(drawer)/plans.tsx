import { useRouter } from 'expo-router'
import { useStore } from 'zustand'

import { PlanList } from '@/components/plans/plan-list'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { useStores } from '@/hooks/use-app-context'

import type { ReactNode } from 'react'

export default function PlansScreen(): ReactNode {
  const router = useRouter()
  const plans = useStore(useStores().plans, state => state.plans)
  const openNewPlan = (): void => router.navigate('/plan/new')

  if (plans.length === 0) {
    return (
      <Screen title="Plans" leading="menu">
        <StateView icon="bullseye-arrow" title="Make it a habit" message="Pick a daily target and your training days, then watch your run grow." action={{ label: 'Create a plan', onPress: openNewPlan }} />
      </Screen>
    )
  }

  return (
    <Screen title="Plans" leading="menu" isScrollable={false} trailing={<IconButton icon="plus" label="Create a plan" onPress={openNewPlan} />}>
      <PlanList plans={plans} />
    </Screen>
  )
}
