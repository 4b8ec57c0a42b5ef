import { createIntegerInputSchema } from '@/domain/number-input'

import { DAILY_TARGET_LIMITS, planSchema } from './plan'

import type { z } from 'zod'

export const planFormSchema = planSchema
  .pick({ name: true, weekdays: true, reminderTime: true })
  .extend({ dailyTarget: createIntegerInputSchema(DAILY_TARGET_LIMITS) })

/** The form's values as typed. */
export type PlanFormValues = z.input<typeof planFormSchema>
