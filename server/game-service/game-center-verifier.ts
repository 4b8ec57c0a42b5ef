import { verify, X509Certificate } from 'node:crypto'

import { APPLICATION_ID } from '@contracts/product'
import { assertSuccessStatus, fetchUpstream } from '@server/http/upstream'

import { createInvalidIdentityError } from './identity-verifier'

import type { VerifyIdentity } from './identity-verifier'
import type { GameCenterIdentity } from '@contracts/game-service'

/** Limits the replay of a captured signature. */
const MAX_SIGNATURE_AGE_MS = 10 * 60 * 1000

interface GameCenterOptions {
  /** The only origin that certificates are fetched from. Its TLS identity is what vouches for them. */
  keyOrigin: string
  getTime: () => Date
}

async function fetchCertificate(publicKeyUrl: string, keyOrigin: string): Promise<X509Certificate> {
  const { origin, pathname } = new URL(publicKeyUrl)
  if (origin !== keyOrigin || !/^\/public-key\/[\w.-]+\.cer$/.test(pathname))
    throw createInvalidIdentityError('publicKeyUrl', `must match ${keyOrigin}/public-key/*.cer`)
  const response = await fetchUpstream(keyOrigin + pathname)
  if (response.status === 404)
    throw createInvalidIdentityError('publicKeyUrl', 'names no certificate')
  assertSuccessStatus(response, 'the Game Center key host')
  return new X509Certificate(Buffer.from(await response.arrayBuffer()))
}

/** The bytes that Game Center signs, with RSASSA-PKCS1-v1_5 and SHA-256. */
function encodeSignedPayload({ teamPlayerId, timestampMs, salt }: GameCenterIdentity): Buffer {
  const timestamp = Buffer.alloc(8)
  timestamp.writeBigUInt64BE(BigInt(timestampMs))
  return Buffer.concat([Buffer.from(teamPlayerId), Buffer.from(APPLICATION_ID), timestamp, Buffer.from(salt, 'base64')])
}

export function createGameCenterVerifier({ keyOrigin, getTime }: GameCenterOptions): VerifyIdentity<GameCenterIdentity> {
  return async (identity) => {
    const now = getTime()
    if (Math.abs(now.getTime() - identity.timestampMs) > MAX_SIGNATURE_AGE_MS)
      throw createInvalidIdentityError('timestampMs', `must be within ${MAX_SIGNATURE_AGE_MS} ms of ${now.getTime()}, received ${identity.timestampMs}`)
    const certificate = await fetchCertificate(identity.publicKeyUrl, keyOrigin)
    if (new Date(certificate.validTo) < now)
      throw createInvalidIdentityError('publicKeyUrl', `names a certificate that expired on ${certificate.validTo}`)
    if (!verify('sha256', encodeSignedPayload(identity), certificate.publicKey, Buffer.from(identity.signature, 'base64')))
      throw createInvalidIdentityError('signature', `does not cover this teamPlayerId, timestampMs and salt for ${APPLICATION_ID}`)
    return identity.teamPlayerId
  }
}
