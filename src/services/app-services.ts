import type { ApiConnection } from './api-connection'
import type { AppActivity } from './app-activity/app-activity'
import type { Appearance } from './appearance/appearance'
import type { Billing } from './billing/billing'
import type { Clock } from './clock/clock'
import type { EarbudMotion } from './earbud-motion/earbud-motion'
import type { FileSharing } from './file-sharing/file-sharing'
import type { GameService } from './game-service/game-service'
import type { HealthStore } from './health-store/health-store'
import type { KeepAwake } from './keep-awake/keep-awake'
import type { NetworkStatus } from './network-status/network-status'
import type { Notifications } from './notifications/notifications'
import type { PhoneMotion } from './phone-motion/phone-motion'
import type { PoseCamera } from './pose-camera/pose-camera'
import type { PushService } from './push/push-service'
import type { ReminderScheduler } from './reminders/reminder-scheduler'
import type { ScreenOrientation } from './screen-orientation/screen-orientation'
import type { SoundPlayer } from './sound/sound-player'
import type { Speech } from './speech/speech'
import type { KeyValueStorage } from './storage/key-value-storage'
import type { SystemSettings } from './system-settings/system-settings'
import type { TextSharing } from './text-sharing/text-sharing'
import type { TimePicker } from './time-picker/time-picker'
import type { TokenStorage } from './token-storage/token-storage'
import type { WatchConnection } from './watch-connection/watch-connection'

/** Everything the app takes from the device. An entry point passes the implementations. */
export interface AppServices {
  apiConnection: ApiConnection
  appActivity: AppActivity
  appearance: Appearance
  billing: Billing
  clock: Clock
  /** Returns a random UUID. */
  createId: () => string
  earbudMotion: EarbudMotion
  fileSharing: FileSharing
  gameService: GameService
  healthStore: HealthStore
  keepAwake: KeepAwake
  networkStatus: NetworkStatus
  notifications: Notifications
  poseCamera: PoseCamera
  phoneMotion: PhoneMotion
  pushService: PushService
  screenOrientation: ScreenOrientation
  reminderScheduler: ReminderScheduler
  soundPlayer: SoundPlayer
  speech: Speech
  storage: KeyValueStorage
  systemSettings: SystemSettings
  textSharing: TextSharing
  timePicker: TimePicker
  tokenStorage: TokenStorage
  watchConnection: WatchConnection
}
