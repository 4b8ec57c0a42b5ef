import { and, desc, eq, or, sql } from 'drizzle-orm'

import { MAX_LISTED_DUEL_COUNT } from '@contracts/duel'
import { accounts } from '@server/accounts/tables'
import { ApiError } from '@server/http/api-error'

import { createDuelView } from './duel-view'
import { duels } from './tables'

import type { DuelRow } from './tables'
import type { Duel } from '@contracts/duel'
import type { Queryable, Transaction } from '@server/database/database'
import type { SQL } from 'drizzle-orm'

/** One player's request, in its transaction. */
export interface DuelContext {
  transaction: Transaction
  accountId: string
  now: Date
}

function matchPlayer(accountId: string): SQL | undefined {
  return or(eq(duels.challengerId, accountId), eq(duels.opponentId, accountId))
}

/** The account's duels, newest first; only the one with `duelId` when it is given. */
export async function listDuels(database: Queryable, accountId: string, now: Date, duelId?: string): Promise<Duel[]> {
  const otherAccountId = sql`case when ${eq(duels.challengerId, accountId)} then ${duels.opponentId} else ${duels.challengerId} end`
  const rows = await database.select({ duel: duels, opponentAlias: accounts.alias })
    .from(duels)
    .leftJoin(accounts, eq(accounts.id, otherAccountId))
    .where(and(matchPlayer(accountId), duelId ? eq(duels.id, duelId) : undefined))
    .orderBy(desc(duels.createdAt), duels.id)
    .limit(MAX_LISTED_DUEL_COUNT)
  return rows.map(({ duel, opponentAlias }) => createDuelView(duel, accountId, opponentAlias, now))
}

/** Another account's duel gets the same answer as one that does not exist. */
export async function lockOwnDuel({ transaction, accountId }: DuelContext, duelId: string): Promise<DuelRow> {
  const [duel] = await transaction.select().from(duels).where(and(eq(duels.id, duelId), matchPlayer(accountId))).for('no key update')
  if (!duel)
    throw new ApiError('not_found', `the account has no duel with id ${duelId}`)
  return duel
}

export function assertDuelOpen(duel: DuelRow, now: Date): void {
  if (duel.isDeclined)
    throw new ApiError('duel_declined', 'the duel was declined or withdrawn')
  if (duel.expiresAt <= now)
    throw new ApiError('duel_expired', `the duel expired at ${duel.expiresAt.toISOString()}`)
}

export async function updateDuel({ transaction }: DuelContext, duel: DuelRow, changes: Partial<DuelRow>): Promise<void> {
  await transaction.update(duels).set(changes).where(eq(duels.id, duel.id))
}
