import fc from 'fast-check'

import { createGameRunner, EFFECT_LIFETIME_MS } from './game-runner'
import { awardPoints, createBaseState, GAME_STEP_MS } from './simulation'

const ROUND_DURATION_MS = 10_000

const scoreEachJump = {
  createState: createBaseState,
  step(state, jumps) {
    jumps.forEach(() => awardPoints(state, { type: 'jump', x: 0, y: 0, points: 1 }))
    state.isOver = state.timeMs >= ROUND_DURATION_MS
  },
}

it('runs the same steps however the time is divided', () => {
  fc.assert(fc.property(fc.array(fc.integer({ min: 0, max: 5000 })), (timesMs) => {
    const runner = createGameRunner(scoreEachJump, 1)
    timesMs.forEach(timeMs => runner.advanceTo(timeMs))
    runner.advanceTo(5000)
    expect(runner.state.timeMs).toBe(300 * GAME_STEP_MS)
  }), { seed: 1 })
})

it('delivers a jump to exactly one step', () => {
  const runner = createGameRunner(scoreEachJump, 1)
  runner.enqueueJump({ timeMs: 0, playerIndex: 0 })
  runner.advanceTo(1)
  runner.advanceTo(1000)
  expect(runner.state.score).toBe(1)
})

it('drops an effect after its lifetime', () => {
  const runner = createGameRunner(scoreEachJump, 1)
  runner.enqueueJump({ timeMs: 0, playerIndex: 0 })
  runner.advanceTo(EFFECT_LIFETIME_MS)
  expect(runner.recentEffects).toHaveLength(1)
  runner.advanceTo(EFFECT_LIFETIME_MS + 100)
  expect(runner.recentEffects).toHaveLength(0)
})

it('ignores jumps after the game is over', () => {
  const runner = createGameRunner(scoreEachJump, 1)
  runner.advanceTo(ROUND_DURATION_MS + 100)
  runner.enqueueJump({ timeMs: ROUND_DURATION_MS, playerIndex: 0 })
  runner.advanceTo(ROUND_DURATION_MS + 1000)
  expect(runner.state.score).toBe(0)
})
