import path from 'node:path'

import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Client, Pool } from 'pg'

import type { NodePgDatabase, NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import type { Logger } from 'pino'

export type Database = NodePgDatabase & { $client: Pool }
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0]
/** The pool or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>

export const CONNECTION_TIMEOUT_MS = 5000
const STATEMENT_TIMEOUT_MS = 30_000
const MIGRATIONS_DIRECTORY = path.join(__dirname, '..', 'migrations')

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the row locks of an instance that vanished without closing its connections.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  })
  // An 'error' event without a listener ends the process. The pool emits for idle connections only.
  pool.on('error', err => logger.warn({ err }, 'idle database connection failed'))
  pool.on('connect', client => client.on('error', err => logger.debug({ err }, 'database connection failed')))
  return drizzle(pool, { casing: 'snake_case' })
}

/** Applies pending migrations. An advisory lock makes instances that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })
  await client.connect()
  try {
    await client.query(`select pg_advisory_lock(hashtext('skipline migrations'))`)
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY })
  }
  finally {
    // Ending the session releases the lock.
    await client.end()
  }
}
