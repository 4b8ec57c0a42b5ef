import { MODE_RULES } from './workout-config'
import { toClockMs } from './workout-timeline'

import type { FramingIssue } from './framing'
import type { WorkoutConfig } from './workout-config'
import type { WorkoutTimeline } from './workout-timeline'
import type { JumpSource } from '@contracts/workout'

export const COUNTDOWN_MS = 3000

/** `framing` also covers waiting for the first jump, and waiting for the player after a resume. */
export type SessionStatus = 'framing' | 'countdown' | 'running' | 'paused' | 'finished'
/** Only `outOfView` resumes by itself. */
export type PauseReason = 'user' | 'background' | 'outOfView' | 'sourceLost'
export type FinishReason = 'user' | 'completed' | 'interrupted'
export type PlayerIndex = 0 | 1

export interface PlayerState {
  /** Ascending, in elapsed time. */
  jumpTimesMs: number[]
  streakLength: number
}

export interface ViewState {
  /** When every player was last seen. */
  lastSeenMs: number
  /** The issue to show. It follows `latestIssue` once that has held briefly. */
  issue: FramingIssue | null
  latestIssue: FramingIssue | null
  latestIssueSinceMs: number
  /** Since when nothing has prevented counting, or `null` while something does. */
  countableSinceMs: number | null
}

/** Times are on the monotonic clock, except in `pauses` and `players`. */
export interface SessionState extends WorkoutTimeline {
  source: JumpSource
  status: SessionStatus
  statusSinceMs: number
  pauseReason: PauseReason | null
  finishReason: FinishReason | null
  /** The time of the latest event. */
  nowMs: number
  /** When the workout clock started. */
  startMs: number | null
  endMs: number | null
  players: PlayerState[]
  view: ViewState
  isForeground: boolean
  /** The latest span in which the phone was carried. `endMs` is `Infinity` while it lasts. */
  carriedSpan: { startMs: number, endMs: number } | null
}

export function createViewState(nowMs: number): ViewState {
  return { lastSeenMs: nowMs, issue: 'noPerson', latestIssue: 'noPerson', latestIssueSinceMs: nowMs, countableSinceMs: null }
}

export function createSessionState(config: WorkoutConfig, source: JumpSource, nowMs: number): SessionState {
  return {
    config,
    source,
    status: 'framing',
    statusSinceMs: nowMs,
    pauseReason: null,
    finishReason: null,
    nowMs,
    startMs: null,
    endMs: null,
    pauses: [],
    players: Array.from({ length: MODE_RULES[config.mode].playerCount }, () => ({ jumpTimesMs: [], streakLength: 0 })),
    view: createViewState(nowMs),
    isForeground: true,
    carriedSpan: null,
  }
}

/** Elapsed time at `monotonicMs`: 0 before the start, and constant after the end. */
export function getElapsedMs(state: SessionState, monotonicMs = state.nowMs): number {
  return state.startMs === null ? 0 : Math.max(0, Math.min(monotonicMs, state.endMs ?? Infinity) - state.startMs)
}

export function getClockMs(state: SessionState, monotonicMs = state.nowMs): number {
  return toClockMs(state.pauses, getElapsedMs(state, monotonicMs))
}

export function isPhoneCarried(state: SessionState): boolean {
  return state.carriedSpan?.endMs === Infinity
}
