import { z } from 'zod'

import { accountSchema } from '@contracts/account'

import { createPersistedStore } from './persistence/persisted-store'

import type { PersistedStore } from './persistence/persisted-store'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { Account } from '@contracts/account'

const accountStateSchema = z.object({
  /** Kept after a 401, so that new work still queues under it. */
  account: accountSchema.nullable(),
  isSessionExpired: z.boolean(),
  /** Set by a 401, until the sign-in screen has been shown. */
  isSignInDue: z.boolean(),
  isGameServiceConnected: z.boolean(),
  /** Identifies the purchase state that the server last received. */
  linkedPurchaseKey: z.string().nullable(),
  isPurchaseOwnedByOtherAccount: z.boolean(),
  /** Every account that has signed in on this device, by id. */
  knownAccounts: z.record(z.string(), z.object({ isLeaderboardMember: z.boolean() })),
})

export type AccountState = z.infer<typeof accountStateSchema>

export interface AccountStore extends PersistedStore<AccountState> {
  startSession: (account: Account) => void
  endSession: () => void
  /** Ignored unless `accountId` is the current account, because a reply can arrive after sign-out. */
  updateAccount: (accountId: string, changes: Partial<Account>) => void
}

const SIGNED_OUT_STATE = {
  account: null,
  isSessionExpired: false,
  isSignInDue: false,
  isGameServiceConnected: false,
  linkedPurchaseKey: null,
  isPurchaseOwnedByOtherAccount: false,
}

export function selectSignedInAccount({ account, isSessionExpired }: AccountState): Account | null {
  return isSessionExpired ? null : account
}

/** When true, the workouts on this device may be someone else's. */
export function selectHasOtherAccounts({ account, knownAccounts }: AccountState): boolean {
  return Object.keys(knownAccounts).some(accountId => accountId !== account?.id)
}

export function createAccountStore(storage: KeyValueStorage): AccountStore {
  const store = createPersistedStore<AccountState>(storage, { key: 'account', schema: accountStateSchema, initialState: { ...SIGNED_OUT_STATE, knownAccounts: {} } })

  function createAccountFields(account: Account): Partial<AccountState> {
    return { account, knownAccounts: { ...store.getState().knownAccounts, [account.id]: { isLeaderboardMember: account.isLeaderboardMember } } }
  }

  return {
    ...store,
    startSession(account) {
      const { account: previousAccount, isGameServiceConnected } = store.getState()
      store.update({ ...SIGNED_OUT_STATE, ...createAccountFields(account), isGameServiceConnected: isGameServiceConnected && previousAccount?.id === account.id })
    },
    endSession: () => store.update(SIGNED_OUT_STATE),
    updateAccount(accountId, changes) {
      const { account } = store.getState()
      if (account?.id === accountId)
        store.update(createAccountFields({ ...account, ...changes }))
    },
  }
}
