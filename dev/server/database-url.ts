import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql'

/**
 * `DATABASE_URL`, or else the local server as the current user, as `psql` would connect. Linux
 * packages admit that user without a password only on the socket; macOS ones do so on localhost.
 */
export function getDatabaseUrl(): string {
  if (process.env.DATABASE_URL)
    return process.env.DATABASE_URL
  const socketQuery = existsSync(LINUX_SOCKET_DIRECTORY) ? `?host=${LINUX_SOCKET_DIRECTORY}` : ''
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/skipline_dev${socketQuery}`
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1))
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl)
  url.pathname = databaseName
  return url.href
}
