import { createMotionDetector, stepMotionDetector } from '@/counting/motion-detector'

import type { WorkoutSession } from './workout-session'
import type { MotionSample } from '@/counting/motion-detector'
import type { AppServices } from '@/services/app-services'

/** Shorter than the countdown, so that no clock starts without samples. */
export const STALL_TIMEOUT_MS = 2000
const STALL_CHECK_INTERVAL_MS = 250

export type EarbudFeedStatus = 'connecting' | 'counting' | 'earbudsDisconnected' | 'earbudsStalled' | 'motionDenied'

/** Counts the earbuds' jumps into `session` until the returned function is called. Losing the samples pauses it. */
export function startEarbudFeed(
  session: WorkoutSession,
  { appActivity, clock, earbudMotion }: Pick<AppServices, 'appActivity' | 'clock' | 'earbudMotion'>,
  onStatus: (status: EarbudFeedStatus) => void,
): () => void {
  const detector = createMotionDetector()
  let status: EarbudFeedStatus = 'connecting'
  let stallDeadlineMs = clock.getMonotonicMs() + STALL_TIMEOUT_MS

  function setStatus(nextStatus: EarbudFeedStatus): void {
    if (nextStatus !== status)
      onStatus(nextStatus)
    status = nextStatus
  }

  function postponeStall(): void {
    stallDeadlineMs = clock.getMonotonicMs() + STALL_TIMEOUT_MS
  }

  function handleSample(sample: MotionSample): void {
    const { pauseReason, hasStarted } = session.getState()
    postponeStall()
    setStatus('counting')
    // A started workout waits for Resume: the user may still be putting an earbud in.
    if (pauseReason === 'sourceLost' && !hasStarted)
      session.resume()
    const jump = stepMotionDetector(detector, sample)
    if (jump !== null)
      session.addJump(jump.t)
  }

  function checkStream(): void {
    const earbudStatus = earbudMotion.getStatus()
    // The connection is reported a moment after the permission is first granted.
    const hasDisconnected = earbudStatus !== 'connected' && status !== 'connecting'
    const isStalled = clock.getMonotonicMs() >= stallDeadlineMs
    if (!appActivity.isForeground() || !(hasDisconnected || isStalled))
      return
    session.pause('sourceLost')
    if (earbudStatus === 'permissionDenied')
      setStatus('motionDenied')
    else
      setStatus(earbudStatus === 'connected' ? 'earbudsStalled' : 'earbudsDisconnected')
  }

  const stopFunctions = [
    earbudMotion.subscribeToSamples(handleSample),
    earbudMotion.subscribe(checkStream),
    // No samples arrive while the app is suspended.
    appActivity.subscribe(postponeStall),
    clock.startInterval(checkStream, STALL_CHECK_INTERVAL_MS),
  ]
  return () => stopFunctions.forEach(stop => stop())
}
