import { FlatList, StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { SectionHeader } from '@/components/ui/section-header'
import { selectActivePlan } from '@/domain/plans/plan-state'
import { useListContentStyle } from '@/hooks/use-list-content-style'
import { spacing } from '@/theme/tokens'

import { PlanCard } from './plan-card'
import { PlanProgressCard } from './plan-progress-card'
import { ReminderNotice } from './reminder-notice'

import type { Plan } from '@/domain/plans/plan'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
})

export function PlanList({ plans }: { plans: Plan[] }): ReactNode {
  const contentStyle = useListContentStyle()
  const activePlan = selectActivePlan({ plans })
  const header = (
    <View style={styles.stack}>
      {activePlan
        ? <PlanProgressCard />
        : <Banner icon="pause-circle-outline" tint="sky" title="No plan is active" message="Switch one on to track today’s target." />}
      {Boolean(activePlan?.reminderTime) && <ReminderNotice />}
      <SectionHeader title="Your plans" detail={plans.length > 1 ? 'One active at a time' : undefined} />
    </View>
  )

  return <FlatList data={plans} renderItem={({ item }) => <PlanCard plan={item} />} ListHeaderComponent={header} contentContainerStyle={[contentStyle, styles.stack]} />
}
