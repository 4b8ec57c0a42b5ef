import type { MotionSample } from '@/counting/motion-detector'
import type { PermissionStatus } from '@/services/permission-status'

/** The system reveals whether earbuds are connected only once the motion permission is granted. */
export type EarbudStatus = 'unsupported' | 'permissionUndetermined' | 'permissionDenied' | 'disconnected' | 'connected'

export interface EarbudMotion {
  getStatus: () => EarbudStatus
  /** Calls `listener` whenever `getStatus()` may have changed. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void
  requestPermission: () => Promise<PermissionStatus>
  /** Runs the sensors until the returned function is called. Timestamps are on the monotonic `Clock`. */
  subscribeToSamples: (listener: (sample: MotionSample) => void) => () => void
}

export function toEarbudStatus(permission: PermissionStatus, isConnected: boolean): EarbudStatus {
  if (permission === 'granted')
    return isConnected ? 'connected' : 'disconnected'
  return permission === 'denied' ? 'permissionDenied' : 'permissionUndetermined'
}

export function toPermissionStatus(status: EarbudStatus): PermissionStatus {
  if (status === 'connected' || status === 'disconnected')
    return 'granted'
  return status === 'permissionUndetermined' ? 'undetermined' : 'denied'
}

/** Android gives apps no earbud motion. */
export const unsupportedEarbudMotion: EarbudMotion = {
  getStatus: () => 'unsupported',
  subscribe: () => () => {},
  requestPermission: async () => 'denied',
  subscribeToSamples: () => () => {},
}
