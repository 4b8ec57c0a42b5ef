import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core'

/** One fixed window per rule and subject. */
export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
}, table => [index().on(table.expiresAt)])
