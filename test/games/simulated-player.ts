import { createGameRunner } from '@/games/game-runner'
import { createRandom, sampleChance, sampleRange } from '@/games/random'
import { GAME_STEP_MS } from '@/games/simulation'

import type { GameRunner } from '@/games/game-runner'
import type { GameJump, GameSimulation, GameState } from '@/games/simulation'

/** Called before each step. Returns the jumps that the detector reports for that step. */
export type SimulatedPlayer<State extends GameState = GameState> = (state: State) => GameJump[]

/** From a jump's apex to its report by the camera detector. */
export const DETECTOR_LATENCY_MS = 150
export const MAX_ROUND_DURATION_MS = 5 * 60_000

const FIRST_JUMP_MS = 500
const INTERVAL_JITTER = 0.08
const TRIP_RECOVERY_MS = { min: 1800, max: 3200 }

export interface SteadyPlayerOptions {
  jumpsPerMinute: number
  seed: number
  /** The probability that the rope catches after a jump, which stops the player for 2 to 3 s. */
  tripProbability?: number
  playerIndex?: 0 | 1
}

/** Jumps at a steady pace with human jitter. */
export function createSteadyPlayer({ jumpsPerMinute, seed, tripProbability = 0, playerIndex = 0 }: SteadyPlayerOptions): SimulatedPlayer {
  const random = createRandom(seed)
  let nextApexMs = jumpsPerMinute > 0 ? FIRST_JUMP_MS : Number.POSITIVE_INFINITY

  return (state) => {
    if (state.timeMs < nextApexMs + DETECTOR_LATENCY_MS)
      return []
    const jump = { timeMs: nextApexMs, playerIndex }
    nextApexMs += sampleChance(random, tripProbability)
      ? sampleRange(random, TRIP_RECOVERY_MS.min, TRIP_RECOVERY_MS.max)
      : 60_000 / jumpsPerMinute * sampleRange(random, 1 - INTERVAL_JITTER, 1 + INTERVAL_JITTER)
    return [jump]
  }
}

export function combinePlayers<State extends GameState>(...players: SimulatedPlayer<State>[]): SimulatedPlayer<State> {
  return state => players.flatMap(player => player(state))
}

/** Plays step by step until `endMs` or the end of the game. */
export function playUntil<State extends GameState>(runner: GameRunner<State>, player: SimulatedPlayer<State>, endMs: number): void {
  while (!runner.state.isOver && runner.state.timeMs < endMs) {
    player(runner.state).forEach(runner.enqueueJump)
    runner.advanceTo(runner.state.timeMs + GAME_STEP_MS)
  }
}

/** The state at the end of a round. `isOver` is false if the round outlasts `MAX_ROUND_DURATION_MS`. */
export function playRound<State extends GameState>(simulation: GameSimulation<State>, player: SimulatedPlayer<State>, seed: number): State {
  const runner = createGameRunner(simulation, seed)
  playUntil(runner, player, MAX_ROUND_DURATION_MS)
  return runner.state
}
