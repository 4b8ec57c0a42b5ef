import { subDays } from 'date-fns'
import { lte } from 'drizzle-orm'

import { sessions, signInCodes } from '@server/accounts/tables'
import { duels } from '@server/duels/tables'
import { notices } from '@server/notices/tables'
import { rateLimits } from '@server/rate-limits/tables'

import type { Database } from './database'

const DUEL_RETENTION_DAYS = 365

/** Reclaims space only: every read checks expiry itself. Any instance may run it at any time. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of [signInCodes, sessions, rateLimits, notices])
    await database.delete(table).where(lte(table.expiresAt, now))
  await database.delete(duels).where(lte(duels.expiresAt, subDays(now, DUEL_RETENTION_DAYS)))
}
