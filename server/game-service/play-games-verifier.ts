import { z } from 'zod'

import { playerIdSchema } from '@contracts/game-service'
import { assertSuccessStatus, fetchUpstream } from '@server/http/upstream'

import { createInvalidIdentityError } from './identity-verifier'

import type { VerifyIdentity } from './identity-verifier'
import type { PlayGamesIdentity } from '@contracts/game-service'

interface PlayGamesOptions {
  /** Google's OAuth 2.0 token endpoint. */
  tokenUrl: string
  /** The origin of the Play Games Services API. */
  apiUrl: string
  applicationId: string
  /** The OAuth client of the game's "Game server" credential. */
  clientId: string
  clientSecret: string
}

const tokenSchema = z.object({ access_token: z.string() })
const verificationSchema = z.object({ player_id: playerIdSchema })

async function exchangeAuthCode({ tokenUrl, clientId, clientSecret }: PlayGamesOptions, code: string): Promise<string> {
  const response = await fetchUpstream(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'authorization_code', code, client_id: clientId, client_secret: clientSecret, redirect_uri: '' }),
  })
  // OAuth answers 400 to a bad grant, and 401 to bad client credentials, which are our fault.
  if (response.status === 400)
    throw createInvalidIdentityError('serverAuthCode', 'is invalid, expired or already used')
  assertSuccessStatus(response, 'the OAuth token endpoint')
  return tokenSchema.parse(await response.json()).access_token
}

export function createPlayGamesVerifier(options: PlayGamesOptions): VerifyIdentity<PlayGamesIdentity> {
  return async ({ serverAuthCode }) => {
    const accessToken = await exchangeAuthCode(options, serverAuthCode)
    const response = await fetchUpstream(`${options.apiUrl}/games/v1/applications/${options.applicationId}/verify`, {
      headers: { authorization: `Bearer ${accessToken}` },
    })
    if (response.status === 401 || response.status === 403)
      throw createInvalidIdentityError('serverAuthCode', `was not issued for application ${options.applicationId}`)
    assertSuccessStatus(response, 'applications.verify')
    return verificationSchema.parse(await response.json()).player_id
  }
}
