import { createGameRunner } from '@/games/game-runner'
import { createSteadyPlayer, playRound, playUntil } from '@test/games/simulated-player'
import { describePaceBalance, describeSimulationProperties } from '@test/games/simulation-suites'
import { createScriptedPlayer } from '@test/games/timed-players'

import { LEDGES_PER_ZONE, SUMMIT_LEDGE_INDEX } from './climbing-course'
import { climbingSimulation, CRUMBLE_DELAY_MS, REST_DURATION_MS } from './climbing-simulation'

describePaceBalance(climbingSimulation)
describeSimulationProperties(climbingSimulation)

function playJumps(jumpTimesMs, { endMs = jumpTimesMs.at(-1) + 200, prepare = () => {} } = {}) {
  const runner = createGameRunner(climbingSimulation, 1)
  prepare(runner.state)
  playUntil(runner, createScriptedPlayer(() => [...jumpTimesMs]), endMs)
  return runner.state
}

function startBelowRestLedge(state) {
  Object.assign(state, { ledgeIndex: LEDGES_PER_ZONE - 1, highestLedgeIndex: LEDGES_PER_ZONE - 1, tideHeight: LEDGES_PER_ZONE - 3 })
}

it('climbs one ledge for each uneven jump', () => {
  expect(playJumps([300, 600, 1300, 1600, 2300, 2600, 3300, 3600]).ledgeIndex).toBe(8)
})

it('climbs further with the same number of steady jumps', () => {
  expect(playJumps([450, 900, 1350, 1800, 2250, 2700, 3150, 3600]).ledgeIndex).toBe(10)
})

it('slips on ice after an uneven jump', () => {
  const prepare = state => state.ledges[2].kind = 'ice'
  expect(playJumps([300, 600, 1400], { prepare }).ledgeIndex).toBe(2)
})

it('drops one ledge when the climber waits on a crumbling one', () => {
  const prepare = state => state.ledges[2].kind = 'crumbling'
  expect(playJumps([300, 600], { prepare, endMs: 800 + CRUMBLE_DELAY_MS }).ledgeIndex).toBe(1)
})

it('scores a ledge only once when it is climbed again', () => {
  const prepare = state => state.ledges[2].kind = 'crumbling'
  expect(playJumps([300, 600, 2600], { prepare }).score).toBe(playJumps([300, 600]).score)
})

it('holds the tide for the whole rest', () => {
  const state = playJumps([300], { prepare: startBelowRestLedge, endMs: REST_DURATION_MS })
  expect(state.tideHeight).toBeLessThanOrEqual(LEDGES_PER_ZONE - 3)
})

it('keeps a climber who skips through the rest on its ledge', () => {
  expect(playJumps([300, 800, 1300, 1800], { prepare: startBelowRestLedge }).ledgeIndex).toBe(LEDGES_PER_ZONE)
})

it('reaches the summit at 160 jumps a minute', () => {
  const state = playRound(climbingSimulation, createSteadyPlayer({ jumpsPerMinute: 160, seed: 1 }), 1)
  expect(state).toMatchObject({ outcome: 'summit', ledgeIndex: SUMMIT_LEDGE_INDEX })
})

it('is caught by the tide at 80 jumps a minute', () => {
  expect(playRound(climbingSimulation, createSteadyPlayer({ jumpsPerMinute: 80, seed: 1 }), 1).outcome).toBe('caught')
})
