import { createFakeBilling } from '@test/fake-billing'
import { createManualClock } from '@test/manual-clock'
import { createMemoryStorage } from '@test/memory-storage'

import { createStandInCamera } from './camera/stand-in-camera'
import { createFakeGameService } from './fake-game-service'
import { createFakeHealthStore } from './fake-health-store'
import { createFakePushService } from './fake-push-service'
import { createStandInApiConnection } from './stand-in-api-connection'
import { createStandInAppearance } from './stand-in-appearance'
import { createStandInSoundPlayer, createStandInSpeech } from './stand-in-audio'
import { createStandInFileSharing } from './stand-in-file-sharing'
import { createStandInNetworkStatus } from './stand-in-network-status'
import { createStandInNotifications } from './stand-in-notifications'
import { createStandInAppActivity, createStandInKeepAwake, createStandInPhoneMotion } from './stand-in-phone'
import { createStandInReminderScheduler } from './stand-in-reminder-scheduler'
import { createStandInScreenOrientation } from './stand-in-screen-orientation'
import { createStandInSystemSettings } from './stand-in-system-settings'
import { createStandInTextSharing } from './stand-in-text-sharing'
import { StandInTimePicker } from './stand-in-time-picker'
import { createStandInTokenStorage } from './stand-in-token-storage'
import { createStandInEarbuds } from './wearables/stand-in-earbuds'
import { createStandInWatch } from './wearables/stand-in-watch'

import type { AppServices } from '@/services/app-services'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { StoreAccountStorage } from '@test/fake-billing'

export interface StandInOptions {
  storage: KeyValueStorage
  /** Without it, every request fails. */
  apiUrl?: string
  logPushCall?: (message: string) => void
  /** Holds the fake store's account and the keychain, which outlive `storage`. Defaults to memory. */
  storeAccountStorage?: StoreAccountStorage
  wallTimeMs: number
}

/** `AppServices` with the controls of each stand-in. */
export type StandInServices = ReturnType<typeof createStandInServices>

/** Stand-ins for every service, for the preview and for screen tests. */
export function createStandInServices({ storage, apiUrl, logPushCall, storeAccountStorage = createMemoryStorage(), wallTimeMs }: StandInOptions) {
  const clock = createManualClock(wallTimeMs)
  const createId = (): string => crypto.randomUUID()
  const networkStatus = createStandInNetworkStatus()
  return {
    apiConnection: createStandInApiConnection(networkStatus, apiUrl),
    appActivity: createStandInAppActivity(),
    appearance: createStandInAppearance(),
    billing: createFakeBilling({ clock, createId, networkStatus, accountStorage: storeAccountStorage }),
    clock,
    createId,
    earbudMotion: createStandInEarbuds(clock),
    fileSharing: createStandInFileSharing(),
    gameService: createFakeGameService(networkStatus),
    healthStore: createFakeHealthStore(),
    keepAwake: createStandInKeepAwake(),
    networkStatus,
    notifications: createStandInNotifications(),
    poseCamera: createStandInCamera(clock),
    phoneMotion: createStandInPhoneMotion(clock),
    pushService: createFakePushService(logPushCall),
    screenOrientation: createStandInScreenOrientation(),
    reminderScheduler: createStandInReminderScheduler(),
    soundPlayer: createStandInSoundPlayer(),
    speech: createStandInSpeech(),
    storage,
    systemSettings: createStandInSystemSettings(),
    textSharing: createStandInTextSharing(),
    timePicker: { View: StandInTimePicker },
    tokenStorage: createStandInTokenStorage(storeAccountStorage),
    watchConnection: createStandInWatch({ clock, createId }),
  } satisfies AppServices
}
