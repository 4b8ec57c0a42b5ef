import { boolean, index, integer, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { defineAccountReference } from '@server/accounts/tables'

export const duels = pgTable('duels', {
  id: uuid().primaryKey(),
  challengerId: defineAccountReference().notNull(),
  /** Null until someone uses the invite code. */
  opponentId: defineAccountReference(),
  inviteCode: text(),
  isAccepted: boolean().notNull().default(false),
  isDeclined: boolean().notNull().default(false),
  challengerAttemptId: uuid(),
  challengerJumps: integer(),
  opponentAttemptId: uuid(),
  opponentJumps: integer(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
}, table => [index().on(table.challengerId), index().on(table.opponentId), index().on(table.expiresAt), uniqueIndex().on(table.inviteCode)])

export type DuelRow = typeof duels.$inferSelect
