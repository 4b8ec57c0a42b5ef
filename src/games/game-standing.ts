import { z } from 'zod'

import { gameResultSchema } from '@contracts/workout'

import type { GameState } from './simulation'
import type { VersusState } from './versus/versus-match'

export const gameStandingSchema = z.object({
  /** Indexed by `PlayerIndex`. */
  scores: z.array(gameResultSchema.shape.score).min(1).max(2),
  winner: gameResultSchema.shape.winner,
})

/** The part of a round's state that its `GameResult` is built from. */
export type GameStanding = z.infer<typeof gameStandingSchema>

export function getGameStanding(state: GameState | VersusState): GameStanding {
  return 'scores' in state ? { scores: [...state.scores], winner: state.winner } : { scores: [state.score], winner: null }
}
