import { useServices } from '@/hooks/use-app-context'
import { useWearableStatus } from '@/hooks/use-wearable-status'
import { toPermissionStatus } from '@/services/earbud-motion/earbud-motion'

import type { PermissionStatus } from '@/services/permission-status'
import type { JumpSource } from '@contracts/workout'

export type SourcePermission = 'camera' | 'motion'

const NOT_CONNECTED = 'Not connected'

/** What it takes to count with one source. */
export interface SourceAccess {
  source: JumpSource
  /** Shown on the greyed-out row of a source that cannot be chosen now. */
  unavailableReason: string | null
  /** `null` when the phone needs none. */
  permission: {
    name: SourcePermission
    getStatus: () => Promise<PermissionStatus>
    request: () => Promise<PermissionStatus>
  } | null
}

/** One entry per row of the Source picker. */
export function useSourceAccessList(): SourceAccess[] {
  const { earbudMotion, poseCamera } = useServices()
  const { watch, earbuds } = useWearableStatus()
  const motionPermission = { name: 'motion', getStatus: async () => toPermissionStatus(earbudMotion.getStatus()), request: earbudMotion.requestPermission } as const
  const cameraPermission = { name: 'camera', getStatus: poseCamera.getPermissionStatus, request: poseCamera.requestPermission } as const
  return [
    { source: 'frontCam', unavailableReason: null, permission: cameraPermission },
    { source: 'rearCam', unavailableReason: null, permission: cameraPermission },
    { source: 'watch', unavailableReason: watch === 'connected' ? null : NOT_CONNECTED, permission: null },
    // Without the permission the connection is unknown, so the row stays selectable in order to ask for it.
    { source: 'earbuds', unavailableReason: earbuds === 'disconnected' || earbuds === 'unsupported' ? NOT_CONNECTED : null, permission: motionPermission },
  ]
}

/** Whether a workout can start with `access` without asking the user anything. */
export async function isSourceReady(access: SourceAccess): Promise<boolean> {
  return access.unavailableReason === null && (access.permission === null || await access.permission.getStatus() === 'granted')
}
