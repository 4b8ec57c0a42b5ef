import { createCameraDetector, stepCameraDetector } from './camera-detector'
import { confirmPlayer, createPoseTracker, stepPoseTracker } from './pose-tracker'

import type { JumpEvent } from './jump-event'
import type { Crop } from './pose-crop'
import type { PoseModelOutput } from './pose-decoder'
import type { PoseFrame } from './pose-frame'
import type { PoseTracker } from './pose-tracker'

export interface PosePipelineOptions {
  playerCount: 1 | 2
  /** `game` also counts a single low hop, so that no input is lost or late. */
  detectorMode: 'workout' | 'game'
}

export interface PlayerSample {
  pose: PoseFrame
  /** Jumps that this frame confirmed. */
  jumps: JumpEvent[]
}

interface PlayerPipeline {
  tracker: PoseTracker
  detector: ReturnType<typeof createCameraDetector>
  /** The poses that the latest step gave to the detector. */
  settledPoses: PoseFrame[]
  /** Shown while a frame settles no pose, so that the skeleton does not flicker. */
  latestPose: PoseFrame
}

/** Everything between model output and jumps. Each frame: `planCrops`, run the model, `stepPosePipeline`. */
export interface PosePipeline {
  options: PosePipelineOptions
  /** Left to right. Empty until the first frame gives the aspect ratio. */
  players: PlayerPipeline[]
}

export function createPosePipeline(options: PosePipelineOptions): PosePipeline {
  'worklet'
  return { options, players: [] }
}

function createPlayers({ playerCount, detectorMode }: PosePipelineOptions, aspectRatio: number): PlayerPipeline[] {
  'worklet'
  return Array.from({ length: playerCount }, (_, index) => ({
    tracker: createPoseTracker(aspectRatio, { minX: index / playerCount, maxX: (index + 1) / playerCount }),
    detector: createCameraDetector(detectorMode),
    settledPoses: [],
    latestPose: { timestampMs: 0, aspectRatio, presence: 0, landmarks: null },
  }))
}

/** The one crop per player that the model must see in this frame. A new `aspectRatio` restarts tracking. */
export function planCrops(pipeline: PosePipeline, aspectRatio: number): Crop[] {
  'worklet'
  if (pipeline.players[0]?.tracker.aspectRatio !== aspectRatio)
    pipeline.players = createPlayers(pipeline.options, aspectRatio)
  return pipeline.players.map(player => player.tracker.crop)
}

/** `outputs` holds the model's output for each crop of the preceding `planCrops` call. */
export function stepPosePipeline(pipeline: PosePipeline, outputs: PoseModelOutput[], timestampMs: number): PlayerSample[] {
  'worklet'
  return pipeline.players.map((player, index) => {
    const jumps: JumpEvent[] = []
    player.settledPoses = stepPoseTracker(player.tracker, outputs[index], timestampMs)
    for (const pose of player.settledPoses) {
      jumps.push(...stepCameraDetector(player.detector, pose))
      player.latestPose = pose
    }
    if (jumps.length > 0)
      confirmPlayer(player.tracker)
    return { pose: { ...player.latestPose, timestampMs }, jumps }
  })
}
