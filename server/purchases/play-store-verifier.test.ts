import { PRO_PRODUCT_ID } from '@contracts/product'
import { setUpMockHttpServer } from '@test/server/mock-http-server'

import { createPlayStoreVerifier } from './play-store-verifier'

const EXPIRY_TIME = '2028-01-13T12:00:00.123456789Z'
const mockGoogle = setUpMockHttpServer()

const verifyReceipt = (token = 'abc.AO-J1_x') => createPlayStoreVerifier({ apiUrl: mockGoogle.origin, getAccessToken: async () => 'access-token' })(token)

function setSubscription(state, productId = PRO_PRODUCT_ID) {
  mockGoogle.respond = () => ({ json: { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems: [{ productId, expiryTime: EXPIRY_TIME }] } })
}

it('calls purchases.subscriptionsv2.get with the access token', async () => {
  setSubscription('ACTIVE')
  await verifyReceipt()
  expect(mockGoogle.requests).toMatchObject([{
    url: '/androidpublisher/v3/applications/app.skipline/purchases/subscriptionsv2/tokens/abc.AO-J1_x',
    headers: { authorization: 'Bearer access-token' },
  }])
})

it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('grants %s until expiryTime', async (state) => {
  setSubscription(state)
  expect((await verifyReceipt()).entitledUntil).toEqual(new Date('2028-01-13T12:00:00.123Z'))
})

it.each(['PENDING', 'PAUSED', 'ON_HOLD', 'EXPIRED', 'PENDING_PURCHASE_CANCELED', 'UNSPECIFIED'])('denies %s', async (state) => {
  setSubscription(state)
  expect((await verifyReceipt()).entitledUntil).toBeNull()
})

it('refuses another product', async () => {
  setSubscription('ACTIVE', 'other')
  await expect(verifyReceipt()).rejects.toMatchObject({ code: 'receipt_invalid' })
})

it.each(['..', 'a/b', 'a?b', 'a%2Fb'])('refuses the token %j without calling the API', async (token) => {
  await expect(verifyReceipt(token)).rejects.toMatchObject({ code: 'receipt_invalid' })
  expect(mockGoogle.requests).toEqual([])
})

it.each([400, 404, 410])('reads status %i as an invalid receipt', async (status) => {
  mockGoogle.respond = () => ({ status })
  await expect(verifyReceipt()).rejects.toMatchObject({ code: 'receipt_invalid' })
})

it.each([401, 403, 429, 503])('reads status %i as an outage', async (status) => {
  mockGoogle.respond = () => ({ status })
  await expect(verifyReceipt()).rejects.toThrow(`replied with status ${status}`)
})
