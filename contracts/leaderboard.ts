import { z } from 'zod'

import { localDateSchema, workoutDataSchema } from './workout'

export const LEADERBOARD_PERIODS = ['daily', 'weekly', 'speed'] as const
export const LEADERBOARD_ENTRY_COUNT = 50

// PostgreSQL has no year 0, and no workout is this old.
const boardDateSchema = localDateSchema.refine(date => date >= '1970-01-01', 'date must be 1970-01-01 or later')

/** `POST /scores`. Counts once per `workoutId`; needs `PUT /leaderboards/membership` first. */
export const scoreRequestSchema = workoutDataSchema
  .pick({ jumps: true, durationSec: true, speedScore: true })
  .extend({ workoutId: z.uuid(), localDate: boardDateSchema })

/** The path of `DELETE /scores/:workoutId`. Final, even when it arrives before the score. */
export const scoreParamsSchema = z.object({ workoutId: z.uuid() })

/** `GET /leaderboards`. `speed` ranks each player's best speed score of all time. */
export const leaderboardQuerySchema = z.object({
  period: z.enum(LEADERBOARD_PERIODS),
  /** The device's local date. Defaults to the date in UTC. */
  date: boardDateSchema.optional(),
})

export const leaderboardEntrySchema = z.object({
  /** Equal values share a rank: 1, 2, 2, 4. */
  rank: z.int(),
  alias: z.string(),
  value: z.int(),
  isOwn: z.boolean(),
})

/** Any signed-in account may read a leaderboard, member or not. */
export const leaderboardSchema = z.object({
  period: z.enum(LEADERBOARD_PERIODS),
  /** The day, or the Monday of the week. Null for `speed`. */
  startDate: localDateSchema.nullable(),
  entries: z.array(leaderboardEntrySchema).max(LEADERBOARD_ENTRY_COUNT),
  /** This player's entry at any rank. Null without a score in the period. */
  ownEntry: leaderboardEntrySchema.nullable(),
  playerCount: z.int(),
  isMember: z.boolean(),
})

export type LeaderboardPeriod = typeof LEADERBOARD_PERIODS[number]
export type ScoreRequest = z.infer<typeof scoreRequestSchema>
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>
export type Leaderboard = z.infer<typeof leaderboardSchema>
