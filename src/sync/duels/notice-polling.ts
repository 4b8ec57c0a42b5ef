import { createAccountClient } from '@/api/api-client'
import { acknowledgeNotices, fetchNotices } from '@/api/notice-api'
import { getNoticeText } from '@/domain/duels/notice-text'
import { selectDuels } from '@/stores/duel-store'
import { startWhileSignedIn } from '@/sync/conditional-task'
import { startPoller } from '@/sync/poller'

import { refreshDuels } from './duel-list'

import type { BackgroundTask } from '@/sync/app-context'
import type { AccountTask } from '@/sync/conditional-task'

const startAccountPolling: AccountTask = (context, accountId) => {
  const { pushService } = context.services
  const client = createAccountClient(context, accountId)
  let isRegistered = false

  return startPoller(context, async () => {
    if (!isRegistered)
      await pushService.register()
    isRegistered = true

    const notices = await fetchNotices(client)
    // Also without notices, because another of the account's devices may have acknowledged them.
    await refreshDuels(context, accountId)
    if (notices.length === 0)
      return
    // iOS rejects a notification without permission. The notice is acknowledged anyway: Home shows the duel.
    await Promise.allSettled(notices.map(notice => pushService.send(notice.id, { ...getNoticeText(notice), href: `/duel/${notice.duelId}` })))
    await acknowledgeNotices(client, notices.map(notice => notice.id))
  }).stop
}

/** Polls once the account has a duel, or game-service friends can challenge it. */
export const startNoticePolling: BackgroundTask = (context) => {
  const { duels } = context.stores
  return startWhileSignedIn(context, startAccountPolling, {
    isMet: account => account.gamePlayers.length > 0 || selectDuels(duels.getState(), account.id).length > 0,
    stores: [duels],
  })
}
