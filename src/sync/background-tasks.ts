import { startAchievementUnlocking } from './achievement-unlocking'
import { startEntitlementRefresh } from './entitlement-refresh'
import { startHealthSync } from './health-sync'
import { startNotificationPermissionTask } from './notification-permission-task'
import { startOnlineTasks } from './online-tasks'
import { startReminderTask } from './reminder-task'
import { startWatchHandoff } from './watch-handoff'

import type { AppContext, BackgroundTask } from './app-context'

const BACKGROUND_TASKS: BackgroundTask[] = [
  startHealthSync,
  startOnlineTasks,
  startAchievementUnlocking,
  startEntitlementRefresh,
  startNotificationPermissionTask,
  startReminderTask,
  // Last, so that the tasks that react to a save are listening before a handoff arrives.
  startWatchHandoff,
]

/** Returns the function that stops every task. */
export function startBackgroundTasks(context: AppContext): () => void {
  const stopFunctions = BACKGROUND_TASKS.map(startTask => startTask(context))
  return () => stopFunctions.forEach(stopTask => stopTask())
}
