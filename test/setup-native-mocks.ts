/* eslint-disable ts/no-require-imports -- a jest.mock factory runs before imports. */

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-reanimated', () => ({ ...require('react-native-reanimated/mock'), useReducedMotion: () => true }))

// react-native-drawer-layout reads the deprecated InteractionManager on import, which logs a warning.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default: jest.fn() }))
