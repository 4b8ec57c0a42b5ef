import { createCameraControls } from './camera-controls'
import { SyntheticCameraView } from './synthetic-camera-view'

import type { CameraControls } from './camera-controls'
import type { Clock } from '@/services/clock/clock'
import type { PoseCamera } from '@/services/pose-camera/pose-camera'

export interface StandInCamera extends PoseCamera, CameraControls {}

/** A camera that films generated jumpers on `clock`. */
export function createStandInCamera(clock: Clock): StandInCamera {
  const controls = createCameraControls()
  const { store } = controls
  return {
    ...controls,
    getPermissionStatus: async () => store.getState().permissionStatus,
    async requestPermission() {
      // Like the system, it prompts only once.
      if (store.getState().permissionStatus === 'undetermined')
        controls.setPermissionStatus(store.getState().permissionOutcome)
      return store.getState().permissionStatus
    },
    View: props => <SyntheticCameraView {...props} clock={clock} controls={controls} />,
  }
}
