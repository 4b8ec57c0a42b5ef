// Generates the native projects, and checks what they ask of the user and of the stores.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

/** LocalNetwork belongs to expo-dev-client, whose build phase removes it from a release build. */
const EXPECTED_USAGE_DESCRIPTIONS = ['Camera', 'HealthShare', 'HealthUpdate', 'LocalNetwork', 'Motion']
const EXPECTED_ENTITLEMENTS = ['com.apple.developer.healthkit']
const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'HIGH_SAMPLING_RATE_SENSORS', 'INTERNET', 'VIBRATE', 'health.WRITE_ACTIVE_CALORIES_BURNED', 'health.WRITE_EXERCISE']

function listMatches(filePath: string, pattern: RegExp): string[] {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(match => match[1]).sort()
}

function listAutolinkedPackages(platform: 'ios' | 'android'): string[] {
  const output = execFileSync('npx', ['expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform], { encoding: 'utf8' })
  return Object.keys(JSON.parse(output).dependencies)
}

execFileSync('npx', ['expo', 'prebuild', '--clean', '--no-install'], { stdio: 'inherit', env: { ...process.env, EXPO_NO_GIT_STATUS: '1' } })

assert.deepEqual(listMatches('ios/Skipline/Info.plist', /<key>NS(\w+)UsageDescription</g), EXPECTED_USAGE_DESCRIPTIONS)
assert.deepEqual(listMatches('ios/Skipline/Skipline.entitlements', /<key>(.+)</g), EXPECTED_ENTITLEMENTS)
assert.deepEqual(listMatches('android/app/src/main/AndroidManifest.xml', /<uses-permission android:name="android\.permission\.([\w.]+)"(?![^>]*"remove")/g), EXPECTED_ANDROID_PERMISSIONS)
assert.ok(listAutolinkedPackages('ios').includes('react-native-watch-connectivity'), 'iOS autolinking must include react-native-watch-connectivity')
assert.ok(!listAutolinkedPackages('android').includes('react-native-watch-connectivity'), 'Android autolinking must exclude react-native-watch-connectivity')

console.log('The native projects ask only for the expected permissions.')
