import { parseHandoff } from '@/domain/watch/handoff'
import { createLinkStart } from '@/domain/watch/link-start'

import type { WorkoutSession } from './workout-session'
import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { LinkReply, LinkRequest, WatchReport } from '@/domain/watch/watch-messages'
import type { AppServices } from '@/services/app-services'
import type { CancelTimer } from '@/services/clock/clock'

/** From one reply to the next request. */
const POLL_INTERVAL_MS = 250
/** A single request often fails as the wrist turns, so the user is told only after this long without a reply. */
const REPLY_TIMEOUT_MS = 3000

export type WatchFeedStatus = 'connecting' | 'counting' | 'watchNotFound' | 'watchOutOfRange' | 'watchBusy' | 'watchHealthDenied'

const REFUSAL_STATUSES = { busy: 'watchBusy', healthDenied: 'watchHealthDenied', unknownWorkout: 'connecting' } as const

function findCommand(state: SessionSnapshot, previousState: SessionSnapshot): LinkRequest['command'] {
  if (state.status === previousState.status)
    return undefined
  if (state.status === 'finished')
    return 'end'
  if (state.status === 'paused')
    return 'pause'
  return previousState.status === 'paused' ? 'resume' : undefined
}

/**
 * Runs `session` on the watch, and mirrors it until the returned function is called. The phone polls with one request
 * in flight, so replies cannot be reordered, and a command is repeated until the watch has answered it.
 */
export function startWatchFeed(
  session: WorkoutSession,
  { clock, watchConnection }: Pick<AppServices, 'clock' | 'watchConnection'>,
  onStatus: (status: WatchFeedStatus) => void,
): () => void {
  let command: LinkRequest['command']
  let isKnownToWatch = false
  let isMirroring = false
  let isStopped = false
  let failingSinceMs: number | null = null
  let cancelPoll: CancelTimer = () => {}

  function mirrorReport(report: WatchReport): void {
    isMirroring = true
    session.mirrorWatchReport(report)
    isMirroring = false
  }

  function createRequest(): LinkRequest {
    const { jumpCount, hasStarted, status } = session.getState()
    const start = isKnownToWatch || status === 'finished' ? undefined : createLinkStart(session.getRecording(), hasStarted)
    return { workoutId: session.id, jumpIndex: jumpCount, start, command }
  }

  function handleReply(request: LinkRequest, { report, refusal = 'unknownWorkout' }: LinkReply): void {
    failingSinceMs = null
    isKnownToWatch = report !== undefined
    onStatus(report ? 'counting' : REFUSAL_STATUSES[refusal])
    // A reply from before the user's latest command would undo it on screen.
    if (report && request.command === command) {
      command = undefined
      mirrorReport(report)
    }
  }

  function handleFailure(): void {
    failingSinceMs ??= clock.getMonotonicMs()
    if (clock.getMonotonicMs() - failingSinceMs >= REPLY_TIMEOUT_MS)
      onStatus(isKnownToWatch ? 'watchOutOfRange' : 'watchNotFound')
  }

  async function pollWatch(): Promise<void> {
    const request = createRequest()
    const reply = await watchConnection.sendRequest(request).catch(() => null)
    if (isStopped)
      return
    if (reply === null)
      handleFailure()
    else
      handleReply(request, reply)
    if (session.getState().status !== 'finished')
      cancelPoll = clock.startTimeout(() => void pollWatch(), POLL_INTERVAL_MS)
  }

  const unsubscribeFromSession = session.subscribe((state, previousState) => {
    if (isMirroring)
      return
    command = findCommand(state, previousState) ?? command
    // Summary replaces the screen before the next poll. If this request fails, Save or Discard stops the watch.
    if (state.status === 'finished' && previousState.status !== 'finished')
      watchConnection.sendRequest(createRequest()).catch(() => {})
  })

  // The watch app closes soon after its workout ends, so a phone that was locked learns the end from the handoff.
  const unsubscribeFromHandoffs = watchConnection.subscribeToHandoffs(({ json }) => {
    const report = parseHandoff(session.id, json)
    if (report !== null)
      mirrorReport(report)
  })

  void pollWatch()
  return () => {
    isStopped = true
    cancelPoll()
    unsubscribeFromSession()
    unsubscribeFromHandoffs()
  }
}
