import { createManualClock } from '@test/manual-clock'

import { createStandInCamera } from './camera/stand-in-camera'
import { createFakeHealthStore } from './fake-health-store'
import { createStandInSoundPlayer, createStandInSpeech } from './stand-in-audio'
import { createStandInFileSharing } from './stand-in-file-sharing'
import { createStandInNetworkStatus } from './stand-in-network-status'
import { createStandInAppActivity, createStandInKeepAwake, createStandInPhoneMotion } from './stand-in-phone'
import { createStandInScreenOrientation } from './stand-in-screen-orientation'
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
    appActivity: createStandInAppActivity(),
    clock,
    createId: (): string => crypto.randomUUID(),
    fileSharing: createStandInFileSharing(),
    healthStore: createFakeHealthStore(),
    keepAwake: createStandInKeepAwake(),
    networkStatus: createStandInNetworkStatus(),
    poseCamera: createStandInCamera(clock),
    phoneMotion: createStandInPhoneMotion(clock),
    screenOrientation: createStandInScreenOrientation(),
    soundPlayer: createStandInSoundPlayer(),
    speech: createStandInSpeech(),
    storage,
    systemSettings: createStandInSystemSettings(),
  } satisfies AppServices
}
