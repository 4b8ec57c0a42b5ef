import { useRouter } from 'expo-router'

import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { formatQuantity } from '@/domain/format'
import { formatWeekdays } from '@/domain/plans/plan'
import { useStores } from '@/hooks/use-app-context'
import { showToast } from '@/stores/toast-store'

import type { Plan } from '@/domain/plans/plan'
import type { ReactNode } from 'react'

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const router = useRouter()
  const { plans } = useStores()

  function setIsActive(isActive: boolean): void {
    const activePlanId = isActive ? plan.id : null
    try {
      plans.setActivePlan(activePlanId)
    }
    catch {
      showToast('Couldn’t save. Free up some storage and try again.', 'error')
    }
  }

  return (
    <ListCard>
      <ListRow
        icon="target"
        tint={plan.active ? 'orange' : 'neutral'}
        title={plan.name}
        subtitle={`${formatQuantity(plan.dailyTarget, 'jump')} · ${formatWeekdays(plan.weekdays)}`}
        accessibilityHint="Edits this plan"
        onPress={() => router.push({ pathname: '/plan/[planId]', params: { planId: plan.id } })}
      />
      <SwitchRow
        title={plan.active ? 'Active' : 'Not active'}
        subtitle={plan.reminderTime === null ? 'No reminder' : `Reminder at ${plan.reminderTime}`}
        label={`Activate ${plan.name}`}
        value={plan.active}
        onValueChange={setIsActive}
      />
    </ListCard>
  )
}
