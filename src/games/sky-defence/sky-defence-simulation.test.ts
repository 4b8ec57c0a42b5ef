import { createGameRunner } from '@/games/game-runner'
import { createSteadyPlayer, playRound } from '@test/games/simulated-player'
import { describePaceBalance, describeSimulationProperties } from '@test/games/simulation-suites'

import { INITIAL_LIFE_COUNT, isResting, REST_DURATION_MS, skyDefenceSimulation } from './sky-defence-simulation'
import { SKY_LAYOUT } from './sky-defence-state'
import { INVADER_TYPES, WAVES } from './sky-invaders'
import { SHOCK_WAVE_STREAK } from './sky-weapons'

describePaceBalance(skyDefenceSimulation)
describeSimulationProperties(skyDefenceSimulation)

function createInvader(y, kind = 'scout') {
  return { kind, x: 195, y, centreX: 195, swayPhase: 0, health: INVADER_TYPES[kind].health, lastHitMs: 0 }
}

/** A round in which `invaders` are all that is left of the first wave. */
function createRunnerWith(invaders, jumpCount = 0) {
  const runner = createGameRunner(skyDefenceSimulation, 1)
  Object.assign(runner.state, { invaders, pendingFormations: [], nextFormationMs: 1 })
  for (let index = 0; index < jumpCount; index++)
    runner.enqueueJump({ timeMs: 0, playerIndex: 0 })
  return runner
}

it('fires at the invader nearest the city', () => {
  const farInvader = createInvader(200)
  const runner = createRunnerWith([farInvader, createInvader(400)], 1)
  runner.advanceTo(1000)
  expect(runner.state.invaders).toEqual([farInvader])
})

it('wastes no shot on an invader that a shot in flight will destroy', () => {
  const runner = createRunnerWith([createInvader(200), createInvader(400)], 2)
  runner.advanceTo(1000)
  expect(runner.state.destroyedCount).toBe(2)
})

it('scores more for a higher invader', () => {
  const [highScore, lowScore] = [200, 450].map((y) => {
    const runner = createRunnerWith([createInvader(y)], 1)
    runner.advanceTo(1000)
    return runner.state.score
  })
  expect(highScore).toBeGreaterThan(lowScore)
})

it.each([[SHOCK_WAVE_STREAK - 1, 0], [SHOCK_WAVE_STREAK, 1]])('after a streak of %i releases %i shock waves', (jumpCount, expectedCount) => {
  const effects = createRunnerWith([createInvader(200)], jumpCount).advanceTo(20)
  expect(effects.filter(effect => effect.type === 'shockWave')).toHaveLength(expectedCount)
})

it('destroys every invader in range with a shock wave', () => {
  const runner = createRunnerWith([createInvader(200), createInvader(300, 'armoured'), createInvader(400)], 1)
  Object.assign(runner.state.streak, { length: SHOCK_WAVE_STREAK - 1, lastJumpMs: 0 })
  runner.advanceTo(1000)
  expect(runner.state.destroyedCount).toBe(3)
})

it('takes one life for a group that lands together', () => {
  const runner = createRunnerWith([createInvader(SKY_LAYOUT.cityY), createInvader(SKY_LAYOUT.cityY - 10)])
  runner.advanceTo(1000)
  expect(runner.state.lifeCount).toBe(INITIAL_LIFE_COUNT - 1)
})

it('ends the round when the boss lands', () => {
  const runner = createRunnerWith([createInvader(SKY_LAYOUT.cityY, 'boss')])
  runner.advanceTo(20)
  expect(runner.state).toMatchObject({ isOver: true, hasWon: false, lifeCount: 0 })
})

it('keeps the streak through the rest between two waves', () => {
  const runner = createRunnerWith([createInvader(400)], 1)
  runner.advanceTo(REST_DURATION_MS)
  expect(isResting(runner.state)).toBe(true)
  expect(runner.state.streak.length).toBe(1)
})

it('lets a fast player beat the boss of the last wave', () => {
  const state = playRound(skyDefenceSimulation, createSteadyPlayer({ jumpsPerMinute: 160, seed: 1 }), 1)
  expect(state).toMatchObject({ hasWon: true, waveIndex: WAVES.length - 1 })
})
