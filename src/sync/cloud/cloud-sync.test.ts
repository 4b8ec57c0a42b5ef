import { deleteAccount, signOut } from '@/sync/account/session'
import { POLL_INTERVAL_MS } from '@/sync/poller'
import { restorePro } from '@/sync/pro-purchase'
import { grantPro } from '@test/grant-pro'
import { createOnlineServices, setUpOnlineDevices } from '@test/online-device'
import { DAY_MS, waitUntil } from '@test/server/test-server'
import { createWorkoutFixture } from '@test/workout-fixture'

import { enableCloudSync, needsUploadConsent } from './cloud-sync'

const { server, launchDevice } = setUpOnlineDevices()

const getProgress = device => device.stores.cloudSync.progress.getState()
const getCloudState = (device, { id }) => device.stores.workouts.getRecord(id)?.cloudState
const waitForSynced = (device, workout) => waitUntil(() => getCloudState(device, workout) === 'synced')

async function turnOnSync(device, shouldUploadExisting = true) {
  enableCloudSync(device.stores, device.getAccount().id, { shouldUploadExisting })
  await waitUntil(() => getProgress(device).lastSyncedAtMs !== null)
}

async function launchSyncingDevice() {
  const device = launchDevice()
  grantPro(device)
  await device.signIn()
  await turnOnSync(device)
  return device
}

function saveWorkout(device) {
  const workout = createWorkoutFixture()
  device.stores.workouts.saveWorkout(workout)
  return workout
}

async function switchToAccount(device, name) {
  signOut(device)
  await device.signIn(name)
  await restorePro(device)
  await waitUntil(() => device.getAccount().isPro)
}

async function listCloudWorkoutIds(device) {
  const { token } = await device.services.tokenStorage.load()
  const { body } = await server.send('POST', '/sync', { cursor: 0, workouts: [], achievements: [] }, { authorization: `Bearer ${token}` })
  return body.workouts.map(workout => workout.id)
}

describe('cloud sync', () => {
  it.each([
    ['the 30 s poll', ({ clock }) => clock.advanceBy(POLL_INTERVAL_MS)],
    ['reconnect', ({ networkStatus }) => [false, true].forEach(networkStatus.setOnline)],
    ['foreground', ({ appActivity }) => [false, true].forEach(appActivity.setForeground)],
  ])('receives another device’s workout on %s', async (_trigger, triggerSync) => {
    const [deviceA, deviceB] = [await launchSyncingDevice(), await launchSyncingDevice()]
    const workout = saveWorkout(deviceA)
    await waitForSynced(deviceA, workout)

    triggerSync(deviceB.services)

    await waitForSynced(deviceB, workout)
    expect(deviceB.stores.workouts.getState().getStatistics('all').jumpCount).toBe(workout.jumps)
  })

  it('uploads nothing before the toggle is on', async () => {
    const device = launchDevice()
    grantPro(device)
    await device.signIn()
    const workout = saveWorkout(device)
    await device.waitForEmptyOutbox()
    expect(await listCloudWorkoutIds(device)).toEqual([])
    expect(getCloudState(device, workout)).toBe('local')
  })

  it('uploads a pending workout after a relaunch', async () => {
    const device = await launchSyncingDevice()
    device.services.networkStatus.setOnline(false)
    const workout = saveWorkout(device)
    device.stop()
    device.services.networkStatus.setOnline(true)

    await waitForSynced(launchDevice(device.services), workout)

    expect(await listCloudWorkoutIds(device)).toEqual([workout.id])
  })

  it('stops on a 403, keeps the workout, and resumes after a renewal', async () => {
    const device = await launchSyncingDevice()
    await server.query(`update purchases set entitled_until = null`)
    const workout = saveWorkout(device)
    await waitUntil(() => !device.getAccount().isPro)
    expect(getCloudState(device, workout)).toBe('pending')

    device.services.billing.renew()
    await device.stores.entitlement.refreshPurchase(device.services.billing.getPurchase)

    await waitForSynced(device, workout)
  })

  it('keeps a workout through a 401, and uploads it after the next sign-in', async () => {
    const device = await launchSyncingDevice()
    server.advanceTime(181 * DAY_MS)
    const workout = saveWorkout(device)
    await waitUntil(() => device.stores.account.getState().isSessionExpired)
    expect(getCloudState(device, workout)).toBe('pending')

    await device.signIn()

    await waitForSynced(device, workout)
  })
})

describe('another account on the same device', () => {
  it('needs consent before the upload', async () => {
    const device = await launchSyncingDevice()
    saveWorkout(device)
    await switchToAccount(device, 'hopper')
    expect(needsUploadConsent(device.stores, device.getAccount().id)).toBe(true)
  })

  it('receives the existing workouts with consent', async () => {
    const device = await launchSyncingDevice()
    const workout = saveWorkout(device)
    await waitForSynced(device, workout)
    await switchToAccount(device, 'hopper')
    await turnOnSync(device, true)
    expect(await listCloudWorkoutIds(device)).toEqual([workout.id])
  })

  it('receives only new workouts without consent, even when an old one was pending', async () => {
    const device = await launchSyncingDevice()
    const oldWorkout = saveWorkout(device)
    await switchToAccount(device, 'hopper')
    await turnOnSync(device, false)

    const newWorkout = saveWorkout(device)
    await waitForSynced(device, newWorkout)

    expect(await listCloudWorkoutIds(device)).toEqual([newWorkout.id])
    expect(getCloudState(device, oldWorkout)).toBe('local')
  })

  it('is told that the purchase belongs to the first account', async () => {
    const device = await launchSyncingDevice()
    signOut(device)
    await device.signIn('hopper')
    await device.waitForEmptyOutbox()
    expect(device.stores.account.getState()).toMatchObject({ isPurchaseOwnedByOtherAccount: true, account: { isPro: false } })
  })
})

describe('account', () => {
  it('loses Pro when the store reports a refund', async () => {
    const device = await launchSyncingDevice()
    device.services.billing.refund()
    await device.stores.entitlement.refreshPurchase(device.services.billing.getPurchase)
    await device.waitForEmptyOutbox()
    expect(device.getAccount().isPro).toBe(false)
  })

  it('revokes the session on the server at sign-out', async () => {
    const device = launchDevice()
    await device.signIn()
    signOut(device)
    await waitUntil(async () => (await server.query('select * from sessions')).length === 0)
    expect(await device.services.tokenStorage.load()).toBeNull()
  })

  it('clears a token that outlived an uninstall', async () => {
    const services = createOnlineServices(server.apiUrl)
    await services.tokenStorage.save({ accountId: 'account', token: 'token' })
    launchDevice(services)
    expect(await services.tokenStorage.load()).toBeNull()
  })

  it('keeps the workouts as local ones when the account is deleted', async () => {
    const device = await launchSyncingDevice()
    const workout = saveWorkout(device)
    await waitForSynced(device, workout)

    await deleteAccount(device, device.getAccount().id)

    expect(await server.query('select * from accounts')).toEqual([])
    expect(getCloudState(device, workout)).toBe('local')
  })
})
