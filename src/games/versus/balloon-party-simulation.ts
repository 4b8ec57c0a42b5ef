import { createRandom, sampleInteger } from '@/games/random'
import { GAME_STEP_MS, GAME_STEP_SEC } from '@/games/simulation'

import { createVersusSimulation, mirrorX, PLAYER_INDICES } from './versus-match'

import type { PlayerIndex, VersusState } from './versus-match'

export const PARTY_DURATION_MS = 60_000
/** Pops score double from this time. */
export const FRENZY_START_MS = 50_000
/** A golden balloon flies away this long after its first pump. */
export const GOLDEN_LIFETIME_MS = 4200
export const BALLOON_COLOR_COUNT = 6
/** The left player's nozzle. */
export const NOZZLE_POSITION = { x: 252, y: 286 }

/** More than the fastest player can pop in a round. */
const BALLOON_COUNT = 120
/** One balloon in each group of this size is golden. */
const BALLOONS_PER_GOLDEN = 5
const GOLDEN_PUMP_COUNT = 8
const GOLDEN_POINTS = 30
const POINTS_PER_BALLOON = 10
const LEAK_DELAY_MS = 1500
const LEAK_PUMPS_PER_SEC = 1.5

export interface Balloon {
  pumpCount: number
  isGolden: boolean
  colorIndex: number
}

export interface BalloonPlayer {
  balloonIndex: number
  /** In pumps. */
  air: number
  /** Game time of the current balloon's first pump, or `null` before it. */
  firstPumpTimeMs: number | null
  lastPumpTimeMs: number
  popCount: number
}

export interface BalloonPartyState extends VersusState {
  /** Both players inflate the same sequence. */
  balloons: Balloon[]
  players: [BalloonPlayer, BalloonPlayer]
}

export function getCurrentBalloon(state: BalloonPartyState, playerIndex: PlayerIndex): Balloon {
  return state.balloons[state.players[playerIndex].balloonIndex % BALLOON_COUNT]
}

function createBalloons(seed: number): Balloon[] {
  const random = createRandom(seed)
  const firstColorIndex = sampleInteger(random, 0, BALLOON_COLOR_COUNT - 1)
  const balloons = Array.from({ length: BALLOON_COUNT }, (_, balloonIndex): Balloon => (
    { pumpCount: sampleInteger(random, 4, 8), isGolden: false, colorIndex: (firstColorIndex + balloonIndex) % BALLOON_COLOR_COUNT }
  ))
  for (let groupStart = 0; groupStart < BALLOON_COUNT; groupStart += BALLOONS_PER_GOLDEN)
    Object.assign(balloons[groupStart + sampleInteger(random, 2, BALLOONS_PER_GOLDEN - 1)], { isGolden: true, pumpCount: GOLDEN_PUMP_COUNT })
  return balloons
}

function createPlayer(): BalloonPlayer {
  return { balloonIndex: 0, air: 0, firstPumpTimeMs: null, lastPumpTimeMs: -Infinity, popCount: 0 }
}

function emitEffect(state: BalloonPartyState, type: string, playerIndex: PlayerIndex, points?: number): void {
  const variant = getCurrentBalloon(state, playerIndex).colorIndex
  state.effects.push({ type, x: mirrorX(NOZZLE_POSITION.x, playerIndex), y: NOZZLE_POSITION.y - 85, points, variant })
}

function loadNextBalloon(player: BalloonPlayer): void {
  player.balloonIndex += 1
  player.air = 0
  player.firstPumpTimeMs = null
}

function pumpBalloon(state: BalloonPartyState, playerIndex: PlayerIndex): void {
  const player = state.players[playerIndex]
  const balloon = getCurrentBalloon(state, playerIndex)
  player.air += 1
  player.firstPumpTimeMs ??= state.timeMs
  player.lastPumpTimeMs = state.timeMs
  if (player.air < balloon.pumpCount) {
    emitEffect(state, 'pump', playerIndex)
    return
  }
  const points = (balloon.isGolden ? GOLDEN_POINTS : POINTS_PER_BALLOON) * (state.timeMs >= FRENZY_START_MS ? 2 : 1)
  state.scores[playerIndex] += points
  player.popCount += 1
  emitEffect(state, balloon.isGolden ? 'goldenPop' : 'pop', playerIndex, points)
  loadNextBalloon(player)
}

function advanceBalloon(state: BalloonPartyState, playerIndex: PlayerIndex): void {
  const player = state.players[playerIndex]
  if (state.timeMs - player.lastPumpTimeMs > LEAK_DELAY_MS)
    player.air = Math.max(0, player.air - LEAK_PUMPS_PER_SEC * GAME_STEP_SEC)
  const ageMs = state.timeMs - (player.firstPumpTimeMs ?? state.timeMs)
  if (getCurrentBalloon(state, playerIndex).isGolden && ageMs > GOLDEN_LIFETIME_MS) {
    emitEffect(state, 'escape', playerIndex)
    loadNextBalloon(player)
  }
}

export const balloonPartySimulation = createVersusSimulation<BalloonPartyState>({
  createState: (match, seed) => ({ ...match, balloons: createBalloons(seed), players: [createPlayer(), createPlayer()] }),
  stepPlay: (state, jumps) => {
    for (const jump of jumps)
      pumpBalloon(state, jump.playerIndex)
    for (const playerIndex of PLAYER_INDICES)
      advanceBalloon(state, playerIndex)
    if (state.timeMs >= FRENZY_START_MS && state.timeMs - GAME_STEP_MS < FRENZY_START_MS)
      emitEffect(state, 'frenzy', 0)
  },
  isPlayOver: state => state.timeMs >= PARTY_DURATION_MS,
  computeLeftLead: state => state.scores[0] - state.scores[1],
})
