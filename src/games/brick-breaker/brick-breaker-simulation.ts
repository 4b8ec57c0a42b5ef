import { computeProgress, FULL_TURN, interpolateNumber } from '@/games/math'
import { createRandom } from '@/games/random'
import { awardPoints, createBaseState, GAME_STEP_SEC } from '@/games/simulation'
import { createStreak, expireStreak, extendStreak } from '@/games/streak'

import { createBall, moveBalls } from './brick-balls'
import { BRICK_LAYOUT, createWall, findLowestRowIndex, getCellCentre, getRowBottomY, LEVELS, ROWS_PER_LEVEL } from './brick-wall'

import type { BrickBreakerState, PowerUp } from './brick-breaker-state'
import type { GameJump, GameSimulation } from '@/games/simulation'

export const JUMPS_PER_POWER_UP = 15
export const SHOTS_PER_POWER_UP = 5
export const BARRIER_HEALTH = 2
export const POWER_UP_NAMES: Record<PowerUp, string> = { multiBall: 'Multi-ball', piercing: 'Piercing' }

const MAX_SWEEP_ANGLE = 1.02
/** Not a multiple of a common jump interval, so that a steady player's shots spread over the wall. */
const SWEEP_PERIOD_MS = 4700
const MULTI_BALL_ANGLES = [-0.2, 0, 0.2]
/** While the wall's lowest brick is above `endY`, the wall descends faster, so that there is always something to hit. */
const CATCH_UP = { startY: 230, endY: 350, descentPerSec: 42 }
const POINTS = { level: 250, wallCleared: 2000, perBarrierHealth: 100, perSecondUnderPar: 100 }
const PAR_TIME_SEC = 150
const BANNER_POSITION = { x: 195, y: 430 }

/** Radians clockwise from straight up. */
export function getLauncherAngle(timeMs: number): number {
  // A triangle wave: a sine would linger at the edges.
  return MAX_SWEEP_ANGLE * Math.asin(Math.sin(FULL_TURN * timeMs / SWEEP_PERIOD_MS)) / (Math.PI / 2)
}

/** The power-up that a streak of this length is working toward. They alternate. */
export function getNextPowerUp(streakLength: number): PowerUp {
  return Math.floor(streakLength / JUMPS_PER_POWER_UP) % 2 === 0 ? 'multiBall' : 'piercing'
}

export function getActivePowerUp(state: BrickBreakerState): PowerUp | null {
  return state.poweredShotCount > 0 ? state.powerUp : null
}

function createState(seed: number): BrickBreakerState {
  return {
    ...createBaseState(),
    wall: createWall(createRandom(seed)),
    balls: [],
    levelIndex: 0,
    streak: createStreak(),
    powerUp: 'multiBall',
    poweredShotCount: 0,
    barrierHealths: Array.from<number>({ length: BRICK_LAYOUT.columnCount }).fill(BARRIER_HEALTH),
    brokenBrickCount: 0,
    hasClearedWall: false,
  }
}

function fireShot(state: BrickBreakerState): void {
  const powerUp = getActivePowerUp(state)
  const angle = getLauncherAngle(state.timeMs)
  const balls = (powerUp === 'multiBall' ? MULTI_BALL_ANGLES : [0]).map(offset => createBall(angle + offset, powerUp === 'piercing'))
  state.balls.push(...balls)
  state.poweredShotCount = Math.max(0, state.poweredShotCount - 1)
  state.effects.push({ type: 'shot', x: balls[0].x, y: balls[0].y })
}

function applyJump(state: BrickBreakerState): void {
  fireShot(state)
  const nextPowerUp = getNextPowerUp(state.streak.length)
  extendStreak(state.streak, state.timeMs)
  if (state.streak.length % JUMPS_PER_POWER_UP === 0) {
    state.powerUp = nextPowerUp
    state.poweredShotCount = SHOTS_PER_POWER_UP
    state.effects.push({ type: 'powerUp', x: BRICK_LAYOUT.launcher.x, y: BRICK_LAYOUT.barrierY, label: `${POWER_UP_NAMES[nextPowerUp]}!` })
  }
}

/** The barrier destroys each brick of the row at the cost of one health. A brick that finds no barrier ends the game. */
function crushRow(state: BrickBreakerState, rowIndex: number): void {
  state.wall.rows[rowIndex].forEach((brick, columnIndex) => {
    if (!brick)
      return
    const position = { x: getCellCentre(state.wall, { rowIndex, columnIndex }).x, y: BRICK_LAYOUT.barrierY }
    if (state.barrierHealths[columnIndex] === 0) {
      state.effects.push({ type: 'breach', ...position })
      state.isOver = true
      return
    }
    state.barrierHealths[columnIndex] -= 1
    state.wall.rows[rowIndex][columnIndex] = null
    state.effects.push({ type: 'barrierHit', ...position })
  })
}

function lowerWall(state: BrickBreakerState, lowestRowIndex: number): void {
  const lowestY = getRowBottomY(state.wall, lowestRowIndex)
  const descentPerSec = interpolateNumber(CATCH_UP.descentPerSec, LEVELS[state.levelIndex].descentPerSec, computeProgress(lowestY, CATCH_UP.startY, CATCH_UP.endY))
  state.wall.bottomY += descentPerSec * GAME_STEP_SEC
  if (lowestY >= BRICK_LAYOUT.barrierY)
    crushRow(state, lowestRowIndex)
}

function advanceLevel(state: BrickBreakerState, lowestRowIndex: number): void {
  const levelIndex = Math.floor(lowestRowIndex / ROWS_PER_LEVEL)
  if (levelIndex === state.levelIndex)
    return
  state.levelIndex = levelIndex
  awardPoints(state, { type: 'level', ...BANNER_POSITION, label: `Level ${levelIndex + 1}`, points: POINTS.level * levelIndex })
}

function finishWall(state: BrickBreakerState): void {
  const barrierHealth = state.barrierHealths.reduce((sum, health) => sum + health, 0)
  const secondsUnderPar = Math.max(0, Math.round(PAR_TIME_SEC - state.timeMs / 1000))
  const points = POINTS.wallCleared + POINTS.perBarrierHealth * barrierHealth + POINTS.perSecondUnderPar * secondsUnderPar
  awardPoints(state, { type: 'wallCleared', x: BANNER_POSITION.x, y: 320, label: 'Wall cleared!', points })
  state.balls = []
  state.hasClearedWall = true
  state.isOver = true
}

function stepBrickBreaker(state: BrickBreakerState, jumps: readonly GameJump[]): void {
  expireStreak(state.streak, state.timeMs)
  jumps.forEach(() => applyJump(state))
  moveBalls(state)
  const lowestRowIndex = findLowestRowIndex(state.wall)
  if (lowestRowIndex === -1) {
    finishWall(state)
    return
  }
  advanceLevel(state, lowestRowIndex)
  lowerWall(state, lowestRowIndex)
}

export const brickBreakerSimulation: GameSimulation<BrickBreakerState> = { createState, step: stepBrickBreaker }
