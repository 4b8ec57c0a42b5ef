import { createSession, deleteServerAccount, deleteSession } from '@/api/account-api'
import { createAccountClient, createApiClient } from '@/api/api-client'
import { processInBatches } from '@/sync/time-slices'

import type { AppContext, BackgroundTask } from '@/sync/app-context'
import type { SessionRequest } from '@contracts/account'

const RESET_BATCH_SIZE = 20

export async function signIn({ services, stores }: AppContext, request: SessionRequest): Promise<{ isNewAccount: boolean }> {
  const { account, token, isNewAccount } = await createSession(createApiClient(services), request)
  await services.tokenStorage.save({ accountId: account.id, token })
  stores.account.startSession(account)
  return { isNewAccount }
}

function clearAccountState({ account, duels, profile, queryClient }: AppContext['stores']): void {
  account.endSession()
  profile.update({ cloudSyncOn: false })
  duels.setDuels(null, [])
  queryClient.clear()
}

async function revokeToken({ services }: AppContext): Promise<void> {
  const [credentials] = await Promise.all([services.tokenStorage.load(), services.tokenStorage.clear()])
  if (credentials !== null)
    await deleteSession(createApiClient(services), credentials.token)
}

/** Takes effect at once, offline too. Workouts stay, and queued requests wait for their account. */
export function signOut(context: AppContext): void {
  clearAccountState(context.stores)
  // An unreachable server keeps the session until it lapses, but no device holds its token.
  revokeToken(context).catch(() => {})
}

/** Removes everything that the server holds. The workouts on this device stay. */
export async function deleteAccount(context: AppContext, accountId: string): Promise<void> {
  const { services: { clock, tokenStorage }, stores } = context
  await deleteServerAccount(createAccountClient(context, accountId))

  stores.account.updateAccount(accountId, { isLeaderboardMember: false })
  clearAccountState(stores)
  for (const item of stores.outbox.getState().values()) {
    if (item.accountId === accountId)
      stores.outbox.removeItem(item)
  }
  await tokenStorage.clear()
  if (stores.cloudSync.getState().accountId === accountId)
    await processInBatches(stores.workouts.listRecordIds(), { clock, batchSize: RESET_BATCH_SIZE }, ids => stores.workouts.updateDeviceState(ids, { cloudState: 'local' }))
}

/** The iOS keychain outlives an uninstall, so a token without its account is removed at launch. */
export const startTokenCleanup: BackgroundTask = ({ services, stores }) => {
  if (stores.account.getState().account === null)
    services.tokenStorage.clear().catch(error => console.warn('Failed to clear the session token', error))
  return () => {}
}
