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

export interface TimelinePause extends PauseSpan {
  /** The clock time throughout the pause. */
  clockMs: number
}

export interface WorkoutTimeline {
  config: WorkoutConfig
  /** Ascending, without overlap. */
  pauses: TimelinePause[]
}

export interface IntervalPhase {
  kind: 'work' | 'rest'
  /** From 1. */
  round: number
  remainingMs: number
}

/** A binary search: it runs for every jump of a workout, which can have hundreds of pauses. */
function countPausesBefore(pauses: PauseSpan[], elapsedMs: number): number {
  let lowIndex = 0
  let highIndex = pauses.length
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1
    if (pauses[middleIndex].startMs < elapsedMs)
      lowIndex = middleIndex + 1
    else
      highIndex = middleIndex
  }
  return lowIndex
}

export function toClockMs(pauses: TimelinePause[], elapsedMs: number): number {
  const pauseCount = countPausesBefore(pauses, elapsedMs)
  if (pauseCount === 0)
    return elapsedMs
  const { clockMs, endMs } = pauses[pauseCount - 1]
  return clockMs + Math.max(0, elapsedMs - endMs)
}

/** Trims any overlap with the previous pause, so that no time is subtracted twice. */
export function appendPause(pauses: TimelinePause[], span: PauseSpan): void {
  const startMs = Math.max(span.startMs, pauses.at(-1)?.endMs ?? 0)
  pauses.push({ startMs, endMs: Math.max(span.endMs, startMs), clockMs: toClockMs(pauses, startMs) })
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
  const pauseCount = countPausesBefore(pauses, elapsedMs)
  if (pauseCount > 0 && elapsedMs < pauses[pauseCount - 1].endMs)
    return null
  if (config.mode !== 'interval' || config.intervalConfig.restSec === 0)
    return pauseCount
  const phase = getIntervalPhase(config.intervalConfig, toClockMs(pauses, elapsedMs))
  return phase.kind === 'rest' ? null : pauseCount + phase.round
}

export function isSameStreak(timeline: WorkoutTimeline, previousJumpMs: number, jumpMs: number): boolean {
  return jumpMs - previousJumpMs <= MAX_STREAK_GAP_MS
    && findSegmentIndex(timeline, previousJumpMs) === findSegmentIndex(timeline, jumpMs)
}
