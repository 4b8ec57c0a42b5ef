import { index, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core'

import { defineAccountReference } from '@server/accounts/tables'

import type { PurchaseReceipt } from '@contracts/product'

export const purchases = pgTable('purchases', {
  store: text().$type<PurchaseReceipt['store']>().notNull(),
  purchaseId: text().notNull(),
  accountId: defineAccountReference().notNull(),
  /** Kept to ask the store for the purchase's state again. */
  receiptToken: text().notNull(),
  entitledUntil: timestamp({ withTimezone: true }),
  nextCheckAt: timestamp({ withTimezone: true }).notNull(),
}, table => [primaryKey({ columns: [table.store, table.purchaseId] }), index().on(table.accountId)])

export type PurchaseRow = typeof purchases.$inferSelect
