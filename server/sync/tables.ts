import { bigint, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core'

import { defineAccountReference } from '@server/accounts/tables'

/** The current version of each workout and achievement. */
export const syncRecords = pgTable('sync_records', {
  accountId: defineAccountReference().notNull(),
  /** `<kind>:<id>` */
  key: text().notNull(),
  /** Unique within the account, and higher after each change. */
  sequence: bigint({ mode: 'number' }).notNull(),
  /** Text instead of jsonb: no query looks inside, and its length is known without reading it. */
  json: text().notNull(),
}, table => [primaryKey({ columns: [table.accountId, table.key] }), uniqueIndex().on(table.accountId, table.sequence)])
