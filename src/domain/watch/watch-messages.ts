// targets/watch/Messages.swift declares the same messages. Swift's JSON encoder omits a nil, so no field is nullable.
import { z } from 'zod'

import { workoutRecordingSchema } from '@/domain/session/workout-recording'
import { intervalConfigSchema, timestampSchema } from '@contracts/workout'

/** The dictionary key of each message's JSON text. */
export const MESSAGE_KEYS = { request: 'request', reply: 'reply', acknowledgement: 'acknowledgement' } as const
/** Keeps a reply well under WatchConnectivity's limit of 64 KB. */
export const MAX_REPLY_JUMP_COUNT = 4000

const countSchema = z.int().min(0)
const { elapsedMs, jumpTimesMs, pauses } = workoutRecordingSchema.shape

/** All that the watch needs to run any mode. */
export const watchRulesSchema = z.object({
  intervalConfig: intervalConfigSchema.optional(),
  timeLimitMs: z.number(),
  targetJumpCount: countSchema.optional(),
  startsOnFirstJump: z.boolean(),
  canPause: z.boolean(),
})

/** The workout so far, which is not empty after a switch of source. */
export const linkStartSchema = z.object({
  rules: watchRulesSchema,
  startedAt: timestampSchema.optional(),
  elapsedMs,
  pauses,
  jumpCount: countSchema,
})

export const linkRequestSchema = z.object({
  workoutId: z.uuid(),
  /** The number of jumps that the phone has. */
  jumpIndex: countSchema,
  /** Present until the watch has answered with a report. */
  start: linkStartSchema.optional(),
  command: z.enum(['pause', 'resume', 'end']).optional(),
})

/** A workout as the watch has it. Times are in ms from `startedAt`, pauses included. */
export const watchReportSchema = z.object({
  workoutId: z.uuid(),
  /** Whether the phone started it. */
  isLinked: z.boolean(),
  intervalConfig: intervalConfigSchema.optional(),
  status: z.enum(['waiting', 'countdown', 'running', 'paused', 'ended', 'completed']),
  /** Absent until the clock has started. */
  startedAt: timestampSchema.optional(),
  elapsedMs,
  /** The time left of the countdown. */
  countdownMs: z.number().min(0),
  /** A pause that still lasts ends at `elapsedMs`. */
  pauses,
  jumpCount: countSchema,
  /** The position of `jumpTimesMs[0]` among all `jumpCount` jumps. */
  firstJumpIndex: countSchema,
  jumpTimesMs,
})

/** Exactly one field is present. */
export const linkReplySchema = z.object({
  report: watchReportSchema.optional(),
  refusal: z.enum(['busy', 'healthDenied', 'unknownWorkout']).optional(),
})

/** The watch stops resending the workout, and stops running it. */
export const acknowledgementSchema = z.object({
  workoutId: z.uuid(),
  isSaved: z.boolean(),
})

export type WatchRules = z.infer<typeof watchRulesSchema>
export type LinkStart = z.infer<typeof linkStartSchema>
export type LinkRequest = z.infer<typeof linkRequestSchema>
export type WatchReport = z.infer<typeof watchReportSchema>
export type LinkReply = z.infer<typeof linkReplySchema>
export type Acknowledgement = z.infer<typeof acknowledgementSchema>
