import { and, eq, inArray, ne } from 'drizzle-orm'

import { lockAccountRow } from '@server/accounts/account-rows'
import { accounts } from '@server/accounts/tables'
import { ApiError } from '@server/http/api-error'
import { callUpstream } from '@server/http/upstream'

import { gamePlayers } from './tables'

import type { IdentityVerifiers } from './identity-verifier'
import type { Friend, FriendsRequest, GameIdentity, GamePlayer } from '@contracts/game-service'
import type { Queryable } from '@server/database/database'
import type { ServerDependencies } from '@server/dependencies'

const PLAYER_COLUMNS = { platform: gamePlayers.platform, playerId: gamePlayers.playerId }

async function verifyIdentity(verifiers: IdentityVerifiers, identity: GameIdentity): Promise<string> {
  if (identity.platform === 'gameCenter')
    return verifiers.gameCenter(identity)
  if (!verifiers.playGames)
    throw new ApiError('service_unavailable', 'this server is not configured for playGames', { field: 'platform' })
  return verifiers.playGames(identity)
}

/** Replaces the account's player on that platform, and takes the player from any other account. */
export async function linkGamePlayer({ database, identityVerifiers }: ServerDependencies, accountId: string, identity: GameIdentity): Promise<GamePlayer> {
  const { platform } = identity
  const playerId = await callUpstream(platform, () => verifyIdentity(identityVerifiers, identity))
  await database.transaction(async (transaction) => {
    await lockAccountRow(transaction, accountId)
    await transaction.delete(gamePlayers).where(and(eq(gamePlayers.accountId, accountId), eq(gamePlayers.platform, platform)))
    await transaction.insert(gamePlayers)
      .values({ platform, playerId, accountId })
      .onConflictDoUpdate({ target: [gamePlayers.platform, gamePlayers.playerId], set: { accountId } })
  })
  return { platform, playerId }
}

export async function listGamePlayers(database: Queryable, accountId: string): Promise<GamePlayer[]> {
  return database.select(PLAYER_COLUMNS).from(gamePlayers).where(eq(gamePlayers.accountId, accountId)).orderBy(gamePlayers.platform)
}

export async function findPlayerAccountId(database: Queryable, { platform, playerId }: GamePlayer): Promise<string | undefined> {
  const [player] = await database.select().from(gamePlayers).where(and(eq(gamePlayers.platform, platform), eq(gamePlayers.playerId, playerId)))
  return player?.accountId
}

export async function findFriends(database: Queryable, accountId: string, { platform, playerIds }: FriendsRequest): Promise<Friend[]> {
  return database.select({ ...PLAYER_COLUMNS, alias: accounts.alias })
    .from(gamePlayers)
    .innerJoin(accounts, eq(accounts.id, gamePlayers.accountId))
    .where(and(eq(gamePlayers.platform, platform), inArray(gamePlayers.playerId, playerIds), ne(gamePlayers.accountId, accountId)))
    .orderBy(accounts.alias)
}
