import { addHours } from 'date-fns'
import { and, between, eq, inArray, max, sum } from 'drizzle-orm'

import { LEADERBOARD_PERIODS } from '@contracts/leaderboard'
import { MAX_JUMPS_PER_MINUTE } from '@contracts/workout'
import { lockAccountRow } from '@server/accounts/account-rows'
import { accounts } from '@server/accounts/tables'
import { ApiError } from '@server/http/api-error'

import { removeFromBoards, setBoardValues } from './board-entries'
import { getBoard, getUtcDate } from './boards'
import { scores } from './tables'

import type { BoardValue } from './board-entries'
import type { Board } from './boards'
import type { ScoreRequest } from '@contracts/leaderboard'
import type { AccountRow } from '@server/accounts/tables'
import type { Database, Transaction } from '@server/database/database'

const MAX_DAILY_JUMP_COUNT = MAX_JUMPS_PER_MINUTE * 24 * 60
/** The furthest time zone is 14 hours ahead of UTC; the rest allows for a fast device clock. */
const MAX_LOCAL_TIME_LEAD_HOURS = 24

function assertAtMost<Value>(field: string, value: Value, maxValue: Value): void {
  if (value > maxValue)
    throw new ApiError('score_implausible', `${field} must be at most ${maxValue}, received ${value}`, { field })
}

async function computeBoardValue(transaction: Transaction, accountId: string, { startDate, endDate }: Board): Promise<number> {
  const isOwnScore = eq(scores.accountId, accountId)
  const [{ value }] = startDate && endDate
    ? await transaction.select({ value: sum(scores.jumps) }).from(scores).where(and(isOwnScore, between(scores.localDate, startDate, endDate)))
    : await transaction.select({ value: max(scores.speedScore) }).from(scores).where(isOwnScore)
  return Number(value ?? 0)
}

/** Recomputes the account's entry on every board that includes one of `localDates`. */
async function refreshBoards(transaction: Transaction, accountId: string, localDates: string[]): Promise<void> {
  const boards = localDates.flatMap(localDate => LEADERBOARD_PERIODS.map(period => getBoard(period, localDate)))
  const values: BoardValue[] = []
  for (const [boardKey, board] of new Map(boards.map(board => [board.key, board])))
    values.push({ boardKey, value: await computeBoardValue(transaction, accountId, board) })
  await setBoardValues(transaction, accountId, values)
}

/** A `workoutId` that was already submitted or withdrawn changes nothing. */
export async function submitScore(database: Database, accountId: string, score: ScoreRequest, now: Date): Promise<void> {
  const { workoutId, localDate, jumps, durationSec, speedScore } = score
  assertAtMost('jumps', jumps, Math.floor(MAX_JUMPS_PER_MINUTE * durationSec / 60))
  assertAtMost('speedScore', speedScore, Math.min(jumps, MAX_JUMPS_PER_MINUTE))
  assertAtMost('localDate', localDate, getUtcDate(addHours(now, MAX_LOCAL_TIME_LEAD_HOURS)))

  await database.transaction(async (transaction) => {
    const account = await lockAccountRow(transaction, accountId)
    if (!account.isLeaderboardMember)
      throw new ApiError('membership_required', 'the account has not joined the leaderboards')
    const { rowCount } = await transaction.insert(scores).values({ accountId, workoutId, localDate, jumps, speedScore }).onConflictDoNothing()
    if (rowCount === 0)
      return
    const dailyJumpCount = await computeBoardValue(transaction, accountId, getBoard('daily', localDate))
    if (dailyJumpCount > MAX_DAILY_JUMP_COUNT)
      throw new ApiError('score_implausible', `jumps on ${localDate} must total at most ${MAX_DAILY_JUMP_COUNT}, received ${dailyJumpCount}`, { field: 'jumps' })
    await refreshBoards(transaction, accountId, [localDate])
  })
}

/** The caller holds the lock on `account`. */
export async function withdrawScores(transaction: Transaction, account: AccountRow, workoutIds: string[]): Promise<void> {
  if (!account.isLeaderboardMember || workoutIds.length === 0)
    return
  const deletedRows = await transaction.delete(scores)
    .where(and(eq(scores.accountId, account.id), inArray(scores.workoutId, workoutIds)))
    .returning({ localDate: scores.localDate })
  await transaction.insert(scores)
    .values(workoutIds.map(workoutId => ({ accountId: account.id, workoutId, localDate: null, jumps: 0, speedScore: 0 })))
    .onConflictDoNothing()
  await refreshBoards(transaction, account.id, deletedRows.flatMap(row => row.localDate ?? []))
}

export async function withdrawScore(database: Database, accountId: string, workoutId: string): Promise<void> {
  await database.transaction(async transaction => withdrawScores(transaction, await lockAccountRow(transaction, accountId), [workoutId]))
}

export async function joinLeaderboards(database: Database, accountId: string): Promise<void> {
  await database.update(accounts).set({ isLeaderboardMember: true }).where(eq(accounts.id, accountId))
}

export async function leaveLeaderboards(database: Database, accountId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    // The update takes the account's lock.
    await transaction.update(accounts).set({ isLeaderboardMember: false }).where(eq(accounts.id, accountId))
    await transaction.delete(scores).where(eq(scores.accountId, accountId))
    await removeFromBoards(transaction, accountId)
  })
}
