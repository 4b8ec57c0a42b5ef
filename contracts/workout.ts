import { z } from 'zod'

export const WORKOUT_MODES = ['free', 'interval', 'skill', 'game', 'localVersus', 'duel'] as const
export const JUMP_SOURCES = ['frontCam', 'rearCam', 'watch', 'earbuds'] as const

export const MAX_WORKOUT_DURATION_SEC = 24 * 60 * 60
export const MAX_JUMPS_PER_MINUTE = 480
/** Length of one entry of `Workout.paceSeries`. */
export const PACE_BUCKET_SEC = 5

export const INTERVAL_LIMITS = {
  workSec: { min: 5, max: 600 },
  restSec: { min: 0, max: 600 },
  rounds: { min: 1, max: 50 },
} as const

const MAX_JUMP_COUNT = MAX_JUMPS_PER_MINUTE * MAX_WORKOUT_DURATION_SEC / 60
const MAX_PACE_BUCKET_COUNT = MAX_WORKOUT_DURATION_SEC / PACE_BUCKET_SEC
const MAX_STREAK_COUNT = MAX_WORKOUT_DURATION_SEC

export const timestampSchema = z.iso.datetime({ offset: true })
/** A calendar day, `yyyy-MM-dd`. */
export const localDateSchema = z.iso.date()
export const catalogueIdSchema = z.string().regex(/^[a-z][\w-]{0,39}$/i)
const jumpCountSchema = z.int().min(0).max(MAX_JUMP_COUNT)

export const intervalConfigSchema = z.object({
  workSec: z.int().min(INTERVAL_LIMITS.workSec.min).max(INTERVAL_LIMITS.workSec.max),
  restSec: z.int().min(INTERVAL_LIMITS.restSec.min).max(INTERVAL_LIMITS.restSec.max),
  rounds: z.int().min(INTERVAL_LIMITS.rounds.min).max(INTERVAL_LIMITS.rounds.max),
})

export const gameResultSchema = z.object({
  id: z.uuid(),
  gameId: catalogueIdSchema,
  workoutId: z.uuid(),
  score: z.int().min(0),
  players: z.literal([1, 2]),
  winner: z.enum(['left', 'right']).nullable(),
})

/** The fields of a workout that are the same on every device. */
export const workoutDataSchema = z.object({
  id: z.uuid(),
  mode: z.enum(WORKOUT_MODES),
  source: z.enum(JUMP_SOURCES),
  /** Carries the UTC offset at the start, so the local time of day survives travel. */
  startedAt: timestampSchema,
  localDate: localDateSchema,
  durationSec: z.int().min(0).max(MAX_WORKOUT_DURATION_SEC),
  activeSec: z.number().min(0).max(MAX_WORKOUT_DURATION_SEC),
  jumps: jumpCountSchema,
  bestStreak: jumpCountSchema,
  /** Jumps per active minute. */
  avgPace: z.number().min(0),
  calories: z.number().min(0),
  isCalorieEstimate: z.boolean(),
  /** The highest count in any 60 s of wall time. */
  speedScore: jumpCountSchema,
  /** Jumps per minute in each `PACE_BUCKET_SEC` of the workout. */
  paceSeries: z.array(z.int().min(0)).max(MAX_PACE_BUCKET_COUNT),
  streakLengths: z.array(jumpCountSchema).max(MAX_STREAK_COUNT),
  intervalConfig: intervalConfigSchema.nullable(),
  skillId: catalogueIdSchema.nullable(),
  gameId: catalogueIdSchema.nullable(),
  /** Embedded, so that it is deleted and synced with its workout. */
  gameResult: gameResultSchema.nullable(),
  planId: z.uuid().nullable(),
  updatedAt: timestampSchema,
  deleted: z.literal(false),
})

export const workoutTombstoneSchema = z.object({
  id: z.uuid(),
  updatedAt: timestampSchema,
  deleted: z.literal(true),
})

/** What cloud sync carries for one workout id. */
export const workoutRecordSchema = z.discriminatedUnion('deleted', [workoutDataSchema, workoutTombstoneSchema])

export type WorkoutMode = typeof WORKOUT_MODES[number]
export type JumpSource = typeof JUMP_SOURCES[number]
export type IntervalConfig = z.infer<typeof intervalConfigSchema>
export type GameResult = z.infer<typeof gameResultSchema>
export type WorkoutData = z.infer<typeof workoutDataSchema>
export type WorkoutRecord = z.infer<typeof workoutRecordSchema>
