import { toLocalDate } from '@/domain/local-date'
import { createWorkoutFixture } from '@test/workout-fixture'

import { connectPlayer, expect, test } from '../support/online-fixtures'
import { completePurchase, completeSignIn, setOnline, signIn } from '../support/online-steps'
import { storeWorkouts } from '../support/seed-steps'
import { completeFreeJump, launchWithCamera } from '../support/workout-steps'

const EMAIL = 'skipper@skipline.test'
const SYNC_INTERVAL_MS = 30_000
const SESSION_EXPIRY_MS = 181 * 24 * 60 * 60 * 1000

const getSyncSwitch = app => app.page.getByRole('switch', { name: 'Cloud sync' })
const getWorkoutRows = app => app.page.getByTestId('workout-row')

/** Device A buys Pro before it has an account. Device B gets Pro from that account. */
async function enableSyncOnBoth(deviceA, deviceB, server) {
  await Promise.all([launchWithCamera(deviceA), launchWithCamera(deviceB)])
  await completePurchase(deviceA)
  await deviceA.navigateTo('/settings')
  await getSyncSwitch(deviceA).click()
  await completeSignIn(deviceA, server, { email: EMAIL, alias: 'Skipper' })
  await expect(deviceA.getText('Up to date')).toBeVisible()

  await deviceB.navigateTo('/settings')
  await signIn(deviceB, server, { email: EMAIL })
  await getSyncSwitch(deviceB).click()
  await expect(deviceB.getText('Up to date')).toBeVisible()
}

async function waitForCloudRecords(server, expectedRecords) {
  const send = await connectPlayer(server, EMAIL)
  await expect.poll(async () => (await send('POST', '/sync', { cursor: 0, workouts: [], achievements: [] })).body.workouts).toMatchObject(expectedRecords)
}

test('acceptance 11: a workout saved on device A appears on device B within a minute', async ({ app: deviceA, secondApp: deviceB, server }) => {
  await enableSyncOnBoth(deviceA, deviceB, server)
  await deviceB.navigateTo('/history')
  await deviceA.navigateTo('/')

  await completeFreeJump(deviceA, 20)
  await waitForCloudRecords(server, [{ jumps: 20 }])
  await deviceB.advanceClock(SYNC_INTERVAL_MS)

  await expect(getWorkoutRows(deviceB)).toHaveAccessibleName(/Free Jump at .*, 20 jumps/)
})

test('fault 18: a workout deleted on A while B is offline stays deleted', async ({ app: deviceA, secondApp: deviceB, server }) => {
  await enableSyncOnBoth(deviceA, deviceB, server)
  await storeWorkouts(deviceA, [createWorkoutFixture({ localDate: toLocalDate(Date.now()) })])
  await waitForCloudRecords(server, [{ deleted: false }])
  await deviceB.navigateTo('/history')
  await deviceB.advanceClock(SYNC_INTERVAL_MS)
  await expect(getWorkoutRows(deviceB)).toHaveCount(1)

  await setOnline(deviceB, false)
  await deviceA.navigateTo('/history')
  await getWorkoutRows(deviceA).click()
  await deviceA.pressButton(/^Delete/)
  await deviceA.page.getByRole('dialog').getByRole('button', { name: /^Delete/ }).click()
  await waitForCloudRecords(server, [{ deleted: true }])
  await deviceB.advanceClock(SYNC_INTERVAL_MS)
  await expect(getWorkoutRows(deviceB)).toHaveCount(1)
  await setOnline(deviceB, true)

  await expect(getWorkoutRows(deviceB)).toHaveCount(0)
  await deviceA.advanceClock(SYNC_INTERVAL_MS)
  await waitForCloudRecords(server, [{ deleted: true }])
  await expect(getWorkoutRows(deviceA)).toHaveCount(0)
})

test('returns to sign-in on a 401 and keeps the workouts', async ({ app, server }) => {
  await app.launch()
  await storeWorkouts(app, [createWorkoutFixture({ localDate: toLocalDate(Date.now()) })])
  await signIn(app, server, { email: EMAIL, alias: 'Skipper' })
  server.advanceTime(SESSION_EXPIRY_MS)

  await app.navigateTo('/duels')
  await expect(app.getText('Please sign in again')).toBeVisible()
  await app.pressButton('Close')

  await app.navigateTo('/history')
  await expect(getWorkoutRows(app)).toHaveCount(1)
})

test('sends no request while signed out', async ({ app, server }) => {
  const requestUrls = []
  app.page.on('request', request => requestUrls.push(request.url()))
  await launchWithCamera(app)
  await completePurchase(app)

  await completeFreeJump(app, 12)
  for (const path of ['/duels', '/leaderboards', '/settings'])
    await app.navigateTo(path)
  await app.advanceClock(SYNC_INTERVAL_MS)

  expect(requestUrls.filter(url => url.startsWith(server.apiUrl))).toEqual([])
})
