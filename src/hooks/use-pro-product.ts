import { useEffect, useState } from 'react'

import { useServices } from './use-app-context'
import { useIsOnline } from './use-is-online'

import type { ProProduct } from '@/services/billing/billing'

export type ProProductState = { status: 'loading' | 'unavailable' } | { status: 'ready', product: ProProduct }

const PRODUCT_TIMEOUT_MS = 10_000

/** The store's price. It is requested again when connectivity changes. */
export function useProProduct(): { productState: ProProductState, retry: () => void } {
  const { billing, clock } = useServices()
  const isOnline = useIsOnline()
  const [productState, setProductState] = useState<ProProductState>({ status: 'loading' })
  const [retryCount, setRetryCount] = useState(0)

  useEffect(() => {
    let isCurrent = true
    // A reply after the timeout still shows the price.
    const cancelTimeout = clock.startTimeout(() => setProductState({ status: 'unavailable' }), PRODUCT_TIMEOUT_MS)
    billing.getProduct()
      .then(product => isCurrent && setProductState({ status: 'ready', product }))
      .catch(() => isCurrent && setProductState({ status: 'unavailable' }))
      .finally(cancelTimeout)
    return () => {
      isCurrent = false
      cancelTimeout()
    }
  }, [billing, clock, isOnline, retryCount])

  function reloadProduct(): void {
    setProductState({ status: 'loading' })
    setRetryCount(retryCount + 1)
  }

  return { productState, retry: reloadProduct }
}
