import { countActivityJumps, getActivityDurationMs, getActivityPose, getElapsedRepetitions } from './activity'
import { STANDING_POSE } from './body-pose'
import { createGaussianSource } from './jitter'
import { FRAMING_PRESETS, projectPoint } from './projection'
import { buildSkeleton } from './skeleton'

import type { Activity, ScheduledActivity } from './activity'
import type { Framing } from './projection'
import type { PoseFrame } from '@/counting/pose-frame'

export interface SyntheticJumperOptions extends Partial<Framing> {
  seed?: number
  /** Standard deviation of the noise on each coordinate, as a fraction of the frame height. */
  jitter?: number
}

/** A generated person. Commands take effect from the next sampled frame. */
export interface SyntheticJumper {
  /** `timestampMs` must not decrease between calls. */
  sampleFrame: (timestampMs: number) => PoseFrame
  /** Queues `activity`. An endless activity before it ends after its current repetition. */
  perform: (activity: Activity) => void
  /** Queues `jumpCount` basic bounces; `Infinity` jumps until `stand` is called. */
  jump: (jumpCount: number, pacePerMin?: number) => void
  /** Clears the queue and stands still after the current repetition. */
  stand: () => void
  setInView: (isInView: boolean) => void
  setFraming: (framing: Partial<Framing>) => void
  /** Jumps performed up to the last sampled frame, in view or not. */
  getJumpCount: () => number
  /** Whether every queued activity had ended by the last sampled frame. */
  isIdle: () => boolean
}

const DEFAULT_FRAMING: Framing = { centreX: 0.5, aspectRatio: 9 / 16, ...FRAMING_PRESETS.fullBody }
const DEFAULT_JITTER = 0.0008

export function createSyntheticJumper(options: SyntheticJumperOptions = {}): SyntheticJumper {
  const { seed = 1, jitter = DEFAULT_JITTER, ...initialFraming } = options
  const getGaussian = createGaussianSource(seed)
  const position = { x: 0, z: 0 }
  let framing = { ...DEFAULT_FRAMING, ...initialFraming }
  let queue: Activity[] = []
  let current: ScheduledActivity | undefined
  let completedJumpCount = 0
  let lastTimestampMs = 0
  let isInView = true

  function startNextActivity(startMs: number): void {
    const activity = queue.shift()
    current = activity && { ...activity, startMs }
  }

  function endAfterCurrentRepetition(): void {
    if (current)
      current.repetitionCount = Math.ceil(getElapsedRepetitions(current, lastTimestampMs))
  }

  function advanceTo(timestampMs: number): void {
    if (!current)
      startNextActivity(timestampMs)
    if (current?.repetitionCount === Infinity && queue.length > 0)
      endAfterCurrentRepetition()
    lastTimestampMs = timestampMs
    while (current && timestampMs >= current.startMs + getActivityDurationMs(current)) {
      const finalPose = getActivityPose(current, timestampMs)
      position.x += finalPose.bodyX
      position.z += finalPose.bodyZ
      completedJumpCount += countActivityJumps(current, timestampMs)
      startNextActivity(current.startMs + getActivityDurationMs(current))
    }
  }

  function sampleFrame(timestampMs: number): PoseFrame {
    advanceTo(timestampMs)
    const { aspectRatio } = framing
    if (!isInView)
      return { timestampMs, aspectRatio, presence: 0, landmarks: null }
    const pose = current ? getActivityPose(current, timestampMs) : STANDING_POSE
    const landmarks = buildSkeleton({ ...pose, bodyX: pose.bodyX + position.x, bodyZ: pose.bodyZ + position.z })
      .map(joint => projectPoint(joint, framing))
      .map(({ x, y, visibility }) => ({ x: x + getGaussian() * jitter / aspectRatio, y: y + getGaussian() * jitter, visibility }))
    return { timestampMs, aspectRatio, presence: 0.99, landmarks }
  }

  return {
    sampleFrame,
    perform: activity => void queue.push(activity),
    jump: (jumpCount, pacePerMin) => void queue.push({ movement: 'bounce', repetitionCount: jumpCount, pacePerMin }),
    stand: () => {
      queue = []
      endAfterCurrentRepetition()
    },
    setInView: (value) => {
      isInView = value
    },
    setFraming: (changes) => {
      framing = { ...framing, ...changes }
    },
    getJumpCount: () => completedJumpCount + (current ? countActivityJumps(current, lastTimestampMs) : 0),
    isIdle: () => !current && queue.length === 0,
  }
}
