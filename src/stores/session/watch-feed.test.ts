import fc from 'fast-check'

import { createStandInWatch } from '@dev/stand-ins/wearables/stand-in-watch'
import { flushPromises } from '@test/app-context'
import { createSessionDriver } from '@test/session-driver'

import { startWatchFeed } from './watch-feed'

const FREE = { mode: 'free' }
const INTERVAL = { mode: 'interval', intervalConfig: { workSec: 20, restSec: 10, rounds: 3 } }
const STEP_MS = 250

function createFixture(config = FREE, source = 'watch') {
  const driver = createSessionDriver(config, source)
  const watch = createStandInWatch({ clock: driver.clock, createId: () => crypto.randomUUID() })
  const onStatus = jest.fn()
  watch.setStatus('connected')

  async function advanceClock(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      await flushPromises()
      driver.clock.advanceBy(STEP_MS)
    }
    await flushPromises()
  }

  return {
    ...driver,
    watch,
    advanceClock,
    getFeedStatus: () => onStatus.mock.lastCall?.[0],
    startFeed: () => startWatchFeed(driver.session, { clock: driver.clock, watchConnection: watch }, onStatus),
    async performJumps(jumpCount) {
      watch.jump(jumpCount)
      await advanceClock(jumpCount * 500 + 500)
    },
  }
}

function startFixture(config) {
  const fixture = createFixture(config)
  fixture.startFeed()
  return fixture
}

describe('linked workout', () => {
  it('shows the watch’s count, pace and streak', async () => {
    const { session, performJumps } = startFixture()
    await performJumps(20)
    expect(session.getState()).toMatchObject({ status: 'running', jumpCount: 20, streakLength: 20, currentPace: 120 })
  })

  it.each([
    ['phone', ({ session }) => session.pause('user'), ({ session }) => session.resume()],
    ['watch', ({ watch }) => watch.pressButton('pause'), ({ watch }) => watch.pressButton('resume')],
  ])('pauses and resumes from the %s', async (_, pause, resume) => {
    const fixture = startFixture()
    await fixture.performJumps(10)
    pause(fixture)
    await fixture.advanceClock(500)
    await fixture.performJumps(20)
    expect(fixture.session.getState()).toMatchObject({ status: 'paused', jumpCount: 10, clockSec: 5 })
    resume(fixture)
    await fixture.advanceClock(500)
    await fixture.performJumps(4)
    expect(fixture.session.getState()).toMatchObject({ status: 'running', jumpCount: 14 })
  })

  it('is not unpaused by a reply that was already on its way', async () => {
    const { clock, session, performJumps } = startFixture()
    await performJumps(4)
    clock.advanceBy(STEP_MS)
    session.pause('user')
    await flushPromises()
    expect(session.getState().status).toBe('paused')
  })

  it('ends on the watch when it is ended on the phone', async () => {
    const { session, watch, performJumps } = startFixture()
    await performJumps(4)
    session.finish('user')
    expect(watch.getRunningWorkoutId()).toBeUndefined()
  })

  it('ends on the phone when it is ended on the watch', async () => {
    const { session, watch, performJumps, advanceClock } = startFixture()
    await performJumps(4)
    watch.pressButton('end')
    await advanceClock(500)
    expect(session.getState()).toMatchObject({ finishReason: 'user', jumpCount: 4 })
  })

  it('runs intervals to their end on the watch’s clock', async () => {
    const { watch, advanceClock, buildWorkout } = startFixture(INTERVAL)
    watch.jump(Infinity)
    await advanceClock(94_000)
    expect(buildWorkout()).toMatchObject({ durationSec: 90, activeSec: 60, jumps: 120 })
  })

  it('ends at the target', async () => {
    const { session, performJumps } = startFixture({ mode: 'free', target: { unit: 'jumps', value: 50 } })
    await performJumps(55)
    expect(session.getState()).toMatchObject({ finishReason: 'completed', jumpCount: 50 })
  })

  it('carries on from another source with its jumps and its timer', async () => {
    const { session, jump, startFeed, performJumps, advanceClock } = createFixture(FREE, 'earbuds')
    jump(10)
    session.pause('sourceLost')
    await advanceClock(30_000)
    session.switchSource('watch')
    startFeed()
    await performJumps(10)
    expect(session.getState()).toMatchObject({ jumpCount: 20, streakLength: 10, clockSec: 10 })
  })

  it.each([['busy', 'watchBusy'], ['healthDenied', 'watchHealthDenied']])('starts no countdown while the watch answers %s', async (refusal, expectedStatus) => {
    const { session, watch, startFeed, advanceClock, getFeedStatus } = createFixture(INTERVAL)
    watch.setRefusal(refusal)
    startFeed()
    await advanceClock(5000)
    expect([getFeedStatus(), session.getState().status]).toEqual([expectedStatus, 'framing'])
  })
})

describe('linked workout out of range', () => {
  it('says so only after 3 s', async () => {
    const { watch, performJumps, advanceClock, getFeedStatus } = startFixture()
    await performJumps(2)
    watch.setStatus('disconnected')
    await advanceClock(2500)
    expect(getFeedStatus()).toBe('counting')
    await advanceClock(1000)
    expect(getFeedStatus()).toBe('watchOutOfRange')
  })

  it('catches up on more jumps than one reply holds', async () => {
    const { clock, session, watch, performJumps, advanceClock } = startFixture()
    await performJumps(1)
    watch.setStatus('disconnected')
    watch.jump(4100, 240)
    clock.advanceBy(4101 * 250)
    watch.setStatus('connected')
    await advanceClock(1000)
    expect(session.getState().jumpCount).toBe(4101)
  })

  it('does not end an interval workout that was paused on the watch meanwhile', async () => {
    const { session, watch, advanceClock } = startFixture(INTERVAL)
    await advanceClock(8000)
    watch.setStatus('disconnected')
    watch.pressButton('pause')
    await advanceClock(120_000)
    watch.setStatus('connected')
    await advanceClock(500)
    expect(session.getState()).toMatchObject({ status: 'paused', clockSec: 5 })
  })

  it('learns the end from the handoff alone, with the watch’s start time', async () => {
    const { session, watch, performJumps, advanceClock, buildWorkout } = startFixture()
    await advanceClock(500)
    jest.spyOn(watch, 'sendRequest').mockRejectedValue(new Error('the watch app is closed'))
    watch.setStatus('disconnected')
    await performJumps(30)
    watch.pressButton('end')
    await advanceClock(60_000)
    watch.setStatus('connected')
    expect(session.getState().status).toBe('finished')
    expect(buildWorkout()).toMatchObject({ jumps: 30, durationSec: 15 })
    expect(Date.parse(buildWorkout().startedAt)).toBe(Date.UTC(2027, 0, 11, 9))
  })
})

describe('linked workout properties', () => {
  const ACTIONS = [
    ({ session }) => session.pause('user'),
    ({ session }) => session.resume(),
    ({ watch }) => watch.pressButton('pause'),
    ({ watch }) => watch.pressButton('resume'),
    ({ watch }) => watch.setStatus('disconnected'),
    ({ watch }) => watch.setStatus('connected'),
  ]

  it('ends with the watch’s own jumps and pauses, whatever either device or the connection did', async () => {
    const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.integer({ min: 0, max: 4000 })), { maxLength: 12 })
    await fc.assert(fc.asyncProperty(fc.constantFrom(FREE, INTERVAL), stepsArbitrary, async (config, steps) => {
      const fixture = startFixture(config)
      const onHandoff = jest.fn()
      fixture.watch.subscribeToHandoffs(onHandoff)
      fixture.watch.jump(Infinity)
      for (const [performAction, durationMs] of steps) {
        performAction(fixture)
        await fixture.advanceClock(durationMs)
      }
      fixture.watch.pressButton('end')
      fixture.watch.setStatus('connected')
      await fixture.advanceClock(1000)
      const { elapsedMs, jumpTimesMs, pauses } = JSON.parse(onHandoff.mock.lastCall[0].json)
      expect(fixture.session.getRecording()).toMatchObject({ elapsedMs, jumpTimesMs, pauses })
    }), { seed: 1, numRuns: 60 })
  })
})
