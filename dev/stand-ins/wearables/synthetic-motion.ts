import type { MotionSample, Vector3 } from '@/counting/motion-detector'

const MAX_CONTACT_MS = 260
const LANDING_PEAK_G = 2.9

/** Vertical acceleration `timeMs` into a run of jumps: a half sine on the ground, then free fall. */
export function computeJumpAccelerationG(timeMs: number, periodMs: number, peakG = LANDING_PEAK_G): number {
  const contactMs = Math.min(MAX_CONTACT_MS, 0.55 * periodMs)
  const offsetMs = timeMs % periodMs
  return offsetMs < contactMs ? peakG * Math.sin(Math.PI * offsetMs / contactMs) : 0
}

export interface MotionPose {
  /** Gravity included. */
  verticalG: number
  horizontalG?: number
  /** The sensor's rotation from upright. */
  tiltDegrees?: number
}

/** What Core Motion reports for a body that moves as `pose` says. */
export function createMotionSample(timestampMs: number, { verticalG, horizontalG = 0, tiltDegrees = 25 }: MotionPose): MotionSample {
  const tilt = tiltDegrees * Math.PI / 180
  const gravity: Vector3 = { x: 0.6 * Math.sin(tilt), y: 0.8 * Math.sin(tilt), z: -Math.cos(tilt) }
  const horizontal: Vector3 = { x: 0.6 * Math.cos(tilt), y: 0.8 * Math.cos(tilt), z: Math.sin(tilt) }
  const computeComponent = (axis: keyof Vector3): number => (verticalG - 1) * gravity[axis] + horizontalG * horizontal[axis]
  return { timestampMs, gravity, userAcceleration: { x: computeComponent('x'), y: computeComponent('y'), z: computeComponent('z') } }
}

export interface SyntheticWearer {
  /** `jumpCount` may be `Infinity`. The jumps start at the next sample. */
  jump: (jumpCount: number, pacePerMin?: number) => void
  stand: () => void
  sampleMotion: (timestampMs: number) => MotionSample
}

export function createSyntheticWearer(): SyntheticWearer {
  let run: { startMs: number | null, periodMs: number, durationMs: number } | null = null
  return {
    jump(jumpCount, pacePerMin = 120) {
      const periodMs = 60_000 / pacePerMin
      run = { startMs: null, periodMs, durationMs: jumpCount * periodMs }
    },
    stand() {
      run = null
    },
    sampleMotion(timestampMs) {
      if (run === null)
        return createMotionSample(timestampMs, { verticalG: 1 })
      run.startMs ??= timestampMs
      const runMs = timestampMs - run.startMs
      return createMotionSample(timestampMs, { verticalG: runMs < run.durationMs ? computeJumpAccelerationG(runMs, run.periodMs) : 1 })
    },
  }
}
