import { addDays } from 'date-fns'
import { and, eq, gt, inArray } from 'drizzle-orm'

import { MAX_NOTICE_COUNT } from '@contracts/notice'
import { accounts } from '@server/accounts/tables'
import { assertDuelOpen, lockOwnDuel } from '@server/duels/duel-queries'
import { getDuelSide } from '@server/duels/duel-view'
import { ApiError } from '@server/http/api-error'

import { notices } from './tables'

import type { Notice, NoticeKind } from '@contracts/notice'
import type { Database } from '@server/database/database'
import type { DuelContext } from '@server/duels/duel-queries'
import type { DuelRow } from '@server/duels/tables'

/** These ask the recipient to play, so they expire with their duel. */
const PLAY_PROMPT_KINDS: NoticeKind[] = ['duelChallenge', 'duelAccepted', 'duelReminder']
const RESULT_NOTICE_LIFETIME_DAYS = 7

/** Stores at most one notice of each kind per duel and recipient. An open invite has no recipient. */
export async function notifyOtherPlayer({ transaction, accountId, now }: DuelContext, duel: DuelRow, kind: NoticeKind): Promise<void> {
  const recipientId = getDuelSide(duel, accountId).otherAccountId
  if (recipientId === null)
    return
  const expiresAt = PLAY_PROMPT_KINDS.includes(kind) ? duel.expiresAt : addDays(now, RESULT_NOTICE_LIFETIME_DAYS)
  await transaction.insert(notices).values({ recipientId, senderId: accountId, duelId: duel.id, kind, createdAt: now, expiresAt }).onConflictDoNothing()
}

/** For when the recipient has answered the duel, or no longer can. */
export async function dismissPlayPrompts({ transaction }: DuelContext, duel: DuelRow, recipientId: string): Promise<void> {
  await transaction.update(notices)
    .set({ isAcknowledged: true })
    .where(and(eq(notices.duelId, duel.id), eq(notices.recipientId, recipientId), inArray(notices.kind, PLAY_PROMPT_KINDS)))
}

export async function sendReminder(context: DuelContext, duelId: string): Promise<void> {
  const duel = await lockOwnDuel(context, duelId)
  assertDuelOpen(duel, context.now)
  const { otherAccountId, otherJumps } = getDuelSide(duel, context.accountId)
  if (otherAccountId === null || otherJumps !== null)
    throw new ApiError('duel_state_conflict', 'the duel has no opponent who is yet to play', { field: 'duelId' })
  await notifyOtherPlayer(context, duel, 'duelReminder')
}

export async function listNotices(database: Database, accountId: string, now: Date): Promise<Notice[]> {
  const { id, kind, duelId, createdAt } = notices
  const rows = await database.select({ id, kind, duelId, createdAt, senderAlias: accounts.alias })
    .from(notices)
    .innerJoin(accounts, eq(accounts.id, notices.senderId))
    .where(and(eq(notices.recipientId, accountId), eq(notices.isAcknowledged, false), gt(notices.expiresAt, now)))
    .orderBy(createdAt)
    .limit(MAX_NOTICE_COUNT)
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }))
}

export async function acknowledgeNotices(database: Database, accountId: string, noticeIds: string[]): Promise<void> {
  await database.update(notices).set({ isAcknowledged: true }).where(and(eq(notices.recipientId, accountId), inArray(notices.id, noticeIds)))
}
