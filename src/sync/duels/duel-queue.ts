import { answerDuel, createDuel, spendDuelAttempt, submitDuelResult } from '@/api/duel-api'
import { describeRequestError } from '@/api/error-messages'
import { duelAnswerSchema, queuedChallengeSchema } from '@/domain/duels/local-duel'
import { showToast } from '@/stores/toast-store'
import { startAccountWorker } from '@/sync/account-queue'
import { combineStopFunctions, startWhileSignedIn } from '@/sync/conditional-task'

import { DUEL_QUEUE_KINDS, refreshDuels, storeDuel } from './duel-list'

import type { ApiClient } from '@/api/api-client'
import type { RequestError } from '@/api/request-error'
import type { DuelAnswer, QueuedChallenge } from '@/domain/duels/local-duel'
import type { OutboxItem } from '@/stores/outbox-store'
import type { AppContext, BackgroundTask } from '@/sync/app-context'
import type { AccountTask } from '@/sync/conditional-task'
import type { Friend } from '@contracts/game-service'

/** Challenges `friend`, or creates an invite for `null`. Returns the duel's id. */
export function enqueueChallenge({ services, stores }: AppContext, accountId: string, friend: Friend | null): string {
  const challenge: QueuedChallenge = {
    id: services.createId(),
    opponent: friend && { platform: friend.platform, playerId: friend.playerId },
    opponentAlias: friend?.alias ?? null,
    createdAt: new Date(services.clock.getWallTimeMs()).toISOString(),
  }
  stores.outbox.enqueue({ accountId, kind: DUEL_QUEUE_KINDS.challenge, subjectId: challenge.id }, challenge)
  return challenge.id
}

export function enqueueAnswer({ stores }: AppContext, accountId: string, duelId: string, answer: DuelAnswer): void {
  stores.outbox.enqueue({ accountId, kind: DUEL_QUEUE_KINDS.answer, subjectId: duelId }, answer)
}

const startDuelWorkers: AccountTask = (context, accountId) => {
  const { duels: { attempts }, outbox } = context.stores

  /** An answer or attempt can be queued behind its own challenge. Sending a challenge twice is harmless. */
  async function sendQueuedChallenge(client: ApiClient, duelId: string): Promise<void> {
    const item = outbox.findItem({ accountId, kind: DUEL_QUEUE_KINDS.challenge, subjectId: duelId })
    if (item !== undefined)
      storeDuel(context, accountId, await createDuel(client, queuedChallengeSchema.parse(item.payload)))
  }

  async function sendAnswer(client: ApiClient, { subjectId, payload }: OutboxItem): Promise<void> {
    await sendQueuedChallenge(client, subjectId)
    storeDuel(context, accountId, await answerDuel(client, subjectId, duelAnswerSchema.parse(payload)))
  }

  async function sendAttempt(client: ApiClient, { subjectId: attemptId }: OutboxItem): Promise<void> {
    const attempt = attempts.getState().get(attemptId)
    if (attempt === undefined)
      return
    const { duelId, jumps, isFinal } = attempt
    await sendQueuedChallenge(client, duelId)
    storeDuel(context, accountId, await (isFinal ? submitDuelResult(client, duelId, { attemptId, jumps }) : spendDuelAttempt(client, duelId, { attemptId })))
  }

  // A refusal means that the cached duel is out of date. The next poll repairs it if this request fails.
  const refreshAfterRefusal = (): void => void refreshDuels(context, accountId).catch(() => {})

  function reportRefusal(error: RequestError): void {
    showToast(describeRequestError(error), 'error')
    refreshAfterRefusal()
  }

  function recordAttemptRefusal({ code }: RequestError, { subjectId }: OutboxItem): void {
    const attempt = attempts.getState().get(subjectId)
    if (attempt !== undefined)
      attempts.put({ ...attempt, refusalCode: code })
    refreshAfterRefusal()
  }

  return combineStopFunctions([
    startAccountWorker(context, { accountId, kind: DUEL_QUEUE_KINDS.challenge, send: (client, item) => sendQueuedChallenge(client, item.subjectId), handleRefusal: reportRefusal }),
    startAccountWorker(context, { accountId, kind: DUEL_QUEUE_KINDS.answer, send: sendAnswer, handleRefusal: reportRefusal }),
    startAccountWorker(context, { accountId, kind: DUEL_QUEUE_KINDS.attempt, send: sendAttempt, handleRefusal: recordAttemptRefusal }),
  ])
}

/** Sends the signed-in account's challenges, answers and results. */
export const startDuelQueue: BackgroundTask = context => startWhileSignedIn(context, startDuelWorkers)
