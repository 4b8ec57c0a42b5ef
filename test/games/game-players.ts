import { createSteadyPlayer } from './simulated-player'

import type { SimulatedPlayer, SteadyPlayerOptions } from './simulated-player'
import type { GameId } from '@/domain/game-catalogue'

type PlayerFactory = (options: SteadyPlayerOptions) => SimulatedPlayer

/** Games that a single player at a steady pace cannot play well. */
const PLAYER_FACTORIES: Partial<Record<GameId, PlayerFactory>> = {
}

/** The player that frame rendering, scene tests and benchmarks use for a game. */
export function createGamePlayer(gameId: GameId, options: SteadyPlayerOptions): SimulatedPlayer {
  return (PLAYER_FACTORIES[gameId] ?? createSteadyPlayer)(options)
}
