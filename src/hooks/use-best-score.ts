import { useWorkoutHistory } from './use-workout-history'

import type { GameId } from '@/domain/game-catalogue'

/** Derived from the saved results, so deleting a workout withdraws its score. `null` until a round has scored. */
export function useBestScore(gameId: GameId): number | null {
  const { bestGameScore } = useWorkoutHistory().getStatistics('all', `game:${gameId}`)
  return bestGameScore > 0 ? bestGameScore : null
}
