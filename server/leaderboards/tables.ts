import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'

import { defineAccountReference } from '@server/accounts/tables'

export const scores = pgTable('scores', {
  accountId: defineAccountReference().notNull(),
  workoutId: uuid().notNull(),
  /** Null once withdrawn. The row remains, so that a delayed submission is not counted. */
  localDate: date(),
  jumps: integer().notNull(),
  speedScore: integer().notNull(),
}, table => [primaryKey({ columns: [table.accountId, table.workoutId] }), index().on(table.accountId, table.localDate)])

/** Each account's value on each board, derived from `scores`. */
export const boardEntries = pgTable('board_entries', {
  accountId: defineAccountReference().notNull(),
  /** `daily:<date>`, `weekly:<Monday>` or `speed`. */
  boardKey: text().notNull(),
  value: integer().notNull(),
}, table => [
  primaryKey({ columns: [table.accountId, table.boardKey] }),
  index().on(table.boardKey, table.value.desc().nullsFirst(), table.accountId),
])

/** How many accounts hold each value. A rank sums these instead of counting the accounts ahead. */
export const boardHistograms = pgTable('board_histograms', {
  boardKey: text().notNull(),
  value: integer().notNull(),
  accountCount: integer().notNull(),
}, table => [primaryKey({ columns: [table.boardKey, table.value] })])
