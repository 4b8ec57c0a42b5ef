import { sign } from 'node:crypto'

import { createCertificate } from '@test/server/certificates'
import { setUpMockHttpServer } from '@test/server/mock-http-server'

import { createGameCenterVerifier } from './game-center-verifier'

const NOW_MS = Date.parse('2027-01-13')
const certificate = createCertificate({ name: 'Test Game Center', keyType: 'rsa' })
const keyHost = setUpMockHttpServer()
const otherHost = setUpMockHttpServer()

function createIdentity({ bundleId = 'app.skipline', timestampMs = NOW_MS } = {}) {
  const payload = Buffer.concat([Buffer.from(`T:1${bundleId}`), Buffer.from(timestampMs.toString(16).padStart(16, '0'), 'hex'), Buffer.from('salt')])
  return {
    platform: 'gameCenter',
    teamPlayerId: 'T:1',
    publicKeyUrl: `${keyHost.origin}/public-key/gc-prod-10.cer`,
    signature: sign('sha256', payload, certificate.privateKey).toString('base64'),
    salt: Buffer.from('salt').toString('base64'),
    timestampMs,
  }
}

const verifyIdentity = (identity, nowMs = NOW_MS) => createGameCenterVerifier({ keyOrigin: keyHost.origin, getTime: () => new Date(nowMs) })(identity)

beforeEach(() => {
  keyHost.respond = () => ({ bytes: certificate.der })
})

it('returns the signed teamPlayerId', async () => {
  expect(await verifyIdentity(createIdentity())).toBe('T:1')
})

it.each([
  ['another player id', 'signature', () => ({ ...createIdentity(), teamPlayerId: 'T:2' })],
  ['a signature for another app', 'signature', () => createIdentity({ bundleId: 'app.other' })],
  ['an old signature', 'timestampMs', () => createIdentity({ timestampMs: NOW_MS - 11 * 60_000 })],
  ['a path outside /public-key', 'publicKeyUrl', () => ({ ...createIdentity(), publicKeyUrl: `${keyHost.origin}/uploads/key.cer` })],
])('refuses %s', async (_description, field, createInvalidIdentity) => {
  await expect(verifyIdentity(createInvalidIdentity())).rejects.toMatchObject({ code: 'identity_invalid', field })
})

it('refuses an expired certificate', async () => {
  const timestampMs = Date.parse('2041-01-01')
  await expect(verifyIdentity(createIdentity({ timestampMs }), timestampMs)).rejects.toMatchObject({ field: 'publicKeyUrl' })
})

it('fetches no certificate from another origin', async () => {
  await expect(verifyIdentity({ ...createIdentity(), publicKeyUrl: `${otherHost.origin}/public-key/gc-prod-10.cer` })).rejects.toMatchObject({ field: 'publicKeyUrl' })
  expect(otherHost.requests).toEqual([])
})

it('follows no redirect', async () => {
  keyHost.respond = () => ({ status: 302, headers: { location: otherHost.origin } })
  await expect(verifyIdentity(createIdentity())).rejects.toThrow()
  expect(otherHost.requests).toEqual([])
})
