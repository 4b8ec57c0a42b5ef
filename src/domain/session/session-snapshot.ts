import { COUNTDOWN_MS, getClockMs, getElapsedMs, isPhoneCarried } from './session-state'
import { getOutOfViewDeadlineMs } from './session-transitions'
import { getTimeLimitMs, isCameraSource } from './workout-config'
import { findSegmentIndex, getIntervalPhase, MAX_STREAK_GAP_MS } from './workout-timeline'

import type { FramingIssue } from './framing'
import type { FinishReason, PauseReason, PlayerIndex, PlayerState, SessionState, SessionStatus } from './session-state'
import type { WorkoutRecording } from './workout-recording'
import type { JumpSource } from '@contracts/workout'

/** The current pace is the mean of this many of the streak's latest periods. */
const PACE_PERIOD_COUNT = 8
/** A jump that continues a streak may be reported this much later. */
const DETECTION_LATENCY_MS = 400

/** What the screen shows. It is flat, and changes per jump and per second, not per frame. */
export interface SessionSnapshot {
  status: SessionStatus
  source: JumpSource
  hasStarted: boolean
  pauseReason: PauseReason | null
  finishReason: FinishReason | null
  /** Only while `framing` with a camera. */
  framingIssue: FramingIssue | null
  isOutOfView: boolean
  isPhoneCarried: boolean
  /** 3, 2 or 1 during the countdown. */
  countdownSec: number | null
  clockSec: number
  /** Of the only player, or of the left one. */
  jumpCount: number
  rightJumpCount: number
  streakLength: number
  /** Jumps per minute. */
  currentPace: number
  /** The three phase fields are `null` outside interval mode. */
  phaseKind: 'work' | 'rest' | null
  phaseRound: number | null
  phaseRemainingSec: number | null
}

function getCurrentStreakLength(state: SessionState, player: PlayerState): number {
  const lastJumpMs = player.jumpTimesMs.at(-1) ?? -Infinity
  const elapsedMs = getElapsedMs(state)
  const isAlive = state.status === 'running'
    && elapsedMs - lastJumpMs <= MAX_STREAK_GAP_MS + DETECTION_LATENCY_MS
    && findSegmentIndex(state, elapsedMs) === findSegmentIndex(state, lastJumpMs)
  return isAlive ? player.streakLength : 0
}

function computeCurrentPace(jumpTimesMs: number[], streakLength: number): number {
  const periodCount = Math.min(streakLength - 1, PACE_PERIOD_COUNT)
  const lastIndex = jumpTimesMs.length - 1
  const spanMs = periodCount > 0 ? jumpTimesMs[lastIndex] - jumpTimesMs[lastIndex - periodCount] : 0
  return spanMs > 0 ? Math.round(60_000 * periodCount / spanMs) : 0
}

function getPhaseFields({ config }: SessionState, clockMs: number) {
  if (config.mode !== 'interval')
    return { phaseKind: null, phaseRound: null, phaseRemainingSec: null }
  const phase = getIntervalPhase(config.intervalConfig, clockMs)
  return { phaseKind: phase.kind, phaseRound: phase.round, phaseRemainingSec: Math.ceil(phase.remainingMs / 1000) }
}

function getViewFields(state: SessionState) {
  return {
    framingIssue: state.status === 'framing' && isCameraSource(state.source) ? state.view.issue : null,
    isOutOfView: state.pauseReason === 'outOfView' || (state.status === 'running' && state.nowMs > getOutOfViewDeadlineMs(state)),
    isPhoneCarried: isPhoneCarried(state),
  }
}

export function createSessionSnapshot(state: SessionState): SessionSnapshot {
  const [player, rightPlayer] = state.players
  // The clock passes the limit while the phone waits for a watch to report the end.
  const clockMs = Math.min(getClockMs(state), getTimeLimitMs(state.config))
  const streakLength = getCurrentStreakLength(state, player)
  return {
    ...getPhaseFields(state, clockMs),
    ...getViewFields(state),
    status: state.status,
    source: state.source,
    hasStarted: state.startMs !== null,
    pauseReason: state.pauseReason,
    finishReason: state.finishReason,
    countdownSec: state.status === 'countdown' ? Math.ceil((state.statusSinceMs + COUNTDOWN_MS - state.nowMs) / 1000) : null,
    clockSec: Math.floor(clockMs / 1000),
    jumpCount: player.jumpTimesMs.length,
    rightJumpCount: rightPlayer?.jumpTimesMs.length ?? 0,
    streakLength,
    currentPace: computeCurrentPace(player.jumpTimesMs, streakLength),
  }
}

/** One player's workout so far. */
export function createRecording(state: SessionState, startedAt: string, playerIndex: PlayerIndex = 0): WorkoutRecording {
  const elapsedMs = getElapsedMs(state)
  return {
    config: state.config,
    source: state.source,
    startedAt,
    elapsedMs,
    jumpTimesMs: state.players[playerIndex].jumpTimesMs.slice(),
    pauses: state.pauses.map(pause => ({ startMs: pause.startMs, endMs: Math.min(pause.endMs, elapsedMs) })),
  }
}
