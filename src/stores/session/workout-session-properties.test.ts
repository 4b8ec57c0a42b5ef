import fc from 'fast-check'

import { workoutSchema } from '@/domain/workout'
import { createPose, createSessionDriver, EMPTY_POSE } from '@test/session-driver'

const configArbitrary = fc.constantFrom(
  { mode: 'free' },
  { mode: 'free', target: { unit: 'minutes', value: 1 } },
  { mode: 'interval', intervalConfig: { workSec: 5, restSec: 1, rounds: 4 } },
  { mode: 'interval', intervalConfig: { workSec: 5, restSec: 0, rounds: 4 } },
  { mode: 'duel', duelId: 'duel-1' },
  { mode: 'game', gameId: 'chase' },
)

const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.nat(4000).map(durationMs => driver => driver.clock.advanceBy(durationMs)) },
  { weight: 4, arbitrary: fc.nat(6).map(jumpCount => driver => driver.jump(jumpCount, 330)) },
  { weight: 2, arbitrary: fc.integer({ min: -200, max: 2500 }).map(latencyMs => driver => driver.session.addJump(driver.clock.getMonotonicMs() - latencyMs)) },
  { weight: 3, arbitrary: fc.constantFrom(
    driver => driver.session.pause('user'),
    driver => driver.session.resume(),
    driver => driver.session.switchSource('earbuds'),
    driver => driver.session.switchSource('frontCam'),
    driver => driver.session.setForeground(false),
    driver => driver.session.setForeground(true),
    driver => driver.setPoses(EMPTY_POSE),
    driver => driver.setPoses(createPose()),
    driver => driver.session.addJump(Number.NaN),
  ) },
)

function checkSessions(assertSession) {
  fc.assert(fc.property(configArbitrary, fc.array(actionArbitrary, { minLength: 20, maxLength: 60 }), (config, actions) => {
    const driver = createSessionDriver(config)
    const states = []
    driver.session.subscribe(state => states.push(state))
    actions.forEach(runAction => runAction(driver))
    driver.session.finish('user')
    assertSession(states, driver.buildWorkout())
  }), { seed: 1, numRuns: 40 })
}

it.each(['jumpCount', 'clockSec'])('never decreases %s', (field) => {
  checkSessions((states) => {
    const values = states.map(state => state[field])
    expect(values).toEqual([...values].sort((a, b) => a - b))
  })
})

it('saves the count and the time that it showed', () => {
  checkSessions((states, workout) => {
    expect(workout).toMatchObject({ jumps: states.at(-1).jumpCount, durationSec: states.at(-1).clockSec })
  })
})

it('puts every jump in exactly one streak', () => {
  checkSessions((_, workout) => {
    expect(workout.streakLengths.reduce((sum, length) => sum + length, 0)).toBe(workout.jumps)
  })
})

it('builds a valid workout', () => {
  checkSessions((_, workout) => {
    expect(workoutSchema.safeParse(workout).error).toBeUndefined()
  })
})
