import type { DuelRow } from './tables'
import type { Duel, DuelState } from '@contracts/duel'

export interface DuelSide {
  isChallenger: boolean
  attemptId: string | null
  jumps: number | null
  otherAccountId: string | null
  otherJumps: number | null
}

/** The duel's columns from the side of `accountId`, which must be one of its players. */
export function getDuelSide(duel: DuelRow, accountId: string): DuelSide {
  return duel.challengerId === accountId
    ? { isChallenger: true, attemptId: duel.challengerAttemptId, jumps: duel.challengerJumps, otherAccountId: duel.opponentId, otherJumps: duel.opponentJumps }
    : { isChallenger: false, attemptId: duel.opponentAttemptId, jumps: duel.opponentJumps, otherAccountId: duel.challengerId, otherJumps: duel.challengerJumps }
}

function getOutcome({ jumps, otherJumps }: DuelSide): Duel['outcome'] {
  if (jumps === null || otherJumps === null)
    return null
  if (jumps === otherJumps)
    return 'draw'
  return jumps > otherJumps ? 'won' : 'lost'
}

function getState(duel: DuelRow, side: DuelSide, now: Date): DuelState {
  if (getOutcome(side) !== null)
    return 'complete'
  if (duel.isDeclined)
    return 'declined'
  if (duel.expiresAt <= now)
    return 'expired'
  if (side.jumps !== null)
    return 'played'
  return side.isChallenger ? 'sent' : 'received'
}

/** What `accountId` may know about the duel. */
export function createDuelView(duel: DuelRow, accountId: string, opponentAlias: string | null, now: Date): Duel {
  const side = getDuelSide(duel, accountId)
  const state = getState(duel, side, now)
  const isInviteOpen = duel.opponentId === null && (state === 'sent' || state === 'played')
  return {
    id: duel.id,
    state,
    opponentAlias,
    myJumps: side.jumps,
    theirJumps: state === 'complete' ? side.otherJumps : null,
    outcome: getOutcome(side),
    isChallenger: side.isChallenger,
    isAccepted: duel.isAccepted,
    isAttemptSpent: side.attemptId !== null,
    hasOpponentPlayed: side.otherJumps !== null,
    inviteCode: isInviteOpen ? duel.inviteCode : null,
    createdAt: duel.createdAt.toISOString(),
    expiresAt: duel.expiresAt.toISOString(),
  }
}
