import type { PlayerSample, PosePipelineOptions } from '@/counting/pose-pipeline'
import type { PermissionStatus } from '@/services/permission-status'
import type { ComponentType } from 'react'

export type CameraFacing = 'front' | 'rear'

export type { PlayerSample }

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

export interface PoseCameraViewProps extends PosePipelineOptions {
  facing: CameraFacing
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
