import { z } from 'zod'

import { JUMP_SOURCES, timestampSchema } from '@contracts/workout'

import { getTimeLimitMs, MODE_RULES, workoutConfigSchema } from './workout-config'
import { computeAveragePace, computeCalories, computeJumpingMs, computePaceSeries, computeSpeedScore, computeStreakLengths } from './workout-metrics'
import { appendPause, computeWorkMs, findSegmentIndex, toClockMs } from './workout-timeline'

import type { WorkoutConfig } from './workout-config'
import type { TimelinePause } from './workout-timeline'
import type { Workout } from '@/domain/workout'
import type { GameResult } from '@contracts/workout'

export const MIN_WORKOUT_DURATION_SEC = 5

const elapsedTimeSchema = z.number().min(0)

/** What happened in a workout. Every time is in ms from `startedAt`, pauses included. */
export const workoutRecordingSchema = z.object({
  config: workoutConfigSchema,
  source: z.enum(JUMP_SOURCES),
  /** When the workout clock started, with the local UTC offset. */
  startedAt: timestampSchema,
  elapsedMs: elapsedTimeSchema,
  jumpTimesMs: z.array(elapsedTimeSchema),
  pauses: z.array(z.object({ startMs: elapsedTimeSchema, endMs: elapsedTimeSchema })),
})

export type WorkoutRecording = z.infer<typeof workoutRecordingSchema>

export interface WorkoutContext {
  id: string
  weightKg: number | null
  /** The plan that was active at the start. */
  planId: string | null
  /** Becomes `updatedAt`. */
  wallTimeMs: number
  gameResult?: GameResult
}

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount))
}

function measureRecording({ config, elapsedMs, ...recording }: WorkoutRecording) {
  const pauses: TimelinePause[] = []
  for (const span of [...recording.pauses].sort((a, b) => a.startMs - b.startMs))
    appendPause(pauses, span)
  const timeline = { config, pauses }
  const durationMs = Math.min(toClockMs(pauses, elapsedMs), getTimeLimitMs(config))
  const jumpTimesMs = recording.jumpTimesMs
    .filter(jumpMs => jumpMs <= elapsedMs && toClockMs(pauses, jumpMs) <= durationMs && findSegmentIndex(timeline, jumpMs) !== null)
    .sort((a, b) => a - b)
  const jumpClockTimesMs = jumpTimesMs.map(jumpMs => toClockMs(pauses, jumpMs))
  const isSelfPaced = MODE_RULES[config.mode].startsOnFirstJump
  const workMs = config.mode === 'interval' ? computeWorkMs(config.intervalConfig, durationMs) : durationMs
  const activeMs = isSelfPaced ? Math.min(computeJumpingMs(jumpTimesMs, jumpClockTimesMs), durationMs) : workMs
  const streakLengths = computeStreakLengths(timeline, jumpTimesMs)
  const durationSec = Math.floor(durationMs / 1000)
  return {
    durationSec,
    activeSec: Math.min(roundTo(activeMs / 1000, 1), durationSec),
    jumps: jumpTimesMs.length,
    bestStreak: streakLengths.reduce((longest, length) => Math.max(longest, length), 0),
    speedScore: computeSpeedScore(jumpTimesMs),
    paceSeries: computePaceSeries(jumpClockTimesMs, isSelfPaced ? jumpClockTimesMs.at(-1) ?? 0 : durationMs),
    streakLengths,
  }
}

function getModeFields(config: WorkoutConfig) {
  return {
    mode: config.mode,
    intervalConfig: 'intervalConfig' in config ? config.intervalConfig : null,
    skillId: 'skillId' in config ? config.skillId : null,
    gameId: 'gameId' in config ? config.gameId : null,
  }
}

/** Jumps in a pause, in a rest or after the end are left out. The recording's lists may be in any order. */
export function buildWorkout(recording: WorkoutRecording, context: WorkoutContext): Workout {
  const metrics = measureRecording(recording)
  return {
    ...getModeFields(recording.config),
    ...metrics,
    id: context.id,
    source: recording.source,
    startedAt: recording.startedAt,
    localDate: recording.startedAt.slice(0, 'yyyy-MM-dd'.length),
    avgPace: roundTo(computeAveragePace(metrics.jumps, metrics.activeSec), 1),
    calories: roundTo(computeCalories(context.weightKg, metrics.activeSec), 1),
    isCalorieEstimate: context.weightKg === null,
    gameResult: context.gameResult ?? null,
    planId: context.planId,
    updatedAt: new Date(context.wallTimeMs).toISOString(),
    deleted: false,
    healthSynced: false,
    cloudState: 'local',
  }
}

export function isWorkoutSaveable(workout: Pick<Workout, 'durationSec' | 'jumps'>): boolean {
  return workout.jumps > 0 && workout.durationSec >= MIN_WORKOUT_DURATION_SEC
}
