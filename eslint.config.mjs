import checkFile from 'eslint-plugin-check-file'

// @antfu/eslint-config calls Object.groupBy, which Node 20 lacks.
Object.groupBy ??= (items, getKey) => {
  const groups = {}
  for (const item of items)
    (groups[getKey(item)] ??= []).push(item)
  return groups
}
const { default: antfu } = await import('@antfu/eslint-config')

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**']

/** Each layer of src/ may import the layers listed after it, and those on its own line. */
const LAYERS = [
  ['app'],
  ['components'],
  ['providers'],
  ['hooks'],
  ['stores', 'api', 'sync', 'services'],
  ['domain', 'counting', 'games'],
]
const PURE_LAYER_INDEX = LAYERS.length - 1

const NO_PARENT_PATH = { group: ['../*'], message: 'Import through an alias (@/, @contracts/), so that the layer rules apply.' }
const NO_STAND_INS = { group: ['@dev/*', '@test/*'], message: 'Production code must not import dev/ or test/.' }
const NO_SERVER = { group: ['@server/*'], message: 'Only server/ and its tooling may import server/.' }
const NO_APP = { group: ['@/*'], message: 'Code shared with the server must not import src/.' }
const NO_PLATFORM = {
  regex: '^(react|expo|@expo|@shopify|@react-native|zustand)',
  message: 'Pure modules must not import React, React Native or Expo.',
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_PARENT_PATH, NO_STAND_INS, ...patterns] }] },
  }
}

function restrictLayer(directories, layerIndex) {
  const higherLayers = LAYERS.slice(0, layerIndex).flat().map(directory => `@/${directory}/*`)
  const patterns = [NO_SERVER]
  if (higherLayers.length > 0)
    patterns.push({ group: higherLayers, message: 'Imports point one way; see docs/architecture.md.' })
  if (layerIndex === PURE_LAYER_INDEX)
    patterns.push(NO_PLATFORM)
  return restrictImports(directories.map(directory => `src/${directory}/**`), patterns)
}

export default antfu(
  {
    typescript: true,
    react: true,
    isInEditor: false,
    markdown: false,
    e18e: false,
    test: false,
    ignores: ['src/assets/**', 'server/migrations/**', 'test/fixtures/**/*.json', 'targets/**/*.json'],
  },
  {
    plugins: { 'check-file': checkFile },
    rules: {
      'complexity': ['error', 10],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      'node/prefer-global/process': 'off',
      'node/prefer-global/buffer': 'off',
      'ts/no-explicit-any': 'error',
      // Metro resolves bundled assets through require().
      'ts/no-require-imports': ['error', { allow: ['\\.(png|jpg|svg|wav|m4a|mp4|tflite)$'] }],
      'perfectionist/sort-imports': ['error', {
        type: 'natural',
        groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index'], 'side-effect', 'type'],
        newlinesBetween: 1,
        internalPattern: ['^@/', '^@(contracts|dev|server|test)/'],
      }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['src/app/**'],
    rules: { 'check-file/filename-naming-convention': ['error', { '**/*': 'KEBAB_CASE' }, { ignoreMiddleExtensions: true }] },
  },
  {
    files: ['src/app/**'],
    rules: { 'complexity': ['error', 15], 'react-refresh/only-export-components': 'off' },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-properties': ['error', { object: 'router', property: 'push', message: 'Use router.navigate, which opens one screen for a double tap.' }] },
  },
  { files: TEST_FILES, rules: { 'max-lines-per-function': 'off' } },
  { files: ['**/*.js'], rules: { 'ts/no-require-imports': 'off' } },
  { files: ['**/*.json'], rules: { 'max-lines': 'off' } },
  { files: ['bench/**', 'dev/**', 'scripts/**'], rules: { 'no-console': 'off' } },
  restrictImports(['index.ts', 'src/**'], [NO_SERVER]),
  ...LAYERS.map(restrictLayer),
  restrictImports(['contracts/**'], [NO_SERVER, NO_APP, NO_PLATFORM]),
  restrictImports(['server/**'], [NO_APP]),
)
