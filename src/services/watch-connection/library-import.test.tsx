import { Platform, TurboModuleRegistry } from 'react-native'

it('requires the native watch module on iOS only, since Android does not link it', () => {
  const getEnforcing = jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({ addListener() {}, removeListeners() {} })
  jest.requireActual('./native-watch-connection')
  expect(getEnforcing.mock.calls.some(([name]) => name === 'WatchConnectivity')).toBe(Platform.OS === 'ios')
})
