import { z } from 'zod'

export const GAME_PLATFORMS = ['gameCenter', 'playGames'] as const
export const MAX_FRIEND_COUNT = 400

export const gamePlatformSchema = z.enum(GAME_PLATFORMS)
/** Game Center's `teamPlayerID`, or Play Games' `playerId`. */
export const playerIdSchema = z.string().regex(/^[\w:.-]{1,128}$/)

/** The reply to `PUT /game-service/player`. */
export const gamePlayerSchema = z.object({ platform: gamePlatformSchema, playerId: playerIdSchema })

/** The values of `GKLocalPlayer.fetchItemsForIdentityVerificationSignature`. */
export const gameCenterIdentitySchema = z.object({
  platform: z.literal('gameCenter'),
  teamPlayerId: playerIdSchema,
  publicKeyUrl: z.url().max(256),
  signature: z.base64().min(1).max(2048),
  salt: z.base64().min(1).max(256),
  timestampMs: z.int().min(0),
})

/** The single-use code from `GamesSignInClient.requestServerSideAccess`. */
export const playGamesIdentitySchema = z.object({
  platform: z.literal('playGames'),
  serverAuthCode: z.string().min(1).max(2048),
})

/** `PUT /game-service/player`. A verified player moves from any account that held it. */
export const gameIdentitySchema = z.discriminatedUnion('platform', [gameCenterIdentitySchema, playGamesIdentitySchema])

/** `POST /game-service/friends`: which of these players have an account. */
export const friendsRequestSchema = z.object({
  platform: gamePlatformSchema,
  playerIds: z.array(playerIdSchema).max(MAX_FRIEND_COUNT),
})
export const friendSchema = gamePlayerSchema.extend({ alias: z.string() })
export const friendsResponseSchema = z.object({ friends: z.array(friendSchema) })

export type GamePlatform = z.infer<typeof gamePlatformSchema>
export type GamePlayer = z.infer<typeof gamePlayerSchema>
export type GameCenterIdentity = z.infer<typeof gameCenterIdentitySchema>
export type PlayGamesIdentity = z.infer<typeof playGamesIdentitySchema>
export type GameIdentity = z.infer<typeof gameIdentitySchema>
export type FriendsRequest = z.infer<typeof friendsRequestSchema>
export type Friend = z.infer<typeof friendSchema>
