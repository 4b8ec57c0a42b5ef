import { randomBytes } from 'node:crypto'
import { userInfo } from 'node:os'

import { Client, escapeIdentifier } from 'pg'

import { CONNECTION_TIMEOUT_MS } from '@server/database/database'

import { getDatabaseName, getDatabaseUrl, replaceDatabaseName } from './database-url'

export interface ThrowawayDatabase {
  databaseUrl: string
  drop: () => Promise<void>
}

/** PostgreSQL is not running, or does not let the role connect or create a database. */
export class DatabaseAccessError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const { host, searchParams } = new URL(databaseUrl)
    // A refused connection to both of localhost's addresses has a code and no message.
    const { message, code } = cause as NodeJS.ErrnoException
    super([
      `Cannot use PostgreSQL at ${searchParams.get('host') ?? host}: ${message || code}.`,
      `Start it and give your user a role that can create databases (on Linux: sudo -u postgres createuser --createdb ${userInfo().username}),`,
      'or set DATABASE_URL to another server.',
    ].join('\n'))
  }
}

/** Runs `action` on the `postgres` database of the server that `databaseUrl` names. */
async function runOnMaintenanceDatabase(databaseUrl: string, action: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({ connectionString: replaceDatabaseName(databaseUrl, 'postgres'), connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })
  try {
    await client.connect()
    await action(client)
  }
  catch (error) {
    throw new DatabaseAccessError(databaseUrl, error)
  }
  finally {
    await client.end()
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl)
  await runOnMaintenanceDatabase(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName])
    if (rowCount === 0)
      await client.query(`create database ${escapeIdentifier(databaseName)} encoding 'UTF8' template template0`)
  })
}

/** An empty database beside the development one, which it never touches. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const databaseName = `skipline_test_${randomBytes(6).toString('hex')}`
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName)
  await createDatabaseIfMissing(databaseUrl)
  return { databaseUrl, drop: () => runOnMaintenanceDatabase(databaseUrl, client => client.query(`drop database ${databaseName} with (force)`)) }
}
