import { createAccountClient } from '@/api/api-client'
import { linkGamePlayer } from '@/api/game-service-api'
import { listWeekDates, toLocalDate } from '@/domain/local-date'
import { combineStopFunctions } from '@/sync/conditional-task'
import { startOutboxWorker } from '@/sync/outbox-worker'
import { LEADERBOARD_PERIODS, leaderboardQuerySchema } from '@contracts/leaderboard'

import type { LocalDate } from '@/domain/local-date'
import type { WorkoutHistory } from '@/domain/workout-history'
import type { AppContext, BackgroundTask } from '@/sync/app-context'
import type { LeaderboardPeriod } from '@contracts/leaderboard'

/**
 * An item names a board. Its value is read at delivery, because the platform files a score under the
 * period in which it arrives: yesterday's total, or a deleted workout's, must not be sent.
 */
const PLATFORM_QUEUE = { accountId: null, kind: 'platformScore' }

function computeBoardValue(history: WorkoutHistory, period: LeaderboardPeriod, today: LocalDate): number {
  if (period === 'speed')
    return history.getStatistics('all').bestSpeedScore
  return (period === 'daily' ? [today] : listWeekDates(today)).reduce((sum, localDate) => sum + history.getStatistics(localDate).jumpCount, 0)
}

function enqueuePlatformScores({ stores }: AppContext): void {
  for (const period of LEADERBOARD_PERIODS)
    stores.outbox.enqueue({ ...PLATFORM_QUEUE, subjectId: period })
}

/** Sends the daily total, weekly total and best speed score to the game service after each saved workout. */
export const startPlatformScores: BackgroundTask = (context) => {
  const { services: { clock, gameService }, stores: { account, workouts } } = context
  const isConnected = (): boolean => account.getState().isGameServiceConnected && gameService.isAvailable

  return combineStopFunctions([
    workouts.subscribeToChanges((changes, origin) => {
      if (origin === 'device' && isConnected() && changes.some(({ record }) => !record.deleted))
        enqueuePlatformScores(context)
    }),
    startOutboxWorker(context, {
      ...PLATFORM_QUEUE,
      async deliver({ subjectId }) {
        const period = leaderboardQuerySchema.shape.period.parse(subjectId)
        const value = computeBoardValue(workouts.getState(), period, toLocalDate(clock.getWallTimeMs()))
        if (isConnected() && value > 0)
          await gameService.submit(period, value)
      },
    }),
  ])
}

/** Has the server verify the platform's player and link it to the account. Resolves to `false` without a signed-in player. */
export async function connectGameService(context: AppContext, accountId: string): Promise<boolean> {
  const { services: { gameService }, stores: { account } } = context
  const identity = await gameService.signIn()
  if (identity === null)
    return false
  const gamePlayer = await linkGamePlayer(createAccountClient(context, accountId), identity)
  const otherPlayers = account.getState().account?.gamePlayers.filter(player => player.platform !== gamePlayer.platform) ?? []
  account.updateAccount(accountId, { gamePlayers: [...otherPlayers, gamePlayer] })
  account.update({ isGameServiceConnected: true })
  enqueuePlatformScores(context)
  return true
}
