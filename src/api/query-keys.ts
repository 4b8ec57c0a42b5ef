import type { LeaderboardQuery } from '@contracts/leaderboard'

/** Every key holds the account id, so that one account never sees another's cache. */
export const queryKeys = {
  duels: (accountId: string) => ['duels', accountId] as const,
  friends: (accountId: string) => ['friends', accountId] as const,
  leaderboards: (accountId: string) => ['leaderboards', accountId] as const,
  leaderboard: (accountId: string, query: LeaderboardQuery) => ['leaderboards', accountId, query] as const,
}
