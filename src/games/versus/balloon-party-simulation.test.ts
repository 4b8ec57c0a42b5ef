import { createGameRunner } from '@/games/game-runner'
import { playUntil } from '@test/games/simulated-player'
import { createScriptedPlayer } from '@test/games/timed-players'

import { balloonPartySimulation, FRENZY_START_MS, GOLDEN_LIFETIME_MS, PARTY_DURATION_MS } from './balloon-party-simulation'

function playJumps(jumpTimesMs, { isGolden = false, endMs = PARTY_DURATION_MS } = {}) {
  const runner = createGameRunner(balloonPartySimulation, 1)
  Object.assign(runner.state.balloons[0], { pumpCount: 3, isGolden })
  playUntil(runner, createScriptedPlayer(() => jumpTimesMs), endMs)
  return runner.state
}

it.each([[[500, 1000], 0], [[500, 1000, 1500], 10]])('scores, for pumps at %j on a balloon of three, %i', (jumpTimesMs, expectedScore) => {
  expect(playJumps(jumpTimesMs).scores).toEqual([expectedScore, 0])
})

it('leaks air while the player stands still', () => {
  expect(playJumps([500, 1000, 5000]).scores[0]).toBe(0)
})

it('pays triple for a golden balloon', () => {
  expect(playJumps([500, 1000, 1500], { isGolden: true }).scores[0]).toBe(30)
})

it('loses a golden balloon that is not popped in time', () => {
  const state = playJumps([500], { isGolden: true, endMs: GOLDEN_LIFETIME_MS + 1000 })
  expect(state.players[0]).toMatchObject({ balloonIndex: 1, popCount: 0 })
})

it('pays double in the last 10 s', () => {
  expect(playJumps([0, 500, 1000].map(delayMs => FRENZY_START_MS + delayMs)).scores[0]).toBe(20)
})

it.each([[PARTY_DURATION_MS - 100, 'playing'], [PARTY_DURATION_MS + 100, 'decided']])('is, at %i ms, in the phase %s', (endMs, expectedPhase) => {
  expect(playJumps([500, 1000, 1500], { endMs }).phase).toBe(expectedPhase)
})
