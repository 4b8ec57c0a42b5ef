// Writes the licence of each package that the app imports, for the Licences screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_PATH = 'src/assets/licences.json'
/** Dependencies of the server or of the build, which are not in the app. */
const EXCLUDED_PACKAGE_PATTERN = /^(?:@apple\/|@bacons\/|@mediapipe\/|drizzle|fastify|google-auth|nodemailer|pg$|tsx$|expo-(?:dev-client|build-properties))/

function readManifest(directory: string): { license?: string, dependencies: Record<string, string> } {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'))
}

/** Joins hard-wrapped lines, so that the text wraps to the screen. */
function readLicenceText(directory: string): string {
  const texts = readdirSync(directory).filter(fileName => /^licen[cs]e/i.test(fileName)).map(fileName => readFileSync(path.join(directory, fileName), 'utf8'))
  return texts.join('\n\n').split(/\n\s*\n/).map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n').trim()
}

const licences = Object.keys(readManifest('.').dependencies)
  .filter(name => !EXCLUDED_PACKAGE_PATTERN.test(name))
  .map((name) => {
    const directory = path.join('node_modules', name)
    return { name, licence: readManifest(directory).license ?? 'Open source', text: readLicenceText(directory) }
  })

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`)
