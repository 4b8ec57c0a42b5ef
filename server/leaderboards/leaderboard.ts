import { and, desc, eq, gt, sql } from 'drizzle-orm'

import { LEADERBOARD_ENTRY_COUNT } from '@contracts/leaderboard'
import { accounts } from '@server/accounts/tables'

import { getBoard } from './boards'
import { boardEntries, boardHistograms } from './tables'

import type { Leaderboard, LeaderboardEntry, LeaderboardPeriod } from '@contracts/leaderboard'
import type { Database, Transaction } from '@server/database/database'

async function readTopEntries(transaction: Transaction, boardKey: string, accountId: string): Promise<LeaderboardEntry[]> {
  const rows = await transaction.select({ id: accounts.id, alias: accounts.alias, value: boardEntries.value })
    .from(boardEntries)
    .innerJoin(accounts, eq(accounts.id, boardEntries.accountId))
    .where(eq(boardEntries.boardKey, boardKey))
    .orderBy(desc(boardEntries.value), boardEntries.accountId)
    .limit(LEADERBOARD_ENTRY_COUNT)
  return rows.map(({ id, alias, value }) => ({ rank: rows.findIndex(row => row.value === value) + 1, alias, value, isOwn: id === accountId }))
}

async function countPlayers(transaction: Transaction, boardKey: string, ownValue: number): Promise<{ playerCount: number, aheadCount: number }> {
  const { accountCount, value } = boardHistograms
  const [counts] = await transaction.select({
    playerCount: sql<number>`coalesce(sum(${accountCount}), 0)::integer`,
    aheadCount: sql<number>`coalesce(sum(${accountCount}) filter (where ${gt(value, ownValue)}), 0)::integer`,
  }).from(boardHistograms).where(eq(boardHistograms.boardKey, boardKey))
  return counts
}

export async function getLeaderboard(database: Database, accountId: string, period: LeaderboardPeriod, localDate: string): Promise<Leaderboard> {
  const { key, startDate } = getBoard(period, localDate)
  // One snapshot, so that the pinned rank agrees with the list.
  return database.transaction(async (transaction) => {
    const [own] = await transaction.select({ alias: accounts.alias, isMember: accounts.isLeaderboardMember, value: boardEntries.value })
      .from(accounts)
      .leftJoin(boardEntries, and(eq(boardEntries.accountId, accounts.id), eq(boardEntries.boardKey, key)))
      .where(eq(accounts.id, accountId))
    const { playerCount, aheadCount } = await countPlayers(transaction, key, own?.value ?? 0)
    return {
      period,
      startDate,
      entries: await readTopEntries(transaction, key, accountId),
      ownEntry: own?.value ? { rank: aheadCount + 1, alias: own.alias, value: own.value, isOwn: true } : null,
      playerCount,
      isMember: own?.isMember ?? false,
    }
  }, { isolationLevel: 'repeatable read', accessMode: 'read only' })
}
