import { z } from 'zod'

import { achievementUnlockSchema } from './achievement'
import { workoutRecordSchema } from './workout'

import type { AchievementUnlock } from './achievement'
import type { WorkoutRecord } from './workout'

export const SYNC_LIMITS = {
  /** Workouts in a request, achievements in a request, and records in a reply. */
  maxRecordCount: 200,
  /** The JSON of one record. A 24-hour workout fits. */
  maxRecordBytes: 1024 * 1024,
  /** The JSON of all records in a page; see `takeSyncPage`. */
  maxPageBytes: 2 * 1024 * 1024,
  maxBodyBytes: 4 * 1024 * 1024,
} as const

export const SYNC_RECORD_KINDS = ['workout', 'achievement'] as const

/**
 * `POST /sync`. The records are validated one by one, against `workoutRecordSchema` and
 * `achievementUnlockSchema`, so that an invalid one does not fail the request.
 */
export const syncRequestSchema = z.object({
  /** The `cursor` of the last reply that this device applied for this account; 0 at first. */
  cursor: z.int().min(0),
  workouts: z.array(z.unknown()).max(SYNC_LIMITS.maxRecordCount),
  achievements: z.array(z.unknown()).max(SYNC_LIMITS.maxRecordCount),
})

export const rejectedRecordSchema = z.object({
  kind: z.enum(SYNC_RECORD_KINDS),
  /** The record's index in the request's `workouts` or `achievements`. */
  index: z.int(),
  field: z.string().nullable(),
  message: z.string(),
})

/** Every record of the request that is not in `rejected` is stored, or lost to a newer version. */
export const syncResponseSchema = z.object({
  cursor: z.int(),
  /** When true, call again with the new `cursor`. */
  hasMore: z.boolean(),
  workouts: z.array(workoutRecordSchema),
  achievements: z.array(achievementUnlockSchema),
  rejected: z.array(rejectedRecordSchema),
})

export type SyncRecordKind = typeof SYNC_RECORD_KINDS[number]
export type SyncRequest = z.infer<typeof syncRequestSchema>
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>
export type SyncResponse = z.infer<typeof syncResponseSchema>

/** JSON in the schema's key order, without the fields that describe one device. */
function serializeWorkoutRecord(record: WorkoutRecord): string {
  return JSON.stringify(workoutRecordSchema.parse(record))
}

/**
 * The conflict rule of the server and of every device: the latest `updatedAt` wins, and a deletion
 * wins a tie. Any other tie is decided by content, so that all replicas keep the same version.
 */
export function shouldReplaceWorkout(current: WorkoutRecord, candidate: WorkoutRecord): boolean {
  const differenceMs = Date.parse(candidate.updatedAt) - Date.parse(current.updatedAt)
  if (differenceMs !== 0)
    return differenceMs > 0
  if (candidate.deleted !== current.deleted)
    return candidate.deleted
  return serializeWorkoutRecord(candidate) > serializeWorkoutRecord(current)
}

/** The earliest unlock date is kept. */
export function shouldReplaceAchievement(current: AchievementUnlock, candidate: AchievementUnlock): boolean {
  return Date.parse(candidate.unlockedAt) < Date.parse(current.unlockedAt)
}

/** The leading `items` that fit in one request or reply; at least one, unless `items` is empty. */
export function takeSyncPage<Item>(
  items: readonly Item[],
  getByteCount: (item: Item) => number = item => JSON.stringify(item).length,
): Item[] {
  const page: Item[] = []
  let byteCount = 0
  for (const item of items.slice(0, SYNC_LIMITS.maxRecordCount)) {
    byteCount += getByteCount(item)
    if (page.length > 0 && byteCount > SYNC_LIMITS.maxPageBytes)
      break
    page.push(item)
  }
  return page
}
