import type { AppContext } from './app-context'
import type { CancelTimer } from '@/services/clock/clock'
import type { OutboxItem, OutboxQueue } from '@/stores/outbox-store'

export interface OutboxWorkerOptions extends OutboxQueue {
  /** Resolves on success or on a permanent failure; rejects to be retried. It can be called twice for one item. */
  deliver: (item: OutboxItem) => Promise<void>
}

const FIRST_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 10 * 60 * 1000

/** Delivers one queue's items one at a time while the device is online. Returns the function that stops it. */
export function startOutboxWorker({ services, stores }: AppContext, { deliver, ...queue }: OutboxWorkerOptions): () => void {
  const { clock, networkStatus } = services
  const { outbox } = stores
  const retryBySequence = new Map<number, { failureCount: number, isDue: boolean, cancelTimer: CancelTimer }>()
  let isDelivering = false
  let isStopped = false

  function findNextItem(): OutboxItem | undefined {
    return isStopped || !networkStatus.isOnline()
      ? undefined
      : outbox.listItems(queue).find(item => retryBySequence.get(item.sequence)?.isDue ?? true)
  }

  function scheduleRetry({ sequence }: OutboxItem): void {
    const failureCount = (retryBySequence.get(sequence)?.failureCount ?? 0) + 1
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1))
    const cancelTimer = clock.startTimeout(() => {
      retryBySequence.set(sequence, { failureCount, isDue: true, cancelTimer })
      void deliverDueItems()
    }, delayMs)
    retryBySequence.set(sequence, { failureCount, isDue: false, cancelTimer })
  }

  async function deliverDueItems(): Promise<void> {
    if (isDelivering)
      return
    isDelivering = true
    for (let item = findNextItem(); item; item = findNextItem()) {
      try {
        await deliver(item)
        if (outbox.findItem(item)?.sequence === item.sequence)
          outbox.removeItem(item)
      }
      catch {
        scheduleRetry(item)
      }
    }
    isDelivering = false
  }

  function clearRetries(): void {
    retryBySequence.forEach(retry => retry.cancelTimer())
    retryBySequence.clear()
  }

  const unsubscribeFromOutbox = outbox.subscribe(() => void deliverDueItems())
  const unsubscribeFromNetwork = networkStatus.subscribe(() => {
    clearRetries()
    void deliverDueItems()
  })
  void deliverDueItems()

  return () => {
    isStopped = true
    clearRetries()
    unsubscribeFromOutbox()
    unsubscribeFromNetwork()
  }
}
