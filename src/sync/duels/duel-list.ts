import { createAccountClient } from '@/api/api-client'
import { fetchDuels } from '@/api/duel-api'
import { duelAnswerSchema, listLocalDuels, queuedChallengeSchema } from '@/domain/duels/local-duel'
import { selectDuels } from '@/stores/duel-store'

import type { DuelAttempt, LocalDuel } from '@/domain/duels/local-duel'
import type { DuelCache } from '@/stores/duel-store'
import type { OutboxItem } from '@/stores/outbox-store'
import type { AppContext } from '@/sync/app-context'
import type { Duel } from '@contracts/duel'

/** Outbox kinds. The subject is the duel's id, except for `attempt`, where it is the attempt's. */
export const DUEL_QUEUE_KINDS = { challenge: 'duelChallenge', answer: 'duelAnswer', attempt: 'duelAttempt' } as const

interface DuelStates {
  cache: DuelCache
  attempts: ReadonlyMap<string, DuelAttempt>
  outboxItems: ReadonlyMap<string, OutboxItem>
}

export function selectLocalDuels({ cache, attempts, outboxItems }: DuelStates, accountId: string, wallTimeMs: number): LocalDuel[] {
  const listItems = (kind: string): OutboxItem[] => [...outboxItems.values()]
    .filter(item => item.accountId === accountId && item.kind === kind)
    .sort((a, b) => a.sequence - b.sequence)

  return listLocalDuels({
    serverDuels: selectDuels(cache, accountId),
    // Home renders this list, so a damaged payload is left out instead of thrown.
    challenges: listItems(DUEL_QUEUE_KINDS.challenge).flatMap(item => queuedChallengeSchema.safeParse(item.payload).data ?? []),
    answerByDuelId: new Map(listItems(DUEL_QUEUE_KINDS.answer).map(item => [item.subjectId, duelAnswerSchema.safeParse(item.payload).data])),
    attempts: [...attempts.values()].filter(attempt => attempt.accountId === accountId),
    wallTimeMs,
  })
}

/** Stores a reply, unless its account has signed out since the request. */
export function storeDuel({ stores }: AppContext, accountId: string, duel: Duel): void {
  if (stores.account.getState().account?.id === accountId)
    stores.duels.putDuel(accountId, duel)
}

export async function refreshDuels(context: AppContext, accountId: string): Promise<Duel[]> {
  const { duels } = context.stores
  const cacheAtRequest = duels.getState()
  const serverDuels = await fetchDuels(createAccountClient(context, accountId))
  // The list may predate a reply that was stored meanwhile.
  if (duels.getState() !== cacheAtRequest)
    return refreshDuels(context, accountId)
  if (JSON.stringify(serverDuels) !== JSON.stringify(selectDuels(cacheAtRequest, accountId)))
    duels.setDuels(accountId, serverDuels)
  return serverDuels
}
