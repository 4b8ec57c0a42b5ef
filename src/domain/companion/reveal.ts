import type { WorkoutHistory } from '@/domain/workout-history'

/** The companion is in full colour at this count, and celebrates each multiple of it. */
export const REVEAL_JUMP_COUNT = 100

export function isRevealed(jumpCount: number): boolean {
  return jumpCount >= REVEAL_JUMP_COUNT
}

/** Each saved watch or earbud workout brings the next companion, so that the user meets them all. */
export function selectCompanionIndex(history: Pick<WorkoutHistory, 'getStatistics'>, companionCount: number): number {
  return (history.getStatistics('all', 'source:watch').workoutCount + history.getStatistics('all', 'source:earbuds').workoutCount) % companionCount
}
