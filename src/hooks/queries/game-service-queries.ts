import { useMutation, useQuery } from '@tanstack/react-query'

import { createAccountClient } from '@/api/api-client'
import { fetchFriends } from '@/api/game-service-api'
import { queryKeys } from '@/api/query-keys'
import { useAppContext } from '@/hooks/use-app-context'
import { useIsOnline } from '@/hooks/use-is-online'
import { showToast } from '@/stores/toast-store'
import { connectGameService } from '@/sync/leaderboards/platform-scores'

import { showRequestError } from './show-request-error'

import type { Friend } from '@contracts/game-service'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'

export function useConnectGameService(accountId: string): UseMutationResult<boolean, Error, void> {
  const context = useAppContext()
  return useMutation({
    mutationFn: () => connectGameService(context, accountId),
    onError: showRequestError,
    onSuccess(isConnected) {
      if (!isConnected)
        showToast(`Sign in to ${context.services.gameService.name} on this phone first.`, 'error')
    },
  })
}

/** The game-service friends who have an account, by alias. `null` when the player withholds the list. */
export function useFriendsQuery(accountId: string): UseQueryResult<Friend[] | null> {
  const context = useAppContext()
  const { gameService } = context.services

  async function loadFriends(): Promise<Friend[] | null> {
    const playerIds = await gameService.friends()
    if (playerIds === null)
      return null
    const friends = await fetchFriends(createAccountClient(context, accountId), { platform: gameService.platform, playerIds })
    return friends.sort((a, b) => a.alias.localeCompare(b.alias))
  }

  // Not fetched again on foreground: closing the platform's consent dialog would open it again.
  return useQuery({ queryKey: queryKeys.friends(accountId), queryFn: loadFriends, enabled: useIsOnline() })
}
