import { createSteadyPlayer } from './simulated-player'
import { createLaunchPlayer, createRhythmPlayer, createVersusPlayers } from './timed-players'

import type { SimulatedPlayer, SteadyPlayerOptions } from './simulated-player'
import type { GameId } from '@/domain/game-catalogue'

type PlayerFactory = (options: SteadyPlayerOptions) => SimulatedPlayer<never>

const createUnevenRivals: PlayerFactory = options =>
  createVersusPlayers(options, { ...options, seed: options.seed + 1, jumpsPerMinute: options.jumpsPerMinute * 0.9 })

/** Games that a single player at a steady pace cannot play well. */
const PLAYER_FACTORIES: Partial<Record<GameId, PlayerFactory>> = {
  rhythm: ({ seed }) => createRhythmPlayer({ seed, maxErrorMs: 90 }),
  launch: ({ jumpsPerMinute }) => createLaunchPlayer(jumpsPerMinute),
  aircraftDuel: createUnevenRivals,
  balloonParty: createUnevenRivals,
}

/** The player that frame rendering, scene tests and benchmarks use for a game. */
export function createGamePlayer(gameId: GameId, options: SteadyPlayerOptions): SimulatedPlayer {
  return (PLAYER_FACTORIES[gameId] ?? createSteadyPlayer)(options) as SimulatedPlayer
}
