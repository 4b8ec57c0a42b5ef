import { createCameraDetector, stepCameraDetector } from '@/counting/camera-detector'

import type { PosePipelineOptions } from '@/counting/pose-pipeline'
import type { CameraSample } from '@/services/pose-camera/pose-camera'
import type { SyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'

const PORTRAIT_ASPECT_RATIO = 9 / 16
const LANDSCAPE_ASPECT_RATIO = 16 / 9

/** Returns a function that passes generated landmarks through the real detector. Two players get a landscape frame. */
export function createSyntheticSampler(
  jumpers: SyntheticJumper[],
  { playerCount, detectorMode }: PosePipelineOptions,
): (timestampMs: number) => CameraSample {
  const aspectRatio = playerCount === 1 ? PORTRAIT_ASPECT_RATIO : LANDSCAPE_ASPECT_RATIO
  const players = jumpers.slice(0, playerCount).map((jumper, index) => {
    jumper.setFraming({ aspectRatio, centreX: (index + 0.5) / playerCount })
    return { jumper, detector: createCameraDetector(detectorMode) }
  })
  return timestampMs => ({
    timestampMs,
    players: players.map(({ jumper, detector }) => {
      const pose = jumper.sampleFrame(timestampMs)
      return { pose, jumps: stepCameraDetector(detector, pose) }
    }),
  })
}
