import { processInBatches } from '@/sync/time-slices'
import { SYNC_LIMITS, takeSyncPage } from '@contracts/sync'

import type { StoredWorkout } from '@/stores/workouts/workout-records'
import type { WorkoutChangeListener } from '@/stores/workouts/workout-store'
import type { AppContext } from '@/sync/app-context'
import type { WorkoutRecord } from '@contracts/workout'

const SCAN_BATCH_SIZE = 20

/**
 * An in-memory index of the workouts to upload. Each record's `cloudState` is the persisted truth,
 * so one scan at start recovers from any interruption, and nothing scans after that.
 */
export interface UploadQueue {
  scanRecords: (assertActive: () => void) => Promise<void>
  handleChanges: WorkoutChangeListener
  getSize: () => number
  /** The next request's records. They stay queued. */
  peekPage: () => WorkoutRecord[]
  markPending: (records: StoredWorkout[]) => void
  markSynced: (records: StoredWorkout[]) => void
  /** Leaves `cloudState` as it is. */
  removeIds: (ids: string[]) => void
}

function omitDeviceState({ cloudState: _cloudState, ...record }: StoredWorkout): WorkoutRecord {
  if (record.deleted)
    return record
  const { healthSynced: _healthSynced, ...workoutData } = record
  return workoutData
}

export function createUploadQueue({ services: { clock }, stores: { cloudSync, workouts } }: AppContext): UploadQueue {
  const excludedIds = cloudSync.readExcludedIds()
  let pendingIds = new Set<string>()

  function setCloudState(records: StoredWorkout[], cloudState: StoredWorkout['cloudState']): void {
    const ids = records.filter(record => record.cloudState !== cloudState).map(record => record.id)
    if (ids.length > 0)
      workouts.updateDeviceState(ids, { cloudState })
  }

  function needsUpload({ id, cloudState }: StoredWorkout): boolean {
    return cloudState === 'pending' || (cloudState === 'local' && !excludedIds.has(id))
  }

  function markPending(records: StoredWorkout[]): void {
    records.forEach(record => pendingIds.add(record.id))
    setCloudState(records, 'pending')
  }

  function removeIds(ids: string[]): void {
    ids.forEach(id => pendingIds.delete(id))
  }

  /** Replaces states that refer to the previous account. */
  function resetRecords(records: StoredWorkout[]): void {
    const excludedRecords = records.filter(record => excludedIds.has(record.id))
    removeIds(excludedRecords.map(record => record.id))
    setCloudState(excludedRecords, 'local')
    markPending(records.filter(record => !excludedIds.has(record.id)))
  }

  async function scanRecords(assertActive: () => void): Promise<void> {
    const { isResetDue } = cloudSync.getState()
    const updateTimeById = new Map<string, number>()
    await processInBatches(workouts.listRecordIds(), { clock, batchSize: SCAN_BATCH_SIZE, assertActive }, (ids) => {
      const records = ids.flatMap(id => workouts.getRecord(id) ?? [])
      if (isResetDue)
        resetRecords(records)
      else
        markPending(records.filter(needsUpload))
      records.forEach(record => updateTimeById.set(record.id, Date.parse(record.updatedAt)))
    })
    assertActive()
    // Oldest first, so that a receiving device updates one month's statistics at a time.
    pendingIds = new Set([...pendingIds].sort((a, b) => (updateTimeById.get(a) ?? 0) - (updateTimeById.get(b) ?? 0)))
    if (isResetDue)
      cloudSync.update({ isResetDue: false })
  }

  function peekPage(): WorkoutRecord[] {
    const records: WorkoutRecord[] = []
    for (const id of pendingIds) {
      const record = workouts.getRecord(id)
      // A damaged record cannot be read, so it cannot be sent.
      if (record === undefined)
        pendingIds.delete(id)
      else if (records.push(omitDeviceState(record)) === SYNC_LIMITS.maxRecordCount)
        break
    }
    return takeSyncPage(records)
  }

  return {
    scanRecords,
    peekPage,
    markPending,
    removeIds,
    getSize: () => pendingIds.size,
    handleChanges: (changes, origin) => markPending(
      changes.map(change => change.record).filter(record => needsUpload(record) || (origin === 'device' && record.cloudState === 'synced')),
    ),
    markSynced(records) {
      setCloudState(records, 'synced')
      removeIds(records.map(record => record.id))
    },
  }
}
