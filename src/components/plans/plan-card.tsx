import { useRouter } from 'expo-router'

import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { formatQuantity } from '@/domain/format'
import { formatWeekdays } from '@/domain/plans/plan'
import { useStores } from '@/hooks/use-app-context'
import { saveOrNotify } from '@/stores/save-or-notify'

import type { Plan } from '@/domain/plans/plan'
import type { ReactNode } from 'react'

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const router = useRouter()
  const { plans } = useStores()

  return (
    <ListCard>
      <ListRow
        icon="bullseye-arrow"
        tint={plan.active ? 'orange' : 'neutral'}
        title={plan.name}
        subtitle={`${formatQuantity(plan.dailyTarget, 'jump')} · ${formatWeekdays(plan.weekdays)}`}
        accessibilityHint="Edits this plan"
        onPress={() => router.navigate({ pathname: '/plan/[planId]', params: { planId: plan.id } })}
      />
      <SwitchRow
        title={plan.active ? 'Active' : 'Not active'}
        subtitle={plan.reminderTime === null ? 'No reminder' : `Reminder at ${plan.reminderTime}`}
        label={`Activate ${plan.name}`}
        value={plan.active}
        onValueChange={isActive => void saveOrNotify(() => plans.setActivePlan(isActive ? plan.id : null))}
      />
    </ListCard>
  )
}
