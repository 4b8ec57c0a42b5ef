import { VisionCamera } from 'react-native-vision-camera'

import { NativeCameraView } from './native-camera-view'
import { createPoseEngineLoader } from './pose-engine'

import type { PoseCamera } from './pose-camera'
import type { Clock } from '@/services/clock/clock'
import type { PermissionStatus } from '@/services/permission-status'
import type { PermissionStatus as VisionCameraPermissionStatus } from 'react-native-vision-camera'

const PERMISSION_STATUSES: Record<VisionCameraPermissionStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  'authorized': 'granted',
  'denied': 'denied',
  'restricted': 'denied',
}

export function createNativePoseCamera(clock: Clock): PoseCamera {
  const loadEngine = createPoseEngineLoader(clock)
  return {
    getPermissionStatus: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
    requestPermission: async () => await VisionCamera.requestCameraPermission() ? 'granted' : 'denied',
    View: props => <NativeCameraView {...props} clock={clock} loadEngine={loadEngine} />,
  }
}
