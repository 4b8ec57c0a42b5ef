import { useMutation, useQuery } from '@tanstack/react-query'

import { createAccountClient } from '@/api/api-client'
import { fetchLeaderboard } from '@/api/leaderboard-api'
import { queryKeys } from '@/api/query-keys'
import { useAppContext } from '@/hooks/use-app-context'
import { joinLeaderboards, leaveLeaderboards } from '@/sync/leaderboards/score-queue'

import { useIsQueryEnabled } from './use-is-query-enabled'

import type { Leaderboard, LeaderboardQuery } from '@contracts/leaderboard'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'

export function useLeaderboardQuery(accountId: string, query: LeaderboardQuery): UseQueryResult<Leaderboard> {
  const context = useAppContext()
  const { account } = context.stores

  async function loadLeaderboard(): Promise<Leaderboard> {
    const accountAtRequest = account.getState().account
    const leaderboard = await fetchLeaderboard(createAccountClient(context, accountId), query)
    // The account may have joined or left on another device. A change on this one since the request is newer.
    if (account.getState().account === accountAtRequest)
      account.updateAccount(accountId, { isLeaderboardMember: leaderboard.isMember })
    return leaderboard
  }

  return useQuery({ queryKey: queryKeys.leaderboard(accountId, query), queryFn: loadLeaderboard, enabled: useIsQueryEnabled() })
}

/** Takes `true` to join and `false` to leave. */
export function useSetMembership(accountId: string): UseMutationResult<void, Error, boolean> {
  const context = useAppContext()
  return useMutation({
    mutationFn: isMember => (isMember ? joinLeaderboards : leaveLeaderboards)(context, accountId),
    onSuccess: () => void context.stores.queryClient.invalidateQueries({ queryKey: queryKeys.leaderboards(accountId) }),
  })
}
