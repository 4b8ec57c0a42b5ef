import * as ExpoNotifications from 'expo-notifications'

import { WEEKDAYS_FROM_MONDAY } from '@/domain/plans/plan'
import { mapNotificationContent } from '@/services/notifications/native-notifications'

import type { ReminderScheduler } from './reminder-scheduler'
import type { Reminder } from '@/domain/plans/reminders'

const CHANNEL_ID = 'plan-reminders'

/** Scheduling an identifier again replaces its notification, and other notifications are left alone. */
function getIdentifier(weekday: number): string {
  return `plan-reminder-${weekday}`
}

async function scheduleReminder({ weekday, hour, minute, title, body }: Reminder): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: getIdentifier(weekday),
    content: mapNotificationContent({ title, body, href: '/' }),
    // expo-notifications numbers weekdays from 1 (Sunday); a plan numbers them from 0.
    trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.WEEKLY, channelId: CHANNEL_ID, weekday: weekday + 1, hour, minute },
  })
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const restWeekdays = WEEKDAYS_FROM_MONDAY.filter(weekday => !reminders.some(reminder => reminder.weekday === weekday))
  await Promise.all(restWeekdays.map(weekday => ExpoNotifications.cancelScheduledNotificationAsync(getIdentifier(weekday))))
  if (reminders.length === 0)
    return
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, { name: 'Plan reminders', importance: ExpoNotifications.AndroidImportance.HIGH })
  await Promise.all(reminders.map(scheduleReminder))
}

export function createNativeReminderScheduler(): ReminderScheduler {
  let lastReplacement = Promise.resolve()
  return {
    replaceReminders(reminders) {
      // Replacements run one at a time, so a slow one cannot overwrite a later one.
      lastReplacement = Promise.allSettled([lastReplacement]).then(() => replaceReminders(reminders))
      return lastReplacement
    },
  }
}
