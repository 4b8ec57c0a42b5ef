import { createBaseState } from '@/games/simulation'

import type { GameJump, GameSimulation, GameState } from '@/games/simulation'

export const ARENA_CENTRE = { x: 345, y: 195 }
export const TIE_BREAK_DURATION_MS = 10_000
export const PLAYER_INDICES = [0, 1] as const
/** Indexed by `PlayerIndex`. */
export const VERSUS_SIDES = ['left', 'right'] as const

/** How long the winner is shown before the round is over. */
const ENDING_DURATION_MS = 2200

export type PlayerIndex = GameJump['playerIndex']
export type VersusSide = typeof VERSUS_SIDES[number]

export interface VersusState extends GameState {
  phase: 'playing' | 'tieBreak' | 'ending'
  phaseStartMs: number
  /** Indexed by `PlayerIndex`. `score` is the higher of the two. */
  scores: [number, number]
  /** `null` until the match is decided, and for a draw. */
  winner: VersusSide | null
  isDecidedByTieBreak: boolean
}

export interface VersusRules<State extends VersusState> {
  createState: (match: VersusState, seed: number) => State
  /** One step of regular play. */
  stepPlay: (state: State, jumps: readonly GameJump[]) => void
  isPlayOver: (state: State) => boolean
  /** Positive when the left player is ahead, negative when the right player is. */
  computeLeftLead: (state: State) => number
}

export function getOpponentIndex(playerIndex: PlayerIndex): PlayerIndex {
  return playerIndex === 0 ? 1 : 0
}

/** Converts an x on the left player's half to the same position on the half of `playerIndex`. */
export function mirrorX(leftX: number, playerIndex: PlayerIndex): number {
  return playerIndex === 0 ? leftX : 2 * ARENA_CENTRE.x - leftX
}

function enterPhase(state: VersusState, phase: VersusState['phase'], effectType: string): void {
  state.phase = phase
  state.phaseStartMs = state.timeMs
  state.effects.push({ type: effectType, ...ARENA_CENTRE })
}

function declareWinner(state: VersusState, leftLead: number): void {
  state.winner = leftLead > 0 ? 'left' : 'right'
  enterPhase(state, 'ending', 'win')
}

/** The earlier apex wins. One from before the tie-break does not count, and two in the same camera frame cancel out. */
function stepTieBreak(state: VersusState, jumps: readonly GameJump[]): void {
  const [leftTimeMs, rightTimeMs] = PLAYER_INDICES.map(playerIndex => Math.min(...jumps
    .filter(jump => jump.playerIndex === playerIndex && jump.timeMs >= state.phaseStartMs)
    .map(jump => jump.timeMs)))
  if (leftTimeMs !== rightTimeMs) {
    state.isDecidedByTieBreak = true
    declareWinner(state, rightTimeMs - leftTimeMs)
  }
  else if (state.timeMs - state.phaseStartMs >= TIE_BREAK_DURATION_MS) {
    enterPhase(state, 'ending', 'draw')
  }
}

function stepRegularPlay<State extends VersusState>(rules: VersusRules<State>, state: State, jumps: readonly GameJump[]): void {
  rules.stepPlay(state, jumps)
  state.score = Math.max(...state.scores)
  if (!rules.isPlayOver(state))
    return
  const leftLead = rules.computeLeftLead(state)
  if (leftLead === 0)
    enterPhase(state, 'tieBreak', 'tieBreak')
  else
    declareWinner(state, leftLead)
}

/** Adds what both Versus games share to `rules`: the winner, the tie-break and the ending. */
export function createVersusSimulation<State extends VersusState>(rules: VersusRules<State>): GameSimulation<State> {
  return {
    createState: seed => rules.createState({
      ...createBaseState(),
      phase: 'playing',
      phaseStartMs: 0,
      scores: [0, 0],
      winner: null,
      isDecidedByTieBreak: false,
    }, seed),
    step: (state, jumps) => {
      if (state.phase === 'playing')
        stepRegularPlay(rules, state, jumps)
      else if (state.phase === 'tieBreak')
        stepTieBreak(state, jumps)
      else
        state.isOver = state.timeMs - state.phaseStartMs >= ENDING_DURATION_MS
    },
  }
}
