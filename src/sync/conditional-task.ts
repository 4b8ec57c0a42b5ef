import { selectSignedInAccount } from '@/stores/account-store'

import type { AppContext } from './app-context'
import type { ReadableStore } from '@/stores/persistence/persisted-store'
import type { Account } from '@contracts/account'

/** Work for one signed-in account. Returns the function that stops it. */
export type AccountTask = (context: AppContext, accountId: string) => () => void

interface TaskCondition {
  isMet: (account: Account) => boolean
  /** The stores that `isMet` reads, apart from the account. */
  stores: Pick<ReadableStore<unknown>, 'subscribe'>[]
}

export function combineStopFunctions(stopFunctions: (() => void)[]): () => void {
  return () => stopFunctions.forEach(stop => stop())
}

/** Runs `startTask` while an account is signed in and meets `condition`, anew for each account. */
export function startWhileSignedIn(context: AppContext, startTask: AccountTask, condition: TaskCondition = { isMet: () => true, stores: [] }): () => void {
  let runningAccountId: string | null = null
  let stopTask: (() => void) | undefined

  function updateTask(): void {
    const account = selectSignedInAccount(context.stores.account.getState())
    const accountId = account !== null && condition.isMet(account) ? account.id : null
    if (accountId === runningAccountId)
      return
    runningAccountId = accountId
    stopTask?.()
    stopTask = accountId === null ? undefined : startTask(context, accountId)
  }

  const unsubscribeFunctions = [context.stores.account, ...condition.stores].map(store => store.subscribe(updateTask))
  updateTask()
  return combineStopFunctions([...unsubscribeFunctions, () => stopTask?.()])
}
