import { INITIAL_SYNC_PROGRESS } from '@/stores/cloud-sync-store'
import { processInBatches } from '@/sync/time-slices'
import { shouldReplaceWorkout, takeSyncPage } from '@contracts/sync'

import { createUploadQueue } from './upload-queue'

import type { UploadQueue } from './upload-queue'
import type { StoredWorkout } from '@/stores/workouts/workout-records'
import type { WorkoutChangeListener, WorkoutStore } from '@/stores/workouts/workout-store'
import type { AppContext } from '@/sync/app-context'
import type { AchievementUnlock } from '@contracts/achievement'
import type { SyncRequest, SyncResponse } from '@contracts/sync'
import type { WorkoutRecord } from '@contracts/workout'

const WRITE_BATCH_SIZE = 10

export interface SyncEngine {
  /** Exchanges pages until nothing is pending on either side. Calls must not overlap. */
  syncRecords: () => Promise<void>
  handleChanges: WorkoutChangeListener
  hasPendingRecords: () => boolean
  /** From here the engine writes nothing, and a reply in flight is dropped. */
  stop: () => void
}

function createSyncedRecord(remote: WorkoutRecord, current: StoredWorkout | undefined): StoredWorkout {
  return remote.deleted
    ? { ...remote, cloudState: 'synced' }
    : { ...remote, cloudState: 'synced', healthSynced: current?.deleted === false && current.healthSynced }
}

function mergeWorkouts(workouts: WorkoutStore, queue: UploadQueue, remoteRecords: WorkoutRecord[]): void {
  const replacements: StoredWorkout[] = []
  for (const remote of remoteRecords) {
    const current = workouts.getRecord(remote.id)
    if (current === undefined || shouldReplaceWorkout(current, remote))
      replacements.push(createSyncedRecord(remote, current))
    else if (shouldReplaceWorkout(remote, current))
      queue.markPending([current])
    else
      queue.markSynced([current])
  }
  if (replacements.length > 0)
    workouts.putRecords(replacements, 'sync')
  queue.markSynced(replacements)
}

/** A record that was edited while its request was in flight stays pending. */
function acknowledgeWorkouts(workouts: WorkoutStore, queue: UploadQueue, sentRecords: WorkoutRecord[]): void {
  queue.markSynced(sentRecords.flatMap((sent) => {
    const current = workouts.getRecord(sent.id)
    return current?.updatedAt === sent.updatedAt ? current : []
  }))
}

export function createSyncEngine(context: AppContext, exchangePage: (request: SyncRequest) => Promise<SyncResponse>): SyncEngine {
  const { services: { clock }, stores: { achievements, cloudSync, workouts } } = context
  const queue = createUploadQueue(context)
  const excludedIds = cloudSync.readExcludedIds()
  // In memory: the few unlocks are all sent once per launch.
  const exchangedUnlockDateById = new Map<string, string>()
  const rejectedIds = new Set<string>()
  const batchOptions = { clock, batchSize: WRITE_BATCH_SIZE, assertActive }
  let isScanned = false
  let isStopped = false

  function assertActive(): void {
    if (isStopped)
      throw new Error('the sync engine was stopped during syncRecords')
  }

  function listPendingUnlocks(): AchievementUnlock[] {
    return [...achievements.getState().values()].filter(({ id, unlockedAt }) => !excludedIds.has(id) && exchangedUnlockDateById.get(id) !== unlockedAt)
  }

  const hasPendingRecords = (): boolean => queue.getSize() > 0 || listPendingUnlocks().length > 0

  /** Resolves to the reply's `hasMore`. The cursor is stored last, so an interrupted page is received again. */
  async function syncPage(): Promise<boolean> {
    const sent = { workouts: queue.peekPage(), achievements: takeSyncPage(listPendingUnlocks()) }
    const reply = await exchangePage({ cursor: cloudSync.getState().cursor, ...sent })
    assertActive()

    const pageRejectedIds = reply.rejected.filter(({ kind }) => kind === 'workout').map(({ index }) => sent.workouts[index].id)
    sent.workouts.forEach(({ id }) => rejectedIds.delete(id))
    pageRejectedIds.forEach(id => rejectedIds.add(id))
    queue.removeIds(pageRejectedIds)
    await processInBatches(sent.workouts.filter(({ id }) => !rejectedIds.has(id)), batchOptions, batch => acknowledgeWorkouts(workouts, queue, batch))
    await processInBatches(reply.workouts, batchOptions, batch => mergeWorkouts(workouts, queue, batch))
    assertActive()

    achievements.mergeUnlocks(reply.achievements)
    for (const { id, unlockedAt } of [...sent.achievements, ...reply.achievements])
      exchangedUnlockDateById.set(id, unlockedAt)
    if (reply.cursor !== cloudSync.getState().cursor)
      cloudSync.update({ cursor: reply.cursor })
    return reply.hasMore
  }

  async function syncRecords(): Promise<void> {
    if (!isScanned)
      await queue.scanRecords(assertActive)
    isScanned = true
    let hasMore = false
    do {
      cloudSync.progress.setState({ isTransferring: hasMore || queue.getSize() > 0, pendingCount: queue.getSize() })
      hasMore = await syncPage()
    } while (hasMore || hasPendingRecords())
  }

  function reportProgress(changes: { hasFailed: boolean, lastSyncedAtMs?: number }): void {
    if (!isStopped)
      cloudSync.progress.setState({ ...changes, isTransferring: false, pendingCount: queue.getSize(), rejectedCount: rejectedIds.size })
  }

  return {
    hasPendingRecords,
    syncRecords: () => syncRecords().then(
      () => reportProgress({ hasFailed: false, lastSyncedAtMs: clock.getWallTimeMs() }),
      (error) => {
        reportProgress({ hasFailed: true })
        throw error
      },
    ),
    handleChanges(changes, origin) {
      queue.handleChanges(changes, origin)
      cloudSync.progress.setState({ pendingCount: queue.getSize() })
    },
    stop() {
      isStopped = true
      cloudSync.progress.setState(INITIAL_SYNC_PROGRESS)
    },
  }
}
