import type { GameIdentity, GamePlatform } from '@contracts/game-service'
import type { LeaderboardPeriod } from '@contracts/leaderboard'

/** Game Center or Google Play Games. Nothing contacts the platform before the first method call. */
export interface GameService {
  platform: GamePlatform
  /** As the user knows it. */
  name: string
  /** `false` in a build without the platform's ids, where no method may be called. */
  isAvailable: boolean
  /** Shows the platform's sign-in if needed. Resolves to proof for the server, or to `null` without a signed-in player. */
  signIn: () => Promise<GameIdentity | null>
  /** The friends' player ids, or `null` when the player withholds the list. */
  friends: () => Promise<string[] | null>
  /** The board keeps the best value of its period. Shows no UI, and rejects without a signed-in player. */
  submit: (period: LeaderboardPeriod, value: number) => Promise<void>
}
