import { formatISO } from 'date-fns'
import { shallow } from 'zustand/shallow'
import { createStore } from 'zustand/vanilla'

import { createFrameRateMonitor, stepFrameRateMonitor } from '@/counting/frame-rate-monitor'
import { assessFraming } from '@/domain/session/framing'
import { isPhoneTilted, updatePhonePosture } from '@/domain/session/phone-posture'
import { applySessionEvent, recordJump } from '@/domain/session/session-events'
import { createRecording, createSessionSnapshot } from '@/domain/session/session-snapshot'
import { createSessionState, getClockMs } from '@/domain/session/session-state'
import { toClockMs } from '@/domain/session/workout-timeline'
import { mirrorWatchReport } from '@/domain/watch/session-mirror'

import type { PhoneMotionSample, PhonePosture } from '@/domain/session/phone-posture'
import type { SessionEvent } from '@/domain/session/session-events'
import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { FinishReason, PauseReason, PlayerIndex } from '@/domain/session/session-state'
import type { WorkoutConfig } from '@/domain/session/workout-config'
import type { WorkoutRecording } from '@/domain/session/workout-recording'
import type { WatchReport } from '@/domain/watch/watch-messages'
import type { GameJump } from '@/games/simulation'
import type { CancelTimer, Clock } from '@/services/clock/clock'
import type { CameraSample } from '@/services/pose-camera/pose-camera'
import type { JumpSource } from '@contracts/workout'
import type { StoreApi } from 'zustand/vanilla'

/** Bounds how late a beep or a timer digit can be. Durations do not depend on it. */
const TICK_INTERVAL_MS = 100

export interface WorkoutSessionState extends SessionSnapshot {
  isFrameRateLow: boolean
}

/** The workout state machine, bound to a `Clock`. Its store changes only when something on screen does. */
export interface WorkoutSession extends Pick<StoreApi<WorkoutSessionState>, 'getState' | 'getInitialState' | 'subscribe'> {
  /** Becomes the id of the saved workout. */
  id: string
  config: WorkoutConfig
  /** The plan that was active when the session began. */
  planId: string | null
  startTicking: () => CancelTimer
  pause: (reason: PauseReason) => void
  resume: () => void
  finish: (reason: FinishReason) => void
  /** Keeps the count, and resumes a paused workout. */
  switchSource: (source: JumpSource) => void
  setForeground: (isForeground: boolean) => void
  /** `timeMs` is when the jump happened, on the monotonic `Clock`. */
  addJump: (timeMs: number, playerIndex?: PlayerIndex) => void
  /** Takes the status, pauses and jumps of a linked workout from the watch. */
  mirrorWatchReport: (report: WatchReport) => void
  handleCameraSample: (sample: CameraSample) => void
  handlePhoneMotion: (sample: PhoneMotionSample) => void
  /** Reports each jump that counts, with its time on the workout clock. */
  subscribeToJumps: (listener: (jump: GameJump) => void) => () => void
  /** The workout clock now. It excludes pauses. */
  getClockMs: () => number
  getRecording: (playerIndex?: PlayerIndex) => WorkoutRecording
}

interface WorkoutSessionOptions {
  id: string
  config: WorkoutConfig
  planId: string | null
  source: JumpSource
  clock: Clock
}

export function createWorkoutSession({ id, config, planId, source, clock }: WorkoutSessionOptions): WorkoutSession {
  const getNowMs = (): number => Math.round(clock.getMonotonicMs())
  const state = createSessionState(config, source, getNowMs())
  const jumpListeners = new Set<(jump: GameJump) => void>()
  const { setState, ...store } = createStore<WorkoutSessionState>(() => ({ ...createSessionSnapshot(state), isFrameRateLow: false }))
  let startedAt: string | null = null
  let posture: PhonePosture | null = null
  let frameRateMonitor = createFrameRateMonitor()

  function publishState(): void {
    if (state.startMs !== null)
      startedAt ??= formatISO(clock.getWallTimeMs() - (state.nowMs - state.startMs))
    const nextState = { ...createSessionSnapshot(state), isFrameRateLow: frameRateMonitor.isLow }
    if (!shallow(nextState, store.getState()))
      setState(nextState, true)
  }

  function dispatchEvent(event: SessionEvent): void {
    applySessionEvent(state, event, getNowMs())
    publishState()
  }

  function addJump(timeMs: number, playerIndex: PlayerIndex = 0): void {
    const isCounted = recordJump(state, { timeMs: Math.round(timeMs), playerIndex }, getNowMs())
    publishState()
    if (isCounted)
      jumpListeners.forEach(listener => listener({ timeMs: getClockMs(state, Math.min(timeMs, state.nowMs)), playerIndex }))
  }

  return {
    ...store,
    id,
    config,
    planId,
    addJump,
    startTicking: () => clock.startInterval(() => dispatchEvent({ type: 'tick' }), TICK_INTERVAL_MS),
    pause: reason => dispatchEvent({ type: 'pause', reason }),
    resume: () => dispatchEvent({ type: 'resume' }),
    finish: reason => dispatchEvent({ type: 'finish', reason }),
    setForeground: isForeground => dispatchEvent({ type: 'foreground', isForeground }),
    switchSource(nextSource) {
      posture = null
      frameRateMonitor = createFrameRateMonitor()
      dispatchEvent({ type: 'switchSource', source: nextSource })
    },
    mirrorWatchReport(report) {
      const jumpTimesMs = mirrorWatchReport(state, report, getNowMs())
      startedAt = report.startedAt ?? startedAt
      publishState()
      for (const jumpMs of jumpTimesMs)
        jumpListeners.forEach(listener => listener({ timeMs: toClockMs(state.pauses, jumpMs), playerIndex: 0 }))
    },
    handleCameraSample({ timestampMs, players }) {
      stepFrameRateMonitor(frameRateMonitor, timestampMs)
      dispatchEvent({ type: 'framing', issue: assessFraming(players.map(player => player.pose), posture !== null && isPhoneTilted(posture)) })
      players.forEach((player, playerIndex) => player.jumps.forEach(jump => addJump(jump.t, playerIndex as PlayerIndex)))
    },
    handlePhoneMotion(sample) {
      posture = updatePhonePosture(posture, sample)
      if (posture.isCarried !== store.getState().isPhoneCarried)
        dispatchEvent({ type: 'phoneCarried', isCarried: posture.isCarried })
    },
    subscribeToJumps(listener) {
      jumpListeners.add(listener)
      return () => jumpListeners.delete(listener)
    },
    getClockMs: () => getClockMs(state, clock.getMonotonicMs()),
    getRecording: playerIndex => createRecording(state, startedAt ?? formatISO(clock.getWallTimeMs()), playerIndex),
  }
}
