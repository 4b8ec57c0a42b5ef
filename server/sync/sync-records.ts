import { achievementUnlockSchema } from '@contracts/achievement'
import { shouldReplaceAchievement, shouldReplaceWorkout, SYNC_LIMITS } from '@contracts/sync'
import { workoutRecordSchema } from '@contracts/workout'

import type { AchievementUnlock } from '@contracts/achievement'
import type { RejectedRecord, SyncRecordKind, SyncRequest, SyncResponse } from '@contracts/sync'
import type { WorkoutRecord } from '@contracts/workout'

export type SyncRecord = WorkoutRecord | AchievementUnlock

const RECORD_SCHEMAS = { workout: workoutRecordSchema, achievement: achievementUnlockSchema }

export function isWorkoutRecord(record: SyncRecord): record is WorkoutRecord {
  return 'updatedAt' in record
}

export function getRecordKey(record: SyncRecord): string {
  return `${isWorkoutRecord(record) ? 'workout' : 'achievement'}:${record.id}`
}

/** Validates each record alone. Parsing drops unknown fields, so a tombstone keeps only its id and time. */
export function parseRecords({ workouts, achievements }: SyncRequest): { records: SyncRecord[], rejected: RejectedRecord[] } {
  const records: SyncRecord[] = []
  const rejected: RejectedRecord[] = []

  function parseRecord(kind: SyncRecordKind, input: unknown, index: number): void {
    const result = RECORD_SCHEMAS[kind].safeParse(input)
    if (!result.success) {
      const [{ path, message }] = result.error.issues
      rejected.push({ kind, index, field: path.join('.') || null, message })
    }
    else if (JSON.stringify(result.data).length > SYNC_LIMITS.maxRecordBytes) {
      rejected.push({ kind, index, field: null, message: `record must be at most ${SYNC_LIMITS.maxRecordBytes} bytes` })
    }
    else {
      records.push(result.data)
    }
  }

  workouts.forEach((input, index) => parseRecord('workout', input, index))
  achievements.forEach((input, index) => parseRecord('achievement', input, index))
  return { records, rejected }
}

/** `current` and `candidate` have the same key, and so the same kind. */
function shouldReplaceRecord(current: SyncRecord, candidate: SyncRecord): boolean {
  return isWorkoutRecord(current)
    ? shouldReplaceWorkout(current, candidate as WorkoutRecord)
    : shouldReplaceAchievement(current, candidate as AchievementUnlock)
}

/** The `candidates` that win against `storedRecords` and against each other: at most one per key. */
export function selectChangedRecords(storedRecords: SyncRecord[], candidates: SyncRecord[]): SyncRecord[] {
  const storedByKey = new Map(storedRecords.map(record => [getRecordKey(record), record]))
  const changedByKey = new Map<string, SyncRecord>()
  for (const candidate of candidates) {
    const key = getRecordKey(candidate)
    const current = changedByKey.get(key) ?? storedByKey.get(key)
    if (!current || shouldReplaceRecord(current, candidate))
      changedByKey.set(key, candidate)
  }
  return [...changedByKey.values()]
}

export function groupRecordsByKind(records: SyncRecord[]): Pick<SyncResponse, 'workouts' | 'achievements'> {
  return { workouts: records.filter(isWorkoutRecord), achievements: records.filter(record => 'unlockedAt' in record) }
}
