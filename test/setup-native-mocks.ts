/* eslint-disable ts/no-require-imports -- a jest.mock factory runs before imports. */

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
// expo-router/testing-library installs Reanimated's mock again, so the missing hook is added to the mock itself.
jest.mock('react-native-reanimated/mock', () => ({ ...jest.requireActual('react-native-reanimated/mock'), useReducedMotion: () => true }))
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'))
jest.mock('expo-video', () => require('./fake-video'))

// react-native-drawer-layout reads the deprecated InteractionManager on import, which logs a warning.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default: jest.fn() }))
