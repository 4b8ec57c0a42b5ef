import { deletedWorkoutSchema, workoutSchema } from '@/domain/workout'
import { readRecord } from '@/stores/persistence/read-record'

import type { LocalDate } from '@/domain/local-date'
import type { DeletedWorkout, Workout } from '@/domain/workout'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { z } from 'zod'

export type StoredWorkout = Workout | DeletedWorkout
export type DeviceState = Partial<Pick<Workout, 'healthSynced' | 'cloudState'>>

/** One storage key per workout. The keys hold the date, so listing them builds the index without parsing a record. */
export interface WorkoutRecords {
  getRecord: (id: string) => StoredWorkout | undefined
  /** The date under which the workout is stored; `undefined` for a deleted or unknown id. */
  getLocalDate: (id: string) => LocalDate | undefined
  listRecordIds: () => string[]
  listDates: () => LocalDate[]
  countDates: () => number
  /** Reads each workout of the day through `schema`, which may select only some fields. */
  readWorkoutsOnDate: <Value>(localDate: LocalDate, schema: z.ZodType<Value>) => Value[]
  writeRecord: (record: StoredWorkout) => void
  /** Does nothing for an unknown or damaged record. */
  writeDeviceState: (id: string, deviceState: DeviceState) => void
}

const WORKOUT_KEY_PREFIX = 'workout:'
const TOMBSTONE_KEY_PREFIX = 'tombstone:'
const DATE_END_INDEX = WORKOUT_KEY_PREFIX.length + 'yyyy-MM-dd'.length

function getWorkoutKey(localDate: LocalDate, id: string): string {
  return `${WORKOUT_KEY_PREFIX}${localDate}:${id}`
}

export function openWorkoutRecords(storage: KeyValueStorage): WorkoutRecords {
  const dateById = new Map<string, LocalDate>()
  const idsByDate = new Map<LocalDate, Set<string>>()
  const deletedIds = new Set<string>()

  function addToIndex(id: string, localDate: LocalDate): void {
    dateById.set(id, localDate)
    idsByDate.set(localDate, (idsByDate.get(localDate) ?? new Set<string>()).add(id))
  }

  function removeWorkout(id: string, localDate: LocalDate): void {
    storage.remove(getWorkoutKey(localDate, id))
    dateById.delete(id)
    idsByDate.get(localDate)?.delete(id)
    if (idsByDate.get(localDate)?.size === 0)
      idsByDate.delete(localDate)
  }

  // The new record is written before the old one is removed, so an interruption loses neither.
  function writeRecord(record: StoredWorkout): void {
    const previousDate = dateById.get(record.id)
    if (record.deleted) {
      storage.set(TOMBSTONE_KEY_PREFIX + record.id, JSON.stringify(deletedWorkoutSchema.parse(record)))
      deletedIds.add(record.id)
      if (previousDate !== undefined)
        removeWorkout(record.id, previousDate)
      return
    }

    storage.set(getWorkoutKey(record.localDate, record.id), JSON.stringify(workoutSchema.parse(record)))
    if (previousDate !== undefined && previousDate !== record.localDate)
      removeWorkout(record.id, previousDate)
    if (deletedIds.delete(record.id))
      storage.remove(TOMBSTONE_KEY_PREFIX + record.id)
    addToIndex(record.id, record.localDate)
  }

  function getRecord(id: string): StoredWorkout | undefined {
    const localDate = dateById.get(id)
    return localDate === undefined
      ? readRecord(storage, TOMBSTONE_KEY_PREFIX + id, deletedWorkoutSchema)
      : readRecord(storage, getWorkoutKey(localDate, id), workoutSchema)
  }

  function writeDeviceState(id: string, deviceState: DeviceState): void {
    const record = getRecord(id)
    if (record?.deleted)
      writeRecord({ ...record, ...deviceState })
    // getRecord has just validated the workout. Validating it again would add a quarter to a first upload.
    else if (record)
      storage.set(getWorkoutKey(record.localDate, id), JSON.stringify({ ...record, ...deviceState }))
  }

  for (const key of storage.getAllKeys()) {
    if (key.startsWith(WORKOUT_KEY_PREFIX))
      addToIndex(key.slice(DATE_END_INDEX + 1), key.slice(WORKOUT_KEY_PREFIX.length, DATE_END_INDEX))
    else if (key.startsWith(TOMBSTONE_KEY_PREFIX))
      deletedIds.add(key.slice(TOMBSTONE_KEY_PREFIX.length))
  }
  // A workout beside its tombstone is an interrupted deletion.
  for (const id of deletedIds) {
    const localDate = dateById.get(id)
    if (localDate !== undefined)
      removeWorkout(id, localDate)
  }

  return {
    getRecord,
    writeDeviceState,
    getLocalDate: id => dateById.get(id),
    listRecordIds: () => [...dateById.keys(), ...deletedIds],
    listDates: () => [...idsByDate.keys()],
    countDates: () => idsByDate.size,
    readWorkoutsOnDate: (localDate, schema) => [...idsByDate.get(localDate) ?? []].flatMap(id => readRecord(storage, getWorkoutKey(localDate, id), schema) ?? []),
    writeRecord,
  }
}
