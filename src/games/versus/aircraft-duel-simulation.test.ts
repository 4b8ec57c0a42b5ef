import { createGameRunner } from '@/games/game-runner'
import { combinePlayers, playUntil } from '@test/games/simulated-player'
import { createScriptedPlayer } from '@test/games/timed-players'

import { aircraftDuelSimulation, MAX_HEALTH, SHIELD_STRENGTH, STREAK_PER_SHIELD } from './aircraft-duel-simulation'

function listJumpTimesMs(count, startMs = 0) {
  return Array.from({ length: count }, (_, index) => startMs + 300 * index)
}

function playJumps(leftTimesMs, rightTimesMs, overrides = {}) {
  const runner = createGameRunner(aircraftDuelSimulation, 1)
  Object.assign(runner.state, { crateTimesMs: [], ...overrides })
  playUntil(runner, combinePlayers(
    createScriptedPlayer(() => leftTimesMs, { playerIndex: 0 }),
    createScriptedPlayer(() => rightTimesMs, { playerIndex: 1 }),
  ), 15_000)
  return runner.state
}

it('takes one health from the rival for each jump', () => {
  expect(playJumps(listJumpTimesMs(3), []).aircraft.map(aircraft => aircraft.health)).toEqual([MAX_HEALTH, MAX_HEALTH - 3])
})

it.each([[STREAK_PER_SHIELD - 1, 0], [STREAK_PER_SHIELD, SHIELD_STRENGTH]])('has, after a streak of %i, a shield of %i', (jumpCount, expectedShield) => {
  expect(playJumps(listJumpTimesMs(jumpCount), []).aircraft[0].shield).toBe(expectedShield)
})

it('raises no shield when a gap breaks the streak', () => {
  expect(playJumps([...listJumpTimesMs(10), ...listJumpTimesMs(10, 5000)], []).aircraft[0].shield).toBe(0)
})

it('loses no health until the shield is spent', () => {
  const state = playJumps(listJumpTimesMs(STREAK_PER_SHIELD), listJumpTimesMs(SHIELD_STRENGTH + 1, 6000))
  expect(state.aircraft[0]).toMatchObject({ shield: 0, health: MAX_HEALTH - 1 })
})

it('gives the rocket to the player who jumps more while the crate falls', () => {
  const state = playJumps(listJumpTimesMs(2, 1000), listJumpTimesMs(3, 1000), { crateTimesMs: [500] })
  expect(state.aircraft.map(aircraft => MAX_HEALTH - aircraft.health)).toEqual([3 + 8, 2])
})
