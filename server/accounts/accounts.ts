import { eq } from 'drizzle-orm'

import { listGamePlayers } from '@server/game-service/game-players'
import { removeFromBoards } from '@server/leaderboards/board-entries'
import { getProExpiry } from '@server/purchases/purchases'

import { findOrCreateAccount, getAccountRow, lockAccountRow } from './account-rows'
import { createSession } from './sessions'
import { checkSignInCode, consumeSignInCode } from './sign-in-codes'
import { accounts } from './tables'

import type { Account, SessionRequest, SessionResponse } from '@contracts/account'
import type { Database } from '@server/database/database'
import type { ServerDependencies } from '@server/dependencies'

export async function getAccount(dependencies: ServerDependencies, accountId: string): Promise<Account> {
  const { id, email, alias, isLeaderboardMember } = await getAccountRow(dependencies.database, accountId)
  const proExpiry = await getProExpiry(dependencies, accountId)
  const gamePlayers = await listGamePlayers(dependencies.database, accountId)
  return { id, email, alias, isPro: proExpiry !== null, proExpiresAt: proExpiry?.toISOString() ?? null, isLeaderboardMember, gamePlayers }
}

export async function signIn(dependencies: ServerDependencies, request: SessionRequest): Promise<SessionResponse> {
  const now = dependencies.getTime()
  const codeHash = await checkSignInCode(dependencies, request)
  const { accountId, isNewAccount, token } = await dependencies.database.transaction(async (transaction) => {
    await consumeSignInCode(transaction, codeHash)
    const account = await findOrCreateAccount(transaction, request.email, now)
    return { ...account, token: await createSession(transaction, account.accountId, now) }
  })
  return { token, isNewAccount, account: await getAccount(dependencies, accountId) }
}

export async function setAlias(database: Database, accountId: string, alias: string): Promise<void> {
  await database.update(accounts).set({ alias }).where(eq(accounts.id, accountId))
}

/** Foreign keys cascade to the account's sessions, purchases, records, scores, duels and notices. */
export async function deleteAccount(database: Database, accountId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockAccountRow(transaction, accountId)
    await removeFromBoards(transaction, accountId)
    await transaction.delete(accounts).where(eq(accounts.id, accountId))
  })
}
