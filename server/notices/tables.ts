import { boolean, index, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core'

import { defineAccountReference } from '@server/accounts/tables'
import { duels } from '@server/duels/tables'

import type { NoticeKind } from '@contracts/notice'

export const notices = pgTable('notices', {
  id: uuid().primaryKey().defaultRandom(),
  recipientId: defineAccountReference().notNull(),
  senderId: defineAccountReference().notNull(),
  duelId: uuid().notNull().references(() => duels.id, { onDelete: 'cascade' }),
  kind: text().$type<NoticeKind>().notNull(),
  /** An acknowledged row remains until it expires, so that the notice is not sent twice. */
  isAcknowledged: boolean().notNull().default(false),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
}, table => [
  uniqueIndex().on(table.duelId, table.recipientId, table.kind),
  index().on(table.recipientId),
  index().on(table.senderId),
  index().on(table.expiresAt),
])
