import { formatDistanceStrict } from 'date-fns'

import { formatQuantity } from '@/domain/format'

import type { SyncProgress } from '@/stores/cloud-sync-store'

interface SyncConditions {
  isOnline: boolean
  isSessionExpired: boolean
  /** The server's view. */
  isAccountPro: boolean
  wallTimeMs: number
}

const MINUTE_MS = 60_000

function describeLastSync(lastSyncedAtMs: number, wallTimeMs: number): string {
  return wallTimeMs - lastSyncedAtMs < MINUTE_MS ? 'Up to date' : `Synced ${formatDistanceStrict(lastSyncedAtMs, wallTimeMs)} ago`
}

function describeProgress({ isTransferring, hasFailed, pendingCount, rejectedCount, lastSyncedAtMs }: SyncProgress, wallTimeMs: number): string {
  if (isTransferring && pendingCount > 0)
    return `Syncing ${formatQuantity(pendingCount, 'workout')}…`
  if (hasFailed && !isTransferring)
    return 'Couldn’t sync. Trying again soon.'
  if (isTransferring || lastSyncedAtMs === null)
    return 'Syncing…'
  return rejectedCount > 0 ? `Synced, apart from ${formatQuantity(rejectedCount, 'workout')} kept on this phone` : describeLastSync(lastSyncedAtMs, wallTimeMs)
}

/** The line beneath the toggle while it is on. */
export function describeSyncStatus(progress: SyncProgress, { isOnline, isSessionExpired, isAccountPro, wallTimeMs }: SyncConditions): string {
  if (isSessionExpired)
    return 'Paused until you sign in again'
  if (!isAccountPro)
    return 'Paused. Your workouts stay on this phone.'
  if (!isOnline)
    return progress.pendingCount > 0 ? `${formatQuantity(progress.pendingCount, 'workout')} waiting for a connection` : 'Waiting for a connection'
  return describeProgress(progress, wallTimeMs)
}
