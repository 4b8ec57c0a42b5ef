import { createPlayer, createScore, createTombstone, createWorkoutData, dumpDatabase, EMPTY_SYNC_REQUEST, grantPro, setUpServer } from '@test/server/test-server'

const LATER = '2027-01-12T00:00:00.000Z'
const server = setUpServer()
let player

const pushWorkouts = (...workouts) => player.send('POST', '/sync', { ...EMPTY_SYNC_REQUEST, workouts })

beforeEach(async () => {
  player = await createPlayer(server, 'first')
  await grantPro(player)
})

it('replies 403 to an account that never had Pro', async () => {
  const other = await createPlayer(server, 'second')
  expect((await other.send('POST', '/sync', { ...EMPTY_SYNC_REQUEST, isPro: true })).status).toBe(403)
})

it('does not store the fields that describe one device', async () => {
  await pushWorkouts({ ...createWorkoutData(), healthSynced: true, cloudState: 'pending' })
  expect(await dumpDatabase(server)).not.toMatch(/healthSynced|cloudState/)
})

it('keeps only the id and time of a deleted workout', async () => {
  const workout = createWorkoutData()
  await pushWorkouts(workout)
  await pushWorkouts({ ...workout, deleted: true, updatedAt: LATER })
  expect(await server.query('select json::json from sync_records')).toEqual([{ json: createTombstone(workout.id, LATER) }])
})

it('withdraws the score of a workout whose deletion syncs in', async () => {
  const score = createScore()
  await player.send('PUT', '/leaderboards/membership')
  await player.send('POST', '/scores', score)
  await pushWorkouts(createTombstone(score.workoutId, LATER))
  expect((await player.send('GET', '/leaderboards?period=daily')).body.entries).toEqual([])
})

it('rejects a record above 1 MiB alone', async () => {
  const { body } = await pushWorkouts(createWorkoutData(), createTombstone(createWorkoutData().id, `2027-01-12T00:00:00.${'0'.repeat(1024 * 1024)}Z`))
  expect(body).toMatchObject({ cursor: 1, rejected: [{ index: 1 }] })
})
