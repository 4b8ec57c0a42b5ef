import { COUNTDOWN_MS, getClockMs, getElapsedMs, isPhoneCarried } from './session-state'
import { getTimeLimitMs, isCameraSource, MODE_RULES } from './workout-config'
import { appendPause } from './workout-timeline'

import type { FinishReason, PauseReason, SessionState, SessionStatus } from './session-state'

/** How long good framing must hold before the countdown. */
const GOOD_FRAMING_HOLD_MS = 800
/** After this long in view the countdown starts despite an advisory issue: a small room may allow no better framing. */
const IMPERFECT_FRAMING_TIMEOUT_MS = 6000

function setStatus(state: SessionState, status: SessionStatus, atMs: number): void {
  state.status = status
  state.statusSinceMs = atMs
  state.pauseReason = null
}

/** Starts the workout clock, or restarts it after a pause. */
export function startClock(state: SessionState, atMs: number): void {
  state.startMs ??= atMs
  const lastPause = state.pauses.at(-1)
  if (lastPause?.endMs === Infinity)
    lastPause.endMs = getElapsedMs(state, atMs)
  setStatus(state, 'running', atMs)
}

export function finishSession(state: SessionState, reason: FinishReason, atMs: number): void {
  state.endMs = atMs
  state.finishReason = reason
  setStatus(state, 'finished', atMs)
}

/** A started workout that cannot be paused ignores the user's request, and ends on any other reason. */
export function pauseSession(state: SessionState, reason: PauseReason, atMs: number): void {
  if (state.status === 'running' && !MODE_RULES[state.config.mode].canPause) {
    if (reason !== 'user')
      finishSession(state, 'interrupted', atMs)
    return
  }
  // A lost source stays the reason, because resuming depends on it.
  if (state.pauseReason === 'sourceLost')
    return
  if (state.status === 'running')
    appendPause(state.pauses, { startMs: getElapsedMs(state, atMs), endMs: Infinity })
  setStatus(state, 'paused', atMs)
  state.pauseReason = reason
}

/** Modes with a countdown repeat it, so that the player can walk back from the phone. */
export function resumeSession(state: SessionState): void {
  if (state.status !== 'paused')
    return
  if (state.startMs !== null && MODE_RULES[state.config.mode].startsOnFirstJump)
    startClock(state, state.nowMs)
  else
    setStatus(state, 'framing', state.nowMs)
}

/** The time after which the players count as out of view, unless they are seen again. */
export function getOutOfViewDeadlineMs(state: SessionState): number {
  return isCameraSource(state.source)
    ? Math.max(state.view.lastSeenMs, state.statusSinceMs) + MODE_RULES[state.config.mode].outOfViewTimeoutMs
    : Infinity
}

function isReadyForCountdown(state: SessionState): boolean {
  if (!isCameraSource(state.source))
    return state.isForeground
  const { countableSinceMs, latestIssue, latestIssueSinceMs } = state.view
  const isSeen = state.nowMs - state.view.lastSeenMs <= GOOD_FRAMING_HOLD_MS
  if (countableSinceMs === null || !isSeen || !state.isForeground || isPhoneCarried(state))
    return false
  return (latestIssue === null && state.nowMs - latestIssueSinceMs >= GOOD_FRAMING_HOLD_MS)
    || state.nowMs - countableSinceMs >= IMPERFECT_FRAMING_TIMEOUT_MS
}

function advanceCountdown(state: SessionState): void {
  const countdownEndMs = state.statusSinceMs + COUNTDOWN_MS
  if (!state.isForeground || isPhoneCarried(state) || getOutOfViewDeadlineMs(state) < Math.min(state.nowMs, countdownEndMs))
    setStatus(state, 'framing', state.nowMs)
  else if (state.nowMs >= countdownEndMs)
    startClock(state, countdownEndMs)
}

function advanceRunning(state: SessionState): void {
  const timeLimitAtMs = state.nowMs + getTimeLimitMs(state.config) - getClockMs(state)
  const pauseAtMs = MODE_RULES[state.config.mode].pausesOutOfView ? getOutOfViewDeadlineMs(state) : Infinity
  if (timeLimitAtMs <= Math.min(state.nowMs, pauseAtMs))
    finishSession(state, 'completed', timeLimitAtMs)
  else if (pauseAtMs < state.nowMs)
    pauseSession(state, 'outOfView', pauseAtMs)
}

/** Makes the transitions that are due by `state.nowMs`. Each takes effect at its own time, so a late tick causes no drift. */
export function advanceSession(state: SessionState): void {
  // The watch starts and ends its own workout: it may have been paused while the phone was locked.
  const ownsTimeline = state.source !== 'watch'
  if (ownsTimeline && state.status === 'framing' && !MODE_RULES[state.config.mode].startsOnFirstJump && isReadyForCountdown(state))
    setStatus(state, 'countdown', state.nowMs)
  if (state.status === 'countdown')
    advanceCountdown(state)
  if (ownsTimeline && state.status === 'running')
    advanceRunning(state)
}
