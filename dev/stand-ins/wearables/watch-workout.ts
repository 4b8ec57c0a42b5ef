import { formatISO } from 'date-fns'

import { createMotionDetector, stepMotionDetector } from '@/counting/motion-detector'
import { applySessionEvent, recordJump } from '@/domain/session/session-events'
import { createRecording } from '@/domain/session/session-snapshot'
import { COUNTDOWN_MS, createSessionState } from '@/domain/session/session-state'
import { appendPause } from '@/domain/session/workout-timeline'

import type { MotionSample } from '@/counting/motion-detector'
import type { SessionEvent } from '@/domain/session/session-events'
import type { SessionState } from '@/domain/session/session-state'
import type { WorkoutConfig } from '@/domain/session/workout-config'
import type { LinkRequest, LinkStart, WatchReport, WatchRules } from '@/domain/watch/watch-messages'
import type { Clock } from '@/services/clock/clock'

export type WatchCommand = NonNullable<LinkRequest['command']>

/** What targets/watch/Workout.swift does, on the phone's own state machine. */
export interface WatchWorkout {
  id: string
  isFinished: () => boolean
  handleSample: (sample: MotionSample) => void
  applyCommand: (command: WatchCommand) => void
  createReport: (jumpIndex?: number, maxJumpCount?: number) => WatchReport
}

const COMMAND_EVENTS: Record<WatchCommand, SessionEvent> = {
  pause: { type: 'pause', reason: 'user' },
  resume: { type: 'resume' },
  end: { type: 'finish', reason: 'user' },
}

function toWorkoutConfig({ intervalConfig, canPause, targetJumpCount, timeLimitMs }: WatchRules): WorkoutConfig {
  if (intervalConfig)
    return { mode: 'interval', intervalConfig }
  if (!canPause)
    return { mode: 'duel', duelId: 'linked' }
  return { mode: 'free', target: targetJumpCount ? { unit: 'jumps', value: targetJumpCount } : { unit: 'minutes', value: timeLimitMs / 60_000 } }
}

function createStartState(start: LinkStart, nowMs: number): SessionState {
  // As `earbuds` the state machine runs its own clock. As `watch` it would wait for reports.
  const state = createSessionState(toWorkoutConfig(start.rules), 'earbuds', nowMs)
  if (start.startedAt !== undefined) {
    state.startMs = nowMs - start.elapsedMs
    state.players[0].jumpTimesMs = Array.from<number>({ length: start.jumpCount }).fill(0)
    for (const span of [...start.pauses, { startMs: start.elapsedMs, endMs: Infinity }])
      appendPause(state.pauses, span)
    state.status = 'paused'
  }
  applySessionEvent(state, { type: 'resume' }, nowMs)
  return state
}

function toReportStatus({ status, finishReason }: SessionState): WatchReport['status'] {
  if (status === 'finished')
    return finishReason === 'completed' ? 'completed' : 'ended'
  return status === 'framing' ? 'waiting' : status
}

export function createWatchWorkout({ id, isLinked, start }: { id: string, isLinked: boolean, start: LinkStart }, clock: Clock): WatchWorkout {
  const getNowMs = (): number => Math.round(clock.getMonotonicMs())
  const state = createStartState(start, getNowMs())
  const detector = createMotionDetector()
  const wallOffsetMs = clock.getWallTimeMs() - getNowMs()

  return {
    id,
    isFinished: () => state.status === 'finished',
    handleSample(sample) {
      const jump = stepMotionDetector(detector, sample)
      applySessionEvent(state, { type: 'tick' }, getNowMs())
      if (jump !== null)
        recordJump(state, { timeMs: Math.round(jump.t), playerIndex: 0 }, getNowMs())
    },
    applyCommand: command => applySessionEvent(state, COMMAND_EVENTS[command], getNowMs()),
    createReport(jumpIndex = 0, maxJumpCount = Infinity) {
      const { elapsedMs, pauses, jumpTimesMs } = createRecording(state, '')
      const firstJumpIndex = Math.max(jumpIndex, start.jumpCount)
      return {
        workoutId: id,
        isLinked,
        intervalConfig: start.rules.intervalConfig,
        status: toReportStatus(state),
        startedAt: state.startMs === null ? undefined : start.startedAt ?? formatISO(wallOffsetMs + state.startMs),
        elapsedMs,
        countdownMs: state.status === 'countdown' ? state.statusSinceMs + COUNTDOWN_MS - state.nowMs : 0,
        pauses,
        jumpCount: jumpTimesMs.length,
        firstJumpIndex,
        jumpTimesMs: jumpTimesMs.slice(firstJumpIndex, firstJumpIndex + maxJumpCount),
      }
    },
  }
}
