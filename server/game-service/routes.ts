import { friendsRequestSchema, friendsResponseSchema, gameIdentitySchema, gamePlayerSchema } from '@contracts/game-service'
import { enforceRateLimit } from '@server/rate-limits/rate-limit'

import { findFriends, linkGamePlayer } from './game-players'

import type { ServerDependencies } from '@server/dependencies'
import type { Api } from '@server/http/api'

export function registerGameServiceRoutes(api: Api, dependencies: ServerDependencies): void {
  api.put('/game-service/player', { schema: { body: gameIdentitySchema, response: { 200: gamePlayerSchema } } }, async ({ session, body }) => {
    await enforceRateLimit(dependencies, 'identitiesPerAccount', session.accountId)
    return linkGamePlayer(dependencies, session.accountId, body)
  })

  api.post('/game-service/friends', { schema: { body: friendsRequestSchema, response: { 200: friendsResponseSchema } } }, async ({ session, body }) => {
    await enforceRateLimit(dependencies, 'friendLookupsPerAccount', session.accountId)
    return { friends: await findFriends(dependencies.database, session.accountId, body) }
  })
}
