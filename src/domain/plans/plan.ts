import { z } from 'zod'

import { timestampSchema } from '@contracts/workout'

export const MAX_PLAN_NAME_LENGTH = 40
export const DAILY_TARGET_LIMITS = { min: 50, max: 20_000 } as const

/** Indexed by weekday, where 0 is Sunday. */
export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'] as const
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const

export const planSchema = z.object({
  id: z.uuid(),
  name: z.string().trim().min(1, 'Give your plan a name.').max(MAX_PLAN_NAME_LENGTH, `Use ${MAX_PLAN_NAME_LENGTH} characters or fewer.`),
  dailyTarget: z.int().min(DAILY_TARGET_LIMITS.min).max(DAILY_TARGET_LIMITS.max),
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.'),
  /** `HH:mm` in the device's current time zone. */
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  createdAt: timestampSchema,
  active: z.boolean(),
})

export type Plan = z.infer<typeof planSchema>
/** The fields that the plan form edits. */
export type PlanFields = Pick<Plan, 'name' | 'dailyTarget' | 'weekdays' | 'reminderTime'>

export function formatWeekdays(weekdays: readonly number[]): string {
  const orderedWeekdays = WEEKDAYS_FROM_MONDAY.filter(weekday => weekdays.includes(weekday))
  const namesByWeekdays: Record<string, string> = { 1234560: 'Every day', 12345: 'Weekdays', 60: 'Weekends' }
  return namesByWeekdays[orderedWeekdays.join('')] ?? orderedWeekdays.map(weekday => WEEKDAY_NAMES[weekday].slice(0, 3)).join(', ')
}
