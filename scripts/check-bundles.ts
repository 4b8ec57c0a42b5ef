// Exports the release bundles, and checks that they hold the pose models and nothing from dev/, test/ or server/.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = '.cache/export'
const PLATFORMS = ['ios', 'android'] as const
const EXPECTED_MODEL_COUNT = 2
const FORBIDDEN_SOURCE_PATTERN = /^\/(?:dev|test|e2e|server|bench|scripts)\/|^\/(?:src|contracts)\/.*\.test\.tsx?$/

interface PlatformMetadata {
  bundle: string
  assets: { ext: string }[]
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'))
}

// Hermes' compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []
execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArguments], { stdio: ['ignore', 'ignore', 'inherit'] })

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformMetadata> }>('metadata.json')

for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform]
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`)

  assert.ok(sources.includes('/src/register-app.tsx'), `the ${platform} source map must list paths from the project root, such as /src/register-app.tsx`)
  assert.deepEqual(sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source)), [], `the ${platform} bundle must contain no development code`)
  assert.equal(assets.filter(asset => asset.ext === 'tflite').length, EXPECTED_MODEL_COUNT, `the ${platform} bundle must contain both pose models`)
  console.log(`${platform}: ${sources.length} modules, ${assets.length} assets, no development code`)
}
