import { createStore } from 'zustand/vanilla'

import { createLinkStart } from '@/domain/watch/link-start'
import { MAX_REPLY_JUMP_COUNT } from '@/domain/watch/watch-messages'
import { createManualClock } from '@test/manual-clock'

import { createSyntheticWearer } from './synthetic-motion'
import { createWatchWorkout } from './watch-workout'

import type { SyntheticWearer } from './synthetic-motion'
import type { WatchCommand, WatchWorkout } from './watch-workout'
import type { WorkoutConfig } from '@/domain/session/workout-config'
import type { Acknowledgement, LinkReply, LinkRequest } from '@/domain/watch/watch-messages'
import type { AppServices } from '@/services/app-services'
import type { CancelTimer, Clock } from '@/services/clock/clock'
import type { WatchConnection, WatchHandoff, WatchStatus } from '@/services/watch-connection/watch-connection'
import type { IntervalConfig } from '@contracts/workout'

const SAMPLE_INTERVAL_MS = 20
export const RESEND_INTERVAL_MS = 10_000
const COUNTDOWN_ALLOWANCE_MS = 3000

export interface SoloWorkoutOptions {
  /** In an interval workout, those that fall in a rest are not counted. */
  jumpCount: number
  intervalConfig?: IntervalConfig
  /** How long ago the workout began. */
  ageMs?: number
}

export interface StandInWatch extends WatchConnection, Pick<SyntheticWearer, 'jump' | 'stand'> {
  /** `disconnected` also stands for a phone that is off. */
  setStatus: (status: WatchStatus) => void
  getRefusal: () => LinkReply['refusal']
  /** How the watch answers a request to start. */
  setRefusal: (refusal: LinkReply['refusal']) => void
  pressButton: (command: WatchCommand) => void
  /** Records a whole workout at 120 a minute, without the phone and without advancing the clock. Returns its id. */
  recordSoloWorkout: (options: SoloWorkoutOptions) => string
  /** Delivers every unacknowledged workout, if the phone is in range. */
  sendHandoffs: () => void
  getRunningWorkoutId: () => string | undefined
  listUnacknowledgedIds: () => string[]
  listAcknowledgements: () => Acknowledgement[]
}

function startSensor(workout: WatchWorkout, wearer: SyntheticWearer, clock: Clock, onFinish: () => void): CancelTimer {
  const stopSensor = clock.startInterval(() => {
    workout.handleSample(wearer.sampleMotion(clock.getMonotonicMs()))
    if (workout.isFinished()) {
      stopSensor()
      onFinish()
    }
  }, SAMPLE_INTERVAL_MS)
  return stopSensor
}

function simulateSoloWorkout(id: string, nowWallTimeMs: number, { jumpCount, intervalConfig, ageMs = 3_600_000 }: SoloWorkoutOptions): WatchWorkout {
  const pastClock = createManualClock(nowWallTimeMs - ageMs)
  const config: WorkoutConfig = intervalConfig ? { mode: 'interval', intervalConfig } : { mode: 'free' }
  const start = createLinkStart({ config, source: 'watch', startedAt: '', elapsedMs: 0, pauses: [], jumpTimesMs: [] }, false)
  const workout = createWatchWorkout({ id, isLinked: false, start }, pastClock)
  const wearer = createSyntheticWearer()
  startSensor(workout, wearer, pastClock, () => {})
  pastClock.advanceBy(COUNTDOWN_ALLOWANCE_MS)
  wearer.jump(jumpCount)
  pastClock.advanceBy((jumpCount + 1) * 500)
  workout.applyCommand('end')
  return workout
}

/** A watch and the connection to it. Its jumps come from generated motion, through the real detector. */
export function createStandInWatch({ clock, createId }: Pick<AppServices, 'clock' | 'createId'>): StandInWatch {
  const status = createStore<WatchStatus>(() => 'disconnected')
  const wearer = createSyntheticWearer()
  const handoffListeners = new Set<(handoff: WatchHandoff) => void>()
  /** Running, or finished and not yet acknowledged. */
  const workouts = new Map<string, WatchWorkout>()
  const acknowledgements: Acknowledgement[] = []
  const queuedAcknowledgements: Acknowledgement[] = []
  let refusal: LinkReply['refusal']

  const listFinishedWorkouts = (): WatchWorkout[] => [...workouts.values()].filter(workout => workout.isFinished())
  const findRunningWorkout = (): WatchWorkout | undefined => [...workouts.values()].find(workout => !workout.isFinished())

  function sendHandoffs(): void {
    for (const workout of status.getState() === 'connected' ? listFinishedWorkouts() : [])
      handoffListeners.forEach(listener => listener({ workoutId: workout.id, json: JSON.stringify(workout.createReport()) }))
  }

  function deliverAcknowledgements(): void {
    for (const acknowledgement of status.getState() === 'connected' ? queuedAcknowledgements.splice(0) : []) {
      acknowledgements.push(acknowledgement)
      workouts.get(acknowledgement.workoutId)?.applyCommand('end')
      workouts.delete(acknowledgement.workoutId)
    }
  }

  function answerRequest({ workoutId, start, command, jumpIndex }: LinkRequest): LinkReply {
    let workout = workouts.get(workoutId)
    if (workout === undefined) {
      if (start === undefined || refusal !== undefined)
        return { refusal: refusal ?? 'unknownWorkout' }
      workout = createWatchWorkout({ id: workoutId, isLinked: true, start }, clock)
      workouts.set(workoutId, workout)
      startSensor(workout, wearer, clock, sendHandoffs)
    }
    if (command !== undefined)
      workout.applyCommand(command)
    return { report: workout.createReport(jumpIndex, MAX_REPLY_JUMP_COUNT) }
  }

  // Handoffs first: on a real watch, one that is already queued can cross its acknowledgement.
  status.subscribe(sendHandoffs)
  status.subscribe(deliverAcknowledgements)
  clock.startInterval(sendHandoffs, RESEND_INTERVAL_MS)

  return {
    getStatus: status.getState,
    subscribe: status.subscribe,
    sendRequest: async request => status.getState() === 'connected' ? answerRequest(request) : Promise.reject(new Error('the watch is not reachable')),
    subscribeToHandoffs(listener) {
      handoffListeners.add(listener)
      return () => handoffListeners.delete(listener)
    },
    sendAcknowledgement(acknowledgement) {
      queuedAcknowledgements.push(acknowledgement)
      deliverAcknowledgements()
    },
    jump: wearer.jump,
    stand: wearer.stand,
    sendHandoffs,
    setStatus: nextStatus => status.setState(nextStatus),
    getRefusal: () => refusal,
    setRefusal(nextRefusal) {
      refusal = nextRefusal
    },
    pressButton: command => findRunningWorkout()?.applyCommand(command),
    recordSoloWorkout(options) {
      const workout = simulateSoloWorkout(createId(), clock.getWallTimeMs(), options)
      workouts.set(workout.id, workout)
      sendHandoffs()
      return workout.id
    },
    getRunningWorkoutId: () => findRunningWorkout()?.id,
    listUnacknowledgedIds: () => listFinishedWorkouts().map(workout => workout.id),
    listAcknowledgements: () => [...acknowledgements],
  }
}
