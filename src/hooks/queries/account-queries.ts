import { useMutation } from '@tanstack/react-query'

import { requestSignInCode, updateAlias } from '@/api/account-api'
import { createAccountClient, createApiClient } from '@/api/api-client'
import { useAppContext } from '@/hooks/use-app-context'
import { deleteAccount, signIn } from '@/sync/account/session'

import type { SessionRequest } from '@contracts/account'
import type { UseMutationResult } from '@tanstack/react-query'

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const { services } = useAppContext()
  return useMutation({ mutationFn: email => requestSignInCode(createApiClient(services), email) })
}

export function useSignIn(): UseMutationResult<{ isNewAccount: boolean }, Error, SessionRequest> {
  const context = useAppContext()
  return useMutation({ mutationFn: request => signIn(context, request) })
}

export function useUpdateAlias(accountId: string): UseMutationResult<void, Error, string> {
  const context = useAppContext()
  return useMutation({
    async mutationFn(newAlias) {
      const { alias } = await updateAlias(createAccountClient(context, accountId), newAlias)
      context.stores.account.updateAccount(accountId, { alias })
    },
  })
}

export function useDeleteAccount(accountId: string): UseMutationResult<void, Error, void> {
  const context = useAppContext()
  return useMutation({ mutationFn: () => deleteAccount(context, accountId) })
}
