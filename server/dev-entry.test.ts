import { once } from 'node:events'
import { createServer } from 'node:net'

import { createApiClient } from '@dev/server/api-client'
import { createThrowawayDatabase } from '@dev/server/databases'
import { spawnEntry, waitForApiUrl } from '@test/server/server-process'
import { setUpServer, waitUntil } from '@test/server/test-server'

const server = setUpServer()

const spawnDevEntry = databaseUrl => spawnEntry('dev/server/main.ts', { DATABASE_URL: databaseUrl, API_HOST: '127.0.0.1', API_PORT: '0' })

it('creates and seeds a missing database, and prints sign-in codes', async () => {
  const { databaseUrl, drop } = await createThrowawayDatabase()
  await drop()
  const entry = spawnDevEntry(databaseUrl)
  try {
    const email = 'player1@skipline.test'
    const send = createApiClient(await waitForApiUrl(entry))
    await send('POST', '/auth/code', { email })
    const findCode = () => entry.output.match(/Sign-in code for \S+ (\d{6})/)?.[1]
    await waitUntil(findCode)
    expect((await send('POST', '/auth/session', { email, code: findCode() })).body.account).toMatchObject({ alias: 'rope_rookie', isPro: true })
  }
  finally {
    entry.child.kill()
    await drop()
  }
})

it('says once that PostgreSQL is unreachable, and exits with code 0', async () => {
  const closingServer = createServer(socket => socket.destroy()).listen(0, '127.0.0.1')
  await once(closingServer, 'listening')
  const entry = spawnDevEntry(`postgresql://127.0.0.1:${closingServer.address().port}/skipline_dev`)
  const exitCode = await entry.exitCode.finally(() => closingServer.close())
  expect([exitCode, entry.output.match(/Cannot use PostgreSQL/g)?.length]).toEqual([0, 1])
})

it('adds nothing when it seeds twice', async () => {
  const countRows = () => server.query('select (select count(*) from scores) as score_count, (select count(*) from duels) as duel_count')
  await server.seed()
  await server.seed()
  expect(await countRows()).toEqual([{ score_count: '84', duel_count: '7' }])
})

it.each([['http://localhost:8081', 'http://localhost:8081'], ['http://localhost.example.com', null]])('answers the origin %s with %s', async (origin, expectedHeader) => {
  expect((await server.send('GET', '/health', undefined, { origin })).headers.get('access-control-allow-origin')).toBe(expectedHeader)
})
