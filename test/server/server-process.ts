import { spawn } from 'node:child_process'
import { once } from 'node:events'

import { waitUntil } from './test-server'

/** Runs an entry file in a process of its own, with `environment` added to this one's. */
export function spawnEntry(entryPath, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], { env: { ...process.env, ...environment } })
  const entry = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) }
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => entry.output += chunk)
  return entry
}

/** The address that the entry prints once it listens. */
export async function waitForApiUrl(entry) {
  const findUrl = () => entry.output.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0]
  await waitUntil(() => findUrl() || entry.child.exitCode !== null)
  if (!findUrl())
    throw new Error(`the process exited before it listened: ${entry.output}`)
  return findUrl()
}
