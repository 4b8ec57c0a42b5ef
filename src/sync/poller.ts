import type { AppContext } from './app-context'

export const POLL_INTERVAL_MS = 30_000

export interface Poller {
  /** Runs `poll` now, or once more after the run in progress. */
  requestPoll: () => void
  stop: () => void
}

/**
 * Runs `poll` at once, on reconnect, on foreground and every `intervalMs` while the app is open.
 * Runs never overlap and never start offline. A failed run waits for the next trigger.
 */
export function startPoller({ services }: AppContext, poll: () => Promise<void>, intervalMs = POLL_INTERVAL_MS): Poller {
  const { appActivity, clock, networkStatus } = services
  let isRequested = false
  let isRunning = false
  let isStopped = false

  async function runRequestedPolls(): Promise<void> {
    isRunning = true
    // The caller, such as a save, returns first.
    await Promise.resolve()
    // eslint-disable-next-line no-unmodified-loop-condition -- stop() sets isStopped while the loop awaits.
    while (isRequested && !isStopped && networkStatus.isOnline()) {
      isRequested = false
      await poll().catch(() => {})
    }
    isRunning = false
  }

  function requestPoll(): void {
    isRequested = true
    if (!isRunning)
      void runRequestedPolls()
  }

  function requestForegroundPoll(): void {
    if (appActivity.isForeground())
      requestPoll()
  }

  const stopFunctions = [
    networkStatus.subscribe(requestPoll),
    appActivity.subscribe(requestForegroundPoll),
    clock.startInterval(requestForegroundPoll, intervalMs),
  ]
  requestPoll()

  return {
    requestPoll,
    stop() {
      isStopped = true
      stopFunctions.forEach(stop => stop())
    },
  }
}
