import { bigint, boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  alias: text().notNull(),
  isLeaderboardMember: boolean().notNull().default(false),
  /** The `sequence` of the account's latest sync record. */
  syncSequence: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull(),
})

/** A column whose row is deleted with its account. */
export function defineAccountReference() {
  return uuid().references(() => accounts.id, { onDelete: 'cascade' })
}

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull().unique('sign_in_codes_code_hash_unique'),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
})

export const sessions = pgTable('sessions', {
  tokenHash: text().primaryKey(),
  accountId: defineAccountReference().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
}, table => [index().on(table.accountId), index().on(table.expiresAt)])

export type AccountRow = typeof accounts.$inferSelect
