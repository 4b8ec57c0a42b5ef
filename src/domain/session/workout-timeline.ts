// Two time bases are in use, both in ms from the start of the workout.
// Elapsed time includes pauses. Clock time, which the user's timer shows, excludes them.
import type { WorkoutConfig } from './workout-config'
import type { IntervalConfig } from '@contracts/workout'

export const MAX_STREAK_GAP_MS = 1500

/** In elapsed time. `endMs` is `Infinity` while the pause lasts. */
export interface PauseSpan {
  startMs: number
  endMs: number
}

export interface WorkoutTimeline {
  config: WorkoutConfig
  /** Ascending, without overlap. */
  pauses: PauseSpan[]
}

export interface IntervalPhase {
  kind: 'work' | 'rest'
  /** From 1. */
  round: number
  remainingMs: number
}

export function toClockMs(pauses: PauseSpan[], elapsedMs: number): number {
  return pauses.reduce((clockMs, pause) => clockMs - Math.max(0, Math.min(pause.endMs, elapsedMs) - pause.startMs), elapsedMs)
}

/** A `clockMs` at or past the end gives the last phase with no time remaining. */
export function getIntervalPhase({ workSec, restSec, rounds }: IntervalConfig, clockMs: number): IntervalPhase {
  const roundMs = (workSec + restSec) * 1000
  const roundIndex = Math.min(Math.floor(clockMs / roundMs), rounds - 1)
  const offsetMs = clockMs - roundIndex * roundMs
  const isWork = restSec === 0 || offsetMs < workSec * 1000
  return {
    kind: isWork ? 'work' : 'rest',
    round: roundIndex + 1,
    remainingMs: Math.max(0, (isWork ? workSec * 1000 : roundMs) - offsetMs),
  }
}

/** The part of the first `clockMs` that falls in work phases. */
export function computeWorkMs({ workSec, restSec }: IntervalConfig, clockMs: number): number {
  const roundMs = (workSec + restSec) * 1000
  return Math.floor(clockMs / roundMs) * workSec * 1000 + Math.min(clockMs % roundMs, workSec * 1000)
}

/**
 * Pauses and rests divide a workout into segments. Returns a number that two times share only when
 * they are in the same segment, or `null` when `elapsedMs` is in a pause or a rest.
 */
export function findSegmentIndex({ config, pauses }: WorkoutTimeline, elapsedMs: number): number | null {
  const startedPauses = pauses.filter(pause => pause.startMs < elapsedMs)
  if (startedPauses.some(pause => elapsedMs < pause.endMs))
    return null
  if (config.mode !== 'interval' || config.intervalConfig.restSec === 0)
    return startedPauses.length
  const phase = getIntervalPhase(config.intervalConfig, toClockMs(pauses, elapsedMs))
  return phase.kind === 'rest' ? null : startedPauses.length + phase.round
}

export function isSameStreak(timeline: WorkoutTimeline, previousJumpMs: number, jumpMs: number): boolean {
  return jumpMs - previousJumpMs <= MAX_STREAK_GAP_MS
    && findSegmentIndex(timeline, previousJumpMs) === findSegmentIndex(timeline, jumpMs)
}
