import { PACE_BUCKET_SEC } from '@contracts/workout'

import { isSameStreak, MAX_STREAK_GAP_MS } from './workout-timeline'

import type { WorkoutTimeline } from './workout-timeline'

export const JUMP_ROPE_MET = 11.8
export const DEFAULT_WEIGHT_KG = 70

const SPEED_WINDOW_MS = 60_000
const MAX_ACTIVE_GAP_MS = 10_000
/** Assumed when no two jumps are close enough to measure a period. */
const DEFAULT_JUMP_PERIOD_MS = 500

export function computeAveragePace(jumpCount: number, activeSec: number): number {
  return activeSec > 0 ? jumpCount / (activeSec / 60) : 0
}

export function computeCalories(weightKg: number | null, activeSec: number): number {
  return JUMP_ROPE_MET * (weightKg ?? DEFAULT_WEIGHT_KG) * activeSec / 3600
}

export function computeStreakLengths(timeline: WorkoutTimeline, jumpTimesMs: number[]): number[] {
  const streakLengths: number[] = []
  jumpTimesMs.forEach((jumpMs, jumpIndex) => {
    if (jumpIndex > 0 && isSameStreak(timeline, jumpTimesMs[jumpIndex - 1], jumpMs))
      streakLengths[streakLengths.length - 1] += 1
    else
      streakLengths.push(1)
  })
  return streakLengths
}

/** The highest count in any 60 s of elapsed time. */
export function computeSpeedScore(jumpTimesMs: number[]): number {
  let speedScore = 0
  let firstIndex = 0
  jumpTimesMs.forEach((jumpMs, lastIndex) => {
    while (jumpMs - jumpTimesMs[firstIndex] >= SPEED_WINDOW_MS)
      firstIndex += 1
    speedScore = Math.max(speedScore, lastIndex - firstIndex + 1)
  })
  return speedScore
}

function computeMedianJumpPeriodMs(jumpTimesMs: number[]): number {
  const periodsMs = jumpTimesMs
    .slice(1)
    .map((jumpMs, previousIndex) => jumpMs - jumpTimesMs[previousIndex])
    .filter(periodMs => periodMs <= MAX_STREAK_GAP_MS)
    .sort((a, b) => a - b)
  return periodsMs[Math.floor(periodsMs.length / 2)] ?? DEFAULT_JUMP_PERIOD_MS
}

/**
 * Active time of a self-paced workout: the clock time between jumps at most 10 s apart.
 * N jumps span N - 1 periods, so the first jump of each run adds one median period.
 */
export function computeJumpingMs(jumpTimesMs: number[], jumpClockTimesMs: number[]): number {
  const periodMs = computeMedianJumpPeriodMs(jumpTimesMs)
  return jumpTimesMs.reduce((jumpingMs, jumpMs, jumpIndex) => {
    const previousJumpMs = jumpTimesMs[jumpIndex - 1] ?? -Infinity
    return jumpMs - previousJumpMs > MAX_ACTIVE_GAP_MS
      ? jumpingMs + periodMs
      : jumpingMs + jumpClockTimesMs[jumpIndex] - jumpClockTimesMs[jumpIndex - 1]
  }, 0)
}

/** Jumps per minute in each bucket of clock time. The last bucket covers the 5 s before `endClockMs`. */
export function computePaceSeries(jumpClockTimesMs: number[], endClockMs: number): number[] {
  const bucketMs = PACE_BUCKET_SEC * 1000
  const bucketCount = Math.ceil(endClockMs / bucketMs)
  const jumpCounts = Array.from<number>({ length: bucketCount }).fill(0)
  const lastIndex = bucketCount - 1
  if (lastIndex < 0)
    return []
  for (const clockMs of jumpClockTimesMs) {
    const bucketIndex = Math.floor(clockMs / bucketMs)
    if (bucketIndex < lastIndex)
      jumpCounts[bucketIndex] += 1
    if (clockMs > endClockMs - bucketMs)
      jumpCounts[lastIndex] += 1
  }
  return jumpCounts.map(jumpCount => jumpCount * 60 / PACE_BUCKET_SEC)
}
