import { randomUUID } from 'node:crypto'

import { createPlayer, createScore, dumpDatabase, EMPTY_SYNC_REQUEST, setUpServer } from '@test/server/test-server'

const ID = randomUUID()
const server = setUpServer()
let player

beforeEach(async () => {
  player = await createPlayer(server, 'first')
  await player.send('PUT', '/leaderboards/membership')
})

it.each([
  'DELETE /auth/session',
  'GET /account',
  'PATCH /account',
  'DELETE /account',
  'POST /purchases',
  'POST /sync',
  'GET /duels',
  'POST /duels',
  'POST /duels/join',
  'POST /duels/:id/accept',
  'POST /duels/:id/decline',
  'POST /duels/:id/attempt',
  'POST /duels/:id/result',
  'GET /leaderboards',
  'PUT /leaderboards/membership',
  'DELETE /leaderboards/membership',
  'POST /scores',
  'DELETE /scores/:id',
  'PUT /game-service/player',
  'POST /game-service/friends',
  'GET /notices',
  'POST /notices',
  'POST /notices/acknowledge',
])('answers %s without a token with 401', async (route) => {
  expect((await server.send(...route.replace(':id', ID).split(' '))).status).toBe(401)
})

it.each([
  ['receipt.store', 'POST', '/purchases', { receipt: { store: 'other', token: 'token' } }],
  ['receipt.token', 'POST', '/purchases', { receipt: { store: 'appStore', token: '\0' } }],
  ['cursor', 'POST', '/sync', { ...EMPTY_SYNC_REQUEST, cursor: -1 }],
  ['body', 'POST', '/sync', undefined],
  ['id', 'POST', '/duels', { id: '1', opponent: null }],
  ['id', 'POST', '/duels/1/accept', undefined],
  ['inviteCode', 'POST', '/duels/join', { inviteCode: 'ABC' }],
  ['jumps', 'POST', '/scores', createScore({ jumps: 1.5 })],
  ['localDate', 'POST', '/scores', createScore({ localDate: '2027-02-30' })],
  ['localDate', 'POST', '/scores', createScore({ localDate: '0000-01-01' })],
  ['period', 'GET', '/leaderboards?period=monthly', undefined],
  ['playerIds.0', 'POST', '/game-service/friends', { platform: 'gameCenter', playerIds: ['\0'] }],
])('names the invalid %s of %s %s and stores nothing', async (field, ...request) => {
  const rowsBefore = await dumpDatabase(server)
  expect(await player.send(...request)).toMatchObject({ status: 400, body: { code: 'invalid_request', field } })
  expect(await dumpDatabase(server)).toBe(rowsBefore)
})

it('answers malformed JSON with 400', async () => {
  const response = await fetch(`${server.apiUrl}/auth/code`, { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{' })
  expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_request'])
})

it('answers an oversized body with 413 and the limit', async () => {
  expect(await player.send('PATCH', '/account', { alias: 'x'.repeat(70_000) })).toMatchObject({ status: 413, body: { message: 'body must be at most 65536 bytes' } })
})

it.each([['/unknown', 'not_found'], ['/duels/%zz', 'invalid_request']])('answers the path %s with %s', async (path, expectedCode) => {
  expect((await player.send('GET', path)).body.code).toBe(expectedCode)
})

it('keeps the values of a failed query out of the reply and the log', async () => {
  await server.query(`alter table accounts add constraint refuse_alias check (alias <> 'private-value')`)
  const { status, body } = await player.send('PATCH', '/account', { alias: 'private-value' })
  await server.query('alter table accounts drop constraint refuse_alias')
  const output = body.message + server.logLines.join('')
  expect([status, output.includes('refuse_alias'), output.includes('private-value'), output.includes(player.email)]).toEqual([500, true, false, false])
})

it('reports an unreachable database at /health', async () => {
  jest.spyOn(server.dependencies.database, 'execute').mockRejectedValueOnce(new Error('connection refused'))
  expect([(await server.send('GET', '/health')).status, (await server.send('GET', '/health')).status]).toEqual([503, 200])
})
