import type { Reminder } from '@/domain/plans/reminders'

export interface ReminderScheduler {
  /** Leaves exactly `reminders` scheduled, each repeating weekly. The last call wins. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>
}
