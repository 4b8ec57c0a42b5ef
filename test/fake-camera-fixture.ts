import { createFrameCallback } from '@/services/pose-camera/frame-callback'
import { createFakeFrame, createFakePoseEngine } from '@test/fake-pose-engine'

import type { CameraSample } from '@/services/pose-camera/pose-camera'
import type { SyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'
import type { FakeFrame } from '@test/fake-pose-engine'
import type { Frame } from 'react-native-vision-camera'

export interface CameraRigOptions {
  /** Nearest to the camera first. */
  people: Pick<SyntheticJumper, 'sampleFrame'>[]
  playerCount?: 1 | 2
  platform?: 'ios' | 'android'
  isMirrored?: boolean
  isSensorRotated?: boolean
  /** Replaces the frame callback, such as with its copy in another runtime. */
  wrapCallback?: (onFrame: (frame: Frame) => void) => (frame: Frame) => void
}

const FRAME_INTERVAL_MS = 1000 / 30

/** Films generated people through the phone's frame callback. `react-native-worklets` must be mocked. */
export function createCameraFixture({ people, playerCount = 1, platform = 'ios', wrapCallback = onFrame => onFrame, ...sensor }: CameraRigOptions) {
  const engine = createFakePoseEngine()
  const samples: CameraSample[] = []
  const errorMessages: string[] = []
  const frames: FakeFrame[] = []
  const onFrame = wrapCallback(createFrameCallback({
    engine,
    platform,
    playerCount,
    detectorMode: 'workout',
    onSensorSample: sample => samples.push(sample),
    onError: message => errorMessages.push(message),
  }))

  function captureFrames(frameCount: number): void {
    for (let index = 0; index < frameCount; index++) {
      const timestampMs = frames.length * FRAME_INTERVAL_MS
      const poses = people.map(person => person.sampleFrame(timestampMs))
      const timestamp = platform === 'ios' ? timestampMs / 1e3 : timestampMs * 1e6
      frames.push(createFakeFrame({ ...sensor, people: poses, timestamp, aspectRatio: poses[0].aspectRatio }))
      onFrame(frames[frames.length - 1])
    }
  }

  return {
    engine,
    samples,
    errorMessages,
    frames,
    captureFrames,
    captureFor: (durationMs: number) => captureFrames(Math.round(durationMs / FRAME_INTERVAL_MS)),
    getJumpCount: (playerIndex = 0) => samples.flatMap(sample => sample.players[playerIndex].jumps).length,
    getPose: (playerIndex = 0) => samples[samples.length - 1].players[playerIndex].pose,
  }
}
