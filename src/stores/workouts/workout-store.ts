import { createStore } from 'zustand/vanilla'

import { computeNextUpdatedAt, workoutSchema } from '@/domain/workout'
import { EMPTY_STATISTICS } from '@/domain/workout-statistics'

import { openStatisticsIndex } from './statistics-index'
import { openWorkoutRecords } from './workout-records'

import type { StatisticsIndex } from './statistics-index'
import type { DeviceState, StoredWorkout, WorkoutRecords } from './workout-records'
import type { Workout } from '@/domain/workout'
import type { WorkoutHistory } from '@/domain/workout-history'
import type { Clock } from '@/services/clock/clock'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { ReadableStore } from '@/stores/persistence/persisted-store'

/** `device`: recorded or deleted on this phone or its watch. `sync`: received from the server. */
export type ChangeOrigin = 'device' | 'sync'

export interface WorkoutChange {
  record: StoredWorkout
  previousRecord: StoredWorkout | undefined
}

export type WorkoutChangeListener = (changes: WorkoutChange[], origin: ChangeOrigin) => void

/** Its state is a new `WorkoutHistory` object after every write. A failed write throws. */
export interface WorkoutStore extends ReadableStore<WorkoutHistory> {
  /** Returns `false`, and changes nothing, when the id is already saved or deleted. */
  saveWorkout: (workout: Workout) => boolean
  deleteWorkout: (id: string) => void
  /** Replaces records unconditionally: the caller resolves conflicts. */
  putRecords: (records: StoredWorkout[], origin: ChangeOrigin) => void
  /** Changes the fields that describe this device. It is not an edit: `updatedAt` stays and no change listener runs. */
  updateDeviceState: (ids: string[], deviceState: DeviceState) => void
  /** A workout or its tombstone. */
  getRecord: WorkoutRecords['getRecord']
  /** Workouts and tombstones. */
  listRecordIds: WorkoutRecords['listRecordIds']
  /** Calls `listener` synchronously after each save, deletion or `putRecords`. */
  subscribeToChanges: (listener: WorkoutChangeListener) => () => void
}

function createHistory(records: WorkoutRecords, statistics: StatisticsIndex): WorkoutHistory {
  return {
    getWorkout(id) {
      const record = records.getRecord(id)
      return record?.deleted ? undefined : record
    },
    listWorkoutsOnDate: localDate => records.readWorkoutsOnDate(localDate, workoutSchema).sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt)),
    listActiveDates: () => records.listDates().sort().reverse(),
    countActiveDates: records.countDates,
    getStatistics: (period, category = 'all') => statistics.getTable(period)?.[category] ?? EMPTY_STATISTICS,
  }
}

export function createWorkoutStore(storage: KeyValueStorage, clock: Clock): WorkoutStore {
  const records = openWorkoutRecords(storage)
  const statistics = openStatisticsIndex(storage, records)
  const changeListeners = new Set<WorkoutChangeListener>()
  const { setState, ...store } = createStore(() => createHistory(records, statistics))

  function putRecords(newRecords: StoredWorkout[], origin: ChangeOrigin): void {
    const changes = newRecords.map(record => ({ record, previousRecord: records.getRecord(record.id) }))
    const previousDates = newRecords.flatMap(record => records.getLocalDate(record.id) ?? [])
    const newDates = newRecords.flatMap(record => record.deleted ? [] : record.localDate)

    statistics.updateDates([...previousDates, ...newDates], () => newRecords.forEach(records.writeRecord))
    setState(createHistory(records, statistics), true)
    for (const listener of changeListeners) {
      try {
        listener(changes, origin)
      }
      catch (error) {
        // The records are already stored, so the write must not be reported as failed.
        console.warn('a workout change listener failed', error)
      }
    }
  }

  return {
    ...store,
    putRecords,
    getRecord: records.getRecord,
    listRecordIds: records.listRecordIds,
    saveWorkout(workout) {
      const isNew = records.getRecord(workout.id) === undefined
      if (isNew)
        putRecords([workout], 'device')
      return isNew
    },
    deleteWorkout(id) {
      const workout = store.getState().getWorkout(id)
      if (workout === undefined)
        return
      const updatedAt = computeNextUpdatedAt(workout.updatedAt, clock.getWallTimeMs())
      putRecords([{ id, updatedAt, deleted: true, cloudState: workout.cloudState === 'local' ? 'local' : 'pending' }], 'device')
    },
    updateDeviceState(ids, deviceState) {
      ids.forEach(id => records.writeDeviceState(id, deviceState))
      setState(createHistory(records, statistics), true)
    },
    subscribeToChanges(listener) {
      changeListeners.add(listener)
      return () => changeListeners.delete(listener)
    },
  }
}
