import { z } from 'zod'

import { apiErrorSchema } from '@contracts/api-error'
import { DUEL_LIFETIME_MS, duelRequestSchema } from '@contracts/duel'
import { timestampSchema } from '@contracts/workout'

import type { Duel } from '@contracts/duel'

/** A challenge that the server has not confirmed. */
export const queuedChallengeSchema = duelRequestSchema.extend({ opponentAlias: z.string().nullable(), createdAt: timestampSchema })
export const duelAnswerSchema = z.enum(['accept', 'decline'])

/** This device's record of a spent attempt. `id` is the attempt's workout id. */
export const duelAttemptSchema = z.object({
  id: z.uuid(),
  accountId: z.string(),
  duelId: z.string(),
  jumps: z.int(),
  /** Until then, `jumps` is the count so far. */
  isFinal: z.boolean(),
  /** Why the server did not take the result. */
  refusalCode: apiErrorSchema.shape.code.nullable(),
})

export type QueuedChallenge = z.infer<typeof queuedChallengeSchema>
export type DuelAnswer = z.infer<typeof duelAnswerSchema>
export type DuelAttempt = z.infer<typeof duelAttemptSchema>

/** A duel as it will stand once this device's queued requests have reached the server. */
export interface LocalDuel extends Duel {
  isChallengeQueued: boolean
  isResultQueued: boolean
  refusedAttempt: DuelAttempt | null
}

export interface LocalDuelSources {
  serverDuels: Duel[]
  /** Oldest first. */
  challenges: QueuedChallenge[]
  answerByDuelId: ReadonlyMap<string, DuelAnswer | undefined>
  attempts: DuelAttempt[]
  wallTimeMs: number
}

export function isDuelOpen({ state }: Duel): boolean {
  return state === 'sent' || state === 'received' || state === 'played'
}

export function canPlayDuel(duel: Duel): boolean {
  return isDuelOpen(duel) && !duel.isAttemptSpent
}

export function canWithdrawDuel(duel: Duel): boolean {
  return isDuelOpen(duel) && duel.isChallenger && !duel.isAccepted
}

function createQueuedDuel({ id, opponentAlias, createdAt }: QueuedChallenge, wallTimeMs: number): Duel {
  return {
    id,
    state: 'sent',
    opponentAlias,
    myJumps: null,
    theirJumps: null,
    outcome: null,
    isChallenger: true,
    isAccepted: false,
    isAttemptSpent: false,
    hasOpponentPlayed: false,
    inviteCode: null,
    createdAt,
    // The 48 hours start when the server receives the challenge.
    expiresAt: new Date(wallTimeMs + DUEL_LIFETIME_MS).toISOString(),
  }
}

function applyAnswer(duel: LocalDuel, answer: DuelAnswer | undefined): LocalDuel {
  if (answer === undefined || !isDuelOpen(duel))
    return duel
  return answer === 'accept' ? { ...duel, isAccepted: true } : { ...duel, state: 'declined' }
}

function applyAttempt(duel: LocalDuel, attempt: DuelAttempt | undefined): LocalDuel {
  if (attempt === undefined)
    return duel
  if (attempt.refusalCode !== null)
    return { ...duel, isAttemptSpent: true, refusedAttempt: attempt }
  if (duel.myJumps !== null || !isDuelOpen(duel))
    return duel
  return { ...duel, state: 'played', myJumps: attempt.jumps, isAttemptSpent: true, isResultQueued: true }
}

function applyExpiry(duel: LocalDuel, wallTimeMs: number): LocalDuel {
  return isDuelOpen(duel) && Date.parse(duel.expiresAt) <= wallTimeMs ? { ...duel, state: 'expired' } : duel
}

/** Newest first. */
export function listLocalDuels({ serverDuels, challenges, answerByDuelId, attempts, wallTimeMs }: LocalDuelSources): LocalDuel[] {
  const attemptByDuelId = new Map(attempts.map(attempt => [attempt.duelId, attempt]))
  const queuedDuels = challenges
    .filter(challenge => !serverDuels.some(duel => duel.id === challenge.id))
    .map(challenge => createQueuedDuel(challenge, wallTimeMs))
    .reverse()

  return [...queuedDuels, ...serverDuels]
    .map((duel, index): LocalDuel => ({ ...duel, isChallengeQueued: index < queuedDuels.length, isResultQueued: false, refusedAttempt: null }))
    .map(duel => applyAnswer(duel, answerByDuelId.get(duel.id)))
    .map(duel => applyAttempt(duel, attemptByDuelId.get(duel.id)))
    .map(duel => applyExpiry(duel, wallTimeMs))
}
