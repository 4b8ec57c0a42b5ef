import { z } from 'zod'

import { gamePlayerSchema } from './game-service'
import { MAX_JUMPS_PER_MINUTE, timestampSchema } from './workout'

export const DUEL_DURATION_SEC = 60
export const DUEL_LIFETIME_MS = 48 * 60 * 60 * 1000
export const MAX_DUEL_JUMP_COUNT = MAX_JUMPS_PER_MINUTE * DUEL_DURATION_SEC / 60
export const MAX_LISTED_DUEL_COUNT = 200

export const INVITE_CODE_LENGTH = 8
/** Crockford's base 32, which has no I, L, O or U. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'

/**
 * - `sent`, `received`: this player has no result yet.
 * - `played`: this player has a result and the opponent has none.
 * - `declined`: the opponent declined, or the challenger withdrew.
 */
export const DUEL_STATES = ['sent', 'received', 'played', 'complete', 'expired', 'declined'] as const

/** Accepts any case, spaces, hyphens and look-alike letters. The message is shown in the form. */
export const inviteCodeSchema = z.string()
  .overwrite(text => text.normalize('NFKC').toUpperCase().replace(/[\s\u2010-\u2015-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'))
  .refine(
    code => code.length === INVITE_CODE_LENGTH && [...code].every(character => INVITE_CODE_ALPHABET.includes(character)),
    `An invite code has ${INVITE_CODE_LENGTH} letters and numbers`,
  )

/** A duel as one of its players sees it. The reply to every `POST` under `/duels`. */
export const duelSchema = z.object({
  id: z.uuid(),
  state: z.enum(DUEL_STATES),
  /** Null until someone uses the invite code. */
  opponentAlias: z.string().nullable(),
  myJumps: z.int().nullable(),
  /** Null until both have played. */
  theirJumps: z.int().nullable(),
  /** Null unless `state` is `complete`. */
  outcome: z.enum(['won', 'lost', 'draw']).nullable(),
  isChallenger: z.boolean(),
  isAccepted: z.boolean(),
  /** True once this player has started an attempt, on any device. */
  isAttemptSpent: z.boolean(),
  hasOpponentPlayed: z.boolean(),
  /** Set while the invite is open. */
  inviteCode: z.string().nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
})

/** `POST /duels`. The app generates `id`, so that a retry returns the same duel. */
export const duelRequestSchema = z.object({
  id: z.uuid(),
  /** A game-service friend, or null for an invite code. */
  opponent: gamePlayerSchema.nullable(),
})

/** `GET /duels`, newest first. */
export const duelsResponseSchema = z.object({ duels: z.array(duelSchema) })

/** `POST /duels/join`, which also accepts the duel. */
export const duelJoinRequestSchema = z.object({ inviteCode: inviteCodeSchema })

/** The path of `POST /duels/:id/accept`, `/decline`, `/attempt` and `/result`. */
export const duelParamsSchema = z.object({ id: z.uuid() })

/**
 * `POST /duels/:id/attempt`, when the countdown ends. It keeps another device from playing the same
 * duel. An offline device may skip it, since the result spends the attempt too.
 */
export const duelAttemptRequestSchema = z.object({ attemptId: z.uuid() })

/** `POST /duels/:id/result`. A retry with the same `attemptId` succeeds and keeps the first count. */
export const duelResultRequestSchema = duelAttemptRequestSchema.extend({
  jumps: z.int().min(0).max(MAX_DUEL_JUMP_COUNT),
})

export type DuelState = typeof DUEL_STATES[number]
export type Duel = z.infer<typeof duelSchema>
export type DuelRequest = z.infer<typeof duelRequestSchema>
export type DuelAttemptRequest = z.infer<typeof duelAttemptRequestSchema>
export type DuelResultRequest = z.infer<typeof duelResultRequestSchema>
