import { GAME_STEP_MS, stepGame } from './simulation'

import type { GameEffect, GameJump, GameSimulation, GameState } from './simulation'

/** How long an effect stays in `recentEffects`, and so the longest animation that it can drive. */
export const EFFECT_LIFETIME_MS = 3000

export interface TimedEffect extends GameEffect {
  /** Game time of the step that emitted it. */
  timeMs: number
  /** Unique within a round. It seeds the effect's particles. */
  id: number
}

/** Drives a simulation in fixed steps from a clock that advances by any amount. */
export interface GameRunner<State extends GameState> {
  readonly state: State
  /** The time last passed to `advanceTo`. Unlike `state.timeMs`, it goes on after the game is over. */
  readonly timeMs: number
  /** Oldest first. */
  readonly recentEffects: readonly TimedEffect[]
  /** The next step receives the jump. */
  enqueueJump: (jump: GameJump) => void
  /** Runs every step that is due, dropping none, and returns the effects that they emitted. */
  advanceTo: (timeMs: number) => TimedEffect[]
}

/** Absorbs the rounding error of times that are whole multiples of `GAME_STEP_MS`. */
const TIME_EPSILON_MS = 1e-6

export function createGameRunner<State extends GameState>(simulation: GameSimulation<State>, seed: number): GameRunner<State> {
  const state = simulation.createState(seed)
  let pendingJumps: GameJump[] = []
  let effectCount = 0

  const runner = {
    state,
    timeMs: 0,
    recentEffects: [] as TimedEffect[],
    enqueueJump(jump: GameJump): void {
      pendingJumps.push(jump)
    },
    advanceTo(timeMs: number): TimedEffect[] {
      const newEffects: TimedEffect[] = []
      while (!state.isOver && state.timeMs + GAME_STEP_MS <= timeMs + TIME_EPSILON_MS) {
        stepGame(simulation, state, pendingJumps)
        pendingJumps = []
        for (const effect of state.effects)
          newEffects.push({ ...effect, timeMs: state.timeMs, id: effectCount++ })
      }
      runner.timeMs = Math.max(runner.timeMs, timeMs)
      runner.recentEffects = [...runner.recentEffects, ...newEffects]
        .filter(effect => runner.timeMs - effect.timeMs < EFFECT_LIFETIME_MS)
      return newEffects
    },
  }
  return runner
}
