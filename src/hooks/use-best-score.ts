import { useWorkoutHistory } from './use-workout-history'

import type { GameId } from '@/domain/game-catalogue'

/** Derived from the saved results, so deleting a workout withdraws its score. `null` for a game that was never played. */
export function useBestScore(gameId: GameId): number | null {
  const { workoutCount, bestGameScore } = useWorkoutHistory().getStatistics('all', `game:${gameId}`)
  return workoutCount > 0 ? bestGameScore : null
}
