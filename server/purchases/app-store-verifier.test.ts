import { sign } from 'node:crypto'

import { AppStoreServerAPIClient, Environment, Status } from '@apple/app-store-server-library'

import { APPLICATION_ID, PRO_PRODUCT_ID } from '@contracts/product'
import { ApiError } from '@server/http/api-error'
import { createCertificate } from '@test/server/certificates'
import { setUpMockHttpServer } from '@test/server/mock-http-server'

import { createAppStoreVerifier } from './app-store-verifier'

const SIGNED_DATE_MS = Date.parse('2027-01-13')
const EXPIRY_MS = Date.parse('2028-01-13')
const TRANSACTION = {
  bundleId: APPLICATION_ID,
  productId: PRO_PRODUCT_ID,
  environment: 'Production',
  originalTransactionId: '1000',
  transactionId: '1000',
  signedDate: SIGNED_DATE_MS,
  expiresDate: EXPIRY_MS,
}

function createChain() {
  const root = createCertificate({ name: 'Test Root', isAuthority: true })
  const intermediate = createCertificate({ name: 'Test Intermediate', issuer: root, isAuthority: true, markerOid: '1.2.840.113635.100.6.2.1' })
  const leaf = createCertificate({ name: 'Test Leaf', issuer: intermediate, markerOid: '1.2.840.113635.100.6.11.1' })
  return [leaf, intermediate, root]
}

const trustedChain = createChain()
const mockApple = setUpMockHttpServer()

const encodeSegment = value => Buffer.from(JSON.stringify(value)).toString('base64url')

function signPayload(payload, chain = trustedChain) {
  const content = `${encodeSegment({ alg: 'ES256', x5c: chain.map(({ der }) => der.toString('base64')) })}.${encodeSegment(payload)}`
  return `${content}.${sign('sha256', Buffer.from(content), { key: chain[0].privateKey, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`
}

const signTransaction = (overrides = {}, chain = trustedChain) => signPayload({ ...TRANSACTION, ...overrides }, chain)

class LoopbackApiClient extends AppStoreServerAPIClient {
  makeFetchRequest(path) {
    return fetch(mockApple.origin + path)
  }
}

function verifyReceipt(token, environments = [Environment.PRODUCTION]) {
  return createAppStoreVerifier({
    rootCertificates: [trustedChain[2].der],
    appAppleId: 1,
    environments,
    createApiClient: environment => new LoopbackApiClient(trustedChain[0].privateKey, 'key', 'issuer', APPLICATION_ID, environment),
  })(token)
}

function setSubscription(status, transactionOverrides = {}, renewalInfo = {}) {
  const subscription = {
    status,
    originalTransactionId: '1000',
    signedTransactionInfo: signTransaction(transactionOverrides),
    signedRenewalInfo: signPayload({ environment: 'Production', signedDate: SIGNED_DATE_MS, ...renewalInfo }),
  }
  mockApple.respond = ({ url }) => url === '/inApps/v1/subscriptions/1000' ? { json: { data: [{ lastTransactions: [subscription] }] } } : { status: 404 }
}

beforeEach(() => setSubscription(Status.ACTIVE))

it('grants an active subscription until its expiresDate', async () => {
  expect(await verifyReceipt(signTransaction())).toEqual({ purchaseId: 'Production:1000', entitledUntil: new Date(EXPIRY_MS) })
})

it('follows a renewal from the original receipt', async () => {
  setSubscription(Status.ACTIVE, { transactionId: '1001', expiresDate: Date.parse('2029-01-13') })
  expect(await verifyReceipt(signTransaction())).toEqual({ purchaseId: 'Production:1000', entitledUntil: new Date('2029-01-13') })
})

it('grants until the end of a billing grace period', async () => {
  setSubscription(Status.BILLING_GRACE_PERIOD, {}, { gracePeriodExpiresDate: Date.parse('2028-01-29') })
  expect((await verifyReceipt(signTransaction())).entitledUntil).toEqual(new Date('2028-01-29'))
})

it.each([
  ['has expired', Status.EXPIRED, {}],
  ['is in billing retry', Status.BILLING_RETRY, {}],
  ['was refunded', Status.REVOKED, { revocationDate: SIGNED_DATE_MS }],
  ['has a revocationDate despite its status', Status.ACTIVE, { revocationDate: SIGNED_DATE_MS }],
  ['changed to another product', Status.ACTIVE, { productId: 'other' }],
])('denies a genuine receipt whose subscription %s', async (_description, status, overrides) => {
  setSubscription(status, overrides)
  expect((await verifyReceipt(signTransaction())).entitledUntil).toBeNull()
})

it.each([
  ['text that is no JWS', () => 'receipt'],
  ['an untrusted root', () => signTransaction({}, createChain())],
  ['an altered payload', () => signTransaction().split('.').with(1, encodeSegment({ ...TRANSACTION, originalTransactionId: '2000' })).join('.')],
  ['another app', () => signTransaction({ bundleId: 'app.other' })],
  ['another product', () => signTransaction({ productId: 'other' })],
  ['the Xcode environment', () => signTransaction({ environment: 'Xcode' }, createChain())],
  ['the sandbox, by default', () => signTransaction({ environment: 'Sandbox' })],
])('refuses %s without calling the API', async (_description, createToken) => {
  await expect(verifyReceipt(createToken())).rejects.toMatchObject({ code: 'receipt_invalid' })
  expect(mockApple.requests).toEqual([])
})

it('accepts the sandbox when the operator enables it', async () => {
  setSubscription(Status.ACTIVE, { environment: 'Sandbox' })
  const purchase = await verifyReceipt(signTransaction({ environment: 'Sandbox' }), [Environment.PRODUCTION, Environment.SANDBOX])
  expect(purchase).toEqual({ purchaseId: 'Sandbox:1000', entitledUntil: new Date(EXPIRY_MS) })
})

it('does not report an API failure as an invalid receipt', async () => {
  mockApple.respond = () => ({ status: 500 })
  await expect(verifyReceipt(signTransaction())).rejects.not.toBeInstanceOf(ApiError)
})
