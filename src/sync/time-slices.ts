import type { Clock } from '@/services/clock/clock'

/** Half a frame at 60 Hz. */
const SLICE_DURATION_MS = 8

interface BatchOptions {
  clock: Clock
  batchSize: number
  /** Ends the work early, by throwing before the next batch. */
  assertActive?: () => void
}

/** Passes `items` to `processBatch`, and lets the UI run whenever a slice of time is used up. */
export async function processInBatches<Item>(items: Item[], { clock, batchSize, assertActive }: BatchOptions, processBatch: (batch: Item[]) => void): Promise<void> {
  let sliceStartMs = clock.getMonotonicMs()
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    assertActive?.()
    processBatch(items.slice(startIndex, startIndex + batchSize))
    if (clock.getMonotonicMs() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise<void>(resolve => clock.startTimeout(resolve, 0))
      sliceStartMs = clock.getMonotonicMs()
    }
  }
}
