import { createRandom } from '@/games/random'
import { awardPoints, createBaseState } from '@/games/simulation'
import { createStreak, expireStreak, extendStreak } from '@/games/streak'

import { INVADER_KINDS, SKY_LAYOUT } from './sky-defence-state'
import { createFormations, moveInvader, spawnFormation, WAVES } from './sky-invaders'
import { expandShockWave, fireShot, moveShots, releaseShockWave, SHOCK_WAVE_STREAK } from './sky-weapons'

import type { SkyDefenceState } from './sky-defence-state'
import type { GameJump, GameSimulation } from '@/games/simulation'

export const INITIAL_LIFE_COUNT = 3
export const REST_DURATION_MS = 6000

/** The next formation comes early when fewer invaders than this are left, so a fast player never waits. */
const MIN_INVADER_COUNT = 5
/** When a life is lost, the city's shield destroys every invader below this line, for no points. */
const SHIELD_BLAST_Y = 340
const POINTS = { perWave: 200, perLife: 500, perSecondUnderPar: 200 }
const PAR_TIME_SEC = 180

export function isResting(state: SkyDefenceState): boolean {
  return state.timeMs < state.restEndMs
}

function createState(seed: number): SkyDefenceState {
  const random = createRandom(seed)
  return {
    ...createBaseState(),
    random,
    waveIndex: 0,
    restEndMs: 0,
    pendingFormations: createFormations(random, WAVES[0]),
    nextFormationMs: 0,
    invaders: [],
    shots: [],
    turretAngle: 0.2,
    streak: createStreak(),
    shockWave: null,
    lifeCount: INITIAL_LIFE_COUNT,
    destroyedCount: 0,
    hasWon: false,
  }
}

function applyJump(state: SkyDefenceState): void {
  fireShot(state)
  if (isResting(state))
    return
  extendStreak(state.streak, state.timeMs)
  if (state.streak.length % SHOCK_WAVE_STREAK === 0)
    releaseShockWave(state)
}

function spawnDueFormation(state: SkyDefenceState): void {
  if (state.timeMs < state.nextFormationMs && state.invaders.length >= MIN_INVADER_COUNT)
    return
  if (state.invaders.some(invader => invader.y < SKY_LAYOUT.rangeY))
    return
  const formation = state.pendingFormations.shift()
  if (formation)
    spawnFormation(state, formation)
}

function resolveLanding(state: SkyDefenceState): void {
  const landed = state.invaders.find(invader => invader.health > 0 && invader.y >= SKY_LAYOUT.cityY)
  if (!landed)
    return
  state.lifeCount = landed.kind === 'boss' ? 0 : state.lifeCount - 1
  state.effects.push({ type: 'cityHit', x: landed.x, y: landed.y })
  state.isOver = state.lifeCount === 0
  if (state.isOver)
    return
  for (const invader of state.invaders.filter(({ kind, y }) => kind !== 'boss' && y >= SHIELD_BLAST_Y)) {
    invader.health = 0
    state.effects.push({ type: 'repelled', x: invader.x, y: invader.y, variant: INVADER_KINDS.indexOf(invader.kind) })
  }
}

function winGame(state: SkyDefenceState): void {
  const secondsUnderPar = Math.max(0, Math.round(PAR_TIME_SEC - state.timeMs / 1000))
  const points = POINTS.perLife * state.lifeCount + POINTS.perSecondUnderPar * secondsUnderPar
  state.effects.push(...state.invaders.map(({ x, y, kind }) => ({ type: 'repelled', x, y, variant: INVADER_KINDS.indexOf(kind) })))
  awardPoints(state, { type: 'victory', x: SKY_LAYOUT.banner.x, y: 190, label: 'City saved!', points })
  Object.assign(state, { invaders: [], shots: [], shockWave: null, hasWon: true, isOver: true })
}

function startRest(state: SkyDefenceState): void {
  state.waveIndex += 1
  state.restEndMs = state.timeMs + REST_DURATION_MS
  state.pendingFormations = createFormations(state.random, WAVES[state.waveIndex])
  awardPoints(state, { type: 'waveCleared', ...SKY_LAYOUT.banner, label: 'Wave cleared', points: POINTS.perWave * state.waveIndex })
}

function advanceWave(state: SkyDefenceState): void {
  if (state.effects.some(effect => effect.type === 'bossKill'))
    winGame(state)
  else if (state.invaders.length === 0 && state.pendingFormations.length === 0)
    startRest(state)
}

function announceWave(state: SkyDefenceState): void {
  const hasBoss = WAVES[state.waveIndex].hasBoss
  state.effects.push({ type: hasBoss ? 'bossWave' : 'wave', ...SKY_LAYOUT.banner, label: hasBoss ? 'Mothership!' : `Wave ${state.waveIndex + 1}` })
}

function stepSkyDefence(state: SkyDefenceState, jumps: readonly GameJump[]): void {
  if (isResting(state)) {
    // A rest neither extends nor ends the streak.
    state.streak.lastJumpMs = state.timeMs
  }
  else {
    // The wave's first formation has not appeared yet.
    if (state.nextFormationMs <= state.restEndMs)
      announceWave(state)
    spawnDueFormation(state)
  }
  expireStreak(state.streak, state.timeMs)
  jumps.forEach(() => applyJump(state))
  state.invaders.forEach(invader => moveInvader(invader, state.timeMs))
  moveShots(state)
  expandShockWave(state)
  resolveLanding(state)
  state.invaders = state.invaders.filter(invader => invader.health > 0)
  if (!state.isOver)
    advanceWave(state)
}

export const skyDefenceSimulation: GameSimulation<SkyDefenceState> = { createState, step: stepSkyDefence }
