import { and, eq, inArray, sql } from 'drizzle-orm'

import { boardEntries, boardHistograms } from './tables'

import type { Transaction } from '@server/database/database'

export interface BoardValue {
  boardKey: string
  value: number
}

/** The upsert is one statement in key order, so that concurrent transactions cannot deadlock on histogram rows. */
async function updateHistograms(transaction: Transaction, removed: BoardValue[], added: BoardValue[]): Promise<void> {
  const changes = [...removed.map(entry => ({ ...entry, change: -1 })), ...added.map(entry => ({ ...entry, change: 1 }))]
  await transaction.execute(sql`
    insert into ${boardHistograms} (board_key, value, account_count)
    select "boardKey", value, sum(change)
    from json_to_recordset(${JSON.stringify(changes)}) as changes ("boardKey" text, value integer, change integer)
    group by "boardKey", value
    having sum(change) <> 0
    order by "boardKey", value
    on conflict (board_key, value) do update set account_count = ${boardHistograms.accountCount} + excluded.account_count`)
  await transaction.execute(sql`
    delete from ${boardHistograms}
    using json_to_recordset(${JSON.stringify(removed)}) as removed ("boardKey" text, value integer)
    where board_key = "boardKey" and ${boardHistograms.value} = removed.value and account_count = 0`)
}

const BOARD_VALUE_COLUMNS = { boardKey: boardEntries.boardKey, value: boardEntries.value }

/** A value of 0 takes the account off that board. The caller holds the account's lock. */
export async function setBoardValues(transaction: Transaction, accountId: string, values: BoardValue[]): Promise<void> {
  const removed = await transaction.delete(boardEntries)
    .where(and(eq(boardEntries.accountId, accountId), inArray(boardEntries.boardKey, values.map(entry => entry.boardKey))))
    .returning(BOARD_VALUE_COLUMNS)
  const added = values.filter(entry => entry.value > 0)
  if (added.length > 0)
    await transaction.insert(boardEntries).values(added.map(entry => ({ ...entry, accountId })))
  await updateHistograms(transaction, removed, added)
}

/** The caller holds the account's lock. */
export async function removeFromBoards(transaction: Transaction, accountId: string): Promise<void> {
  const removed = await transaction.delete(boardEntries).where(eq(boardEntries.accountId, accountId)).returning(BOARD_VALUE_COLUMNS)
  await updateHistograms(transaction, removed, [])
}
