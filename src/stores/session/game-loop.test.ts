import { awardPoints, createBaseState, GAME_STEP_MS } from '@/games/simulation'
import { createSessionDriver, EMPTY_POSE } from '@test/session-driver'

import { createGameLoop } from './game-loop'

const ROUND_DURATION_MS = 20_000

const recordJumps = {
  createState: () => ({ ...createBaseState(), jumpTimesMs: [] }),
  step(state, jumps) {
    for (const jump of jumps) {
      state.jumpTimesMs.push(jump.timeMs)
      awardPoints(state, { type: 'jump', x: 0, y: 0, points: 1 })
    }
    state.isOver = state.timeMs >= ROUND_DURATION_MS
  },
}

function startRound(status = 'running') {
  const driver = createSessionDriver({ mode: 'game', gameId: 'chase' })
  const loop = createGameLoop({ session: driver.session, simulation: recordJumps, seed: 1, clock: driver.clock })
  const reportedEffects = []
  loop.start(effects => reportedEffects.push(...effects))
  driver.advanceUntilStatus(status)
  return { ...driver, runner: loop.runner, reportedEffects }
}

it('ignores jumps in the countdown', () => {
  const { jump, advanceUntilStatus, runner } = startRound('countdown')
  jump(3)
  advanceUntilStatus('finished')
  expect(runner.state.score).toBe(0)
})

it('reports the effects of each jump once', () => {
  const { jump, reportedEffects } = startRound()
  jump(5)
  expect(reportedEffects).toHaveLength(5)
})

it('stops game time in a pause', () => {
  const { clock, session, runner } = startRound()
  clock.advanceBy(2000)
  session.pause('user')
  clock.advanceBy(60_000)
  expect(Math.abs(runner.state.timeMs - 2000)).toBeLessThanOrEqual(4 * GAME_STEP_MS)
})

it('stops game time while the player is out of view', () => {
  const { clock, setPoses, runner } = startRound()
  setPoses(EMPTY_POSE)
  clock.advanceBy(60_000)
  expect(runner.state.timeMs).toBeLessThan(2200)
})

it('gives a jump after a pause its apex in game time', () => {
  const { clock, session, advanceUntilStatus, runner } = startRound()
  session.pause('user')
  clock.advanceBy(10_000)
  session.resume()
  advanceUntilStatus('running')
  clock.advanceBy(1000)
  const expectedTimeMs = session.getClockMs() - 150
  session.addJump(clock.getMonotonicMs() - 150)
  clock.advanceBy(100)
  expect(runner.state.jumpTimesMs).toEqual([expectedTimeMs])
})

it('finishes the session when the game is over', () => {
  const { session, advanceUntilStatus } = startRound()
  advanceUntilStatus('finished')
  expect(session.getState()).toMatchObject({ finishReason: 'completed', clockSec: ROUND_DURATION_MS / 1000 })
})

it('keeps time for the closing animation', () => {
  const { clock, advanceUntilStatus, runner } = startRound()
  advanceUntilStatus('finished')
  clock.advanceBy(1000)
  expect(runner.timeMs).toBeCloseTo(runner.state.timeMs + 1000)
})
