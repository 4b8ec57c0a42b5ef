import { LANDMARK_COUNT, LANDMARK_INDEX } from '@/counting/pose-frame'
import { buildWorkout } from '@/domain/session/workout-recording'
import { createWorkoutSession } from '@/stores/session/workout-session'

import { createManualClock } from './manual-clock'

import type { PoseFrame } from '@/counting/pose-frame'
import type { WorkoutConfig } from '@/domain/session/workout-config'
import type { JumpSource } from '@contracts/workout'

const FRAME_INTERVAL_MS = 50

export const WORKOUT_CONTEXT = { id: '00000000-0000-4000-8000-000000000001', weightKg: null, planId: null, wallTimeMs: Date.UTC(2027, 0, 11, 10) }

/** A standing person whose nose and ankles are at the given fractions of the frame height. */
export function createPose({ noseY = 0.2, ankleY = 0.9, x = 0.5, presence = 1 } = {}): PoseFrame {
  const landmarks = Array.from({ length: LANDMARK_COUNT }, () => ({ x, y: (noseY + ankleY) / 2, visibility: 1 }))
  landmarks[LANDMARK_INDEX.nose].y = noseY
  landmarks[LANDMARK_INDEX.leftAnkle].y = ankleY
  landmarks[LANDMARK_INDEX.rightAnkle].y = ankleY
  return { timestampMs: 0, aspectRatio: 9 / 16, presence, landmarks }
}

export const EMPTY_POSE: PoseFrame = { timestampMs: 0, aspectRatio: 9 / 16, presence: 0, landmarks: null }

/** A ticking session whose camera shows the poses last passed to `setPoses`: at first, well-framed players. */
export function createSessionDriver(config: WorkoutConfig, source: JumpSource = 'frontCam') {
  const clock = createManualClock(Date.UTC(2027, 0, 11, 9))
  const session = createWorkoutSession({ id: WORKOUT_CONTEXT.id, config, planId: null, source, clock })
  let poses = config.mode === 'localVersus' ? [createPose(), createPose()] : [createPose()]
  session.startTicking()
  clock.startInterval(() => {
    if (session.getState().source.endsWith('Cam'))
      session.handleCameraSample({ timestampMs: clock.getMonotonicMs(), players: poses.map(pose => ({ pose, jumps: [] })) })
  }, FRAME_INTERVAL_MS)

  return {
    clock,
    session,
    setPoses(...nextPoses: PoseFrame[]) {
      poses = nextPoses
    },
    /** Each jump happens at the start of its period. */
    jump(jumpCount: number, periodMs = 500) {
      for (let jumpIndex = 0; jumpIndex < jumpCount; jumpIndex++) {
        session.addJump(clock.getMonotonicMs())
        clock.advanceBy(periodMs)
      }
    },
    advanceUntilStatus(status: string) {
      for (let waitMs = 0; session.getState().status !== status; waitMs += FRAME_INTERVAL_MS) {
        if (waitMs > 200_000)
          throw new Error(`status must become ${status}, remained ${session.getState().status}`)
        clock.advanceBy(FRAME_INTERVAL_MS)
      }
    },
    buildWorkout: (weightKg: number | null = null) => buildWorkout(session.getRecording(), { ...WORKOUT_CONTEXT, weightKg }),
  }
}
