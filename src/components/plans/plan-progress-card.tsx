import { useRouter } from 'expo-router'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'

import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Numeral } from '@/components/ui/numeral'
import { Pill } from '@/components/ui/pill'
import { ProgressRing } from '@/components/ui/progress-ring'
import { formatCount, formatQuantity } from '@/domain/format'
import { useActivePlan } from '@/hooks/use-active-plan'
import { useStores } from '@/hooks/use-app-context'
import { useCountUp } from '@/hooks/use-count-up'
import { useIsLargeText } from '@/hooks/use-large-text'
import { usePlanProgress } from '@/hooks/use-plan-progress'
import { spacing } from '@/theme/tokens'

import { WeekStrip } from './week-strip'

import type { Plan } from '@/domain/plans/plan'
import type { PlanDay } from '@/domain/plans/plan-progress'
import type { ReactNode } from 'react'

const MAX_RING_SIZE = 124
const RING_WIDTH_FRACTION = 0.33
const EMPTY_DAY_TEXT = 'No jumps yet today'

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stackedSummary: { alignItems: 'flex-start', gap: spacing.md },
  text: { flexShrink: 1, alignItems: 'flex-start' },
  unit: { marginTop: -spacing.xs },
  pill: { marginTop: spacing.sm },
  button: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
})

function TodayRing({ jumpCount, dailyTarget }: { jumpCount: number, dailyTarget?: number }): ReactNode {
  const size = Math.min(MAX_RING_SIZE, useWindowDimensions().width * RING_WIDTH_FRACTION)
  const shownJumpCount = useCountUp(jumpCount)
  return (
    <View accessible role="img" aria-label={`${formatQuantity(jumpCount, 'jump')} today`}>
      <ProgressRing size={size} progress={dailyTarget === undefined ? Math.sign(jumpCount) : jumpCount / dailyTarget}>
        <Numeral text={formatCount(shownJumpCount)} maxFontSize={size * 0.25} maxWidth={size * 0.68} />
        <AppText variant="caption" color="textSecondary" allowFontScaling={false} style={styles.unit}>{jumpCount === 1 ? 'jump today' : 'jumps today'}</AppText>
      </ProgressRing>
    </View>
  )
}

function formatHeadline({ status, jumpCount }: PlanDay, dailyTarget: number): string {
  if (status === 'met')
    return 'Target met'
  return status === 'rest' ? 'Rest day' : `${formatCount(dailyTarget - jumpCount)} to go`
}

function PlanSummary({ plan, today, runDayCount }: { plan: Plan, today: PlanDay, runDayCount: number }): ReactNode {
  return (
    <View style={styles.text}>
      <AppText variant="small" color="textSecondary" numberOfLines={2}>{plan.name}</AppText>
      <AppText variant="heading" color={today.status === 'met' ? 'success' : 'text'}>{formatHeadline(today, plan.dailyTarget)}</AppText>
      {today.jumpCount === 0 && <AppText variant="small" color="textSecondary">{EMPTY_DAY_TEXT}</AppText>}
      {runDayCount > 0 && <Pill icon="fire" label={`${formatQuantity(runDayCount, 'day')} running`} style={styles.pill} />}
    </View>
  )
}

function NoPlanSummary({ jumpCount }: { jumpCount: number }): ReactNode {
  const router = useRouter()
  const hasPlans = useStore(useStores().plans, state => state.plans.length > 0)
  return (
    <View style={styles.text}>
      <AppText variant="bodyStrong">{jumpCount === 0 ? EMPTY_DAY_TEXT : 'Nice work today'}</AppText>
      <AppText variant="small" color="textSecondary">Build a daily habit.</AppText>
      <Button label="Set a target" variant="secondary" size="small" onPress={() => router.navigate(hasPlans ? '/plans' : '/plan/new')} style={styles.button} />
    </View>
  )
}

/** Today's jumps against the active plan, the run of met days and the week. `onPress` applies while a plan is active. */
export function PlanProgressCard({ onPress }: { onPress?: () => void }): ReactNode {
  const isLargeText = useIsLargeText()
  const plan = useActivePlan()
  const { today, week, runDayCount } = usePlanProgress()
  return (
    <Card onPress={plan && onPress} style={styles.card}>
      <View style={isLargeText ? styles.stackedSummary : styles.summary}>
        <TodayRing jumpCount={today.jumpCount} dailyTarget={plan?.dailyTarget} />
        {plan ? <PlanSummary plan={plan} today={today} runDayCount={runDayCount} /> : <NoPlanSummary jumpCount={today.jumpCount} />}
      </View>
      <WeekStrip week={week} today={today.date} />
    </Card>
  )
}
