import { randomInt } from 'node:crypto'

import { eq } from 'drizzle-orm'

import { ApiError } from '@server/http/api-error'

import { accounts } from './tables'

import type { AccountRow } from './tables'
import type { Queryable, Transaction } from '@server/database/database'

function requireAccountRow([account]: AccountRow[]): AccountRow {
  if (!account)
    throw new ApiError('unauthenticated', 'the account was deleted')
  return account
}

export async function getAccountRow(database: Queryable, accountId: string): Promise<AccountRow> {
  return requireAccountRow(await database.select().from(accounts).where(eq(accounts.id, accountId)))
}

/** Serialises the account's writes across instances until `transaction` ends. */
export async function lockAccountRow(transaction: Transaction, accountId: string): Promise<AccountRow> {
  // Unlike FOR UPDATE, this lock lets other transactions insert rows that reference the account.
  return requireAccountRow(await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update'))
}

export async function findOrCreateAccount(database: Queryable, email: string, now: Date): Promise<{ accountId: string, isNewAccount: boolean }> {
  // The alias is random, because one derived from the address would disclose it.
  const { rowCount } = await database.insert(accounts)
    .values({ email, alias: `Jumper ${randomInt(1000, 10_000)}`, createdAt: now })
    .onConflictDoNothing({ target: accounts.email })
  const account = requireAccountRow(await database.select().from(accounts).where(eq(accounts.email, email)))
  return { accountId: account.id, isNewAccount: rowCount === 1 }
}
