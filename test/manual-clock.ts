import type { CancelTimer, Clock } from '@/services/clock/clock'

export interface ManualClock extends Clock {
  /** Runs every timer that falls due, in order, each at its own time. */
  advanceBy: (durationMs: number) => void
  /** Changes the date without changing the monotonic time. */
  setWallTimeMs: (wallTimeMs: number) => void
}

interface Timer {
  callback: () => void
  dueMs: number
  intervalMs: number | null
}

/** A `Clock` that moves only when `advanceBy` is called. */
export function createManualClock(initialWallTimeMs: number): ManualClock {
  const timers = new Set<Timer>()
  let monotonicMs = 0
  let wallOffsetMs = initialWallTimeMs

  function addTimer(callback: () => void, delayMs: number, intervalMs: number | null): CancelTimer {
    const timer = { callback, dueMs: monotonicMs + Math.max(0, delayMs), intervalMs }
    timers.add(timer)
    return () => timers.delete(timer)
  }

  function findNextTimer(endMs: number): Timer | undefined {
    return [...timers].filter(timer => timer.dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0]
  }

  return {
    getMonotonicMs: () => monotonicMs,
    getWallTimeMs: () => Math.round(wallOffsetMs + monotonicMs),
    startTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    startInterval: (callback, intervalMs) => addTimer(callback, intervalMs, intervalMs),
    setWallTimeMs(wallTimeMs) {
      wallOffsetMs = wallTimeMs - monotonicMs
    },
    advanceBy(durationMs) {
      const endMs = monotonicMs + durationMs
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        monotonicMs = timer.dueMs
        if (timer.intervalMs === null)
          timers.delete(timer)
        else
          timer.dueMs += timer.intervalMs
        timer.callback()
      }
      monotonicMs = endMs
    },
  }
}
