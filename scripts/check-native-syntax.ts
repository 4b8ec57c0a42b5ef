// Usage: npm run check:native
// Parses every Swift and Kotlin file under modules/ and targets/. Needs ktlint on PATH. It checks no types.
import { spawnSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { findSwiftSyntaxErrors } from './swift-syntax'

const SOURCE_DIRECTORIES = ['modules', 'targets']

function listSourceFiles(extension: string): string[] {
  return SOURCE_DIRECTORIES
    .filter(directory => existsSync(directory))
    .flatMap(directory => readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(file => path.join(directory, file)))
    .filter(file => file.endsWith(extension) && !file.split(path.sep).includes('build'))
}

function checkSwiftFiles(files: string[]): boolean {
  const messages = files.flatMap(file => findSwiftSyntaxErrors(readFileSync(file, 'utf8')).map(error => `${file}:${error}`))
  messages.forEach(message => console.error(message))
  return messages.length === 0
}

function checkKotlinFiles(files: string[]): boolean {
  const { error, status } = spawnSync('ktlint', ['--relative', ...files], { stdio: 'inherit' })
  if (error)
    console.error(`ktlint must be on PATH: ${error.message}`)
  return status === 0
}

for (const [language, extension, checkFiles] of [['Swift', '.swift', checkSwiftFiles], ['Kotlin', '.kt', checkKotlinFiles]] as const) {
  const files = listSourceFiles(extension)
  const isValid = checkFiles(files)
  console.log(`${isValid ? 'ok  ' : 'FAIL'}  ${language}: ${files.length} files`)
  if (!isValid)
    process.exitCode = 1
}
