import type { Reminder } from '@/domain/plans/reminders'
import type { ReminderScheduler } from '@/services/reminders/reminder-scheduler'

export interface StandInReminderScheduler extends ReminderScheduler {
  listScheduledReminders: () => Reminder[]
  setFailing: (isFailing: boolean) => void
}

export function createStandInReminderScheduler(): StandInReminderScheduler {
  let scheduledReminders: Reminder[] = []
  let shouldFail = false

  return {
    async replaceReminders(reminders) {
      if (shouldFail)
        throw new Error('replaceReminders failed because setFailing(true) was called')
      scheduledReminders = reminders
    },
    listScheduledReminders: () => scheduledReminders,
    setFailing(isFailing) {
      shouldFail = isFailing
    },
  }
}
