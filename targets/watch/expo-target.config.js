/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'SkiplineWatch',
  displayName: 'Skipline',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../src/assets/images/icon.png',
  colors: { $accent: '#F97316' },
  images: { mascot: '../../src/assets/images/mascot-jumping.png' },
  frameworks: ['CoreMotion', 'HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
}
