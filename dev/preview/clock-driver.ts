import type { ManualClock } from '@test/manual-clock'

export interface ClockDriver {
  getRate: () => number
  /** Clock seconds per real second. At 0 the clock moves only through `advanceBy`. */
  setRate: (rate: number) => void
}

const TICK_INTERVAL_MS = 8
/** Bounds the catch-up after a stall, which could otherwise cause the next stall. */
const MAX_TICK_MS = 250

/** Advances a manual clock with real time. */
export function startClockDriver(clock: ManualClock): ClockDriver {
  let rate = 1
  let previousTickMs = performance.now()

  setInterval(() => {
    const tickMs = performance.now()
    const elapsedMs = Math.min(MAX_TICK_MS, tickMs - previousTickMs)
    previousTickMs = tickMs
    if (rate > 0)
      clock.advanceBy(elapsedMs * rate)
  }, TICK_INTERVAL_MS)

  return {
    getRate: () => rate,
    setRate(newRate) {
      rate = newRate
    },
  }
}
