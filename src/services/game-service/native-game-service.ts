import { requireNativeModule } from 'expo'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { z } from 'zod'

import { gameIdentitySchema, MAX_FRIEND_COUNT } from '@contracts/game-service'
import { LEADERBOARD_PERIODS } from '@contracts/leaderboard'

import type { GameService } from './game-service'

/** The module in modules/skipline-game-service. */
interface GameServiceModule {
  /** `serverClientId` is the API server's OAuth client. Game Center ignores it. */
  signIn: (serverClientId: string) => Promise<unknown>
  loadFriendIds: (maxCount: number) => Promise<string[] | null | undefined>
  submitScore: (leaderboardId: string, value: number) => Promise<void>
}

const PLATFORM_NAMES = { gameCenter: 'Game Center', playGames: 'Play Games' } as const

/** plugins/with-game-service.js writes one to `extra.gameService` for each platform that has its ids. */
const settingsSchema = z.object({
  leaderboardIds: z.record(z.enum(LEADERBOARD_PERIODS), z.string()),
  serverClientId: z.string().default(''),
})

export function createNativeGameService(): GameService {
  const gameServiceModule = requireNativeModule<GameServiceModule>('SkiplineGameService')
  const platform = Platform.OS === 'ios' ? 'gameCenter' : 'playGames'
  const storedSettings: unknown = Constants.expoConfig?.extra?.gameService?.[platform]
  const getSettings = (): z.infer<typeof settingsSchema> => settingsSchema.parse(storedSettings)

  return {
    platform,
    name: PLATFORM_NAMES[platform],
    isAvailable: storedSettings !== undefined,
    signIn: async () => gameIdentitySchema.nullish().parse(await gameServiceModule.signIn(getSettings().serverClientId)) ?? null,
    friends: async () => await gameServiceModule.loadFriendIds(MAX_FRIEND_COUNT) ?? null,
    submit: async (period, value) => gameServiceModule.submitScore(getSettings().leaderboardIds[period], value),
  }
}
