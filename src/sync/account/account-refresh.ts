import { fetchAccount } from '@/api/account-api'
import { createAccountClient } from '@/api/api-client'
import { isCloudSyncOn } from '@/sync/cloud/cloud-sync'
import { startWhileSignedIn } from '@/sync/conditional-task'
import { startPoller } from '@/sync/poller'

import type { BackgroundTask } from '@/sync/app-context'
import type { AccountTask } from '@/sync/conditional-task'

const REFRESH_INTERVAL_MS = 5 * 60 * 1000

const startAccountPolling: AccountTask = (context, accountId) => {
  const { account } = context.stores
  const client = createAccountClient(context, accountId)
  return startPoller(context, async () => {
    const accountAtRequest = account.getState().account
    const serverAccount = await fetchAccount(client)
    // A change since the request, such as a linked purchase, is newer than the reply.
    if (account.getState().account === accountAtRequest)
      account.updateAccount(accountId, serverAccount)
  }, REFRESH_INTERVAL_MS).stop
}

/** Follows changes made elsewhere, such as a renewal or a new alias, while a feature depends on them. */
export const startAccountRefresh: BackgroundTask = (context) => {
  const { stores } = context
  return startWhileSignedIn(context, startAccountPolling, {
    isMet: account => account.isLeaderboardMember || isCloudSyncOn(stores, account.id),
    stores: [stores.profile, stores.cloudSync],
  })
}
