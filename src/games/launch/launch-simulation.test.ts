import { playRound } from '@test/games/simulated-player'
import { describePaceBalance, describeSimulationProperties } from '@test/games/simulation-suites'
import { createLaunchPlayer, createScriptedPlayer } from '@test/games/timed-players'

import { MILESTONES } from './launch-milestones'
import { FUELLING_DURATION_MS, launchSimulation } from './launch-simulation'

describePaceBalance(launchSimulation)
describeSimulationProperties(launchSimulation)

function playJumps(planJumps) {
  return playRound(launchSimulation, createScriptedPlayer(planJumps), 1)
}

it('counts a jump made just before the end of fuelling, although it is reported after it', () => {
  expect(playJumps(() => [FUELLING_DURATION_MS - 10]).fuel).toBe(1)
})

it('adds no fuel after 20 s', () => {
  expect(playJumps(() => [1000, FUELLING_DURATION_MS + 10]).fuel).toBe(1)
})

it('adds double fuel in the super fuel window', () => {
  expect(playJumps(state => [state.superFuelStartMs + 100]).fuel).toBe(2)
})

it('stays on the pad without fuel, however hard the player jumps later', () => {
  expect(playJumps(({ stages }) => [0, 300, 600].map(delayMs => stages[0].burnStartMs + delayMs)).distance).toBe(0)
})

it.each([[-700, 'early'], [-400, 'good'], [-200, 'perfect'], [200, 'perfect'], [400, 'good'], [700, 'late']])(
  'judges an ignition %i ms from its time as %s',
  (errorMs, expectedIgnition) => {
    expect(playJumps(({ stages }) => [1000, stages[1].burnStartMs + errorMs]).stages[1].ignition).toBe(expectedIgnition)
  },
)

it('adds no thrust for a jump in a coast', () => {
  expect(playJumps(({ stages }) => [1000, stages[0].burnEndMs + 1000]).distance).toBe(playJumps(() => [1000]).distance)
})

it('flies further on timed bursts than on late ones at the same pace', () => {
  const [lateScore, timedScore] = [600, 0].map(errorMs => playRound(launchSimulation, createLaunchPlayer(120, errorMs), 1).score)
  expect(timedScore).toBeGreaterThan(lateScore * 1.25)
})

it.each([[80, 'moon'], [120, 'asteroids'], [160, 'saturn'], [210, 'comet']])('reaches, at %i jumps a minute with timed bursts, the milestone %s', (jumpsPerMinute, expectedId) => {
  const state = playRound(launchSimulation, createLaunchPlayer(jumpsPerMinute), 1)
  expect(MILESTONES[state.reachedMilestoneCount - 1].id).toBe(expectedId)
})
