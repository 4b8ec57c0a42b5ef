import { createGameRunner } from '@/games/game-runner'
import { createSteadyPlayer, playRound, playUntil } from '@test/games/simulated-player'
import { describePaceBalance, describeSimulationProperties } from '@test/games/simulation-suites'

import { COURSE_LENGTH } from './chase-course'
import { MAX_LEAD } from './chase-pursuer'
import { chaseSimulation } from './chase-simulation'

describePaceBalance(chaseSimulation)
describeSimulationProperties(chaseSimulation)

function playOverPickups(pickup, jumpsPerMinute) {
  const runner = createGameRunner(chaseSimulation, 1)
  runner.state.pickups.fill(pickup)
  playUntil(runner, createSteadyPlayer({ jumpsPerMinute, seed: 1 }), 6000)
  return runner.state
}

it('moves the fox one leap for each jump of a burst', () => {
  const runner = createGameRunner(chaseSimulation, 1)
  for (const timeMs of [0, 1, 2])
    runner.enqueueJump({ timeMs, playerIndex: 0 })
  runner.advanceTo(2000)
  expect(runner.state.position).toBe(3)
})

it('collects coins at any pace', () => {
  expect(playOverPickups('coin', 80).coinCount).toBeGreaterThan(5)
})

it('collects gems only at a sprint', () => {
  expect(playOverPickups('gem', 100).coinCount).toBe(0)
  expect(playOverPickups('gem', 150).coinCount).toBeGreaterThan(5)
})

it('warns before each surge and eases after it', () => {
  const runner = createGameRunner(chaseSimulation, 1)
  const player = createSteadyPlayer({ jumpsPerMinute: 120, seed: 1 })
  const phases = new Set()
  for (let timeMs = 0; timeMs < 20_000; timeMs += 500) {
    playUntil(runner, player, timeMs)
    phases.add(runner.state.pursuer.phase)
  }
  expect([...phases]).toEqual(['stalking', 'warning', 'surging', 'easing'])
})

it('spends a lantern instead of ending the round', () => {
  const runner = createGameRunner(chaseSimulation, 1)
  runner.state.lanternCount = 1
  runner.state.pursuer.position = 0
  runner.advanceTo(20)
  expect(runner.state).toMatchObject({ isOver: false, lanternCount: 0, pursuer: { position: -MAX_LEAD } })
})

it('catches a beginner before the finish line', () => {
  expect(playRound(chaseSimulation, createSteadyPlayer({ jumpsPerMinute: 80, seed: 1 }), 1).hasEscaped).toBe(false)
})

it('lets a fast player reach the finish line', () => {
  const state = playRound(chaseSimulation, createSteadyPlayer({ jumpsPerMinute: 160, seed: 1 }), 1)
  expect(state).toMatchObject({ hasEscaped: true, position: COURSE_LENGTH })
})
