import { linkPurchase } from '@/api/account-api'
import { startAccountWorker } from '@/sync/account-queue'
import { combineStopFunctions, startWhileSignedIn } from '@/sync/conditional-task'
import { purchaseRequestSchema } from '@contracts/account'

import type { ProPurchase } from '@/domain/entitlement'
import type { BackgroundTask } from '@/sync/app-context'
import type { AccountTask } from '@/sync/conditional-task'

const QUEUE_KIND = 'purchase'

/** Changes with a purchase, renewal or refund. The receipt itself can change whenever the store signs it again. */
function getPurchaseKey({ purchasedAt, expiresAt, isRevoked }: ProPurchase): string {
  return [purchasedAt, expiresAt, isRevoked].join('|')
}

const startAccountLinking: AccountTask = (context, accountId) => {
  const { account, entitlement, outbox } = context.stores
  const queue = { accountId, kind: QUEUE_KIND }

  function enqueueChangedPurchase(): void {
    const purchase = entitlement.getState().entitlement?.purchase
    if (purchase === undefined || getPurchaseKey(purchase) === account.getState().linkedPurchaseKey)
      return
    outbox.enqueue({ ...queue, subjectId: 'link' }, { receipt: { ...purchase.receipt }, isRestore: false })
    account.update({ linkedPurchaseKey: getPurchaseKey(purchase) })
  }

  enqueueChangedPurchase()
  return combineStopFunctions([
    entitlement.subscribe(enqueueChangedPurchase),
    entitlement.subscribeToRestores(receipt => outbox.enqueue({ ...queue, subjectId: 'restore' }, { receipt: { ...receipt }, isRestore: true })),
    startAccountWorker(context, {
      ...queue,
      async send(client, { payload }) {
        const { isPro, proExpiresAt } = await linkPurchase(client, purchaseRequestSchema.parse(payload))
        account.updateAccount(accountId, { isPro, proExpiresAt })
        account.update({ isPurchaseOwnedByOtherAccount: false })
      },
      handleRefusal: ({ code }) => account.update({ isPurchaseOwnedByOtherAccount: code === 'purchase_owned_by_other_account' }),
    }),
  ])
}

/** Sends the store's receipt at sign-in, and after each purchase, renewal, refund and Restore. */
export const startPurchaseLinking: BackgroundTask = context => startWhileSignedIn(context, startAccountLinking)
