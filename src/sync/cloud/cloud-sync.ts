import { createAccountClient } from '@/api/api-client'
import { getErrorCode } from '@/api/request-error'
import { exchangeSyncPage } from '@/api/sync-api'
import { selectHasOtherAccounts } from '@/stores/account-store'
import { combineStopFunctions, startWhileSignedIn } from '@/sync/conditional-task'
import { startPoller } from '@/sync/poller'

import { createSyncEngine } from './sync-engine'

import type { AppStores } from '@/stores/app-stores'
import type { BackgroundTask } from '@/sync/app-context'
import type { AccountTask } from '@/sync/conditional-task'

export function isCloudSyncOn({ cloudSync, profile }: AppStores, accountId: string): boolean {
  return profile.getState().cloudSyncOn && cloudSync.getState().accountId === accountId
}

/** Whether to ask before this device's workouts go to `accountId`. */
export function needsUploadConsent({ account, cloudSync, workouts }: AppStores, accountId: string): boolean {
  return cloudSync.getState().accountId !== accountId && selectHasOtherAccounts(account.getState()) && workouts.getState().countActiveDates() > 0
}

/** `shouldUploadExisting` applies only when `accountId` is not the account that this device last synced with. */
export function enableCloudSync({ achievements, cloudSync, profile, workouts }: AppStores, accountId: string, { shouldUploadExisting }: { shouldUploadExisting: boolean }): void {
  if (cloudSync.getState().accountId !== accountId)
    cloudSync.assignAccount(accountId, shouldUploadExisting ? [] : [...workouts.listRecordIds(), ...achievements.getState().keys()])
  profile.update({ cloudSyncOn: true })
}

const startAccountSync: AccountTask = (context, accountId) => {
  const { stores } = context
  const client = createAccountClient(context, accountId)
  const engine = createSyncEngine(context, request => exchangeSyncPage(client, request))

  // A 403 ends this task through its condition. A linked purchase starts it again.
  const poller = startPoller(context, () => engine.syncRecords().catch((error) => {
    if (getErrorCode(error) === 'pro_required')
      stores.account.updateAccount(accountId, { isPro: false })
  }))

  function syncPendingRecords(): void {
    if (engine.hasPendingRecords())
      poller.requestPoll()
  }

  return combineStopFunctions([
    poller.stop,
    engine.stop,
    stores.achievements.subscribe(syncPendingRecords),
    stores.workouts.subscribeToChanges((changes, origin) => {
      engine.handleChanges(changes, origin)
      syncPendingRecords()
    }),
  ])
}

/** Syncs while the toggle is on and the server holds the account to be Pro. */
export const startCloudSync: BackgroundTask = (context) => {
  const { stores } = context
  return startWhileSignedIn(context, startAccountSync, {
    isMet: account => account.isPro && isCloudSyncOn(stores, account.id),
    stores: [stores.profile, stores.cloudSync],
  })
}
