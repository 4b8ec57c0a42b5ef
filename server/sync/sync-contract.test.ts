import fc from 'fast-check'

import { shouldReplaceWorkout, SYNC_LIMITS } from '@contracts/sync'
import { createInMemorySyncServer } from '@dev/server/in-memory-sync-server'
import { createPlayer, createTombstone, createWorkoutData, EMPTY_SYNC_REQUEST, grantPro, setUpServer, START_TIME_MS } from '@test/server/test-server'

const EARLIER = '2027-01-11T10:00:00.000Z'
const LATER = '2027-01-11T11:00:00.000Z'
const server = setUpServer()
let accountCount = 0

async function createRealAccount() {
  accountCount += 1
  const player = await createPlayer(server, `player${accountCount}`)
  await grantPro(player)
  return {
    async sync(request) {
      const { status, body } = await player.send('POST', '/sync', request)
      return status === 200 ? body : Promise.reject(body)
    },
    setPro: isPro => grantPro(player, !isPro),
  }
}

const createWorkouts = (count, overrides = {}) => Array.from({ length: count }, () => createWorkoutData(overrides))

describe.each([['the real server', createRealAccount], ['the in-memory stand-in', createInMemorySyncServer]])('%s', (_name, createAccount) => {
  let account
  const sendSync = (request = {}) => account.sync({ ...EMPTY_SYNC_REQUEST, ...request })
  const pushWorkouts = (...workouts) => sendSync({ workouts })

  /** Pushes each record in a request of its own, and returns what a new device receives. */
  async function resolveConflict(...records) {
    for (const record of records)
      await pushWorkouts(record)
    return (await sendSync()).workouts
  }

  beforeEach(async () => {
    account = await createAccount()
  })

  it('hands a pushed workout to another device', async () => {
    const workout = createWorkoutData()
    expect(await resolveConflict(workout)).toEqual([workout])
  })

  it('does not send a request\'s own records back', async () => {
    const reply = await pushWorkouts(createWorkoutData())
    expect([reply.workouts, (await sendSync({ cursor: reply.cursor })).workouts]).toEqual([[], []])
  })

  it('delivers a change with an old updatedAt after the cursor', async () => {
    const { cursor } = await pushWorkouts(createWorkoutData({ updatedAt: LATER }))
    const workout = createWorkoutData({ updatedAt: EARLIER })
    await pushWorkouts(workout)
    expect((await sendSync({ cursor })).workouts).toEqual([workout])
  })

  it('does not advance the cursor for a retried push', async () => {
    const workout = createWorkoutData()
    const { cursor } = await pushWorkouts(workout)
    expect((await pushWorkouts(workout)).cursor).toBe(cursor)
  })

  describe.each([['in order', records => records], ['in reverse', records => records.toReversed()]])('with versions that arrive %s', (_order, orderRecords) => {
    const workout = createWorkoutData({ updatedAt: EARLIER })

    it('keeps the latest updatedAt', async () => {
      const edit = { ...workout, jumps: 1, updatedAt: LATER }
      expect(await resolveConflict(...orderRecords([workout, edit]))).toEqual([edit])
    })

    it('compares updatedAt as an instant across UTC offsets', async () => {
      const edit = { ...workout, jumps: 1, updatedAt: '2027-01-11T03:00:00-08:00' }
      expect(await resolveConflict(...orderRecords([workout, edit]))).toEqual([edit])
    })

    it('lets a deletion win a tie', async () => {
      const tombstone = createTombstone(workout.id, EARLIER)
      expect(await resolveConflict(...orderRecords([workout, tombstone]))).toEqual([tombstone])
    })

    it('keeps the same one of two tied edits', async () => {
      expect(await resolveConflict(...orderRecords([{ ...workout, jumps: 1 }, { ...workout, jumps: 2 }]))).toMatchObject([{ jumps: 2 }])
    })

    it('resolves two versions within one request', async () => {
      await pushWorkouts(...orderRecords([workout, createTombstone(workout.id, LATER)]))
      expect((await sendSync()).workouts).toEqual([createTombstone(workout.id, LATER)])
    })

    it('keeps the earliest unlock date', async () => {
      for (const unlockedAt of orderRecords([EARLIER, LATER]))
        await sendSync({ achievements: [{ id: 'first-jump', unlockedAt }] })
      expect((await sendSync()).achievements).toEqual([{ id: 'first-jump', unlockedAt: EARLIER }])
    })
  })

  it('fault 18: keeps a deletion when a device that was offline pushes the workout again', async () => {
    const workout = createWorkoutData({ updatedAt: EARLIER })
    const { cursor } = await pushWorkouts(workout)
    await pushWorkouts(createTombstone(workout.id, LATER))
    expect((await sendSync({ cursor, workouts: [workout] })).workouts).toEqual([createTombstone(workout.id, LATER)])
  })

  it('reports an invalid record and stores the rest', async () => {
    const workout = createWorkoutData()
    const { rejected } = await sendSync({ workouts: [{ ...createWorkoutData(), jumps: -1 }, workout, null], achievements: [{ id: 'first-jump' }] })
    expect(rejected).toMatchObject([
      { kind: 'workout', index: 0, field: 'jumps' },
      { kind: 'workout', index: 2, field: null },
      { kind: 'achievement', index: 0, field: 'unlockedAt' },
    ])
    expect((await sendSync()).workouts).toEqual([workout])
  })

  it('refuses more records than the limit', async () => {
    await expect(pushWorkouts(...createWorkouts(SYNC_LIMITS.maxRecordCount + 1))).rejects.toMatchObject({ code: 'invalid_request', field: 'workouts' })
  })

  it('pages by record count', async () => {
    await pushWorkouts(...createWorkouts(SYNC_LIMITS.maxRecordCount))
    await pushWorkouts(...createWorkouts(5))
    const first = await sendSync()
    const second = await sendSync({ cursor: first.cursor })
    expect([first, second].map(page => [page.workouts.length, page.hasMore])).toEqual([[200, true], [5, false]])
  })

  it('pages by size', async () => {
    await pushWorkouts(...createWorkouts(4, { streakLengths: Array.from({ length: 86_400 }).fill(100_000) }))
    const first = await sendSync()
    const second = await sendSync({ cursor: first.cursor })
    expect([first, second].map(page => [page.workouts.length, page.hasMore])).toEqual([[3, true], [1, false]])
  })

  it('starts again from a cursor that it never issued', async () => {
    await pushWorkouts(createWorkoutData())
    expect((await sendSync({ cursor: Number.MAX_SAFE_INTEGER })).workouts).toHaveLength(1)
  })

  it('stores nothing without Pro, and keeps what it has', async () => {
    const workout = createWorkoutData()
    await pushWorkouts(workout)
    await account.setPro(false)
    await expect(pushWorkouts(createTombstone(workout.id, LATER))).rejects.toMatchObject({ code: 'pro_required' })
    await account.setPro(true)
    expect((await sendSync()).workouts).toEqual([workout])
  })

  it('keeps accounts apart when they use the same workout id', async () => {
    const workout = createWorkoutData()
    await pushWorkouts(workout)
    const otherReply = await (await createAccount()).sync({ ...EMPTY_SYNC_REQUEST, workouts: [createTombstone(workout.id, LATER)] })
    expect([otherReply.workouts, (await sendSync()).workouts]).toEqual([[], [workout]])
  })

  describe('with three devices', () => {
    const workouts = createWorkouts(3)
    const stepArbitrary = fc.record({
      deviceIndex: fc.nat(2),
      action: fc.constantFrom('edit', 'delete', 'sync', 'loseReply'),
      workout: fc.constantFrom(...workouts),
      // A narrow range stands for skewed clocks and makes ties common.
      clockOffsetMs: fc.nat(3),
      jumps: fc.nat(9),
    })

    function mergeRecord(records, record) {
      if (!records[record.id] || shouldReplaceWorkout(records[record.id], record))
        records[record.id] = record
    }

    function changeRecord(device, { action, workout, clockOffsetMs, jumps }) {
      const previousMs = Date.parse(device.records[workout.id]?.updatedAt ?? EARLIER)
      const updatedAt = new Date(Math.max(START_TIME_MS + clockOffsetMs, previousMs + 1)).toISOString()
      const record = action === 'edit' ? { ...workout, jumps, updatedAt } : createTombstone(workout.id, updatedAt)
      device.records[record.id] = record
      device.pending.push(record)
      return record
    }

    async function syncDevice(device, isReplyLost = false) {
      const reply = await sendSync({ cursor: device.cursor, workouts: device.pending })
      if (isReplyLost)
        return
      reply.workouts.forEach(record => mergeRecord(device.records, record))
      Object.assign(device, { cursor: reply.cursor, pending: [] })
    }

    it('converges on the winning versions under edits, deletions, lost replies and skewed clocks', async () => {
      await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
        account = await createAccount()
        const devices = Array.from({ length: 3 }, () => ({ cursor: 0, records: {}, pending: [] }))
        const expectedRecords = {}
        for (const step of steps) {
          if (step.action === 'edit' || step.action === 'delete')
            mergeRecord(expectedRecords, changeRecord(devices[step.deviceIndex], step))
          else
            await syncDevice(devices[step.deviceIndex], step.action === 'loseReply')
        }
        for (const device of [...devices, ...devices])
          await syncDevice(device)
        expect(devices.map(device => device.records)).toEqual([expectedRecords, expectedRecords, expectedRecords])
      }), { seed: 1, numRuns: 20 })
    })
  })
})
