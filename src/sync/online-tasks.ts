import { startAccountRefresh } from './account/account-refresh'
import { startPurchaseLinking } from './account/purchase-linking'
import { startTokenCleanup } from './account/session'
import { startCloudSync } from './cloud/cloud-sync'
import { combineStopFunctions } from './conditional-task'
import { startDuelAttemptTracking } from './duels/duel-attempts'
import { startDuelQueue } from './duels/duel-queue'
import { startNoticePolling } from './duels/notice-polling'
import { startPlatformScores } from './leaderboards/platform-scores'
import { startScoreQueue } from './leaderboards/score-queue'

import type { BackgroundTask } from './app-context'

const ONLINE_TASKS: BackgroundTask[] = [
  startTokenCleanup,
  startPurchaseLinking,
  startAccountRefresh,
  startCloudSync,
  startScoreQueue,
  startPlatformScores,
  startDuelAttemptTracking,
  startDuelQueue,
  startNoticePolling,
]

/** Everything that talks to the API or the game service. It starts before any task that can save a workout. */
export const startOnlineTasks: BackgroundTask = context => combineStopFunctions(ONLINE_TASKS.map(startTask => startTask(context)))
