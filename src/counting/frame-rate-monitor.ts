/** Tells whether camera frames arrive often enough to count fast skipping. */
export interface FrameRateMonitor {
  windowStartMs: number
  lastTimestampMs: number
  intervalCount: number
  isLow: boolean
}

const WINDOW_MS = 3000
/** Fast skipping loses jumps at 15 fps. The two limits differ so that the warning does not flicker. */
const LOW_FRAME_RATE_FPS = 17
const RECOVERED_FRAME_RATE_FPS = 20
/** A longer interval means that the camera was stopped, not that it is slow. */
const MAX_FRAME_INTERVAL_MS = 1500

export function createFrameRateMonitor(): FrameRateMonitor {
  return { windowStartMs: -Infinity, lastTimestampMs: -Infinity, intervalCount: 0, isLow: false }
}

function startWindow(monitor: FrameRateMonitor, timestampMs: number): void {
  monitor.windowStartMs = timestampMs
  monitor.intervalCount = 0
}

/** Call once per camera sample. Returns whether the rate is too low; that changes at most every 3 s. */
export function stepFrameRateMonitor(monitor: FrameRateMonitor, timestampMs: number): boolean {
  monitor.intervalCount++
  if (timestampMs - monitor.lastTimestampMs > MAX_FRAME_INTERVAL_MS)
    startWindow(monitor, timestampMs)
  monitor.lastTimestampMs = timestampMs

  const elapsedMs = timestampMs - monitor.windowStartMs
  if (elapsedMs >= WINDOW_MS) {
    const frameRateFps = monitor.intervalCount / elapsedMs * 1000
    monitor.isLow = frameRateFps < (monitor.isLow ? RECOVERED_FRAME_RATE_FPS : LOW_FRAME_RATE_FPS)
    startWindow(monitor, timestampMs)
  }
  return monitor.isLow
}
