import type { Clock } from './clock/clock'
import type { NetworkStatus } from './network-status/network-status'
import type { PoseCamera } from './pose-camera/pose-camera'
import type { KeyValueStorage } from './storage/key-value-storage'
import type { SystemSettings } from './system-settings/system-settings'

/** Everything the app takes from the device. An entry point passes the implementations. */
export interface AppServices {
  clock: Clock
  /** Returns a random UUID. */
  createId: () => string
  networkStatus: NetworkStatus
  poseCamera: PoseCamera
  storage: KeyValueStorage
  systemSettings: SystemSettings
}
