import { useState } from 'react'

import { buyPro, restorePro } from '@/sync/pro-purchase'

import { useAppContext } from './use-app-context'

import type { BuyOutcome, RestoreOutcome } from '@/sync/pro-purchase'

/** The request in flight, or the outcome of the last one. */
export type PurchaseStatus = 'idle' | 'buying' | 'restoring' | BuyOutcome | RestoreOutcome

export interface ProPurchaseFlow {
  status: PurchaseStatus
  isBusy: boolean
  buy: () => void
  restore: () => void
}

export function useProPurchase(): ProPurchaseFlow {
  const context = useAppContext()
  const [status, setStatus] = useState<PurchaseStatus>('idle')
  return {
    status,
    isBusy: status === 'buying' || status === 'restoring',
    buy() {
      setStatus('buying')
      void buyPro(context).then(setStatus)
    },
    restore() {
      setStatus('restoring')
      void restorePro(context).then(setStatus)
    },
  }
}
