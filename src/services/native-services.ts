import { randomUUID } from 'expo-crypto'
import { openSettings } from 'expo-linking'
import { Platform } from 'react-native'
import { createMMKV } from 'react-native-mmkv'

import { nativeAppActivity } from './app-activity/native-app-activity'
import { nativeAppearance } from './appearance/native-appearance'
import { createNativeBilling } from './billing/native-billing'
import { systemClock } from './clock/system-clock'
import { unsupportedEarbudMotion } from './earbud-motion/earbud-motion'
import { createNativeEarbudMotion } from './earbud-motion/native-earbud-motion'
import { nativeFileSharing } from './file-sharing/native-file-sharing'
import { createNativeGameService } from './game-service/native-game-service'
import { appleHealthStore } from './health-store/apple-health-store'
import { healthConnectStore } from './health-store/health-connect-store'
import { nativeKeepAwake } from './keep-awake/native-keep-awake'
import { createNativeNetworkStatus } from './network-status/native-network-status'
import { createNativeNotifications } from './notifications/native-notifications'
import { nativePhoneMotion } from './phone-motion/native-phone-motion'
import { createNativePoseCamera } from './pose-camera/native-pose-camera'
import { localPushService } from './push/local-push-service'
import { createNativeReminderScheduler } from './reminders/native-reminder-scheduler'
import { nativeScreenOrientation } from './screen-orientation/native-screen-orientation'
import { createNativeSoundPlayer } from './sound/native-sound-player'
import { nativeSpeech } from './speech/native-speech'
import { nativeTextSharing } from './text-sharing/native-text-sharing'
import { NativeTimePicker } from './time-picker/native-time-picker'
import { createSecureTokenStorage } from './token-storage/secure-token-storage'
import { createNativeWatchConnection } from './watch-connection/native-watch-connection'
import { unsupportedWatchConnection } from './watch-connection/watch-connection'

import type { AppServices } from './app-services'

export function createNativeServices(): AppServices {
  return {
    apiConnection: { baseURL: process.env.EXPO_PUBLIC_API_URL },
    appActivity: nativeAppActivity,
    appearance: nativeAppearance,
    billing: createNativeBilling(systemClock),
    clock: systemClock,
    createId: randomUUID,
    earbudMotion: Platform.OS === 'ios' ? createNativeEarbudMotion(systemClock) : unsupportedEarbudMotion,
    fileSharing: nativeFileSharing,
    gameService: createNativeGameService(),
    healthStore: Platform.OS === 'ios' ? appleHealthStore : healthConnectStore,
    keepAwake: nativeKeepAwake,
    networkStatus: createNativeNetworkStatus(),
    notifications: createNativeNotifications(),
    poseCamera: createNativePoseCamera(systemClock),
    phoneMotion: nativePhoneMotion,
    pushService: localPushService,
    screenOrientation: nativeScreenOrientation,
    reminderScheduler: createNativeReminderScheduler(),
    soundPlayer: createNativeSoundPlayer(systemClock),
    speech: nativeSpeech,
    storage: createMMKV({ id: 'skipline' }),
    systemSettings: { openAppSettings: openSettings },
    textSharing: nativeTextSharing,
    timePicker: { View: NativeTimePicker },
    tokenStorage: createSecureTokenStorage(),
    watchConnection: Platform.OS === 'ios' ? createNativeWatchConnection() : unsupportedWatchConnection,
  }
}
