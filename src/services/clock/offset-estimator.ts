import type { Clock } from './clock'

/** A larger delay means that one of the two clocks stopped while the device slept. */
const MAX_DELIVERY_DELAY_MS = 2000

/**
 * Returns a function that gives the offset from a sensor's clock to `clock`; call it as each sample arrives.
 * The offset is the smallest delay seen, so a late delivery does not distort the time between jumps.
 */
export function createOffsetEstimator(clock: Clock): (sensorTimestampMs: number) => number {
  let offsetMs = Infinity
  return (sensorTimestampMs) => {
    const observedOffsetMs = clock.getMonotonicMs() - sensorTimestampMs
    if (observedOffsetMs < offsetMs || observedOffsetMs > offsetMs + MAX_DELIVERY_DELAY_MS)
      offsetMs = observedOffsetMs
    return offsetMs
  }
}
