import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { Client } from 'pg'

import { createApiClient } from '@dev/server/api-client'
import { createThrowawayDatabase } from '@dev/server/databases'
import { startStandInServer } from '@dev/server/stand-in-server'
import { EMPTY_SYNC_REQUEST, MINUTE_MS, START_TIME_MS } from '@test/server/test-server'

const DUMP_PATH = path.join(__dirname, '../../test/fixtures/database-0000.sql')
/** The dump holds only their hashes. */
const PLAYER_1_TOKEN = 'K3c3yQJLSpnriOUkK9FL4jir0QACwQugixq4rk4CB4o'
const PLAYER_2_SIGN_IN = { email: 'player2@skipline.test', code: '512913' }
const DUMP_TIME_MS = START_TIME_MS + 4 * MINUTE_MS

let database, server, send, storedRecords

/** Resolves to the sync records as the dump holds them, before any migration. */
async function restoreDump(databaseUrl) {
  const client = new Client({ connectionString: databaseUrl })
  await client.connect()
  await client.query(await readFile(DUMP_PATH, 'utf8'))
  const { rows } = await client.query('select json from public.sync_records order by key collate "C"').finally(() => client.end())
  return rows.map(row => JSON.parse(row.json))
}

async function getBody(requestPath) {
  return (await send('GET', requestPath)).body
}

beforeAll(async () => {
  database = await createThrowawayDatabase()
  storedRecords = await restoreDump(database.databaseUrl)
  server = await startStandInServer({ databaseUrl: database.databaseUrl, overrides: { getTime: () => new Date(DUMP_TIME_MS) } })
  send = createApiClient(server.apiUrl, PLAYER_1_TOKEN)
})

afterAll(async () => {
  await server?.stop()
  await database?.drop()
})

describe('a database from migration 0000', () => {
  it('keeps the session, the account, its purchase and its player', async () => {
    expect(await getBody('/account')).toMatchObject({
      email: 'player1@skipline.test',
      alias: 'player1',
      isPro: true,
      proExpiresAt: '2099-01-01T00:00:00.000Z',
      isLeaderboardMember: true,
      gamePlayers: [{ platform: 'gameCenter', playerId: 'T:player1' }],
    })
  })

  it('accepts a sign-in code that was already mailed', async () => {
    const { body } = await createApiClient(server.apiUrl)('POST', '/auth/session', PLAYER_2_SIGN_IN)
    expect(body).toMatchObject({ isNewAccount: false, account: { alias: 'player2' } })
  })

  it('returns every workout, tombstone and achievement whole', async () => {
    const { body: { achievements, workouts } } = await send('POST', '/sync', EMPTY_SYNC_REQUEST)
    expect(storedRecords).toHaveLength(6)
    expect([...achievements, ...workouts.sort((a, b) => a.id < b.id ? -1 : 1)]).toMatchObject(storedRecords)
  })

  it('keeps the cursor of a device that was up to date', async () => {
    const { body } = await send('POST', '/sync', { ...EMPTY_SYNC_REQUEST, cursor: 6 })
    expect(body).toMatchObject({ cursor: 6, workouts: [], achievements: [] })
  })

  it('keeps duels in each state', async () => {
    expect((await getBody('/duels')).duels).toMatchObject([
      { state: 'sent', opponentAlias: null, inviteCode: expect.any(String) },
      { state: 'received', opponentAlias: 'player2', hasOpponentPlayed: true, theirJumps: null },
      { state: 'declined' },
      { state: 'complete', myJumps: 131, theirJumps: 118, outcome: 'won' },
    ])
  })

  it('keeps the unacknowledged notices', async () => {
    expect((await getBody('/notices')).notices.map(notice => notice.kind)).toEqual(['duelComplete', 'duelChallenge'])
  })

  it.each([['daily', 2, 120], ['weekly', 1, 200], ['speed', 1, 100]])('keeps the %s leaderboard', async (period, rank, value) => {
    expect(await getBody(`/leaderboards?period=${period}`)).toMatchObject({ playerCount: 2, ownEntry: { rank, value } })
  })
})
