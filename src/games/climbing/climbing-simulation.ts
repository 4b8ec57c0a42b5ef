import { createBaseState, GAME_STEP_MS, GAME_STEP_SEC } from '@/games/simulation'

import { CLIMBING_ZONES, createLedges, getZoneIndex, LEDGES_PER_ZONE, METRES_PER_LEDGE, SUMMIT_LEDGE_INDEX } from './climbing-course'

import type { Ledge } from './climbing-course'
import type { GameSimulation, GameState } from '@/games/simulation'

export const LEDGE_SPACING = 64
export const STEADY_JUMPS_PER_LEAP = 6
export const REST_DURATION_MS = 6000
export const CRUMBLE_DELAY_MS = 1300
export const WAVE_WARNING_MS = 2000
/** The tide keeps within this many ledges of the climber. */
const MAX_TIDE_GAP = 10

const LEAP_LEDGE_COUNT = 3
/** An interval is steady when it is within this fraction of the one before it. */
const STEADY_TOLERANCE = 0.22
const MAX_STEADY_INTERVAL_MS = 1500
const START_GRACE_MS = 4000
const WAVE_INTERVAL_MS = 11_000
const WAVE_DURATION_MS = 2500
const WAVE_SPEED_FACTOR = 1.6
/** The tide ebbs to this many ledges below a rest ledge. */
const REST_TIDE_GAP = 7
const EBB_SPEED = 2
const CAMERA_FOLLOW_RATE = 0.075
const GEM_POINTS = 25
const SUMMIT_POINTS = 500
/** Each second that the summit is reached before this time earns `TIME_BONUS_PER_SEC`. */
const PAR_TIME_MS = 240_000
const TIME_BONUS_PER_SEC = 10
/** Long enough for the camera to settle. */
const ENDING_DURATION_MS = 600

export interface ClimbingState extends GameState {
  ledges: Ledge[]
  ledgeIndex: number
  previousLedgeIndex: number
  highestLedgeIndex: number
  /** Game time of the latest move, or hop on the spot. */
  moveTimeMs: number
  /** `cameraHeight` and `tideHeight` are in ledges. */
  cameraHeight: number
  tideHeight: number
  /** The climber and the tide wait until this time. */
  restEndTimeMs: number
  nextWaveTimeMs: number
  lastJumpTimeMs: number
  lastIntervalMs: number
  steadyJumpCount: number
  gemCount: number
  outcome: 'summit' | 'caught' | null
  outcomeTimeMs: number
}

/** The y of a `height` in ledges. Effects use it too; the scene scrolls it by `cameraHeight`. */
export function getCourseY(height: number): number {
  return -height * LEDGE_SPACING
}

export function isResting(state: ClimbingState): boolean {
  return state.timeMs < state.restEndTimeMs
}

function emitEffect(state: ClimbingState, type: string, ledgeIndex: number, points?: number): void {
  state.effects.push({ type, x: state.ledges[ledgeIndex].x, y: getCourseY(ledgeIndex), points })
}

function createState(seed: number): ClimbingState {
  return {
    ...createBaseState(),
    ledges: createLedges(seed),
    ledgeIndex: 0,
    previousLedgeIndex: 0,
    highestLedgeIndex: 0,
    moveTimeMs: -Infinity,
    cameraHeight: 0,
    tideHeight: -3,
    restEndTimeMs: 0,
    nextWaveTimeMs: START_GRACE_MS + WAVE_INTERVAL_MS,
    lastJumpTimeMs: -Infinity,
    lastIntervalMs: Infinity,
    steadyJumpCount: 0,
    gemCount: 0,
    outcome: null,
    outcomeTimeMs: 0,
  }
}

function finishClimb(state: ClimbingState, outcome: 'summit' | 'caught'): void {
  const timeBonus = Math.round(Math.max(0, PAR_TIME_MS - state.timeMs) / 1000) * TIME_BONUS_PER_SEC
  const points = outcome === 'summit' ? SUMMIT_POINTS + timeBonus : undefined
  state.outcome = outcome
  state.outcomeTimeMs = state.timeMs
  state.score += points ?? 0
  emitEffect(state, outcome, state.ledgeIndex, points)
}

function moveToLedge(state: ClimbingState, ledgeIndex: number): void {
  state.previousLedgeIndex = state.ledgeIndex
  state.ledgeIndex = ledgeIndex
  state.moveTimeMs = state.timeMs
}

function reachNextLedge(state: ClimbingState): void {
  state.highestLedgeIndex += 1
  state.score += METRES_PER_LEDGE
  const ledge = state.ledges[state.highestLedgeIndex]
  if (ledge.hasGem) {
    ledge.hasGem = false
    state.gemCount += 1
    state.score += GEM_POINTS
    emitEffect(state, 'gem', state.highestLedgeIndex, GEM_POINTS)
  }
  if (ledge.kind === 'summit')
    finishClimb(state, 'summit')
  if (ledge.kind === 'rest') {
    state.restEndTimeMs = state.timeMs + REST_DURATION_MS
    state.nextWaveTimeMs = state.restEndTimeMs + WAVE_INTERVAL_MS
    emitEffect(state, 'rest', state.highestLedgeIndex)
  }
}

/** A leap stops at a rest ledge or the summit. */
function climbLedges(state: ClimbingState, ledgeCount: number): void {
  const nextStopIndex = (Math.floor(state.highestLedgeIndex / LEDGES_PER_ZONE) + 1) * LEDGES_PER_ZONE
  moveToLedge(state, Math.min(state.ledgeIndex + ledgeCount, nextStopIndex, SUMMIT_LEDGE_INDEX))
  while (state.highestLedgeIndex < state.ledgeIndex)
    reachNextLedge(state)
}

/** `restart` is one of the two jumps after a stop, which have no earlier interval to be compared with. */
function recordCadence(state: ClimbingState, jumpTimeMs: number): 'steady' | 'uneven' | 'restart' {
  const intervalMs = jumpTimeMs - state.lastJumpTimeMs
  const previousIntervalMs = state.lastIntervalMs
  state.lastJumpTimeMs = jumpTimeMs
  state.lastIntervalMs = intervalMs
  if (Math.max(intervalMs, previousIntervalMs) > MAX_STEADY_INTERVAL_MS)
    return 'restart'
  return Math.abs(intervalMs - previousIntervalMs) <= STEADY_TOLERANCE * previousIntervalMs ? 'steady' : 'uneven'
}

function applyJump(state: ClimbingState, jumpTimeMs: number): void {
  const cadence = recordCadence(state, jumpTimeMs)
  if (isResting(state)) {
    moveToLedge(state, state.ledgeIndex)
    return
  }
  state.steadyJumpCount = cadence === 'steady' ? state.steadyJumpCount + 1 : 0
  if (cadence === 'uneven' && state.ledges[state.ledgeIndex].kind === 'ice') {
    emitEffect(state, 'slip', state.ledgeIndex)
    moveToLedge(state, state.ledgeIndex)
    return
  }
  const isLeap = state.steadyJumpCount === STEADY_JUMPS_PER_LEAP
  if (isLeap)
    state.steadyJumpCount = 0
  emitEffect(state, isLeap ? 'leap' : 'climb', state.ledgeIndex)
  climbLedges(state, isLeap ? LEAP_LEDGE_COUNT : 1)
}

function crumbleLedge(state: ClimbingState): void {
  if (state.ledges[state.ledgeIndex].kind !== 'crumbling' || state.timeMs - state.moveTimeMs < CRUMBLE_DELAY_MS)
    return
  emitEffect(state, 'crumble', state.ledgeIndex)
  moveToLedge(state, state.ledgeIndex - 1)
}

function advanceTide(state: ClimbingState): void {
  if (state.timeMs < START_GRACE_MS || isResting(state)) {
    if (isResting(state) && state.tideHeight > state.ledgeIndex - REST_TIDE_GAP)
      state.tideHeight -= EBB_SPEED * GAME_STEP_SEC
    return
  }
  const waveTimeMs = state.timeMs - state.nextWaveTimeMs
  if (waveTimeMs >= -WAVE_WARNING_MS && waveTimeMs - GAME_STEP_MS < -WAVE_WARNING_MS)
    emitEffect(state, 'waveWarning', state.ledgeIndex)
  if (waveTimeMs >= WAVE_DURATION_MS)
    state.nextWaveTimeMs += WAVE_INTERVAL_MS
  const speed = CLIMBING_ZONES[getZoneIndex(state.highestLedgeIndex)].tideSpeed * (waveTimeMs >= 0 ? WAVE_SPEED_FACTOR : 1)
  state.tideHeight = Math.max(state.tideHeight + speed * GAME_STEP_SEC, state.ledgeIndex - MAX_TIDE_GAP)
  // The water must cover the climber's feet, not only the ledge.
  if (state.tideHeight > state.ledgeIndex + 0.4)
    finishClimb(state, 'caught')
}

export const climbingSimulation: GameSimulation<ClimbingState> = {
  createState,
  step: (state, jumps) => {
    state.cameraHeight += (state.ledgeIndex - state.cameraHeight) * CAMERA_FOLLOW_RATE
    for (const jump of jumps) {
      if (state.outcome === null)
        applyJump(state, jump.timeMs)
    }
    if (state.outcome === null) {
      crumbleLedge(state)
      advanceTide(state)
    }
    state.isOver = state.outcome !== null && state.timeMs - state.outcomeTimeMs >= ENDING_DURATION_MS
  },
}
