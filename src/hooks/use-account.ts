import { useStore } from 'zustand'

import { selectSignedInAccount } from '@/stores/account-store'

import { useStores } from './use-app-context'

import type { AccountState } from '@/stores/account-store'
import type { Account } from '@contracts/account'

/** `null` while signed out, and after the session has expired. */
export function useSignedInAccount(): Account | null {
  return useStore(useStores().account, selectSignedInAccount)
}

export function useAccountState(): AccountState {
  return useStore(useStores().account)
}
