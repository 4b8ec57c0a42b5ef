import { createAppStores } from '@/stores/app-stores'
import { createFakeHealthStore } from '@dev/stand-ins/fake-health-store'
import { createStandInNetworkStatus } from '@dev/stand-ins/stand-in-network-status'
import { createStandInAppActivity } from '@dev/stand-ins/stand-in-phone'
import { createStandInWatch, RESEND_INTERVAL_MS } from '@dev/stand-ins/wearables/stand-in-watch'
import { createTestContext, flushPromises } from '@test/app-context'
import { createAccountFixture } from '@test/online-fixtures'
import { createPlanFields } from '@test/plan-fixture'

import { startAchievementUnlocking } from './achievement-unlocking'
import { startDuelAttemptTracking } from './duels/duel-attempts'
import { startHealthSync } from './health-sync'
import { startWatchHandoff } from './watch-handoff'

const WORKOUT_ID = '00000000-0000-4000-8000-000000000001'
const REPORT = {
  workoutId: WORKOUT_ID,
  isLinked: false,
  status: 'ended',
  startedAt: '2027-01-10T23:30:00-08:00',
  elapsedMs: 10_000,
  countdownMs: 0,
  pauses: [],
  jumpCount: 3,
  firstJumpIndex: 0,
  jumpTimesMs: [4000, 4500, 5000],
}

function createFixture() {
  const context = createTestContext({ appActivity: createStandInAppActivity(), healthStore: createFakeHealthStore(), networkStatus: createStandInNetworkStatus() })
  const watch = createStandInWatch(context.services)
  const subscribeToHandoffs = jest.spyOn(watch, 'subscribeToHandoffs')
  context.services.watchConnection = watch
  context.stores.profile.update({ healthSaveOn: true })
  watch.setStatus('connected')
  return {
    context,
    watch,
    startTasks: () => [startHealthSync, startAchievementUnlocking, startWatchHandoff].forEach(startTask => startTask(context)),
    deliver: (report, json = JSON.stringify(report)) => subscribeToHandoffs.mock.lastCall[0]({ workoutId: report.workoutId, json }),
    getWorkout: (id = WORKOUT_ID) => context.stores.workouts.getState().getWorkout(id),
  }
}

function startFixture() {
  const fixture = createFixture()
  fixture.startTasks()
  return fixture
}

afterEach(() => jest.restoreAllMocks())

describe('a workout recorded on the watch', () => {
  it('acceptance 10: appears with source "watch" when the phone comes into range', () => {
    const { watch, getWorkout } = startFixture()
    watch.setStatus('disconnected')
    const id = watch.recordSoloWorkout({ jumpCount: 120 })
    expect(getWorkout(id)).toBeUndefined()
    watch.setStatus('connected')
    expect(getWorkout(id)).toMatchObject({ source: 'watch', mode: 'free', jumps: 120, bestStreak: 120, avgPace: 120 })
  })

  it('fault 16: arriving twice gives one history row and one health entry', async () => {
    const { context, deliver } = startFixture()
    const writeHealth = jest.spyOn(context.services.healthStore, 'write')
    for (let deliveryIndex = 0; deliveryIndex < 2; deliveryIndex++) {
      deliver(REPORT)
      context.services.clock.advanceBy(1000)
      await flushPromises()
    }
    expect(context.stores.workouts.getState().getStatistics('all').workoutCount).toBe(1)
    expect(writeHealth).toHaveBeenCalledTimes(1)
  })

  it('fault 16: arriving before the app listens is saved when the watch resends it', () => {
    const { context, watch, startTasks, getWorkout } = createFixture()
    const id = watch.recordSoloWorkout({ jumpCount: 20 })
    startTasks()
    context.services.clock.advanceBy(RESEND_INTERVAL_MS)
    expect(getWorkout(id).jumps).toBe(20)
    expect(watch.listAcknowledgements()).toEqual([{ workoutId: id, isSaved: true }])
  })

  it('leaves rests out of an interval workout', () => {
    const { watch, getWorkout } = startFixture()
    const id = watch.recordSoloWorkout({ jumpCount: 180, intervalConfig: { workSec: 20, restSec: 10, rounds: 3 } })
    expect(getWorkout(id)).toMatchObject({ mode: 'interval', durationSec: 90, activeSec: 60, jumps: 120, streakLengths: [40, 40, 40] })
  })

  it('belongs to the day on which it started on the watch', () => {
    const { deliver, getWorkout } = startFixture()
    deliver(REPORT)
    expect(getWorkout().localDate).toBe('2027-01-10')
  })

  it('unlocks achievements', () => {
    const { context, deliver } = startFixture()
    deliver(REPORT)
    expect(context.stores.achievements.getState().size).toBeGreaterThan(0)
  })

  it('takes the plan that was active when it started', () => {
    const { context: { services, stores }, watch, getWorkout } = startFixture()
    stores.plans.createPlan(createPlanFields())
    const planId = stores.plans.getState().plans[0].id
    services.clock.advanceBy(120_000)
    stores.plans.setActivePlan(null)
    expect([180_000, 60_000].map(ageMs => getWorkout(watch.recordSoloWorkout({ jumpCount: 20, ageMs })).planId)).toEqual([null, planId])
  })

  it('is not restored after it was deleted', () => {
    const { context, watch, deliver, getWorkout } = startFixture()
    deliver(REPORT)
    context.stores.workouts.deleteWorkout(WORKOUT_ID)
    deliver(REPORT)
    expect(getWorkout()).toBeUndefined()
    expect(watch.listAcknowledgements().at(-1)).toEqual({ workoutId: WORKOUT_ID, isSaved: false })
  })

  it('is not acknowledged until it has been saved', () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const { context, watch, getWorkout } = startFixture()
    const failWrite = jest.spyOn(context.services.storage, 'set').mockImplementation(() => {
      throw new Error('storage is full')
    })
    const id = watch.recordSoloWorkout({ jumpCount: 20 })
    expect(watch.listUnacknowledgedIds()).toEqual([id])
    failWrite.mockRestore()
    watch.sendHandoffs()
    expect(getWorkout(id).jumps).toBe(20)
  })

  it.each([
    ['is under 5 s', JSON.stringify({ ...REPORT, elapsedMs: 4900 })],
    ['has no jumps', JSON.stringify({ ...REPORT, jumpCount: 0, jumpTimesMs: [] })],
    ['never started', JSON.stringify({ ...REPORT, startedAt: undefined })],
    ['is truncated', JSON.stringify(REPORT).slice(0, 60)],
    ['is still running', JSON.stringify({ ...REPORT, status: 'running' })],
    ['lacks some of its jumps', JSON.stringify({ ...REPORT, jumpCount: 9 })],
    ['has an impossible pace', JSON.stringify({ ...REPORT, jumpCount: 500, jumpTimesMs: Array.from({ length: 500 }).fill(1) })],
    ['names another workout', JSON.stringify({ ...REPORT, workoutId: crypto.randomUUID() })],
  ])('is acknowledged but not saved when it %s', (_, json) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const { context, watch, deliver } = startFixture()
    deliver(REPORT, json)
    expect(context.stores.workouts.listRecordIds()).toHaveLength(0)
    expect(watch.listAcknowledgements()).toEqual([{ workoutId: WORKOUT_ID, isSaved: false }])
  })
})

describe('a workout started on the phone', () => {
  const LINK = { id: WORKOUT_ID, planId: null, config: { mode: 'skill', skillId: 'boxerStep' } }
  const LINKED_REPORT = { ...REPORT, isLinked: true }

  function startRelaunchedFixture(draftJumpTimesMs) {
    const fixture = createFixture()
    const recording = { config: LINK.config, source: 'watch', startedAt: REPORT.startedAt, elapsedMs: 4000, jumpTimesMs: draftJumpTimesMs, pauses: [] }
    fixture.context.stores.watchLinks.put(LINK)
    fixture.context.stores.drafts.put({ id: WORKOUT_ID, planId: null, recording, stage: 'running' })
    fixture.context.stores = createAppStores(fixture.context.services)
    fixture.startTasks()
    return fixture
  }

  it('waits for Save or Discard while the app has it on screen', () => {
    const { context, watch, deliver, getWorkout } = startFixture()
    context.stores.watchLinks.put(LINK)
    deliver(LINKED_REPORT)
    expect(getWorkout()).toBeUndefined()
    expect(watch.listAcknowledgements()).toEqual([])
  })

  it('is not saved once its link has been removed', () => {
    const { deliver, getWorkout } = startFixture()
    deliver(LINKED_REPORT)
    expect(getWorkout()).toBeUndefined()
  })

  it('is saved whole, in its own mode, when the app was killed during it', () => {
    const { context, watch, deliver, getWorkout } = startRelaunchedFixture([4000])
    deliver(LINKED_REPORT)
    expect(getWorkout()).toMatchObject({ mode: 'skill', skillId: 'boxerStep', jumps: 3 })
    expect(context.stores.drafts.getState().size).toBe(0)
    expect(watch.listAcknowledgements().at(-1)).toEqual({ workoutId: WORKOUT_ID, isSaved: true })
  })

  describe('as a duel that started while the phone was locked, before the app was killed', () => {
    function startDuelFixture() {
      const fixture = createFixture()
      const account = createAccountFixture()
      fixture.context.stores.account.startSession(account)
      fixture.context.stores.watchLinks.put({ ...LINK, config: { mode: 'duel', duelId: 'duel-1' } })
      fixture.context.stores = createAppStores(fixture.context.services)
      startDuelAttemptTracking(fixture.context)
      fixture.startTasks()
      return { ...fixture, accountId: account.id, attempts: fixture.context.stores.duels.attempts }
    }

    it('spends the attempt with the watch’s count', () => {
      const { attempts, context, deliver } = startDuelFixture()
      deliver(LINKED_REPORT)
      context.services.clock.advanceBy(5000)
      expect([...attempts.getState().values()]).toMatchObject([{ duelId: 'duel-1', jumps: 3, isFinal: true }])
    })

    it('adds no attempt to a duel that has been played since', () => {
      const { accountId, attempts, deliver } = startDuelFixture()
      attempts.put({ id: crypto.randomUUID(), accountId, duelId: 'duel-1', jumps: 90, isFinal: true, refusalCode: null })
      deliver(LINKED_REPORT)
      expect([...attempts.getState().values()]).toMatchObject([{ jumps: 90 }])
    })
  })

  it('keeps the jumps from before a switch to the watch when the app was killed', () => {
    const { deliver, getWorkout } = startRelaunchedFixture([0, 500, 4000])
    deliver({ ...LINKED_REPORT, firstJumpIndex: 2, jumpCount: 5 })
    expect(getWorkout().streakLengths).toEqual([2, 3])
  })
})
