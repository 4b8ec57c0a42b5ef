import { appendJump } from '@/domain/session/session-events'
import { COUNTDOWN_MS } from '@/domain/session/session-state'
import { finishSession } from '@/domain/session/session-transitions'
import { appendPause } from '@/domain/session/workout-timeline'

import type { WatchReport } from './watch-messages'
import type { SessionState } from '@/domain/session/session-state'

/** A smaller difference between the two devices' clocks is message latency, and correcting it would make the timer stutter. */
const MAX_CLOCK_DIFFERENCE_MS = 400

function mirrorTimeline(state: SessionState, report: WatchReport): void {
  const reportedStartMs = state.nowMs - report.elapsedMs
  if (report.startedAt === undefined)
    state.startMs = null
  else if (state.startMs === null || reportedStartMs < state.startMs || reportedStartMs > state.startMs + MAX_CLOCK_DIFFERENCE_MS)
    state.startMs = reportedStartMs

  const isClockStopped = report.status === 'paused' || report.status === 'countdown'
  state.pauses = []
  report.pauses.forEach((span, index) => appendPause(state.pauses, isClockStopped && index === report.pauses.length - 1 ? { ...span, endMs: Infinity } : span))
}

function mirrorStatus(state: SessionState, { status, countdownMs, elapsedMs, jumpCount }: WatchReport): void {
  if (status === 'ended' || status === 'completed') {
    // A long absence takes several reports to catch up on.
    if (state.players[0].jumpTimesMs.length >= jumpCount)
      finishSession(state, status === 'ended' ? 'user' : 'completed', (state.startMs ?? state.nowMs) + elapsedMs)
    return
  }
  state.status = status === 'waiting' ? 'framing' : status
  state.statusSinceMs = status === 'countdown' ? state.nowMs + countdownMs - COUNTDOWN_MS : state.nowMs
  state.pauseReason = status === 'paused' ? 'user' : null
}

/** Makes `state` agree with the watch, which owns the timeline of a linked workout. Returns the new jumps, in elapsed time. */
export function mirrorWatchReport(state: SessionState, report: WatchReport, nowMs: number): number[] {
  const knownJumpCount = state.players[0].jumpTimesMs.length
  if (state.status === 'finished' || report.firstJumpIndex > knownJumpCount)
    return []
  state.nowMs = nowMs
  mirrorTimeline(state, report)
  const newJumpTimesMs = report.jumpTimesMs.slice(knownJumpCount - report.firstJumpIndex).filter(jumpMs => appendJump(state, 0, jumpMs))
  // appendJump ends a workout that has reached its target.
  if (state.finishReason === null)
    mirrorStatus(state, report)
  return newJumpTimesMs
}
