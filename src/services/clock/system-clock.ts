import type { Clock } from './clock'

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getWallTimeMs: () => Date.now(),
  startTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs)
    return () => clearTimeout(timerId)
  },
  startInterval(callback, intervalMs) {
    const timerId = setInterval(callback, intervalMs)
    return () => clearInterval(timerId)
  },
}
