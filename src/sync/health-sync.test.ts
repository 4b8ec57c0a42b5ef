import { createAppStores } from '@/stores/app-stores'
import { createFakeHealthStore } from '@dev/stand-ins/fake-health-store'
import { createStandInNetworkStatus } from '@dev/stand-ins/stand-in-network-status'
import { createTestContext, flushPromises } from '@test/app-context'
import { createWorkoutFixture } from '@test/workout-fixture'

import { startHealthSync } from './health-sync'

const workout = createWorkoutFixture()

function startApp() {
  const context = createTestContext({ healthStore: createFakeHealthStore(), networkStatus: createStandInNetworkStatus() })
  context.stores.profile.update({ healthSaveOn: true })
  return { ...context.services, ...context.stores, services: context.services, stopSync: startHealthSync(context) }
}

describe('health sync', () => {
  it('writes a saved workout and sets healthSynced', async () => {
    const { workouts, healthStore } = startApp()

    workouts.saveWorkout(workout)
    await flushPromises()

    expect([healthStore.listWorkoutIds(), workouts.getRecord(workout.id).healthSynced]).toEqual([[workout.id], true])
  })

  it('writes nothing while health saving is off', async () => {
    const { workouts, healthStore, profile } = startApp()
    profile.update({ healthSaveOn: false })

    workouts.saveWorkout(workout)
    await flushPromises()

    expect(healthStore.listWorkoutIds()).toEqual([])
  })

  it('does not write a workout that arrived through sync', async () => {
    const { workouts, healthStore } = startApp()

    workouts.putRecords([workout], 'sync')
    await flushPromises()

    expect(healthStore.listWorkoutIds()).toEqual([])
  })

  it('leaves healthSynced false when the permission is denied', async () => {
    const { workouts, healthStore } = startApp()
    healthStore.setAccessOutcome('denied')

    workouts.saveWorkout(workout)
    await flushPromises()

    expect(workouts.getRecord(workout.id).healthSynced).toBe(false)
  })

  it('completes a failed write after a restart', async () => {
    const { workouts, healthStore, services, stopSync } = startApp()
    healthStore.setIsFailing(true)
    workouts.saveWorkout(workout)
    await flushPromises()
    stopSync()

    healthStore.setIsFailing(false)
    startHealthSync({ services, stores: createAppStores(services) })
    await flushPromises()

    expect(healthStore.listWorkoutIds()).toEqual([workout.id])
  })

  it('fault 15: leaves no copy when the write is queued', async () => {
    const { workouts, healthStore, networkStatus } = startApp()
    networkStatus.setOnline(false)
    workouts.saveWorkout(workout)

    workouts.deleteWorkout(workout.id)
    networkStatus.setOnline(true)
    await flushPromises()

    expect(healthStore.listWorkoutIds()).toEqual([])
  })

  it('fault 15: leaves no copy when the write is in flight', async () => {
    const { workouts, healthStore } = startApp()
    const { write } = healthStore
    let finishWrite
    healthStore.write = data => new Promise((resolve) => {
      finishWrite = () => resolve(write(data))
    })
    workouts.saveWorkout(workout)
    await flushPromises()

    workouts.deleteWorkout(workout.id)
    finishWrite()
    await flushPromises()

    expect(healthStore.listWorkoutIds()).toEqual([])
  })

  it('fault 15: leaves no copy when the write is done', async () => {
    const { workouts, healthStore } = startApp()
    workouts.saveWorkout(workout)
    await flushPromises()

    workouts.deleteWorkout(workout.id)
    await flushPromises()

    expect(healthStore.listWorkoutIds()).toEqual([])
  })

  it('removes the copy when the deletion arrives through sync', async () => {
    const { workouts, healthStore } = startApp()
    workouts.saveWorkout(workout)
    await flushPromises()

    workouts.putRecords([{ id: workout.id, updatedAt: '2027-01-12T00:00:00Z', deleted: true, cloudState: 'synced' }], 'sync')
    await flushPromises()

    expect(healthStore.listWorkoutIds()).toEqual([])
  })

  it('removes the copy once a revoked permission is granted again', async () => {
    const { workouts, healthStore, clock } = startApp()
    workouts.saveWorkout(workout)
    await flushPromises()
    healthStore.setAccessOutcome('denied')
    workouts.deleteWorkout(workout.id)
    await flushPromises()

    healthStore.setAccessOutcome('granted')
    clock.advanceBy(2000)
    await flushPromises()

    expect(healthStore.listWorkoutIds()).toEqual([])
  })
})
