import { createPose, createSessionDriver, EMPTY_POSE } from '@test/session-driver'

const FREE = { mode: 'free' }
const INTERVAL = { mode: 'interval', intervalConfig: { workSec: 20, restSec: 10, rounds: 3 } }
const DUEL = { mode: 'duel', duelId: 'duel-1' }
const GAME = { mode: 'game', gameId: 'chase' }
const VERSUS = { mode: 'localVersus', gameId: 'balloonParty' }

function startRunning(config, source) {
  const driver = createSessionDriver(config, source)
  if (config.mode === 'free')
    driver.session.addJump(0)
  driver.advanceUntilStatus('running')
  return driver
}

describe('start', () => {
  it.each([FREE, { mode: 'skill', skillId: 'skier' }])('starts the $mode timer on the first jump', (config) => {
    const { clock, session, jump } = createSessionDriver(config)
    clock.advanceBy(30_000)
    jump(4)
    expect(session.getState()).toMatchObject({ status: 'running', clockSec: 2, jumpCount: 4 })
  })

  it('starts the timer at the first jump of a run that is confirmed late', () => {
    const { clock, session } = createSessionDriver(FREE)
    clock.advanceBy(10_000)
    for (const timeMs of [8000, 8500, 9000])
      session.addJump(timeMs)
    expect(session.getRecording()).toMatchObject({ elapsedMs: 2000, jumpTimesMs: [0, 500, 1000] })
    expect(Date.parse(session.getRecording().startedAt)).toBe(Date.UTC(2027, 0, 11, 9, 0, 8))
  })

  it.each([INTERVAL, DUEL, GAME])('counts $mode down from 3 once the player is in view', (config) => {
    const { session, advanceUntilStatus } = createSessionDriver(config)
    const countdownValues = new Set()
    session.subscribe(state => countdownValues.add(state.countdownSec))
    advanceUntilStatus('running')
    expect([...countdownValues]).toEqual([null, 3, 2, 1])
  })

  it.each([['noPerson', EMPTY_POSE], ['tooClose', createPose({ noseY: 0.3, ankleY: 2.5 })]])('holds the countdown for %s', (framingIssue, pose) => {
    const { clock, session, setPoses } = createSessionDriver(INTERVAL)
    setPoses(pose)
    clock.advanceBy(60_000)
    expect(session.getState()).toMatchObject({ status: 'framing', framingIssue })
  })

  it('advises for 6 s and then starts when the feet stay out of frame', () => {
    const { clock, session, setPoses } = createSessionDriver(INTERVAL)
    setPoses(createPose({ ankleY: 1.2 }))
    clock.advanceBy(5900)
    expect(session.getState().framingIssue).toBe('feetHidden')
    clock.advanceBy(200)
    expect(session.getState().status).toBe('countdown')
  })

  it('abandons the countdown when the player leaves', () => {
    const { clock, session, setPoses, advanceUntilStatus } = createSessionDriver(DUEL)
    advanceUntilStatus('countdown')
    setPoses(EMPTY_POSE)
    clock.advanceBy(10_000)
    expect(session.getState()).toMatchObject({ status: 'framing', hasStarted: false })
  })

  it('does not start in the background', () => {
    const { clock, session } = createSessionDriver(DUEL, 'earbuds')
    clock.advanceBy(1000)
    session.setForeground(false)
    clock.advanceBy(10_000)
    expect(session.getState().hasStarted).toBe(false)
  })
})

describe('counting', () => {
  it('fault 2: adds nothing in the countdown, a pause or a rest', () => {
    const { clock, session, jump, advanceUntilStatus } = createSessionDriver(INTERVAL)
    advanceUntilStatus('countdown')
    jump(3)
    advanceUntilStatus('running')
    session.pause('user')
    clock.advanceBy(100)
    jump(3)
    session.resume()
    advanceUntilStatus('running')
    clock.advanceBy(21_000)
    jump(3)
    expect(session.getState()).toMatchObject({ phaseKind: 'rest', jumpCount: 0 })
  })

  it('counts a work jump that is confirmed in the rest', () => {
    const { clock, session } = startRunning(INTERVAL)
    clock.advanceBy(20_500)
    session.addJump(clock.getMonotonicMs() - 700)
    expect(session.getState().jumpCount).toBe(1)
  })

  it('ignores a countdown jump that is confirmed after the start', () => {
    const { clock, session } = startRunning(INTERVAL)
    clock.advanceBy(500)
    session.addJump(clock.getMonotonicMs() - 700)
    expect(session.getState().jumpCount).toBe(0)
  })

  it('counts the last jump of a duel when it is confirmed after the end', () => {
    const { clock, session } = startRunning(DUEL)
    clock.advanceBy(60_200)
    session.addJump(clock.getMonotonicMs() - 300)
    session.addJump(clock.getMonotonicMs())
    expect(session.getState()).toMatchObject({ status: 'finished', jumpCount: 1 })
  })

  it('shows the pace and length of the current streak', () => {
    const { session, jump } = createSessionDriver(FREE)
    jump(12, 400)
    expect(session.getState()).toMatchObject({ streakLength: 12, currentPace: 150 })
  })

  it('resets the pace and the streak when jumping stops', () => {
    const { clock, session, jump } = createSessionDriver(FREE)
    jump(12)
    clock.advanceBy(2000)
    expect(session.getState()).toMatchObject({ streakLength: 0, currentPace: 0, jumpCount: 12 })
  })

  it('counts nothing while the phone is carried', () => {
    const { clock, session, jump } = startRunning(FREE)
    session.handlePhoneMotion({ timestampMs: 0, x: 0, y: 1, z: 0 })
    session.handlePhoneMotion({ timestampMs: 200, x: 0, y: 0.5, z: 0.8 })
    clock.advanceBy(200)
    jump(3)
    expect(session.getState()).toMatchObject({ isPhoneCarried: true, jumpCount: 1 })
  })

  it('ignores a jump caused by the pick-up just before it is detected', () => {
    const { clock, session } = startRunning(FREE)
    clock.advanceBy(5000)
    session.handlePhoneMotion({ timestampMs: 0, x: 0, y: 1, z: 0 })
    session.handlePhoneMotion({ timestampMs: 200, x: 0, y: 0.5, z: 0.8 })
    session.addJump(clock.getMonotonicMs() - 200)
    expect(session.getState().jumpCount).toBe(1)
  })

  it('reports a jump on the workout clock, without the time spent paused', () => {
    const { clock, session, advanceUntilStatus } = startRunning(GAME)
    const listener = jest.fn()
    session.subscribeToJumps(listener)
    clock.advanceBy(1000)
    session.pause('user')
    clock.advanceBy(9000)
    session.resume()
    advanceUntilStatus('running')
    clock.advanceBy(500)
    session.addJump(clock.getMonotonicMs() - 200)
    expect(listener.mock.calls).toEqual([[{ timeMs: 1300, playerIndex: 0 }]])
  })

  it('keeps the jumps of each side of a two-player game', () => {
    const { clock, session } = startRunning(VERSUS)
    clock.advanceBy(1000)
    session.addJump(clock.getMonotonicMs() - 500, 1)
    session.addJump(clock.getMonotonicMs() - 600, 0)
    session.addJump(clock.getMonotonicMs(), 1)
    expect([session.getRecording(0).jumpTimesMs, session.getRecording(1).jumpTimesMs]).toEqual([[400], [500, 1000]])
  })

  it('does not notify subscribers per camera frame', () => {
    const { clock, session } = startRunning(INTERVAL)
    const listener = jest.fn()
    session.subscribe(listener)
    clock.advanceBy(10_000)
    expect(listener).toHaveBeenCalledTimes(10)
  })
})

describe('end', () => {
  it('ends 20 s + 10 s × 3 after 90 s, 60 of them active', () => {
    const { session, jump, buildWorkout } = startRunning(INTERVAL)
    jump(200)
    expect(session.getState().finishReason).toBe('completed')
    expect(buildWorkout()).toMatchObject({ durationSec: 90, activeSec: 60, jumps: 120, avgPace: 120, streakLengths: [40, 40, 40] })
  })

  it('ends exactly at a count target', () => {
    const { session, jump } = createSessionDriver({ mode: 'free', target: { unit: 'jumps', value: 50 } })
    jump(55)
    expect(session.getState()).toMatchObject({ finishReason: 'completed', jumpCount: 50 })
  })

  it('ends at a time target', () => {
    const { jump, buildWorkout } = createSessionDriver({ mode: 'free', target: { unit: 'minutes', value: 1 } })
    jump(200, 700)
    expect(buildWorkout()).toMatchObject({ durationSec: 60, jumps: 86 })
  })
})

describe('pauses', () => {
  it.each([FREE, GAME])('pauses the $mode clock after 2 s out of view and resumes by itself', (config) => {
    const { clock, session, setPoses, advanceUntilStatus } = startRunning(config)
    setPoses(EMPTY_POSE)
    clock.advanceBy(30_000)
    expect(session.getState()).toMatchObject({ pauseReason: 'outOfView', isOutOfView: true, clockSec: 2 })
    setPoses(createPose())
    advanceUntilStatus('running')
    expect(session.getState().clockSec).toBe(2)
  })

  it.each([INTERVAL, DUEL])('keeps the $mode clock running out of view', (config) => {
    const { clock, session, setPoses } = startRunning(config)
    setPoses(EMPTY_POSE)
    clock.advanceBy(10_000)
    expect(session.getState()).toMatchObject({ status: 'running', isOutOfView: true, clockSec: 10 })
  })

  it('pauses a two-player game when one person is seen for 3 s', () => {
    const { clock, session, setPoses } = startRunning(VERSUS)
    setPoses(createPose(), EMPTY_POSE)
    clock.advanceBy(3000)
    expect(session.getState().status).toBe('running')
    clock.advanceBy(100)
    expect(session.getState().pauseReason).toBe('outOfView')
  })

  it('stays paused by the user when the player comes into view', () => {
    const { clock, session, setPoses } = startRunning(FREE)
    setPoses(EMPTY_POSE)
    clock.advanceBy(3000)
    session.pause('user')
    setPoses(createPose())
    clock.advanceBy(3000)
    expect(session.getState().pauseReason).toBe('user')
  })

  it.each(['frontCam', 'earbuds'])('fault 7: locking the phone pauses a %s interval without drift', (source) => {
    const { clock, session } = startRunning(INTERVAL, source)
    clock.advanceBy(5000)
    session.setForeground(false)
    clock.advanceBy(40_000)
    session.setForeground(true)
    expect(session.getState()).toMatchObject({ pauseReason: 'background', clockSec: 5, phaseRemainingSec: 15 })
  })

  it('keeps a watch workout running in the background', () => {
    const { session, jump } = createSessionDriver(FREE, 'watch')
    jump(1)
    session.setForeground(false)
    jump(9)
    expect(session.getState()).toMatchObject({ status: 'running', jumpCount: 10 })
  })

  it('does not pause a duel', () => {
    const { session } = startRunning(DUEL)
    session.pause('user')
    expect(session.getState().status).toBe('running')
  })

  it('ends an interrupted duel with the count so far', () => {
    const { session, jump } = startRunning(DUEL)
    jump(10)
    session.setForeground(false)
    expect(session.getState()).toMatchObject({ finishReason: 'interrupted', jumpCount: 10 })
  })

  it('keeps the count when the source is lost and switched', () => {
    const { clock, session, jump, buildWorkout } = createSessionDriver(FREE, 'earbuds')
    jump(10)
    session.pause('sourceLost')
    clock.advanceBy(20_000)
    session.switchSource('rearCam')
    jump(10)
    expect(buildWorkout()).toMatchObject({ source: 'rearCam', jumps: 20, durationSec: 10 })
  })
})
