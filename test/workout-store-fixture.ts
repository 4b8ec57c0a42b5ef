import { createWorkoutStore } from '@/stores/workouts/workout-store'

import { createManualClock } from './manual-clock'
import { createMemoryStorage } from './memory-storage'
import { createWorkoutFixture } from './workout-fixture'

import type { Workout } from '@/domain/workout'

export function openWorkoutStore(storage = createMemoryStorage()) {
  return createWorkoutStore(storage, createManualClock(Date.parse('2027-01-11T12:00:00Z')))
}

/** A history with one workout per entry. */
export function createHistoryFixture(workouts: Partial<Workout>[]) {
  const store = openWorkoutStore()
  store.putRecords(workouts.map(overrides => createWorkoutFixture(overrides)), 'device')
  return store.getState()
}
