const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(contracts|dev|server|test)/(.*)$': '<rootDir>/$1/$2',
}
const roots = ['bench', 'contracts', 'dev', 'scripts', 'src', 'test'].map(directory => `<rootDir>/${directory}`)

/** `*.test.ts` runs in plain Node: it cannot import React Native. */
function createNodeProject(displayName, projectRoots) {
  return {
    displayName,
    roots: projectRoots,
    testMatch: ['**/*.test.ts'],
    testEnvironment: 'node',
    moduleNameMapper,
    transform: { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios', isServer: true } }] },
    transformIgnorePatterns: ['/node_modules/(?!(cookie|expo)/)'],
  }
}

/** `*.test.tsx` runs under jest-expo, once per platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    roots,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper,
    testEnvironment: '<rootDir>/test/canvaskit-environment.js',
    setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/setup-native-mocks.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(.*react-native|expo|@expo|@expo-google-fonts|standard-navigation))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  }
}

module.exports = {
  // The first test of a file pays for transforming the modules that it loads.
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', roots),
    createNodeProject('server', ['<rootDir>/server']),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
}
