import { z } from 'zod'

import { catalogueIdSchema, intervalConfigSchema, MAX_WORKOUT_DURATION_SEC } from '@contracts/workout'

import type { IntervalConfig, JumpSource } from '@contracts/workout'

export const DUEL_DURATION_SEC = 60

export const TARGET_LIMITS = {
  jumps: { min: 50, max: 20_000 },
  minutes: { min: 1, max: 180 },
} as const

/** Reaching it ends the workout. */
export const workoutTargetSchema = z.discriminatedUnion('unit', [
  z.object({ unit: z.literal('jumps'), value: z.int().min(TARGET_LIMITS.jumps.min).max(TARGET_LIMITS.jumps.max) }),
  z.object({ unit: z.literal('minutes'), value: z.int().min(TARGET_LIMITS.minutes.min).max(TARGET_LIMITS.minutes.max) }),
])

export const workoutConfigSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('free'), target: workoutTargetSchema.optional() }),
  z.object({ mode: z.literal('skill'), skillId: catalogueIdSchema }),
  z.object({ mode: z.literal('interval'), intervalConfig: intervalConfigSchema }),
  z.object({ mode: z.literal('duel'), duelId: z.string().min(1).max(64) }),
  z.object({ mode: z.literal('game'), gameId: catalogueIdSchema }),
  z.object({ mode: z.literal('localVersus'), gameId: catalogueIdSchema }),
])

export type WorkoutTarget = z.infer<typeof workoutTargetSchema>
export type WorkoutConfig = z.infer<typeof workoutConfigSchema>

export interface ModeRules {
  /** Otherwise the clock starts after a countdown. */
  startsOnFirstJump: boolean
  pausesOutOfView: boolean
  canPause: boolean
  outOfViewTimeoutMs: number
  playerCount: 1 | 2
}

const SELF_PACED_RULES: ModeRules = { startsOnFirstJump: true, pausesOutOfView: true, canPause: true, outOfViewTimeoutMs: 2000, playerCount: 1 }
const TIMED_RULES: ModeRules = { ...SELF_PACED_RULES, startsOnFirstJump: false, pausesOutOfView: false }
const GAME_RULES: ModeRules = { ...SELF_PACED_RULES, startsOnFirstJump: false }

export const MODE_RULES: Record<WorkoutConfig['mode'], ModeRules> = {
  free: SELF_PACED_RULES,
  skill: SELF_PACED_RULES,
  interval: TIMED_RULES,
  duel: { ...TIMED_RULES, canPause: false },
  game: GAME_RULES,
  localVersus: { ...GAME_RULES, outOfViewTimeoutMs: 3000, playerCount: 2 },
}

export function isCameraSource(source: JumpSource): source is 'frontCam' | 'rearCam' {
  return source === 'frontCam' || source === 'rearCam'
}

/** Includes the last rest. */
export function computeIntervalDurationSec({ workSec, restSec, rounds }: IntervalConfig): number {
  return (workSec + restSec) * rounds
}

/** The duration that the user set or the mode fixes, or `null` for an open-ended workout. */
export function getPlannedDurationSec(config: WorkoutConfig): number | null {
  if (config.mode === 'interval')
    return computeIntervalDurationSec(config.intervalConfig)
  if (config.mode === 'duel')
    return DUEL_DURATION_SEC
  return config.mode === 'free' && config.target?.unit === 'minutes' ? config.target.value * 60 : null
}

/** The workout clock time at which the workout ends by itself. */
export function getTimeLimitMs(config: WorkoutConfig): number {
  return (getPlannedDurationSec(config) ?? MAX_WORKOUT_DURATION_SEC) * 1000
}

export function getTargetJumpCount(config: WorkoutConfig): number | null {
  return config.mode === 'free' && config.target?.unit === 'jumps' ? config.target.value : null
}
