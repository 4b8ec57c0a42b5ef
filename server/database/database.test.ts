import { randomUUID } from 'node:crypto'

import { createThrowawayDatabase } from '@dev/server/databases'
import { createPlayer, DAY_MS, setUpServer } from '@test/server/test-server'

import { migrateDatabase } from './database'
import { deleteExpiredRows } from './expired-rows'

const server = setUpServer()

it('migrates an empty database from three instances at once', async () => {
  const { databaseUrl, drop } = await createThrowawayDatabase()
  const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(databaseUrl))).finally(drop)
  expect(results.filter(result => result.status === 'rejected')).toEqual([])
})

it.each([
  [0, ['duels', 'notices', 'rate_limits', 'sessions', 'sign_in_codes']],
  [2, ['duels', 'sessions']],
  [181, ['duels']],
  [368, []],
])('after %i days, cleanup leaves rows in %j', async (elapsedDays, expectedTableNames) => {
  const [challenger, opponent] = [await createPlayer(server, 'challenger'), await createPlayer(server, 'opponent')]
  await challenger.send('POST', '/duels', { id: randomUUID(), opponent: opponent.gamePlayer })
  await server.send('POST', '/auth/code', { email: challenger.email })

  server.advanceTime(elapsedDays * DAY_MS)
  await deleteExpiredRows(server.dependencies.database, server.dependencies.getTime())

  const tableNames = ['duels', 'notices', 'rate_limits', 'sessions', 'sign_in_codes']
  const rows = await server.query(`${tableNames.map(name => `select '${name}' as name from ${name}`).join(' union ')} order by name`)
  expect(rows.map(row => row.name)).toEqual(expectedTableNames)
})
