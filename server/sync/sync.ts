import { and, between, eq, inArray, sql } from 'drizzle-orm'

import { SYNC_LIMITS, takeSyncPage } from '@contracts/sync'
import { lockAccountRow } from '@server/accounts/account-rows'
import { accounts } from '@server/accounts/tables'
import { withdrawScores } from '@server/leaderboards/scores'

import { getRecordKey, groupRecordsByKind, isWorkoutRecord, parseRecords, selectChangedRecords } from './sync-records'
import { syncRecords } from './tables'

import type { SyncRecord } from './sync-records'
import type { SyncRequest, SyncResponse } from '@contracts/sync'
import type { AccountRow } from '@server/accounts/tables'
import type { Database, Transaction } from '@server/database/database'
import type { SQL } from 'drizzle-orm'

async function readRecords(transaction: Transaction, accountId: string, condition: SQL): Promise<SyncRecord[]> {
  const rows = await transaction.select({ json: syncRecords.json }).from(syncRecords).where(and(eq(syncRecords.accountId, accountId), condition))
  return rows.map(row => JSON.parse(row.json))
}

/** Stores the `candidates` that win their conflicts, and returns the account's new sequence. */
async function pushRecords(transaction: Transaction, account: AccountRow, candidates: SyncRecord[]): Promise<number> {
  if (candidates.length === 0)
    return account.syncSequence
  const storedRecords = await readRecords(transaction, account.id, inArray(syncRecords.key, candidates.map(getRecordKey)))
  const changedRecords = selectChangedRecords(storedRecords, candidates)
  if (changedRecords.length === 0)
    return account.syncSequence

  await transaction.insert(syncRecords)
    .values(changedRecords.map((record, index) => ({
      accountId: account.id,
      key: getRecordKey(record),
      sequence: account.syncSequence + index + 1,
      json: JSON.stringify(record),
    })))
    .onConflictDoUpdate({
      target: [syncRecords.accountId, syncRecords.key],
      set: { sequence: sql`excluded.sequence`, json: sql`excluded.json` },
    })
  const syncSequence = account.syncSequence + changedRecords.length
  await transaction.update(accounts).set({ syncSequence }).where(eq(accounts.id, account.id))

  const deletedIds = changedRecords.filter(record => isWorkoutRecord(record) && record.deleted).map(record => record.id)
  await withdrawScores(transaction, account, deletedIds)
  return syncSequence
}

/**
 * One page of the records after `cursor`. It ends at the sequence that `account` had before this
 * request, so the request's own records are not sent back. `nextCursor` is null on the last page.
 */
async function pullRecords(transaction: Transaction, account: AccountRow, cursor: number): Promise<{ records: SyncRecord[], nextCursor: number | null }> {
  const sizes = await transaction.select({ sequence: syncRecords.sequence, byteCount: sql<number>`octet_length(${syncRecords.json})` })
    .from(syncRecords)
    .where(and(eq(syncRecords.accountId, account.id), between(syncRecords.sequence, cursor + 1, account.syncSequence)))
    .orderBy(syncRecords.sequence)
    .limit(SYNC_LIMITS.maxRecordCount + 1)
  const page = takeSyncPage(sizes, size => size.byteCount)
  const lastSequence = page.at(-1)?.sequence
  if (lastSequence === undefined)
    return { records: [], nextCursor: null }
  return {
    records: await readRecords(transaction, account.id, between(syncRecords.sequence, cursor + 1, lastSequence)),
    nextCursor: page.length < sizes.length ? lastSequence : null,
  }
}

export async function syncAccount(database: Database, accountId: string, request: SyncRequest): Promise<SyncResponse> {
  const { records: candidates, rejected } = parseRecords(request)
  return database.transaction(async (transaction) => {
    // Sequences are assigned under this lock, so they commit in order and no cursor can pass an
    // uncommitted change. A PostgreSQL sequence would not guarantee that.
    const account = await lockAccountRow(transaction, accountId)
    const latestSequence = await pushRecords(transaction, account, candidates)
    // A cursor from the future means that the database was restored from a backup.
    const cursor = request.cursor > account.syncSequence ? 0 : request.cursor
    const { records, nextCursor } = await pullRecords(transaction, account, cursor)
    return { cursor: nextCursor ?? latestSequence, hasMore: nextCursor !== null, ...groupRecordsByKind(records), rejected }
  })
}
