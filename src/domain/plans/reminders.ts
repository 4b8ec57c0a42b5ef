import { formatQuantity } from '@/domain/format'

import { parseTimeOfDay } from './time-of-day'

import type { Plan } from './plan'
import type { TimeOfDay } from './time-of-day'

export interface Reminder extends TimeOfDay {
  /** 0 is Sunday. */
  weekday: number
  title: string
  body: string
}

/** One weekly reminder for each of the active plan's weekdays. */
export function listReminders(activePlan: Plan | undefined): Reminder[] {
  if (!activePlan?.reminderTime)
    return []
  const time = parseTimeOfDay(activePlan.reminderTime)
  const body = `Today’s target is ${formatQuantity(activePlan.dailyTarget, 'jump')}. Grab your rope!`
  return activePlan.weekdays.map(weekday => ({ ...time, weekday, title: activePlan.name, body }))
}
