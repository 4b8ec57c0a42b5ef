import { randomUUID } from 'expo-crypto'
import { openSettings } from 'expo-linking'
import { createMMKV } from 'react-native-mmkv'

import { systemClock } from './clock/system-clock'
import { createNativeNetworkStatus } from './network-status/native-network-status'
import { createNativePoseCamera } from './pose-camera/native-pose-camera'

import type { AppServices } from './app-services'

export function createNativeServices(): AppServices {
  return {
    clock: systemClock,
    createId: randomUUID,
    networkStatus: createNativeNetworkStatus(),
    poseCamera: createNativePoseCamera(systemClock),
    storage: createMMKV({ id: 'skipline' }),
    systemSettings: { openAppSettings: openSettings },
  }
}
