import { createRandom } from '@/games/random'
import { awardPoints, createBaseState, GAME_STEP_SEC } from '@/games/simulation'

import { COURSE_LENGTH, createPickups, getStageIndex, STAGES } from './chase-course'
import { advancePhase, createPursuer, MAX_LEAD, movePursuer, startPhase } from './chase-pursuer'

import type { Pickup } from './chase-course'
import type { Pursuer } from './chase-pursuer'
import type { Random } from '@/games/random'
import type { GameJump, GameSimulation, GameState } from '@/games/simulation'

export interface ChaseState extends GameState {
  random: Random
  /** Of the fox, in leaps. Its fraction is the progress of the current leap. */
  position: number
  /** Where the jumps received so far will take the fox. */
  targetPosition: number
  /** Follows `position` smoothly, for the scenery. */
  cameraPosition: number
  /** The lead over the pursuer, smoothed for drawing. */
  smoothedLead: number
  lastApexMs: number
  /** Whether the latest two jumps were close enough together for a high leap. */
  isSprinting: boolean
  /** `isSprinting` at the start of the current leap. */
  isHighLeap: boolean
  pickups: (Pickup | null)[]
  coinCount: number
  lanternCount: number
  pursuer: Pursuer
  hasEscaped: boolean
}

/** World coordinates. */
export const CHASE_LAYOUT = { foxX: 216, groundY: 548, leapLength: 78, leapHeight: 62, highLeapHeight: 150, pickupOffsetY: 42 }

/** 125 jumps a minute. */
export const SPRINT_INTERVAL_MS = 480
const MIN_FOX_LEAPS_PER_SEC = 2.9
const CAMERA_RATE_PER_SEC = 4.5
const POINTS = { leap: 10, coin: 10, gem: 50, lantern: 50, surge: 100, stage: 250, finish: 1000, perSecondUnderPar: 20 }
const PAR_TIME_SEC = 180
const BANNER_POSITION = { x: 195, y: 215 }

export function getFoxX(state: ChaseState): number {
  return CHASE_LAYOUT.foxX + (state.position - state.cameraPosition) * CHASE_LAYOUT.leapLength
}

export function getPickupY(pickup: Pickup): number {
  return CHASE_LAYOUT.groundY - CHASE_LAYOUT.pickupOffsetY - (pickup === 'gem' ? CHASE_LAYOUT.highLeapHeight : CHASE_LAYOUT.leapHeight)
}

function createState(seed: number): ChaseState {
  const random = createRandom(seed)
  return {
    ...createBaseState(),
    random,
    position: 0,
    targetPosition: 0,
    cameraPosition: 0,
    smoothedLead: MAX_LEAD,
    lastApexMs: Number.NEGATIVE_INFINITY,
    isSprinting: false,
    isHighLeap: false,
    pickups: createPickups(random),
    coinCount: 0,
    lanternCount: 0,
    pursuer: createPursuer(),
    hasEscaped: false,
  }
}

function applyJump(state: ChaseState, jump: GameJump): void {
  state.isSprinting = jump.timeMs - state.lastApexMs <= SPRINT_INTERVAL_MS
  state.lastApexMs = jump.timeMs
  state.targetPosition = Math.min(COURSE_LENGTH, state.targetPosition + 1)
}

function startLeap(state: ChaseState, leapIndex: number): void {
  state.isHighLeap = state.isSprinting && state.pickups[leapIndex] === 'gem'
  awardPoints(state, { type: 'leap', x: getFoxX(state), y: CHASE_LAYOUT.groundY, points: POINTS.leap })
}

function collectPickup(state: ChaseState, leapIndex: number): void {
  const pickup = state.pickups[leapIndex]
  if (!pickup || (pickup === 'gem' && !state.isHighLeap))
    return
  state.pickups[leapIndex] = null
  if (pickup === 'lantern')
    state.lanternCount += 1
  else
    state.coinCount += 1
  awardPoints(state, { type: pickup, x: getFoxX(state), y: getPickupY(pickup), points: POINTS[pickup] })
}

function finishLeap(state: ChaseState): void {
  if (state.position === COURSE_LENGTH) {
    const secondsUnderPar = Math.max(0, Math.round(PAR_TIME_SEC - state.timeMs / 1000))
    awardPoints(state, { type: 'finish', ...BANNER_POSITION, label: 'Home safe!', points: POINTS.finish + POINTS.perSecondUnderPar * secondsUnderPar })
    state.hasEscaped = true
    state.isOver = true
  }
  else if (getStageIndex(state.position) > getStageIndex(state.position - 1)) {
    awardPoints(state, { type: 'stage', ...BANNER_POSITION, label: STAGES[getStageIndex(state.position)].name, points: POINTS.stage })
  }
}

function moveFox(state: ChaseState): void {
  const startPosition = state.position
  const remainingLeaps = state.targetPosition - startPosition
  if (remainingLeaps === 0)
    return
  const leapIndex = Math.floor(startPosition)
  if (startPosition === leapIndex)
    startLeap(state, leapIndex)
  // The fox speeds up when jumps queue, and touches the ground between two leaps.
  state.position = Math.min(leapIndex + 1, startPosition + MIN_FOX_LEAPS_PER_SEC * Math.ceil(remainingLeaps) * GAME_STEP_SEC)
  if (startPosition < leapIndex + 0.5 && state.position >= leapIndex + 0.5)
    collectPickup(state, leapIndex)
  if (state.position === leapIndex + 1)
    finishLeap(state)
}

function announcePhase(state: ChaseState): void {
  if (state.pursuer.phase === 'warning')
    state.effects.push({ type: 'warning', x: BANNER_POSITION.x, y: 300, label: 'Sprint!' })
  if (state.pursuer.phase === 'easing')
    awardPoints(state, { type: 'surgeSurvived', x: BANNER_POSITION.x, y: 300, label: 'Outran it!', points: POINTS.surge })
}

function resolveCatch(state: ChaseState): void {
  const position = { x: getFoxX(state), y: CHASE_LAYOUT.groundY - CHASE_LAYOUT.pickupOffsetY }
  if (state.lanternCount === 0) {
    state.effects.push({ type: 'caught', ...position })
    state.isOver = true
    return
  }
  state.lanternCount -= 1
  state.pursuer.position = state.position - MAX_LEAD
  startPhase(state.pursuer, 'easing', state.timeMs, state.random)
  state.effects.push({ type: 'lanternFlash', ...position })
}

function stepChase(state: ChaseState, jumps: readonly GameJump[]): void {
  jumps.forEach(jump => applyJump(state, jump))
  moveFox(state)
  if (state.isOver)
    return
  if (advancePhase(state.pursuer, state.timeMs, state.random))
    announcePhase(state)
  movePursuer(state.pursuer, STAGES[getStageIndex(state.position)].pursuerLeapsPerSec, state.position)
  if (state.pursuer.position >= state.position)
    resolveCatch(state)

  const smoothing = CAMERA_RATE_PER_SEC * GAME_STEP_SEC
  state.cameraPosition += (state.position - state.cameraPosition) * smoothing
  state.smoothedLead += (state.position - state.pursuer.position - state.smoothedLead) * smoothing
}

export const chaseSimulation: GameSimulation<ChaseState> = { createState, step: stepChase }
