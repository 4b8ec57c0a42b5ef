import { setUpMockHttpServer } from '@test/server/mock-http-server'

import { createPlayGamesVerifier } from './play-games-verifier'

const mockGoogle = setUpMockHttpServer()

function verifyIdentity(serverAuthCode, overrides = {}) {
  const options = { tokenUrl: `${mockGoogle.origin}/token`, apiUrl: mockGoogle.origin, applicationId: '42', clientId: 'client', clientSecret: 'secret' }
  return createPlayGamesVerifier({ ...options, ...overrides })({ platform: 'playGames', serverAuthCode })
}

function respondToTokenRequest(form) {
  if (form.get('client_id') !== 'client' || form.get('client_secret') !== 'secret')
    return { status: 401, json: { error: 'invalid_client' } }
  if (form.get('grant_type') !== 'authorization_code' || form.get('code') !== '4/valid')
    return { status: 400, json: { error: 'invalid_grant' } }
  return { json: { access_token: 'player-token' } }
}

beforeEach(() => {
  mockGoogle.respond = ({ url, body, headers }) => {
    if (url === '/token')
      return respondToTokenRequest(new URLSearchParams(body))
    const isAuthorized = url === '/games/v1/applications/42/verify' && headers.authorization === 'Bearer player-token'
    return isAuthorized ? { json: { player_id: 'a_123' } } : { status: 403 }
  }
})

it('returns the player id that Google gives for the auth code', async () => {
  expect(await verifyIdentity('4/valid')).toBe('a_123')
})

it('refuses a used or unknown auth code', async () => {
  await expect(verifyIdentity('4/used')).rejects.toMatchObject({ code: 'identity_invalid' })
})

it('refuses an auth code for another game', async () => {
  await expect(verifyIdentity('4/valid', { applicationId: '43' })).rejects.toMatchObject({ code: 'identity_invalid' })
})

it('reads bad client credentials as an outage', async () => {
  await expect(verifyIdentity('4/valid', { clientSecret: 'wrong' })).rejects.toThrow('replied with status 401')
})
