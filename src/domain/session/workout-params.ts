import { z } from 'zod'

import { findSkill } from '@/domain/skill-catalogue'
import { JUMP_SOURCES } from '@contracts/workout'

import { workoutConfigSchema } from './workout-config'

import type { WorkoutConfig } from './workout-config'
import type { JumpSource } from '@contracts/workout'

/** The modes that Live Workout runs. Games have their own routes, which hold the Pro gate. */
export type LiveWorkoutConfig = Exclude<WorkoutConfig, { gameId: string }>

export type WorkoutParams = Record<string, string>
type ReceivedParams = Partial<Record<string, string | string[]>>

const sourceSchema = z.enum(JUMP_SOURCES)

/** `NaN` for anything but decimal digits: `Number` alone reads an empty text as 0. */
function parseDigits(text: ReceivedParams[string]): number {
  return typeof text === 'string' && /^\d+$/.test(text) ? Number(text) : Number.NaN
}

export function toWorkoutParams(config: LiveWorkoutConfig): WorkoutParams {
  const { mode } = config
  if (mode === 'free')
    return config.target ? { mode, targetUnit: config.target.unit, targetValue: String(config.target.value) } : { mode }
  if (mode !== 'interval')
    return config
  const { workSec, restSec, rounds } = config.intervalConfig
  return { mode, workSec: String(workSec), restSec: String(restSec), rounds: String(rounds) }
}

/** Returns `null` unless `params`, which may come from a deep link, describe a valid workout. */
export function parseWorkoutParams(params: ReceivedParams): LiveWorkoutConfig | null {
  const { data: config } = workoutConfigSchema.safeParse({
    ...params,
    mode: params.mode ?? 'free',
    target: params.targetUnit === undefined ? undefined : { unit: params.targetUnit, value: parseDigits(params.targetValue) },
    intervalConfig: { workSec: parseDigits(params.workSec), restSec: parseDigits(params.restSec), rounds: parseDigits(params.rounds) },
  })
  if (config === undefined || 'gameId' in config)
    return null
  return config.mode === 'skill' && findSkill(config.skillId) === undefined ? null : config
}

export function parseSourceParam(source: ReceivedParams[string]): JumpSource | null {
  return sourceSchema.safeParse(source).data ?? null
}
