import { createCameraDetector, stepCameraDetector } from '@/counting/camera-detector'
import { createSyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'

import { mapLandmarks } from './pose-transforms'

import type { CameraDetectorMode } from '@/counting/camera-detector'
import type { JumpEvent } from '@/counting/jump-event'
import type { PoseFrame } from '@/counting/pose-frame'
import type { Activity } from '@dev/synthetic-jumper/activity'
import type { MovementName } from '@dev/synthetic-jumper/movements'
import type { SyntheticJumperOptions } from '@dev/synthetic-jumper/synthetic-jumper'

export interface RecordingOptions extends SyntheticJumperOptions {
  framesPerSec?: number
}

export interface ReportedJump extends JumpEvent {
  /** Time from the apex to the frame that reported the jump. */
  latencyMs: number
}

export function createActivity(movement: MovementName, repetitionCount: number, options: Partial<Activity> = {}): Activity {
  return { movement, repetitionCount, ...options }
}

/** Frames of a synthetic jumper who stands for 1.5 s, performs `activities`, and stands for 1.5 s. */
export function recordActivities(activities: Activity[], { framesPerSec = 30, ...options }: RecordingOptions = {}): PoseFrame[] {
  const jumper = createSyntheticJumper(options)
  for (const activity of [createActivity('stand', 1), ...activities, createActivity('stand', 1)])
    jumper.perform(activity)
  const frames: PoseFrame[] = []
  while (!jumper.isIdle())
    frames.push(jumper.sampleFrame(frames.length * 1000 / framesPerSec))
  return frames
}

/** Raises every landmark of each frame by `getLift(timestampMs)`, a fraction of the frame height. */
export function raiseBody(frames: PoseFrame[], getLift: (timestampMs: number) => number): PoseFrame[] {
  return frames.map(frame => mapLandmarks(frame, landmark => ({ ...landmark, y: landmark.y - getLift(frame.timestampMs) })))
}

export function detectJumps(frames: PoseFrame[], mode: CameraDetectorMode = 'workout'): ReportedJump[] {
  const detector = createCameraDetector(mode)
  return frames.flatMap(frame => stepCameraDetector(detector, frame).map(jump => ({ ...jump, latencyMs: frame.timestampMs - jump.t })))
}
