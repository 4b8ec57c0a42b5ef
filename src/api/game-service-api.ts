import { friendsResponseSchema, gamePlayerSchema } from '@contracts/game-service'

import { NO_RETRY } from './api-client'

import type { ApiClient } from './api-client'
import type { Friend, FriendsRequest, GameIdentity, GamePlayer } from '@contracts/game-service'

export async function linkGamePlayer(client: ApiClient, identity: GameIdentity): Promise<GamePlayer> {
  return gamePlayerSchema.parse((await client.put('/game-service/player', identity, NO_RETRY)).data)
}

export async function fetchFriends(client: ApiClient, request: FriendsRequest): Promise<Friend[]> {
  return friendsResponseSchema.parse((await client.post('/game-service/friends', request)).data).friends
}
