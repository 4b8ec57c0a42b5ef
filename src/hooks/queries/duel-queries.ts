import { useMutation, useQuery } from '@tanstack/react-query'

import { createAccountClient } from '@/api/api-client'
import { joinDuel } from '@/api/duel-api'
import { sendDuelReminder } from '@/api/notice-api'
import { queryKeys } from '@/api/query-keys'
import { useAppContext } from '@/hooks/use-app-context'
import { refreshDuels, storeDuel } from '@/sync/duels/duel-list'

import { showRequestError } from './show-request-error'
import { useIsQueryEnabled } from './use-is-query-enabled'

import type { Duel } from '@contracts/duel'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'

/** Refreshes the stored duels. Screens draw `useLocalDuels()`, and take only the request's status from here. */
export function useDuelsQuery(accountId: string): UseQueryResult<Duel[]> {
  const context = useAppContext()
  return useQuery({ queryKey: queryKeys.duels(accountId), queryFn: () => refreshDuels(context, accountId), enabled: useIsQueryEnabled() })
}

export function useJoinDuel(accountId: string): UseMutationResult<Duel, Error, string> {
  const context = useAppContext()
  return useMutation({
    mutationFn: inviteCode => joinDuel(createAccountClient(context, accountId), inviteCode),
    onSuccess: duel => storeDuel(context, accountId, duel),
  })
}

export function useSendDuelReminder(accountId: string): UseMutationResult<void, Error, string> {
  const context = useAppContext()
  return useMutation({ mutationFn: duelId => sendDuelReminder(createAccountClient(context, accountId), duelId), onError: showRequestError })
}
