import { createAccountClient } from '@/api/api-client'
import { createMembership, deleteMembership, submitScore, withdrawScore } from '@/api/leaderboard-api'
import { queryKeys } from '@/api/query-keys'
import { listWeekDates, toLocalDate } from '@/domain/local-date'
import { selectHasOtherAccounts } from '@/stores/account-store'
import { startAccountWorker } from '@/sync/account-queue'
import { combineStopFunctions, startWhileSignedIn } from '@/sync/conditional-task'

import type { AccountState } from '@/stores/account-store'
import type { WorkoutChange } from '@/stores/workouts/workout-store'
import type { AppContext, BackgroundTask } from '@/sync/app-context'
import type { AccountTask } from '@/sync/conditional-task'

/** An item names a workout. Delivering it submits that workout's score, or withdraws it once the workout is deleted. */
const QUEUE_KIND = 'score'

function listAffectedAccountIds({ account, knownAccounts }: AccountState, { record, previousRecord }: WorkoutChange): string[] {
  // The score may belong to an account that has signed out since. Its withdrawal waits for that account.
  if (record.deleted)
    return Object.keys(knownAccounts).filter(accountId => knownAccounts[accountId].isLeaderboardMember)
  return previousRecord === undefined && account?.isLeaderboardMember ? [account.id] : []
}

const startScoreWorker: AccountTask = (context, accountId) => {
  const { account, queryClient, workouts } = context.stores
  return startAccountWorker(context, {
    accountId,
    kind: QUEUE_KIND,
    async send(client, { subjectId }) {
      const workout = workouts.getState().getWorkout(subjectId)
      await (workout === undefined ? withdrawScore(client, subjectId) : submitScore(client, workout))
      void queryClient.invalidateQueries({ queryKey: queryKeys.leaderboards(accountId) })
    },
    handleRefusal({ code }) {
      if (code === 'membership_required')
        account.updateAccount(accountId, { isLeaderboardMember: false })
    },
  })
}

/** Sends the score of each workout that this device saves, and withdraws it when the workout is deleted. */
export const startScoreQueue: BackgroundTask = (context) => {
  const { account, outbox, workouts } = context.stores
  return combineStopFunctions([
    startWhileSignedIn(context, startScoreWorker),
    workouts.subscribeToChanges((changes, origin) => {
      for (const change of origin === 'device' ? changes : []) {
        for (const accountId of listAffectedAccountIds(account.getState(), change))
          outbox.enqueue({ accountId, kind: QUEUE_KIND, subjectId: change.record.id })
      }
    }),
  ])
}

/** This week's workouts count too, unless they could be another account's. */
export async function joinLeaderboards(context: AppContext, accountId: string): Promise<void> {
  const { services: { clock }, stores: { account, outbox, workouts } } = context
  await createMembership(createAccountClient(context, accountId))
  account.updateAccount(accountId, { isLeaderboardMember: true })
  if (selectHasOtherAccounts(account.getState()))
    return
  for (const workout of listWeekDates(toLocalDate(clock.getWallTimeMs())).flatMap(workouts.getState().listWorkoutsOnDate))
    outbox.enqueue({ accountId, kind: QUEUE_KIND, subjectId: workout.id })
}

export async function leaveLeaderboards(context: AppContext, accountId: string): Promise<void> {
  const { account, outbox } = context.stores
  await deleteMembership(createAccountClient(context, accountId))
  account.updateAccount(accountId, { isLeaderboardMember: false })
  outbox.listItems({ accountId, kind: QUEUE_KIND }).forEach(outbox.removeItem)
}
