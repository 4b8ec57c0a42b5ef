import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'

import { planFormSchema } from '@/domain/plans/plan-form'
import { suggestDailyTarget } from '@/domain/plans/target-suggestion'

import { useToday } from './use-today'
import { useWorkoutHistory } from './use-workout-history'

import type { Plan, PlanFields } from '@/domain/plans/plan'
import type { PlanFormValues } from '@/domain/plans/plan-form'
import type { TargetSuggestion } from '@/domain/plans/target-suggestion'
import type { UseFormReturn } from 'react-hook-form'

export type PlanForm = UseFormReturn<PlanFormValues, unknown, PlanFields>

/** Starts from `plan`, or for a new plan from the suggested target on Monday to Friday. */
export function usePlanForm(plan: Plan | undefined): { form: PlanForm, suggestion: TargetSuggestion } {
  const suggestion = suggestDailyTarget(useWorkoutHistory(), useToday())
  const { name, dailyTarget, weekdays, reminderTime } = plan ?? { name: '', dailyTarget: suggestion.dailyTarget, weekdays: [1, 2, 3, 4, 5], reminderTime: null }
  const form = useForm({
    resolver: zodResolver(planFormSchema),
    defaultValues: { name, dailyTarget: String(dailyTarget), weekdays, reminderTime },
  })
  return { form, suggestion }
}
