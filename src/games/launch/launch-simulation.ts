import { createRandom, sampleRange } from '@/games/random'
import { createBaseState, GAME_STEP_MS, GAME_STEP_SEC } from '@/games/simulation'

import { MILESTONES } from './launch-milestones'

import type { GameSimulation, GameState } from '@/games/simulation'

export const ROCKET_POSITION = { x: 195, y: 380 }
export const PUMP_POSITION = { x: 72, y: 596 }
export const FUELLING_DURATION_MS = 20_000
/** The gauge's range. More fuel than this still counts. */
export const FULL_TANK_FUEL = 64
export const STAGE_COUNT = 4
export const SUPER_FUEL_DURATION_MS = 4000

export const COUNTDOWN_DURATION_MS = 3000
export const BURN_DURATION_MS = 6000
const COAST_DURATION_RANGE_MS = [3500, 5500] as const
const GLIDE_DURATION_MS = 6000
/** The first jump from this long before a burn is its ignition. */
const IGNITION_LEAD_MS = 900
const IGNITION_WINDOWS = [
  { ignition: 'perfect', maxErrorMs: 250, thrustFactor: 1.3 },
  { ignition: 'good', maxErrorMs: 500, thrustFactor: 1.15 },
] as const
/** Speed that one jump adds per unit of fuel, for each stage. */
const STAGE_IMPULSES = [0.04, 0.13, 0.27, 0.43]
const LIFT_OFF_IMPULSE = 0.25
/** Time constants of the speed's decay. */
const FLIGHT_DRAG_SEC = 8
const GLIDE_DRAG_SEC = 2.2

export type Ignition = 'perfect' | 'good' | 'early' | 'late'
export type LaunchPhase = 'fuelling' | 'countdown' | 'burn' | 'coast' | 'glide' | 'ending'

export interface LaunchStage {
  burnStartMs: number
  burnEndMs: number
  ignition: Ignition | null
  thrustFactor: number
}

export interface LaunchState extends GameState {
  phase: LaunchPhase
  phaseStartMs: number
  fuel: number
  superFuelStartMs: number
  stages: LaunchStage[]
  /** The stage that is burning, or is next to burn. It equals `STAGE_COUNT` after the last. */
  stageIndex: number
  /** Distance per second. */
  speed: number
  distance: number
  reachedMilestoneCount: number
  /** Game time of the step that received the latest jump that fuelled or pushed the rocket. */
  lastInputTimeMs: number
}

export function isSuperFuelTime(state: LaunchState, timeMs: number): boolean {
  return timeMs >= state.superFuelStartMs && timeMs < state.superFuelStartMs + SUPER_FUEL_DURATION_MS
}

function createState(seed: number): LaunchState {
  const random = createRandom(seed)
  const stages: LaunchStage[] = []
  let burnStartMs = FUELLING_DURATION_MS + COUNTDOWN_DURATION_MS
  while (stages.length < STAGE_COUNT) {
    stages.push({ burnStartMs, burnEndMs: burnStartMs + BURN_DURATION_MS, ignition: null, thrustFactor: 1 })
    burnStartMs += BURN_DURATION_MS + sampleRange(random, ...COAST_DURATION_RANGE_MS)
  }
  return {
    ...createBaseState(),
    phase: 'fuelling',
    phaseStartMs: 0,
    fuel: 0,
    superFuelStartMs: sampleRange(random, 6000, 14_000),
    stages,
    stageIndex: 0,
    speed: 0,
    distance: 0,
    reachedMilestoneCount: 0,
    lastInputTimeMs: -Infinity,
  }
}

function pumpFuel(state: LaunchState, jumpTimeMs: number): void {
  const isSuperFuel = isSuperFuelTime(state, jumpTimeMs)
  state.fuel += isSuperFuel ? 2 : 1
  state.lastInputTimeMs = state.timeMs
  state.effects.push({ type: isSuperFuel ? 'superFuel' : 'fuel', ...PUMP_POSITION })
}

function igniteStage(state: LaunchState, stage: LaunchStage, errorMs: number): void {
  const ignitionWindow = IGNITION_WINDOWS.find(({ maxErrorMs }) => Math.abs(errorMs) <= maxErrorMs)
  stage.ignition = ignitionWindow?.ignition ?? (errorMs < 0 ? 'early' : 'late')
  stage.thrustFactor = ignitionWindow?.thrustFactor ?? 1
  state.effects.push({ type: stage.ignition === 'perfect' ? 'perfectIgnition' : 'ignition', ...ROCKET_POSITION })
}

/** Jumps belong to the phase of their apex, so one made just before a deadline counts although it arrives after it. */
function applyJump(state: LaunchState, jumpTimeMs: number): void {
  if (jumpTimeMs < FUELLING_DURATION_MS) {
    pumpFuel(state, jumpTimeMs)
    return
  }
  const stageIndex = state.stages.findIndex(stage => jumpTimeMs >= stage.burnStartMs - IGNITION_LEAD_MS && jumpTimeMs < stage.burnEndMs)
  if (stageIndex < 0 || state.fuel === 0)
    return
  const stage = state.stages[stageIndex]
  if (stage.ignition === null)
    igniteStage(state, stage, jumpTimeMs - stage.burnStartMs)
  // A jump that comes too early spoils the ignition and adds no thrust.
  if (stage.ignition === 'early' && jumpTimeMs < stage.burnStartMs)
    return
  state.speed += STAGE_IMPULSES[stageIndex] * state.fuel * stage.thrustFactor
  state.lastInputTimeMs = state.timeMs
  state.effects.push({ type: 'thrust', ...ROCKET_POSITION })
}

function enterPhase(state: LaunchState, phase: LaunchPhase, effectType: string): void {
  state.phase = phase
  state.phaseStartMs = state.timeMs
  state.effects.push({ type: effectType, ...ROCKET_POSITION })
}

function advanceCountdown(state: LaunchState): void {
  const remainingMs = state.stages[state.stageIndex].burnStartMs - state.timeMs
  if (remainingMs > 0) {
    const hasCrossedSecond = Math.ceil(remainingMs / 1000) < Math.ceil((remainingMs + GAME_STEP_MS) / 1000)
    if (hasCrossedSecond && remainingMs <= 2000)
      state.effects.push({ type: 'tick', ...ROCKET_POSITION })
  }
  else if (state.fuel === 0) {
    enterPhase(state, 'ending', 'noFuel')
  }
  else if (state.stageIndex === 0) {
    state.speed += LIFT_OFF_IMPULSE * state.fuel
    enterPhase(state, 'burn', 'liftOff')
  }
  else {
    enterPhase(state, 'burn', 'burnStart')
  }
}

const PHASE_UPDATERS: Record<LaunchPhase, (state: LaunchState) => void> = {
  fuelling: (state) => {
    if (state.timeMs >= FUELLING_DURATION_MS)
      enterPhase(state, 'countdown', 'tick')
  },
  countdown: advanceCountdown,
  coast: advanceCountdown,
  burn: (state) => {
    if (state.timeMs < state.stages[state.stageIndex].burnEndMs)
      return
    state.stageIndex += 1
    enterPhase(state, state.stageIndex < STAGE_COUNT ? 'coast' : 'glide', 'separation')
  },
  glide: (state) => {
    if (state.timeMs - state.phaseStartMs >= GLIDE_DURATION_MS)
      enterPhase(state, 'ending', 'arrival')
  },
  ending: (state) => {
    state.speed = 0
    state.isOver = true
  },
}

function advanceFlight(state: LaunchState): void {
  state.distance += state.speed * GAME_STEP_SEC
  state.speed *= 1 - GAME_STEP_SEC / (state.phase === 'glide' ? GLIDE_DRAG_SEC : FLIGHT_DRAG_SEC)
  state.score = Math.floor(state.distance)
  if (state.reachedMilestoneCount < MILESTONES.length && state.distance >= MILESTONES[state.reachedMilestoneCount].distance) {
    state.effects.push({ type: 'milestone', ...ROCKET_POSITION, label: MILESTONES[state.reachedMilestoneCount].name })
    state.reachedMilestoneCount += 1
  }
}

export const launchSimulation: GameSimulation<LaunchState> = {
  createState,
  step: (state, jumps) => {
    for (const jump of jumps)
      applyJump(state, jump.timeMs)
    PHASE_UPDATERS[state.phase](state)
    if (state.phase !== 'countdown')
      advanceFlight(state)
  },
}
