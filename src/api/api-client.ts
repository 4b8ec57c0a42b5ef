import axios from 'axios'
import axiosRetry, { exponentialDelay } from 'axios-retry'

import { selectSignedInAccount } from '@/stores/account-store'

import { getErrorCode, mapRequestError, RequestError } from './request-error'

import type { AppContext } from '@/sync/app-context'
import type { AxiosError, AxiosInstance, AxiosRequestConfig } from 'axios'

export type ApiClient = AxiosInstance

const REQUEST_TIMEOUT_MS = 10_000
const RETRY_COUNT = 2
/** Gives delays of about 0.5 s and 1 s. */
const RETRY_DELAY_FACTOR_MS = 250

/** For a request that must not be repeated, because it mails or spends a single-use code. */
export const NO_RETRY: AxiosRequestConfig = { 'axios-retry': { retries: 0 } }

/** A client without credentials. It rejects with a `RequestError` when the server refuses. */
export function createApiClient({ apiConnection, networkStatus }: Pick<AppContext['services'], 'apiConnection' | 'networkStatus'>): ApiClient {
  const client = axios.create({ ...apiConnection, timeout: REQUEST_TIMEOUT_MS })
  axiosRetry(client, {
    retries: RETRY_COUNT,
    shouldResetTimeout: true,
    retryDelay: retryCount => exponentialDelay(retryCount, undefined, RETRY_DELAY_FACTOR_MS),
    retryCondition: ({ response }: AxiosError) => networkStatus.isOnline() && (response === undefined || response.status >= 500),
  })
  client.interceptors.response.use(undefined, error => Promise.reject(mapRequestError(error)))
  return client
}

/** A client that sends only while `accountId` is signed in, and that marks its session as expired on a 401. */
export function createAccountClient({ services, stores }: AppContext, accountId: string): ApiClient {
  const client = createApiClient(services)
  const isSignedIn = (): boolean => selectSignedInAccount(stores.account.getState())?.id === accountId

  client.interceptors.request.use(async (config) => {
    const credentials = await services.tokenStorage.load()
    // A backup restores the account to a new phone without its token.
    if (credentials?.accountId !== accountId || !isSignedIn())
      throw new RequestError('unauthenticated', `this device has no session for account ${accountId}`)
    config.headers.setAuthorization(`Bearer ${credentials.token}`)
    return config
  })
  client.interceptors.response.use(undefined, (error) => {
    if (getErrorCode(error) === 'unauthenticated' && isSignedIn())
      stores.account.update({ isSessionExpired: true, isSignInDue: true })
    throw error
  })
  return client
}
