/** Every simulation advances in steps of this length. */
export const GAME_STEP_MS = 1000 / 60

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
  /** Advances `state` in place by `GAME_STEP_MS`. */
  step: (state: State, jumps: readonly GameJump[]) => void
}
