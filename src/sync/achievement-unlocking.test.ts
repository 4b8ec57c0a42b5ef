import fc from 'fast-check'

import { addLocalDays } from '@/domain/local-date'
import { createAchievementFixture, createDailyWorkouts, RIG_TODAY } from '@test/achievement-fixture'
import { createWorkoutFixture } from '@test/workout-fixture'

const PROPERTY_OPTIONS = { seed: 4, numRuns: 40 }

/** Workouts at distinct hours of the last 14 days, which span a new year. */
const workoutsArbitrary = fc.uniqueArray(
  fc.record({ dayIndex: fc.nat(13), hour: fc.nat(21), jumps: fc.integer({ min: 1, max: 3200 }), mode: fc.constantFrom('free', 'interval', 'game') }),
  { minLength: 1, maxLength: 30, size: 'max', selector: ({ dayIndex, hour }) => `${dayIndex}:${hour}` },
).map(samples => samples.map(({ dayIndex, hour, ...overrides }) => {
  const localDate = addLocalDays(RIG_TODAY, -dayIndex)
  return createWorkoutFixture({ localDate, startedAt: `${localDate}T${String(hour).padStart(2, '0')}:00:00Z`, ...overrides })
}))

function collectUnlocks(batches) {
  const { stores } = createAchievementFixture()
  batches.forEach(batch => stores.workouts.putRecords(batch, 'sync'))
  return Object.fromEntries(stores.achievements.getState())
}

describe('achievement unlocking', () => {
  it('dates an unlock at the end of its workout', () => {
    const { stores, getUnlockedAt } = createAchievementFixture()

    stores.workouts.saveWorkout(createWorkoutFixture({ source: 'watch', localDate: '2027-01-08', durationSec: 90 }))

    expect(getUnlockedAt('first-workout')).toBe('2027-01-08T09:01:30.000Z')
  })

  it('dates a total in a synced batch at the workout that reached it', () => {
    const { stores, getUnlockedAt } = createAchievementFixture()

    stores.workouts.putRecords(createDailyWorkouts(20, RIG_TODAY, { jumps: 100 }), 'sync')

    expect(getUnlockedAt('total-jumps-1000')).toBe('2027-01-01T09:01:00.000Z')
  })

  it('moves an unlock to an earlier workout that arrives later', () => {
    const { stores, getUnlockedAt } = createAchievementFixture()
    stores.workouts.saveWorkout(createWorkoutFixture())

    stores.workouts.putRecords([createWorkoutFixture({ localDate: '2025-06-01' })], 'sync')

    expect(getUnlockedAt('first-workout')).toBe('2025-06-01T09:01:00.000Z')
  })

  it('dates a run that a late workout completes at its last day', () => {
    const { stores, getUnlockedAt } = createAchievementFixture()
    const [firstWorkout, middleWorkout, lastWorkout] = createDailyWorkouts(3)
    stores.workouts.putRecords([firstWorkout, lastWorkout], 'device')

    stores.workouts.saveWorkout(middleWorkout)

    expect(getUnlockedAt('day-run-3')).toBe('2027-01-11T09:01:00.000Z')
  })

  it('keeps an unlock across the deletion of its workout and a relaunch', () => {
    const { stores, storage } = createAchievementFixture()
    const workout = createWorkoutFixture()
    stores.workouts.saveWorkout(workout)

    stores.workouts.deleteWorkout(workout.id)

    expect(createAchievementFixture(storage).getUnlockedAt('first-workout')).toBeDefined()
  })

  it.each(['first-workout', 'day-run-3'])('unlocks %s at launch after a kill that followed the save', (id) => {
    const { stores, storage, stop } = createAchievementFixture()
    stop()
    stores.workouts.putRecords(createDailyWorkouts(3), 'device')

    expect(createAchievementFixture(storage).getUnlockedAt(id)).toBeDefined()
  })

  it('does not fail the save when an unlock cannot be written', () => {
    const { stores, storage } = createAchievementFixture()
    const { set } = storage
    const warn = jest.spyOn(console, 'warn').mockImplementation()
    storage.set = (key, value) => {
      if (key.startsWith('achievement:'))
        throw new Error('disk full')
      set(key, value)
    }

    expect(stores.workouts.saveWorkout(createWorkoutFixture())).toBe(true)
    warn.mockRestore()
  })

  it('gives the same unlocks and dates for any order and batching of arrival', () => {
    fc.assert(fc.property(workoutsArbitrary, (workouts) => {
      const inOrder = [...workouts].sort((a, b) => a.startedAt.localeCompare(b.startedAt))
      const expectedUnlocks = collectUnlocks(inOrder.map(workout => [workout]))

      expect(collectUnlocks(workouts.map(workout => [workout]))).toEqual(expectedUnlocks)
      expect(collectUnlocks([workouts])).toEqual(expectedUnlocks)
    }), PROPERTY_OPTIONS)
  })
})

describe('achievement preview', () => {
  it('unlocks nothing', () => {
    const { stores, listNewIds } = createAchievementFixture()

    expect(listNewIds(createWorkoutFixture({ jumps: 60 }))).toEqual(['first-workout', 'streak-50'])
    expect(stores.achievements.getState().size).toBe(0)
  })

  it('lists the same achievements after the save', () => {
    const { stores, listNewIds } = createAchievementFixture()
    stores.workouts.saveWorkout(createWorkoutFixture({ localDate: '2027-01-10', jumps: 60 }))
    const workout = createWorkoutFixture({ jumps: 100 })

    stores.workouts.saveWorkout(workout)

    expect(listNewIds(workout)).toEqual(['streak-100', 'speed-100'])
  })

  it('equals what saving unlocks', () => {
    fc.assert(fc.property(workoutsArbitrary, ([workout, ...savedWorkouts]) => {
      const { stores, listNewIds } = createAchievementFixture()
      stores.workouts.putRecords(savedWorkouts, 'device')
      const previewIds = listNewIds(workout)
      const previousUnlocks = stores.achievements.getState()

      stores.workouts.saveWorkout(workout)

      const unlockedIds = [...stores.achievements.getState().keys()].filter(id => !previousUnlocks.has(id))
      expect(previewIds.sort()).toEqual(unlockedIds.sort())
    }), PROPERTY_OPTIONS)
  })
})
