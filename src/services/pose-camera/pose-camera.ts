import type { DetectedJump } from '@/counting/jump-event'
import type { PoseFrame } from '@/counting/pose-frame'
import type { PermissionStatus } from '@/services/permission-status'
import type { ComponentType } from 'react'

export type CameraFacing = 'front' | 'rear'

export interface PlayerSample {
  pose: PoseFrame
  /** Jumps that this frame confirmed. */
  jumps: DetectedJump[]
}

/** The result of one camera frame. Every time in it is on the monotonic `Clock`. */
export interface CameraSample {
  timestampMs: number
  /** One entry per player, left to right as the preview shows them. */
  players: PlayerSample[]
}

export interface CameraFailure {
  reason: 'cameraUnavailable' | 'unsupportedDevice' | 'modelFailed'
  cause: unknown
}

export interface PoseCameraViewProps {
  facing: CameraFacing
  playerCount: 1 | 2
  /** `game` also counts a single low hop, so that no input is lost or late. */
  detectorMode: 'workout' | 'game'
  isActive: boolean
  /** Called on the JavaScript thread, once per frame. It must not set React state per frame. */
  onSample: (sample: CameraSample) => void
  onFailure: (failure: CameraFailure) => void
}

export interface PoseCamera {
  getPermissionStatus: () => Promise<PermissionStatus>
  requestPermission: () => Promise<PermissionStatus>
  /** Fills its parent with the preview, scaled to cover. The front camera is mirrored. */
  View: ComponentType<PoseCameraViewProps>
}
