/** Fast skipping loses jumps at 15 frames per second. */
const MIN_FRAME_RATE = 16
const WINDOW_MS = 4000
/** A longer gap is a stopped camera, not a slow one. */
const MAX_FRAME_GAP_MS = 1000

export interface FrameRateWindow {
  startMs: number
  lastFrameMs: number
  frameCount: number
  /** The result of the last complete window. */
  isLow: boolean
}

export function updateFrameRate(window: FrameRateWindow | null, timestampMs: number): FrameRateWindow {
  const emptyWindow = { startMs: timestampMs, lastFrameMs: timestampMs, frameCount: 0, isLow: window?.isLow ?? false }
  if (window === null || timestampMs - window.lastFrameMs > MAX_FRAME_GAP_MS)
    return emptyWindow
  const frameCount = window.frameCount + 1
  const durationMs = timestampMs - window.startMs
  return durationMs < WINDOW_MS
    ? { ...window, lastFrameMs: timestampMs, frameCount }
    : { ...emptyWindow, isLow: frameCount / (durationMs / 1000) < MIN_FRAME_RATE }
}
