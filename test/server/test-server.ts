import { randomUUID } from 'node:crypto'
import { setTimeout } from 'node:timers/promises'

import { workoutDataSchema } from '@contracts/workout'
import { createApiClient } from '@dev/server/api-client'
import { createStandInIdentity, createStandInReceipt } from '@dev/server/stand-in-credentials'
import { startThrowawayServer } from '@dev/server/throwaway-server'
import { createLogger } from '@server/logger'
import { createWorkoutFixture } from '@test/workout-fixture'

/** A Wednesday. */
export const START_TIME_MS = Date.parse('2027-01-13T12:00:00Z')
export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
export const EMPTY_SYNC_REQUEST = { cursor: 0, workouts: [], achievements: [] }

/** One server for the test file, emptied before each test. The result is filled in before the first. */
export function setUpServer(overrides = {}) {
  const server = { logLines: [] }
  const logger = createLogger('info', { write: line => server.logLines.push(line) })
  beforeAll(async () => {
    Object.assign(server, await startThrowawayServer({ startTimeMs: START_TIME_MS, overrides: { logger, ...overrides } }))
    server.send = createApiClient(server.apiUrl)
    server.query = async (text, values) => (await server.dependencies.database.$client.query(text, values)).rows
  })
  beforeEach(() => server.reset())
  afterAll(() => server.stop?.())
  return server
}

/** A signed-in account whose alias, Game Center id and email address all come from `alias`. */
export async function createPlayer(server, alias) {
  const email = `${alias}@skipline.test`
  const { accountId, token } = await server.createSession(email)
  const send = createApiClient(server.apiUrl, token)
  await send('PATCH', '/account', { alias })
  const { body: gamePlayer } = await send('PUT', '/game-service/player', createStandInIdentity(`T:${alias}`))
  return { accountId, email, token, gamePlayer, send }
}

export function grantPro(player, isRevoked = false) {
  return player.send('POST', '/purchases', { receipt: createStandInReceipt(player.accountId, new Date('2099-01-01'), isRevoked) })
}

/** A workout as it travels: without the fields that describe one device. */
export function createWorkoutData(overrides = {}) {
  return workoutDataSchema.parse(createWorkoutFixture(overrides))
}

export function createTombstone(id, updatedAt) {
  return { id, updatedAt, deleted: true }
}

export function createScore(overrides = {}) {
  const { jumps = 100 } = overrides
  return { workoutId: randomUUID(), localDate: '2027-01-13', jumps, durationSec: 600, speedScore: Math.min(jumps, 100), ...overrides }
}

/** Every row of every table, as text. */
export async function dumpDatabase(server) {
  const tables = await server.query(`select tablename from pg_tables where schemaname = 'public'`)
  return JSON.stringify(await Promise.all(tables.map(({ tablename }) => server.query(`select * from ${tablename}`))))
}

export async function waitUntil(isDone, timeoutMs = 60_000) {
  const deadlineMs = Date.now() + timeoutMs
  while (!await isDone()) {
    if (Date.now() > deadlineMs)
      throw new Error(`condition not met within ${timeoutMs} ms: ${isDone}`)
    await setTimeout(20)
  }
}
