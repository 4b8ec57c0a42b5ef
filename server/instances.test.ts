import { randomUUID } from 'node:crypto'

import { createApiClient } from '@dev/server/api-client'
import { startStandInServer } from '@dev/server/stand-in-server'
import { createPlayer, createScore, createWorkoutData, EMPTY_SYNC_REQUEST, grantPro, setUpServer } from '@test/server/test-server'

const server = setUpServer()
let secondInstance

/** One client for each instance. */
const createClients = (token = undefined) => [server, secondInstance].map(({ apiUrl }) => createApiClient(apiUrl, token))

beforeAll(async () => {
  secondInstance = await startStandInServer({ databaseUrl: server.databaseUrl, overrides: { getTime: server.dependencies.getTime } })
})
afterAll(() => secondInstance.stop())

describe('two instances on one database', () => {
  it('share codes and sessions', async () => {
    const email = 'jumper@skipline.test'
    await createClients()[0]('POST', '/auth/code', { email })
    const { body } = await createClients()[1]('POST', '/auth/session', { email, code: server.getSignInCode(email) })
    expect((await createClients(body.token)[0]('GET', '/account')).body.email).toBe(email)
  })

  it('share rate limits', async () => {
    const replies = await Promise.all(Array.from({ length: 8 }, (_, index) => createClients()[index % 2]('POST', '/auth/code', { email: 'jumper@skipline.test' })))
    expect(replies.filter(reply => reply.status === 200)).toHaveLength(5)
  })

  it('count a score once', async () => {
    const player = await createPlayer(server, 'first')
    await player.send('PUT', '/leaderboards/membership')
    const scores = Array.from({ length: 5 }, () => createScore())
    await Promise.all(createClients(player.token).flatMap(send => scores.map(score => send('POST', '/scores', score))))
    expect((await player.send('GET', '/leaderboards?period=daily')).body).toMatchObject({ playerCount: 1, ownEntry: { value: 500 } })
  })

  it('allow one attempt at a duel', async () => {
    const player = await createPlayer(server, 'first')
    const { body: duel } = await player.send('POST', '/duels', { id: randomUUID(), opponent: null })
    const replies = await Promise.all(createClients(player.token).map(send => send('POST', `/duels/${duel.id}/result`, { attemptId: randomUUID(), jumps: 1 })))
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409])
  })

  it('skip no change when four devices push at once', async () => {
    const player = await createPlayer(server, 'first')
    await grantPro(player)
    const devices = [...createClients(player.token), ...createClients(player.token)].map(send => ({ send, cursor: 0, workoutIds: new Set() }))

    async function syncDevice(device, workouts) {
      const { body } = await device.send('POST', '/sync', { ...EMPTY_SYNC_REQUEST, cursor: device.cursor, workouts })
      device.cursor = body.cursor
      for (const workout of [...workouts, ...body.workouts])
        device.workoutIds.add(workout.id)
    }
    await Promise.all(devices.map(async (device) => {
      for (let pushIndex = 0; pushIndex < 20; pushIndex += 1)
        await syncDevice(device, [createWorkoutData(), createWorkoutData()])
    }))
    await Promise.all(devices.map(device => syncDevice(device, [])))

    expect(devices.map(device => device.workoutIds.size)).toEqual([160, 160, 160, 160])
  })
})
