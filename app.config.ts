import type { ExpoConfig } from 'expo/config'

/** Equal to `APPLICATION_ID` in contracts/product.ts, which this file cannot import. */
const APPLICATION_ID = 'app.skipline'

const config: ExpoConfig = {
  name: 'Skipline',
  slug: 'skipline',
  version: '1.0.0',
  scheme: 'skipline',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Signs the watch target.
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription: 'Skipline watches you through the camera to count your jumps. The picture never leaves your phone.',
    },
  },
  android: {
    package: APPLICATION_ID,
    // Without HIGH_SAMPLING_RATE_SENSORS, expo-sensors reads the accelerometer at 5 Hz on Android 12 and later. It shows no prompt.
    permissions: ['CAMERA', 'HIGH_SAMPLING_RATE_SENSORS', 'health.WRITE_ACTIVE_CALORIES_BURNED', 'health.WRITE_EXERCISE'].map(name => `android.permission.${name}`),
    // Added by the project template and by libraries, for features that the app does not use.
    blockedPermissions: ['ACCESS_WIFI_STATE', 'ACTIVITY_RECOGNITION', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'].map(name => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './src/assets/images/android-icon-foreground.png',
      backgroundImage: './src/assets/images/android-icon-background.png',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './src/assets/images/splash.png', imageWidth: 200, backgroundColor: '#F7F7F8', dark: { backgroundColor: '#000000' } }],
    ['react-native-fast-tflite', { enableCoreMLDelegate: true, enableAndroidGpuLibraries: true }],
    ['@kingstinct/react-native-healthkit', {
      background: false,
      NSHealthShareUsageDescription: 'Skipline reads nothing from Health. It only saves your workouts there.',
      NSHealthUpdateUsageDescription: 'Skipline saves your jump rope workouts and their calories to Health.',
    }],
    // Its Android backup rules would leave out MMKV, and with it every workout.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['./plugins/with-game-service', {
      gameCenterLeaderboardIds: process.env.GAME_CENTER_LEADERBOARD_IDS,
      playGamesApplicationId: process.env.PLAY_GAMES_APPLICATION_ID,
      playGamesClientId: process.env.PLAY_GAMES_CLIENT_ID,
      playGamesLeaderboardIds: process.env.PLAY_GAMES_LEADERBOARD_IDS,
    }],
    '@bacons/apple-targets',
    './plugins/with-local-notifications-only',
    ['expo-notifications', { icon: './src/assets/images/notification-icon.png', color: '#F97316' }],
    ['expo-sensors', { motionPermission: 'Skipline counts jumps from your earbuds’ motion, and stops counting while you carry your phone.' }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
}

export default config
