import fc from 'fast-check'

import { computeNextUpdatedAt } from '@/domain/workout'
import { workoutRecordSchema } from '@contracts/workout'
import { createInMemorySyncServer } from '@dev/server/in-memory-sync-server'
import { createTestContext, flushPromises } from '@test/app-context'
import { createWorkoutFixture } from '@test/workout-fixture'

import { enableCloudSync } from './cloud-sync'
import { createSyncEngine } from './sync-engine'

const DAY_MS = 86_400_000

/** `exchangePage` can be replaced, to lose or delay a reply. */
function createDevice(server, services = {}) {
  const context = createTestContext(services)
  enableCloudSync(context.stores, 'account', { shouldUploadExisting: true })
  const device = { ...context, requests: [], exchangePage: server.sync }
  device.engine = createSyncEngine(context, (request) => {
    device.requests.push(request)
    return device.exchangePage(request)
  })
  context.stores.workouts.subscribeToChanges(device.engine.handleChanges)
  return device
}

function relaunchDevice(device, server) {
  device.engine.stop()
  return createDevice(server, device.services)
}

function editWorkout({ services, stores }, id, jumps) {
  const workout = stores.workouts.getState().getWorkout(id)
  if (workout !== undefined)
    stores.workouts.putRecords([{ ...workout, jumps, updatedAt: computeNextUpdatedAt(workout.updatedAt, services.clock.getWallTimeMs()) }], 'device')
}

function listRecords({ stores: { workouts } }) {
  return workouts.listRecordIds().sort().map(workouts.getRecord)
}

function saveWorkouts(device, workoutCount) {
  const workouts = Array.from({ length: workoutCount }, () => createWorkoutFixture())
  device.stores.workouts.putRecords(workouts, 'device')
  return workouts
}

function createDevicePair() {
  const server = createInMemorySyncServer()
  return { server, deviceA: createDevice(server), deviceB: createDevice(server) }
}

describe('sync engine', () => {
  it('moves a saved workout from pending to synced', async () => {
    const { deviceA } = createDevicePair()
    saveWorkouts(deviceA, 1)
    expect(listRecords(deviceA)[0].cloudState).toBe('pending')
    await deviceA.engine.syncRecords()
    expect(listRecords(deviceA)[0].cloudState).toBe('synced')
  })

  it('uploads and downloads in pages', async () => {
    const { deviceA, deviceB } = createDevicePair()
    saveWorkouts(deviceA, 450)
    await deviceA.engine.syncRecords()
    await deviceB.engine.syncRecords()
    expect(deviceA.requests.map(request => request.workouts.length)).toEqual([200, 200, 50])
    expect(listRecords(deviceB)).toHaveLength(450)
  })

  it('does not upload the fields that describe one device', async () => {
    const { deviceA } = createDevicePair()
    const [workout] = saveWorkouts(deviceA, 1)
    await deviceA.engine.syncRecords()
    expect(deviceA.requests[0].workouts).toEqual([workoutRecordSchema.parse(workout)])
  })

  it('keeps healthSynced when a newer version replaces the record', async () => {
    const { deviceA, deviceB } = createDevicePair()
    const [{ id }] = saveWorkouts(deviceA, 1)
    deviceA.stores.workouts.updateDeviceState([id], { healthSynced: true })
    await deviceA.engine.syncRecords()
    await deviceB.engine.syncRecords()

    editWorkout(deviceB, id, 7)
    await deviceB.engine.syncRecords()
    await deviceA.engine.syncRecords()

    expect([deviceA, deviceB].flatMap(listRecords)).toMatchObject([{ jumps: 7, healthSynced: true }, { jumps: 7, healthSynced: false }])
  })

  it('uploads a deletion made while the workout was in flight', async () => {
    const { server, deviceA, deviceB } = createDevicePair()
    const [{ id }] = saveWorkouts(deviceA, 1)
    deviceA.exchangePage = request => server.sync(request).finally(() => deviceA.stores.workouts.deleteWorkout(id))
    await deviceA.engine.syncRecords()
    await deviceB.engine.syncRecords()
    expect(listRecords(deviceB)).toMatchObject([{ id, deleted: true }])
  })

  it('syncs the rest when the server rejects one record', async () => {
    const { server, deviceA } = createDevicePair()
    const [rejected] = saveWorkouts(deviceA, 3)
    deviceA.exchangePage = request => server.sync({ ...request, workouts: request.workouts.map(record => record.id === rejected.id ? {} : record) })
    await deviceA.engine.syncRecords()
    expect(listRecords(deviceA).map(record => record.cloudState)).toEqual(['pending', 'synced', 'synced'])
    expect(deviceA.stores.cloudSync.progress.getState().rejectedCount).toBe(1)
  })

  it('keeps the earliest unlock date on both devices', async () => {
    const { deviceA, deviceB } = createDevicePair()
    deviceA.stores.achievements.mergeUnlocks([{ id: 'first-workout', unlockedAt: '2027-01-05T00:00:00Z' }])
    deviceB.stores.achievements.mergeUnlocks([{ id: 'first-workout', unlockedAt: '2027-01-02T00:00:00Z' }])
    for (const device of [deviceA, deviceB, deviceA])
      await device.engine.syncRecords()
    expect([deviceA, deviceB].map(({ stores }) => stores.achievements.getState().get('first-workout').unlockedAt)).toEqual(['2027-01-02T00:00:00Z', '2027-01-02T00:00:00Z'])
  })

  it('reads no workout in a sync without changes', async () => {
    const { deviceA } = createDevicePair()
    saveWorkouts(deviceA, 50)
    await deviceA.engine.syncRecords()
    const getString = jest.spyOn(deviceA.services.storage, 'getString')
    await deviceA.engine.syncRecords()
    expect(getString).not.toHaveBeenCalled()
  })

  it('yields to the event loop once a time slice is used up', async () => {
    const { deviceA } = createDevicePair()
    saveWorkouts(deviceA, 50)
    let monotonicMs = 0
    jest.spyOn(deviceA.services.clock, 'getMonotonicMs').mockImplementation(() => monotonicMs += 10)
    void deviceA.engine.syncRecords()
    await flushPromises()
    expect(deviceA.requests).toEqual([])
  })

  it('drops a reply that arrives after it was stopped', async () => {
    const { server, deviceA, deviceB } = createDevicePair()
    saveWorkouts(deviceA, 1)
    await deviceA.engine.syncRecords()
    deviceB.exchangePage = request => server.sync(request).finally(deviceB.engine.stop)
    await expect(deviceB.engine.syncRecords()).rejects.toThrow('stopped')
    expect(listRecords(deviceB)).toEqual([])
  })
})

describe('three devices', () => {
  const ACTIONS = ['save', 'save', 'edit', 'edit', 'delete', 'unlock', 'sync', 'sync', 'loseRequest', 'loseReply', 'editInFlight', 'skewClock', 'relaunch']
  const stepArbitrary = fc.record({ action: fc.constantFrom(...ACTIONS), deviceIndex: fc.nat(2), value: fc.nat(400) })

  async function runStep(server, devices, { action, deviceIndex, value }) {
    const device = devices[deviceIndex]
    const { services: { clock }, stores: { achievements, workouts } } = device
    const ids = workouts.listRecordIds()
    const id = ids[value % ids.length]
    const now = new Date(clock.getWallTimeMs()).toISOString()
    const syncThrough = (exchangePage) => {
      device.exchangePage = exchangePage
      return device.engine.syncRecords().catch(() => {})
    }
    await {
      save: () => workouts.saveWorkout(createWorkoutFixture({ jumps: value, updatedAt: now })),
      edit: () => editWorkout(device, id, value),
      delete: () => workouts.deleteWorkout(id),
      unlock: () => achievements.mergeUnlocks([{ id: `badge-${value % 3}`, unlockedAt: now }]),
      sync: () => syncThrough(server.sync),
      loseRequest: () => syncThrough(() => Promise.reject(new Error('request lost'))),
      loseReply: () => syncThrough(request => server.sync(request).then(() => Promise.reject(new Error('reply lost')))),
      editInFlight: () => syncThrough((request) => {
        device.exchangePage = server.sync
        return server.sync(request).finally(() => editWorkout(device, id, value))
      }),
      skewClock: () => clock.setWallTimeMs(clock.getWallTimeMs() + (value % 7 - 3) * DAY_MS),
      relaunch: () => devices[deviceIndex] = relaunchDevice(device, server),
    }[action]()
  }

  /** The latest `updatedAt` that any device holds for each id, and whether a deletion has it. */
  function listExpectedVersions(devices) {
    const versionById = new Map()
    const records = devices.flatMap(listRecords).sort((a, b) => a.updatedAt.localeCompare(b.updatedAt) || a.deleted - b.deleted)
    records.forEach(({ id, updatedAt, deleted }) => versionById.set(id, { id, updatedAt, deleted, cloudState: 'synced' }))
    return [...versionById.keys()].sort().map(id => versionById.get(id))
  }

  it('converge on the latest versions under random edits, deletions, lost replies and skewed clocks', async () => {
    await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 80, size: 'max' }), async (steps) => {
      const server = createInMemorySyncServer()
      const devices = [createDevice(server), createDevice(server), createDevice(server)]
      for (const step of steps)
        await runStep(server, devices, step)
      const expectedVersions = listExpectedVersions(devices)

      for (const deviceIndex of [0, 1, 2, 0, 1])
        await runStep(server, devices, { action: 'sync', deviceIndex, value: 0 })

      expect(listRecords(devices[0])).toMatchObject(expectedVersions)
      for (const device of devices.slice(1)) {
        expect(listRecords(device)).toEqual(listRecords(devices[0]))
        expect(device.stores.achievements.getState()).toEqual(devices[0].stores.achievements.getState())
        expect(device.stores.workouts.getState().getStatistics('all').jumpCount).toBe(devices[0].stores.workouts.getState().getStatistics('all').jumpCount)
      }
    }), { seed: 6, numRuns: 150 })
  })
})
