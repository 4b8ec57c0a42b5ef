import { isBlockingIssue } from './framing'
import { createViewState, getElapsedMs, isPhoneCarried } from './session-state'
import { advanceSession, finishSession, pauseSession, resumeSession, startClock } from './session-transitions'
import { getTargetJumpCount, isCameraSource, MODE_RULES } from './workout-config'
import { findSegmentIndex, isSameStreak } from './workout-timeline'

import type { FramingIssue } from './framing'
import type { FinishReason, PauseReason, PlayerIndex, SessionState } from './session-state'
import type { JumpSource } from '@contracts/workout'

/** A framing issue is shown once it has held this long, so that the guide does not flicker. */
const ISSUE_DEBOUNCE_MS = 400
/** The phone has been moving for about this long when it is reported as carried. */
const CARRY_DETECTION_LATENCY_MS = 400

export type SessionEvent
  = | { type: 'tick' }
    | { type: 'pause', reason: PauseReason }
    | { type: 'resume' }
    | { type: 'finish', reason: FinishReason }
    | { type: 'framing', issue: FramingIssue | null }
    | { type: 'phoneCarried', isCarried: boolean }
    | { type: 'foreground', isForeground: boolean }
    | { type: 'switchSource', source: JumpSource }

function observeFraming(state: SessionState, issue: FramingIssue | null): void {
  const { view, nowMs } = state
  if (issue !== view.latestIssue) {
    view.latestIssue = issue
    view.latestIssueSinceMs = nowMs
  }
  if (nowMs - view.latestIssueSinceMs >= ISSUE_DEBOUNCE_MS)
    view.issue = issue
  view.countableSinceMs = isBlockingIssue(issue) ? null : view.countableSinceMs ?? nowMs
  if (issue === 'noPerson')
    return
  view.lastSeenMs = nowMs
  if (state.pauseReason === 'outOfView')
    resumeSession(state)
}

function setPhoneCarried(state: SessionState, isCarried: boolean): void {
  if (isCarried === isPhoneCarried(state) || !isCameraSource(state.source))
    return
  state.carriedSpan = isCarried
    ? { startMs: state.nowMs - CARRY_DETECTION_LATENCY_MS, endMs: Infinity }
    : { startMs: state.carriedSpan?.startMs ?? state.nowMs, endMs: state.nowMs }
}

function setForeground(state: SessionState, isForeground: boolean): void {
  state.isForeground = isForeground
  if (!isForeground && state.startMs !== null && state.source !== 'watch')
    pauseSession(state, 'background', state.nowMs)
}

function switchSource(state: SessionState, source: JumpSource): void {
  state.source = source
  state.view = createViewState(state.nowMs)
  state.carriedSpan = null
  resumeSession(state)
}

function handleEvent(state: SessionState, event: SessionEvent): void {
  switch (event.type) {
    case 'tick': return
    case 'pause': return pauseSession(state, event.reason, state.nowMs)
    case 'resume': return resumeSession(state)
    case 'finish': return finishSession(state, event.reason, state.nowMs)
    case 'framing': return observeFraming(state, event.issue)
    case 'phoneCarried': return setPhoneCarried(state, event.isCarried)
    case 'foreground': return setForeground(state, event.isForeground)
    case 'switchSource': return switchSource(state, event.source)
  }
}

/** Changes `state` in place. `nowMs` is monotonic. A finished session ignores every event. */
export function applySessionEvent(state: SessionState, event: SessionEvent, nowMs: number): void {
  state.nowMs = nowMs
  advanceSession(state)
  if (state.status === 'finished')
    return
  handleEvent(state, event)
  advanceSession(state)
}

function wasPhoneCarried({ carriedSpan }: SessionState, timeMs: number): boolean {
  return carriedSpan !== null && carriedSpan.startMs <= timeMs && timeMs < carriedSpan.endMs
}

function isFirstJump(state: SessionState, timeMs: number): boolean {
  return state.status === 'framing' && MODE_RULES[state.config.mode].startsOnFirstJump && timeMs >= state.statusSinceMs
}

function isCountingAt(state: SessionState, timeMs: number): boolean {
  return state.startMs !== null
    && timeMs >= state.startMs
    && timeMs <= (state.endMs ?? Infinity)
    && findSegmentIndex(state, getElapsedMs(state, timeMs)) !== null
}

/** `jumpMs` is in elapsed time. Returns `false` for a jump that is out of order or past the target. */
export function appendJump(state: SessionState, playerIndex: PlayerIndex, jumpMs: number): boolean {
  const player = state.players[playerIndex]
  const previousJumpMs = player.jumpTimesMs.at(-1) ?? -Infinity
  if (jumpMs < previousJumpMs || player.jumpTimesMs.length === getTargetJumpCount(state.config))
    return false
  player.streakLength = isSameStreak(state, previousJumpMs, jumpMs) ? player.streakLength + 1 : 1
  player.jumpTimesMs.push(jumpMs)
  if (player.jumpTimesMs.length === getTargetJumpCount(state.config) && state.status !== 'finished')
    finishSession(state, 'completed', state.nowMs)
  return true
}

/**
 * Counts a jump if the workout was counting at `jump.timeMs` (monotonic), whatever its status is now.
 * Each player's jumps must arrive in order. Returns whether the jump counted.
 */
export function recordJump(state: SessionState, jump: { timeMs: number, playerIndex: PlayerIndex }, nowMs: number): boolean {
  applySessionEvent(state, { type: 'tick' }, nowMs)
  // Another device's clock may run slightly ahead.
  const timeMs = Math.min(jump.timeMs, nowMs)
  if (wasPhoneCarried(state, timeMs))
    return false
  if (isFirstJump(state, timeMs))
    startClock(state, timeMs)
  return isCountingAt(state, timeMs) && appendJump(state, jump.playerIndex, getElapsedMs(state, timeMs))
}
