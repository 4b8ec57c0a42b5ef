import fc from 'fast-check'

import { createGameRunner } from '@/games/game-runner'
import { stepGame } from '@/games/simulation'
import { createSteadyPlayer, playRound, playUntil } from '@test/games/simulated-player'
import { describePaceBalance, describeSimulationProperties } from '@test/games/simulation-suites'

import { createBall, damageBrick, moveBalls } from './brick-balls'
import { BARRIER_HEALTH, brickBreakerSimulation, getActivePowerUp, JUMPS_PER_POWER_UP } from './brick-breaker-simulation'
import { BRICK_LAYOUT } from './brick-wall'

describePaceBalance(brickBreakerSimulation)
describeSimulationProperties(brickBreakerSimulation)

const JUMP = { timeMs: 0, playerIndex: 0 } as const
const CENTRE_CELL = { rowIndex: 1, columnIndex: 3 }

/** Three full rows of bricks. */
function createStateWithBricks(health = 1) {
  const state = brickBreakerSimulation.createState(1)
  state.wall.rows = Array.from({ length: 3 }, () => Array.from({ length: BRICK_LAYOUT.columnCount }, () => ({ health, maxHealth: health, isBomb: false })))
  return state
}

function flyBallStraightUp(state, isPiercing) {
  state.balls = [createBall(0, isPiercing)]
  while (state.balls.length > 0)
    moveBalls(state)
}

function createStateAfterStreak(jumpCount) {
  const state = brickBreakerSimulation.createState(1)
  stepGame(brickBreakerSimulation, state, Array.from({ length: jumpCount }).fill(JUMP))
  state.balls = []
  return state
}

it('bounces a ball off the first brick that it breaks', () => {
  const state = createStateWithBricks()
  flyBallStraightUp(state, false)
  expect(state.brokenBrickCount).toBe(1)
})

it('needs one hit per point of health to break a tough brick', () => {
  const state = createStateWithBricks(2)
  flyBallStraightUp(state, false)
  expect(state.brokenBrickCount).toBe(0)
  flyBallStraightUp(state, false)
  expect(state.brokenBrickCount).toBe(1)
})

it('sends a piercing ball through tough bricks', () => {
  const state = createStateWithBricks(3)
  flyBallStraightUp(state, true)
  expect(state.brokenBrickCount).toBe(3)
})

it('breaks the eight bricks around a bomb', () => {
  const state = createStateWithBricks()
  state.wall.rows[CENTRE_CELL.rowIndex][CENTRE_CELL.columnIndex].isBomb = true
  damageBrick(state, CENTRE_CELL, 1)
  expect(state.brokenBrickCount).toBe(9)
})

it('grants no power-up one jump short of the streak', () => {
  expect(getActivePowerUp(createStateAfterStreak(JUMPS_PER_POWER_UP - 1))).toBeNull()
})

it('fires three balls after the first streak', () => {
  const state = createStateAfterStreak(JUMPS_PER_POWER_UP)
  stepGame(brickBreakerSimulation, state, [JUMP])
  expect(state.balls).toHaveLength(3)
})

it('fires a piercing ball after twice the streak', () => {
  const state = createStateAfterStreak(2 * JUMPS_PER_POWER_UP)
  stepGame(brickBreakerSimulation, state, [JUMP])
  expect(state.balls).toMatchObject([{ isPiercing: true }])
})

it('stops a brick at the cost of barrier health', () => {
  const state = createStateWithBricks()
  state.wall.bottomY = BRICK_LAYOUT.barrierY
  stepGame(brickBreakerSimulation, state, [])
  expect(state.isOver).toBe(false)
  expect(new Set(state.barrierHealths)).toEqual(new Set([BARRIER_HEALTH - 1]))
})

it('ends when a brick finds a gap in the barrier', () => {
  const state = createStateWithBricks()
  state.wall.bottomY = BRICK_LAYOUT.barrierY
  state.barrierHealths[2] = 0
  stepGame(brickBreakerSimulation, state, [])
  expect(state).toMatchObject({ isOver: true, hasClearedWall: false })
})

it('lets a fast player clear the wall', () => {
  expect(playRound(brickBreakerSimulation, createSteadyPlayer({ jumpsPerMinute: 160, seed: 1 }), 1).hasClearedWall).toBe(true)
})

it('keeps every ball inside the field', () => {
  fc.assert(fc.property(fc.integer(), fc.integer({ min: 2000, max: 30_000 }), (seed, timeMs) => {
    const runner = createGameRunner(brickBreakerSimulation, seed)
    playUntil(runner, createSteadyPlayer({ jumpsPerMinute: 200, seed }), timeMs)
    return runner.state.balls.every(({ x, y }) => x > BRICK_LAYOUT.left && x < BRICK_LAYOUT.right && y > BRICK_LAYOUT.ceilingY)
  }), { seed: 1, numRuns: 30 })
})
