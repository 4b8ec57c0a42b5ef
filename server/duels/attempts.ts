import { ApiError } from '@server/http/api-error'
import { dismissPlayPrompts, notifyOtherPlayer } from '@server/notices/notices'

import { assertDuelOpen, lockOwnDuel, updateDuel } from './duel-queries'
import { getDuelSide } from './duel-view'

import type { DuelContext } from './duel-queries'

/**
 * Spends the player's one attempt, and stores its count unless `jumps` is null. Playing accepts the
 * duel. A retry of a stored result succeeds even after expiry. Returns the duel's id.
 */
export async function recordAttempt(context: DuelContext, duelId: string, attemptId: string, jumps: number | null): Promise<string> {
  const duel = await lockOwnDuel(context, duelId)
  const side = getDuelSide(duel, context.accountId)
  // PostgreSQL returns a uuid in lower case.
  if (side.attemptId !== null && side.attemptId !== attemptId.toLowerCase())
    throw new ApiError('attempt_spent', 'the player has already started this duel with another attemptId', { field: 'attemptId' })
  if (side.jumps !== null)
    return duel.id

  assertDuelOpen(duel, context.now)
  await updateDuel(context, duel, side.isChallenger
    ? { challengerAttemptId: attemptId, challengerJumps: jumps }
    : { opponentAttemptId: attemptId, opponentJumps: jumps, isAccepted: true })
  await dismissPlayPrompts(context, duel, context.accountId)
  if (jumps !== null && side.otherJumps !== null)
    await notifyOtherPlayer(context, duel, 'duelComplete')
  return duel.id
}
