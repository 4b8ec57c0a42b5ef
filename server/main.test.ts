import { once } from 'node:events'
import { connect } from 'node:net'

import { Client } from 'pg'

import { createApiClient } from '@dev/server/api-client'
import { createStandInIdentity, createStandInReceipt } from '@dev/server/stand-in-credentials'
import { spawnEntry, waitForApiUrl } from '@test/server/server-process'
import { createPlayer, createScore, createTombstone, createWorkoutData, EMPTY_SYNC_REQUEST, grantPro, setUpServer, waitUntil } from '@test/server/test-server'

const SCORE = createScore({ localDate: '2025-01-01' })
/** Empty values keep a developer's .env from configuring real stores. */
const UNSET_VARIABLES = Object.fromEntries([
  'APP_STORE_APP_ID',
  'APP_STORE_ISSUER_ID',
  'APP_STORE_KEY_ID',
  'APP_STORE_KEY_FILE',
  'APP_STORE_ROOT_CERTIFICATE_FILES',
  'APP_STORE_ACCEPT_SANDBOX',
].map(name => [name, '']))

// This instance shares the database with the production process, and so needs its clock.
const server = setUpServer({ getTime: () => new Date() })
let entry, player, lockClient

function spawnProduction(overrides = {}) {
  entry = spawnEntry('server/main.ts', {
    ...UNSET_VARIABLES,
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.smtpUrl,
    MAIL_FROM: 'sign-in@skipline.test',
    HASH_SECRET: 'x'.repeat(32),
    LOG_LEVEL: 'info',
    HOST: '127.0.0.1',
    PORT: '0',
    ...overrides,
  })
  return entry
}

const startProduction = async () => createApiClient(await waitForApiUrl(spawnProduction()), player.token)
const getDailyBoard = async () => (await player.send('GET', `/leaderboards?period=daily&date=${SCORE.localDate}`)).body
const findBlockedBackends = () => server.query(`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`)
const releaseLock = () => lockClient.query('rollback')

/** Starts a request and holds it at its last write, with its earlier writes uncommitted. */
async function startBlockedRequest(sendRequest) {
  await lockClient.query('begin; lock table board_histograms')
  const outcome = sendRequest().then(reply => reply.status, () => 'no reply')
  await waitUntil(async () => (await findBlockedBackends()).length > 0)
  return { outcome }
}

async function killProduction() {
  entry.child.kill('SIGKILL')
  await entry.exitCode
  await releaseLock()
}

beforeEach(async () => {
  player = await createPlayer(server, 'first')
  await player.send('PUT', '/leaderboards/membership')
  lockClient = new Client(server.databaseUrl)
  await lockClient.connect()
})

afterEach(async () => {
  entry.child.kill('SIGKILL')
  await lockClient.end()
})

it('refuses to start on invalid configuration', async () => {
  expect([await spawnProduction({ HASH_SECRET: 'short' }).exitCode, entry.output]).toEqual([1, expect.stringContaining('HASH_SECRET')])
})

it('signs in with a code mailed through SMTP_URL', async () => {
  const send = await startProduction()
  await send('POST', '/auth/code', { email: player.email })
  const { body } = await send('POST', '/auth/session', { email: player.email, code: server.getSignInCode(player.email) })
  expect(body.account.id).toBe(player.accountId)
})

it('has none of the dev entry\'s stand-ins', async () => {
  const send = await startProduction()
  expect({
    receiptStatus: (await send('POST', '/purchases', { receipt: createStandInReceipt('1', new Date('2099-01-01')) })).status,
    identityStatus: (await send('PUT', '/game-service/player', createStandInIdentity('T:1'))).status,
    corsOrigin: (await send('GET', '/health', undefined, { origin: 'http://localhost:8081' })).headers.get('access-control-allow-origin'),
  }).toEqual({ receiptStatus: 503, identityStatus: 422, corsOrigin: null })
})

it('finishes a request in progress on SIGTERM, then exits with code 0', async () => {
  const send = await startProduction()
  const { outcome } = await startBlockedRequest(() => send('POST', '/scores', SCORE))
  entry.child.kill('SIGTERM')
  await waitUntil(() => entry.output.includes('server is stopping'))
  await releaseLock()
  expect([await outcome, await entry.exitCode]).toEqual([204, 0])
})

it('exits with code 0 on SIGTERM despite a connection that has sent nothing', async () => {
  const apiUrl = await waitForApiUrl(spawnProduction())
  await once(connect(Number(new URL(apiUrl).port), '127.0.0.1').resume(), 'connect')
  // Connections are accepted in order, so a reply proves that the server holds the first one.
  await createApiClient(apiUrl)('GET', '/health')
  entry.child.kill('SIGTERM')
  expect(await entry.exitCode).toBe(0)
})

it('counts a score once when it is killed mid-request and the app retries', async () => {
  const send = await startProduction()
  const { outcome } = await startBlockedRequest(() => send('POST', '/scores', SCORE))
  await killProduction()
  await player.send('POST', '/scores', SCORE)
  expect([await outcome, await getDailyBoard()]).toMatchObject(['no reply', { playerCount: 1, ownEntry: { value: 100 } }])
})

it('stores a sync whole and once when it is killed mid-request and the app retries', async () => {
  await grantPro(player)
  await player.send('POST', '/scores', SCORE)
  const request = { ...EMPTY_SYNC_REQUEST, workouts: [createWorkoutData(), createTombstone(SCORE.workoutId, '2025-01-02T00:00:00Z')] }
  const send = await startProduction()
  await startBlockedRequest(() => send('POST', '/sync', request))
  await killProduction()

  expect((await player.send('POST', '/sync', EMPTY_SYNC_REQUEST)).body.workouts).toEqual([])
  await player.send('POST', '/sync', request)
  expect((await player.send('POST', '/sync', EMPTY_SYNC_REQUEST)).body).toMatchObject({ cursor: 2, workouts: expect.arrayContaining(request.workouts) })
  expect((await getDailyBoard()).playerCount).toBe(0)
})

it('keeps serving after losing a database connection mid-request', async () => {
  const send = await startProduction()
  const { outcome } = await startBlockedRequest(() => send('POST', '/scores', SCORE))
  const [{ pid }] = await findBlockedBackends()
  await server.query('select pg_terminate_backend($1)', [pid])
  const firstStatus = await outcome
  await releaseLock()
  expect([firstStatus, (await send('POST', '/scores', SCORE)).status, (await getDailyBoard()).ownEntry.value]).toEqual([500, 204, 100])
})
