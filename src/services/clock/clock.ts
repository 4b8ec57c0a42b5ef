export type CancelTimer = () => void

/** The app's only source of time and of timers that drive logic. */
export interface Clock {
  /** For durations. Unaffected by changes to the device's date. */
  getMonotonicMs: () => number
  /** Unix time, for dates. */
  getWallTimeMs: () => number
  startTimeout: (callback: () => void, delayMs: number) => CancelTimer
  startInterval: (callback: () => void, intervalMs: number) => CancelTimer
}
