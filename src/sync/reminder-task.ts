import { selectActivePlan } from '@/domain/plans/plan-state'
import { listReminders } from '@/domain/plans/reminders'

import type { BackgroundTask } from './app-context'

/**
 * Keeps the scheduled reminders equal to the active plan's. Running at start
 * also clears them after "delete all data", which restarts every task.
 */
export const startReminderTask: BackgroundTask = ({ services, stores }) => {
  function scheduleReminders(): void {
    services.reminderScheduler.replaceReminders(listReminders(selectActivePlan(stores.plans.getState()))).then(
      () => stores.notifications.setState({ hasSchedulingFailed: false }),
      () => stores.notifications.setState({ hasSchedulingFailed: true }),
    )
  }

  scheduleReminders()
  const unsubscribeFunctions = [
    stores.plans.subscribe(scheduleReminders),
    // iOS refuses to schedule until the permission is granted.
    stores.notifications.subscribe((state, previousState) => {
      if (state.permission === 'granted' && previousState.permission !== 'granted')
        scheduleReminders()
    }),
    // Retries a failure, and moves Android's alarms after a change of time zone.
    services.appActivity.subscribe(() => {
      if (services.appActivity.isForeground())
        scheduleReminders()
    }),
  ]
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe())
}
