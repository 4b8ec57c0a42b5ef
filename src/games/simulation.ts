/** Every simulation advances in steps of this length. */
export const GAME_STEP_MS = 1000 / 60
export const GAME_STEP_SEC = GAME_STEP_MS / 1000

export interface GameJump {
  /** Game time of the jump's apex. It precedes the step that receives it by the detector's latency. */
  timeMs: number
  /** 0 for a single player or the left player, 1 for the right player. */
  playerIndex: 0 | 1
}

/** Something that happened in a step, for sound and particles. */
export interface GameEffect {
  type: string
  /** World coordinates. */
  x: number
  y: number
  /** Points scored, where the effect shows them. */
  points?: number
  /** Text that the effect shows, such as "Wave 3". */
  label?: string
  /** Selects the effect's look, such as a colour index. */
  variant?: number
}

export interface GameState {
  timeMs: number
  score: number
  isOver: boolean
  /** Effects of the latest step only. */
  effects: GameEffect[]
}

/** A pure game: the same seed and the same jumps give the same state. */
export interface GameSimulation<State extends GameState> {
  createState: (seed: number) => State
  /** Applies one step of the rules in place. `stepGame` has already advanced `timeMs` and cleared `effects`. */
  step: (state: State, jumps: readonly GameJump[]) => void
}

export function createBaseState(): GameState {
  return { timeMs: 0, score: 0, isOver: false, effects: [] }
}

/** Advances `state` in place by `GAME_STEP_MS`. A game that is over does not change. */
export function stepGame<State extends GameState>(simulation: GameSimulation<State>, state: State, jumps: readonly GameJump[]): void {
  state.effects = []
  if (state.isOver)
    return
  // Derived from the step count, so that rounding errors do not accumulate.
  state.timeMs = (Math.round(state.timeMs / GAME_STEP_MS) + 1) * GAME_STEP_MS
  simulation.step(state, jumps)
}

/** Adds `effect.points` to the score and emits the effect. */
export function awardPoints(state: GameState, effect: GameEffect & { points: number }): void {
  state.score += effect.points
  state.effects.push(effect)
}
