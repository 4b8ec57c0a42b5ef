// Generates the native projects, and checks what they ask of the user and of the stores.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'

/** LocalNetwork belongs to expo-dev-client, whose build phase removes it from a release build. */
const EXPECTED_USAGE_DESCRIPTIONS = ['Camera', 'HealthShare', 'HealthUpdate', 'LocalNetwork', 'Motion']
const EXPECTED_ENTITLEMENTS = ['com.apple.developer.healthkit']
const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'HIGH_SAMPLING_RATE_SENSORS', 'INTERNET', 'VIBRATE', 'health.WRITE_ACTIVE_CALORIES_BURNED', 'health.WRITE_EXERCISE']
const EXPECTED_WATCH_USAGE_DESCRIPTIONS = ['HealthShare', 'HealthUpdate', 'Motion']
const EXPECTED_WATCH_ENTITLEMENTS = ['com.apple.developer.healthkit']
const EXPECTED_WATCH_PROJECT_LINES = [
  'SkiplineWatch.app in Embed Watch Content',
  'SDKROOT = watchos;',
  'INFOPLIST_FILE = ../targets/watch/Info.plist;',
  'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.skipline;',
  'PRODUCT_BUNDLE_IDENTIFIER = app.skipline.watchkitapp;',
  'CODE_SIGN_ENTITLEMENTS = .targets/SkiplineWatch/generated.entitlements;',
]

function listMatches(filePath: string, pattern: RegExp): string[] {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(match => match[1]).sort()
}

function listAutolinkedPackages(platform: 'ios' | 'android'): string[] {
  const output = execFileSync('npx', ['expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform], { encoding: 'utf8' })
  return Object.keys(JSON.parse(output).dependencies)
}

function listExpoModules(platform: 'apple' | 'android'): string[] {
  const output = execFileSync('npx', ['expo-modules-autolinking', 'resolve', '--json', '--platform', platform], { encoding: 'utf8' })
  return JSON.parse(output).modules.map((expoModule: { packageName: string }) => expoModule.packageName)
}

execFileSync('npx', ['expo', 'prebuild', '--clean', '--no-install'], { stdio: 'inherit', env: { ...process.env, EXPO_NO_GIT_STATUS: '1' } })

assert.deepEqual(listMatches('ios/Skipline/Info.plist', /<key>NS(\w+)UsageDescription</g), EXPECTED_USAGE_DESCRIPTIONS)
assert.deepEqual(listMatches('ios/Skipline/Skipline.entitlements', /<key>(.+)</g), EXPECTED_ENTITLEMENTS)
assert.deepEqual(listMatches('android/app/src/main/AndroidManifest.xml', /<uses-permission android:name="android\.permission\.([\w.]+)"(?![^>]*"remove")/g), EXPECTED_ANDROID_PERMISSIONS)
assert.ok(listAutolinkedPackages('ios').includes('react-native-watch-connectivity'), 'iOS autolinking must include react-native-watch-connectivity')
assert.ok(!listAutolinkedPackages('android').includes('react-native-watch-connectivity'), 'Android autolinking must exclude react-native-watch-connectivity')

const xcodeProject = readFileSync('ios/Skipline.xcodeproj/project.pbxproj', 'utf8')
assert.deepEqual(EXPECTED_WATCH_PROJECT_LINES.filter(line => !xcodeProject.includes(line)), [], 'project.pbxproj must contain the watch target')
assert.deepEqual(listMatches('targets/watch/Info.plist', /<key>NS(\w+)UsageDescription</g), EXPECTED_WATCH_USAGE_DESCRIPTIONS)
assert.deepEqual(listMatches('targets/watch/Info.plist', /<key>WKBackgroundModes<\/key>\s*<array>\s*<string>(.+)</g), ['workout-processing'])
assert.deepEqual(listMatches('ios/.targets/SkiplineWatch/generated.entitlements', /<key>(.+)</g), EXPECTED_WATCH_ENTITLEMENTS)
assert.ok(existsSync('targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json'), 'the watch target must have an icon')
assert.ok(listExpoModules('apple').includes('skipline-earbud-motion'), 'iOS autolinking must include skipline-earbud-motion')
assert.ok(!listExpoModules('android').includes('skipline-earbud-motion'), 'Android autolinking must exclude skipline-earbud-motion')

console.log('The native projects ask only for the expected permissions.')
