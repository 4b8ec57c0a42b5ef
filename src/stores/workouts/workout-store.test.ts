import fc from 'fast-check'

import { createMemoryStorage } from '@test/memory-storage'
import { createWorkoutFixture } from '@test/workout-fixture'
import { openWorkoutStore } from '@test/workout-store-fixture'

function failOnWrite(storage, keyPrefix) {
  return {
    ...storage,
    set(key, value) {
      if (key.startsWith(keyPrefix))
        throw new Error(`write to ${key} failed`)
      storage.set(key, value)
    },
  }
}

describe('workout store', () => {
  it('reads a saved workout after a restart', () => {
    const storage = createMemoryStorage()
    const workout = createWorkoutFixture()
    openWorkoutStore(storage).saveWorkout(workout)

    expect(openWorkoutStore(storage).getState().getWorkout(workout.id)).toEqual(workout)
  })

  it('orders a day by start time across UTC offsets', () => {
    const store = openWorkoutStore()
    const earlierWorkout = createWorkoutFixture({ startedAt: '2027-01-11T15:00:00+09:00' })
    const laterWorkout = createWorkoutFixture({ startedAt: '2027-01-11T08:00:00+00:00' })
    store.putRecords([earlierWorkout, laterWorkout], 'device')

    expect(store.getState().listWorkoutsOnDate('2027-01-11')).toEqual([laterWorkout, earlierWorkout])
  })

  it('ignores a second save of the same id', () => {
    const store = openWorkoutStore()
    const workout = createWorkoutFixture()

    expect([store.saveWorkout(workout), store.saveWorkout(workout)]).toEqual([true, false])
  })

  it('does not restore a deleted workout through saveWorkout', () => {
    const store = openWorkoutStore()
    const workout = createWorkoutFixture()
    store.saveWorkout(workout)
    store.deleteWorkout(workout.id)

    store.saveWorkout(workout)

    expect(store.getState().listActiveDates()).toEqual([])
  })

  it('keeps only the id and the time in a tombstone', () => {
    const store = openWorkoutStore()
    const workout = createWorkoutFixture({ cloudState: 'synced' })
    store.saveWorkout(workout)

    store.deleteWorkout(workout.id)

    expect(store.getRecord(workout.id)).toEqual({ id: workout.id, updatedAt: '2027-01-11T12:00:00.000Z', deleted: true, cloudState: 'pending' })
  })

  it('writes only the workout and its month when saving', () => {
    const storage = createMemoryStorage()
    const store = openWorkoutStore(storage)
    store.putRecords(['2025-03-01', '2026-07-01', '2027-01-02'].map(localDate => createWorkoutFixture({ localDate })), 'device')
    const setSpy = jest.spyOn(storage, 'set')
    const workout = createWorkoutFixture()

    store.saveWorkout(workout)

    expect(setSpy.mock.calls.map(([key]) => key)).toEqual([`workout:2027-01-11:${workout.id}`, 'statistics:2027-01'])
  })

  it('leaves the totals unchanged when the write fails', () => {
    const store = openWorkoutStore(failOnWrite(createMemoryStorage(), 'workout:'))

    expect(() => store.saveWorkout(createWorkoutFixture())).toThrow('failed')
    expect(store.getState().getStatistics('all').workoutCount).toBe(0)
  })

  it('completes a save whose month cannot be cached', () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const store = openWorkoutStore(failOnWrite(createMemoryStorage(), 'statistics:'))
    const listener = jest.fn()
    store.subscribeToChanges(listener)

    expect(store.saveWorkout(createWorkoutFixture())).toBe(true)
    expect(listener).toHaveBeenCalledTimes(1)
  })

  it('completes a save, and calls the other listeners, when one listener throws', () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const store = openWorkoutStore(createMemoryStorage())
    const laterListener = jest.fn()
    store.subscribeToChanges(() => {
      throw new Error('storage is full')
    })
    store.subscribeToChanges(laterListener)

    expect(store.saveWorkout(createWorkoutFixture())).toBe(true)
    expect(laterListener).toHaveBeenCalledTimes(1)
  })

  it('rebuilds the totals after a kill between the workout and its month', () => {
    const storage = createMemoryStorage()
    openWorkoutStore(storage).saveWorkout(createWorkoutFixture({ jumps: 100 }))
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    openWorkoutStore(failOnWrite(storage, 'statistics:')).saveWorkout(createWorkoutFixture({ jumps: 50 }))

    expect(openWorkoutStore(storage).getState().getStatistics('all').jumpCount).toBe(150)
  })

  it('fault 20: loads the other workouts when one record is corrupt', () => {
    const storage = createMemoryStorage()
    const [damagedWorkout, intactWorkout] = [createWorkoutFixture(), createWorkoutFixture()]
    openWorkoutStore(storage).putRecords([damagedWorkout, intactWorkout], 'device')
    storage.set(`workout:2027-01-11:${damagedWorkout.id}`, '{"jumps":12')

    expect(openWorkoutStore(storage).getState().listWorkoutsOnDate('2027-01-11')).toEqual([intactWorkout])
  })

  it('fault 20: keeps a corrupt record when sync replaces it', () => {
    const workout = createWorkoutFixture()
    const key = `workout:2027-01-11:${workout.id}`
    const storage = createMemoryStorage([[key, '{"jumps":12']])

    openWorkoutStore(storage).putRecords([workout], 'sync')

    expect(storage.getString(`damaged:0:${key}`)).toBe('{"jumps":12')
  })

  it('keeps every total and record equal to those of the remaining workouts', () => {
    const operation = fc.record({
      localDate: fc.constantFrom('2025-12-31', '2026-01-01', '2026-01-02', '2026-02-01'),
      jumps: fc.integer({ min: 1, max: 5000 }),
      isDeletedLater: fc.boolean(),
    })
    fc.assert(fc.property(fc.array(operation), fc.constantFrom('2025', '2026', '2026-01', '2026-01-02', 'all'), fc.boolean(), (operations, period, isRestarted) => {
      const storage = createMemoryStorage()
      const store = openWorkoutStore(storage)
      const workouts = operations.map(({ localDate, jumps }) => createWorkoutFixture({ localDate, jumps }))
      workouts.forEach(workout => store.saveWorkout(workout))
      workouts.filter((_, index) => operations[index].isDeletedLater).forEach(workout => store.deleteWorkout(workout.id))

      const expectedJumps = operations.filter(entry => !entry.isDeletedLater && (period === 'all' || entry.localDate.startsWith(period))).map(entry => entry.jumps)
      expect((isRestarted ? openWorkoutStore(storage) : store).getState().getStatistics(period)).toMatchObject({
        workoutCount: expectedJumps.length,
        jumpCount: expectedJumps.reduce((sum, jumps) => sum + jumps, 0),
        mostJumps: Math.max(0, ...expectedJumps),
      })
    }), { seed: 1 })
  })
})
