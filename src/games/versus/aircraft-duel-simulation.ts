import { createRandom, sampleRange } from '@/games/random'
import { createStreak, expireStreak, extendStreak } from '@/games/streak'

import { ARENA_CENTRE, createVersusSimulation, getOpponentIndex, mirrorX, PLAYER_INDICES } from './versus-match'

import type { PlayerIndex, VersusState } from './versus-match'
import type { Streak } from '@/games/streak'

export const DUEL_DURATION_MS = 90_000
export const MAX_HEALTH = 140
export const STREAK_PER_SHIELD = 15
/** Shots that a fresh shield absorbs. A rocket takes all of them. */
export const SHIELD_STRENGTH = 4
export const CRATE_DURATION_MS = 5000
export const SHOT_FLIGHT_MS = { bullet: 520, rocket: 900 }
/** The left aircraft. */
export const AIRCRAFT_X = 140
export const CRATE_OPEN_Y = 280

const SHOT_DAMAGE = { bullet: 1, rocket: 8 }
const POINTS_PER_DAMAGE = 10
const CRATE_COUNT = 4
const CRATE_INTERVAL_MS = 20_000

export interface Shot {
  kind: 'bullet' | 'rocket'
  ownerIndex: PlayerIndex
  fireTimeMs: number
}

export interface Aircraft {
  health: number
  shield: number
  streak: Streak
  lastFireTimeMs: number
  lastHitTimeMs: number
  /** Jumps made while the current crate falls. */
  cratePullCount: number
}

export interface AircraftDuelState extends VersusState {
  aircraft: [Aircraft, Aircraft]
  shots: Shot[]
  /** Start times of the crates that are falling or still to come. */
  crateTimesMs: number[]
}

/** The two aircraft weave in opposite directions. Altitude has no effect on the rules. */
export function getAircraftY(timeMs: number, playerIndex: PlayerIndex): number {
  return 200 + Math.sin(timeMs / 1150 + playerIndex * Math.PI) * 26 + Math.sin(timeMs / 430) * 5
}

export function getHealthPercent(aircraft: Aircraft): number {
  return Math.ceil(100 * aircraft.health / MAX_HEALTH)
}

export function isCrateFalling(state: AircraftDuelState): boolean {
  return state.crateTimesMs.length > 0 && state.timeMs >= state.crateTimesMs[0]
}

function createAircraft(): Aircraft {
  return { health: MAX_HEALTH, shield: 0, streak: createStreak(), lastFireTimeMs: -Infinity, lastHitTimeMs: -Infinity, cratePullCount: 0 }
}

function emitEffect(state: AircraftDuelState, type: string, playerIndex: PlayerIndex): void {
  state.effects.push({ type, x: mirrorX(AIRCRAFT_X, playerIndex), y: getAircraftY(state.timeMs, playerIndex) })
}

function fireShot(state: AircraftDuelState, kind: Shot['kind'], ownerIndex: PlayerIndex): void {
  state.shots.push({ kind, ownerIndex, fireTimeMs: state.timeMs })
  state.aircraft[ownerIndex].lastFireTimeMs = state.timeMs
  emitEffect(state, kind, ownerIndex)
}

function applyJump(state: AircraftDuelState, playerIndex: PlayerIndex): void {
  const aircraft = state.aircraft[playerIndex]
  extendStreak(aircraft.streak, state.timeMs)
  if (aircraft.streak.length % STREAK_PER_SHIELD === 0) {
    aircraft.shield = SHIELD_STRENGTH
    emitEffect(state, 'shield', playerIndex)
  }
  if (isCrateFalling(state))
    aircraft.cratePullCount += 1
  fireShot(state, 'bullet', playerIndex)
}

function applyHit(state: AircraftDuelState, { kind, ownerIndex }: Shot): void {
  const targetIndex = getOpponentIndex(ownerIndex)
  const target = state.aircraft[targetIndex]
  const absorbedDamage = Math.min(target.shield, SHOT_DAMAGE[kind])
  const damage = Math.min(target.health, SHOT_DAMAGE[kind] - absorbedDamage)
  target.shield -= absorbedDamage
  target.health -= damage
  target.lastHitTimeMs = state.timeMs
  state.scores[ownerIndex] += damage * POINTS_PER_DAMAGE
  if (damage === 0)
    emitEffect(state, 'block', targetIndex)
  else
    emitEffect(state, kind === 'rocket' || target.health === 0 ? 'explosion' : 'hit', targetIndex)
}

/** The player who jumped more while the crate fell fires its rocket. On equal counts both do. */
function openCrate(state: AircraftDuelState): void {
  const highestPullCount = Math.max(1, ...state.aircraft.map(aircraft => aircraft.cratePullCount))
  for (const playerIndex of PLAYER_INDICES) {
    if (state.aircraft[playerIndex].cratePullCount === highestPullCount)
      fireShot(state, 'rocket', playerIndex)
    state.aircraft[playerIndex].cratePullCount = 0
  }
  state.crateTimesMs.shift()
  state.effects.push({ type: 'crate', x: ARENA_CENTRE.x, y: CRATE_OPEN_Y })
}

export const aircraftDuelSimulation = createVersusSimulation<AircraftDuelState>({
  createState: (match, seed) => {
    const random = createRandom(seed)
    const crateTimesMs = Array.from({ length: CRATE_COUNT }, (_, crateIndex) => crateIndex * CRATE_INTERVAL_MS + sampleRange(random, 9000, 18_000))
    return { ...match, aircraft: [createAircraft(), createAircraft()], shots: [], crateTimesMs }
  },
  stepPlay: (state, jumps) => {
    for (const aircraft of state.aircraft)
      expireStreak(aircraft.streak, state.timeMs)
    for (const jump of jumps)
      applyJump(state, jump.playerIndex)
    if (isCrateFalling(state) && state.timeMs >= state.crateTimesMs[0] + CRATE_DURATION_MS)
      openCrate(state)
    const hasArrived = (shot: Shot): boolean => state.timeMs - shot.fireTimeMs >= SHOT_FLIGHT_MS[shot.kind]
    for (const shot of state.shots.filter(hasArrived))
      applyHit(state, shot)
    state.shots = state.shots.filter(shot => !hasArrived(shot))
  },
  isPlayOver: state => state.timeMs >= DUEL_DURATION_MS || state.aircraft.some(aircraft => aircraft.health === 0),
  computeLeftLead: state => state.aircraft[0].health - state.aircraft[1].health,
})
