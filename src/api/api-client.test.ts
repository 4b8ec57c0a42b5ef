import { createTestContext } from '@test/app-context'
import { createOnlineServices } from '@test/online-device'
import { createAccountFixture, prepareOnlineApp } from '@test/online-fixtures'

import { fetchAccount, requestSignInCode } from './account-api'
import { createAccountClient } from './api-client'
import { describeRequestError } from './error-messages'

function createClient() {
  const account = createAccountFixture()
  const context = createTestContext(createOnlineServices())
  const api = prepareOnlineApp(context, { account })
  return { ...context, account, api, client: createAccountClient(context, account.id) }
}

/** Resolves to the request's error, after every retry delay. */
async function catchFailure(request) {
  const failure = request.catch(error => error)
  await jest.runAllTimersAsync()
  return failure
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('API client', () => {
  it('sends the token as a bearer header', async () => {
    const { api, client } = createClient()
    await fetchAccount(client)
    expect(api.requests[0].authorization).toBe('Bearer session-token')
  })

  it('tries three times after a 5xx, each with a 10 s timeout', async () => {
    const { api, client } = createClient()
    api.refuseRoute('GET /account', 'internal_error')
    await catchFailure(fetchAccount(client))
    expect(api.requests.map(request => request.timeout)).toEqual([10_000, 10_000, 10_000])
  })

  it('waits longer before each retry', async () => {
    const { api, client } = createClient()
    api.refuseRoute('GET /account', 'internal_error')
    void fetchAccount(client).catch(() => {})

    await jest.advanceTimersByTimeAsync(1400)
    expect(api.requests).toHaveLength(2)
    await jest.advanceTimersByTimeAsync(500)
    expect(api.requests).toHaveLength(3)
  })

  it('does not repeat a request that mails a code', async () => {
    const { api, client } = createClient()
    await catchFailure(requestSignInCode(client, 'skipper@skipline.test'))
    expect(api.requests).toHaveLength(1)
  })

  it('sends nothing while the stand-in network is offline', async () => {
    const { api, client, services } = createClient()
    services.networkStatus.setOnline(false)
    expect(await catchFailure(fetchAccount(client))).toBeInstanceOf(Error)
    expect(api.requests).toEqual([])
  })

  it('rejects a reply that breaks its contract', async () => {
    const { api, client } = createClient()
    api.handleRoute('GET /account', () => '<html>Log in to the hotel network</html>')
    expect(await catchFailure(fetchAccount(client))).toHaveProperty('name', 'ZodError')
  })

  it('marks the session as expired on a 401', async () => {
    const { api, client, stores } = createClient()
    api.refuseRoute('GET /account', 'unauthenticated')
    await catchFailure(fetchAccount(client))
    expect(stores.account.getState()).toMatchObject({ isSessionExpired: true, isSignInDue: true })
  })

  it('marks the session as expired when a restored backup has no token', async () => {
    const { client, services, stores } = createClient()
    await services.tokenStorage.clear()
    await catchFailure(fetchAccount(client))
    expect(stores.account.getState().isSessionExpired).toBe(true)
  })

  it('does not retry under an account that signed in meanwhile', async () => {
    const { api, client, services, stores } = createClient()
    const otherAccount = createAccountFixture()
    api.refuseRoute('GET /account', 'internal_error')
    const request = fetchAccount(client).catch(error => error)
    await jest.advanceTimersByTimeAsync(0)

    await services.tokenStorage.save({ accountId: otherAccount.id, token: 'other-token' })
    stores.account.startSession(otherAccount)
    await catchFailure(request)

    expect(api.requests).toHaveLength(1)
    expect(stores.account.getState().isSessionExpired).toBe(false)
  })

  it('words a 429 with its Retry-After', async () => {
    const { api, client } = createClient()
    api.refuseRoute('GET /account', 'rate_limited', { 'retry-after': '541' })
    expect(describeRequestError(await catchFailure(fetchAccount(client)))).toBe('Too many tries. Try again in 10 minutes.')
  })
})
