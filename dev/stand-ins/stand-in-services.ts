import { createManualClock } from '@test/manual-clock'

import { createStandInCamera } from './camera/stand-in-camera'
import { createStandInNetworkStatus } from './stand-in-network-status'
import { createStandInSystemSettings } from './stand-in-system-settings'

import type { AppServices } from '@/services/app-services'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'

export interface StandInOptions {
  storage: KeyValueStorage
  wallTimeMs: number
}

/** `AppServices` with the controls of each stand-in. */
export type StandInServices = ReturnType<typeof createStandInServices>

/** Stand-ins for every service, for the preview and for screen tests. */
export function createStandInServices({ storage, wallTimeMs }: StandInOptions) {
  const clock = createManualClock(wallTimeMs)
  return {
    clock,
    createId: (): string => crypto.randomUUID(),
    networkStatus: createStandInNetworkStatus(),
    poseCamera: createStandInCamera(clock),
    storage,
    systemSettings: createStandInSystemSettings(),
  } satisfies AppServices
}
