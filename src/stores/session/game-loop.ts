import { createGameRunner } from '@/games/game-runner'
import { getGameStanding } from '@/games/game-standing'

import type { WorkoutSession } from './workout-session'
import type { GameRunner, TimedEffect } from '@/games/game-runner'
import type { GameStanding } from '@/games/game-standing'
import type { GameSimulation, GameState } from '@/games/simulation'
import type { Clock } from '@/services/clock/clock'

/** Keeps the game going when the display delivers no frames. */
const FALLBACK_INTERVAL_MS = 50

/** Runs a simulation on a session's clock and jumps, and finishes the session when the game is over. */
export interface GameLoop<State extends GameState = GameState> {
  runner: GameRunner<State>
  /** Brings the simulation up to now. Call it before drawing a frame. */
  advance: () => void
  getStanding: () => GameStanding
  /** Returns the function that stops the loop. `onAdvance` receives the new effects of each advance. */
  start: (onAdvance: (effects: TimedEffect[]) => void) => () => void
}

interface GameLoopOptions<State extends GameState> {
  session: WorkoutSession
  simulation: GameSimulation<State>
  seed: number
  clock: Clock
}

export function createGameLoop<State extends GameState>({ session, simulation, seed, clock }: GameLoopOptions<State>): GameLoop<State> {
  const runner = createGameRunner(simulation, seed)
  let listener: ((effects: TimedEffect[]) => void) | null = null
  let gameOverAtMs: number | null = null

  function advanceGame(): void {
    // The session's clock stops at the end, so the closing animation runs on the monotonic clock.
    if (gameOverAtMs !== null) {
      runner.advanceTo(runner.state.timeMs + clock.getMonotonicMs() - gameOverAtMs)
      return
    }
    if (session.getState().status === 'finished')
      return
    const effects = runner.advanceTo(session.getClockMs())
    listener?.(effects)
    if (runner.state.isOver) {
      gameOverAtMs = clock.getMonotonicMs()
      session.finish('completed')
    }
  }

  return {
    runner,
    advance: advanceGame,
    getStanding: () => getGameStanding(runner.state),
    start(onAdvance) {
      listener = onAdvance
      const cancelInterval = clock.startInterval(advanceGame, FALLBACK_INTERVAL_MS)
      const unsubscribe = session.subscribeToJumps((jump) => {
        // The steps that are already due happened before this jump was reported.
        advanceGame()
        runner.enqueueJump(jump)
      })
      return () => {
        listener = null
        cancelInterval()
        unsubscribe()
      }
    },
  }
}
