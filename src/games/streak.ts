/** A longer gap between two jumps ends a streak. */
const MAX_STREAK_GAP_MS = 1500

export interface Streak {
  length: number
  bestLength: number
  /** Game time of the step that received the latest jump. */
  lastJumpMs: number
}

export function createStreak(): Streak {
  return { length: 0, bestLength: 0, lastJumpMs: Number.NEGATIVE_INFINITY }
}

/** Call once per step, before `extendStreak`. */
export function expireStreak(streak: Streak, timeMs: number): void {
  if (timeMs - streak.lastJumpMs > MAX_STREAK_GAP_MS)
    streak.length = 0
}

export function extendStreak(streak: Streak, timeMs: number): void {
  streak.length += 1
  streak.bestLength = Math.max(streak.bestLength, streak.length)
  streak.lastJumpMs = timeMs
}
