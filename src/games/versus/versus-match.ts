import { createBaseState } from '@/games/simulation'

import type { GameJump, GameSimulation, GameState } from '@/games/simulation'

export const ARENA_CENTRE = { x: 345, y: 195 }
export const TIE_BREAK_DURATION_MS = 10_000
export const PLAYER_INDICES = [0, 1] as const
/** Indexed by `PlayerIndex`. */
export const VERSUS_SIDES = ['left', 'right'] as const

/** A tie-break waits this long after an apex, in case the rival's earlier one is reported later. */
const MAX_REPORT_DELAY_MS = 300

export type PlayerIndex = GameJump['playerIndex']
export type VersusSide = typeof VERSUS_SIDES[number]

export interface VersusState extends GameState {
  phase: 'playing' | 'tieBreak' | 'decided'
  phaseStartMs: number
  /** Indexed by `PlayerIndex`. `score` is the higher of the two. */
  scores: [number, number]
  /** `null` until the match is decided, and for a draw. */
  winner: VersusSide | null
  isDecidedByTieBreak: boolean
  /** Each player's first apex in the tie-break, or `Infinity`. */
  tieBreakApexTimesMs: [number, number]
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
  enterPhase(state, 'decided', 'win')
}

/** The earlier apex wins. One from before the tie-break does not count, and two at the same time cancel out. */
function stepTieBreak(state: VersusState, jumps: readonly GameJump[]): void {
  const apexTimesMs = state.tieBreakApexTimesMs
  for (const { playerIndex, timeMs } of jumps) {
    if (timeMs >= state.phaseStartMs)
      apexTimesMs[playerIndex] = Math.min(apexTimesMs[playerIndex], timeMs)
  }
  const firstApexTimeMs = Math.min(...apexTimesMs)
  if (firstApexTimeMs === Infinity) {
    if (state.timeMs - state.phaseStartMs >= TIE_BREAK_DURATION_MS)
      enterPhase(state, 'decided', 'draw')
  }
  else if (apexTimesMs[0] === apexTimesMs[1]) {
    apexTimesMs.fill(Infinity)
  }
  else if (state.timeMs - firstApexTimeMs >= MAX_REPORT_DELAY_MS) {
    state.isDecidedByTieBreak = true
    declareWinner(state, apexTimesMs[1] - apexTimesMs[0])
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

/** Adds what both Versus games share to `rules`: the winner and the tie-break. */
export function createVersusSimulation<State extends VersusState>(rules: VersusRules<State>): GameSimulation<State> {
  return {
    createState: seed => rules.createState({
      ...createBaseState(),
      phase: 'playing',
      phaseStartMs: 0,
      scores: [0, 0],
      winner: null,
      isDecidedByTieBreak: false,
      tieBreakApexTimesMs: [Infinity, Infinity],
    }, seed),
    step: (state, jumps) => {
      if (state.phase === 'playing')
        stepRegularPlay(rules, state, jumps)
      else
        stepTieBreak(state, jumps)
      state.isOver = state.phase === 'decided'
    },
  }
}
