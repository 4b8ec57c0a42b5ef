import { signOut } from '@/sync/account/session'
import { DEVICE_TODAY, setUpOnlineDevices } from '@test/online-device'
import { DAY_MS } from '@test/server/test-server'
import { createWorkoutFixture } from '@test/workout-fixture'

import { connectGameService } from './platform-scores'
import { joinLeaderboards, leaveLeaderboards } from './score-queue'

const { server, launchDevice } = setUpOnlineDevices()

async function launchMember() {
  const device = launchDevice()
  await joinLeaderboards(device, await device.signIn())
  return device
}

function saveWorkout(device, overrides = {}) {
  const workout = createWorkoutFixture({ localDate: DEVICE_TODAY, ...overrides })
  device.stores.workouts.saveWorkout(workout)
  return workout
}

async function listWeeklyValues() {
  const { token } = await server.createSession('viewer@skipline.test')
  const { body } = await server.send('GET', `/leaderboards?period=weekly&date=${DEVICE_TODAY}`, undefined, { authorization: `Bearer ${token}` })
  return body.entries.map(entry => entry.value)
}

describe('score queue', () => {
  it('queues nothing before the account joins', async () => {
    const device = launchDevice()
    await device.signIn()
    saveWorkout(device)
    expect(device.stores.outbox.getState().size).toBe(0)
  })

  it('counts this week’s earlier workouts on joining', async () => {
    const device = launchDevice()
    saveWorkout(device, { localDate: '2027-01-10', jumps: 50 })
    saveWorkout(device, { localDate: '2027-01-11', jumps: 70 })
    await joinLeaderboards(device, await device.signIn())
    await device.waitForEmptyOutbox()
    expect(await listWeeklyValues()).toEqual([70])
  })

  it('withdraws the score of a deleted workout', async () => {
    const device = await launchMember()
    const { id } = saveWorkout(device, { jumps: 50 })
    saveWorkout(device, { jumps: 70 })
    await device.waitForEmptyOutbox()
    device.stores.workouts.deleteWorkout(id)
    await device.waitForEmptyOutbox()
    expect(await listWeeklyValues()).toEqual([70])
  })

  it('withdraws at the next sign-in a score deleted while signed out', async () => {
    const device = await launchMember()
    const { id } = saveWorkout(device)
    await device.waitForEmptyOutbox()
    signOut(device)
    device.stores.workouts.deleteWorkout(id)
    await device.signIn()
    await device.waitForEmptyOutbox()
    expect(await listWeeklyValues()).toEqual([])
  })

  it('drops an implausible score and sends the next', async () => {
    const device = await launchMember()
    saveWorkout(device, { jumps: 481 })
    saveWorkout(device, { jumps: 70 })
    await device.waitForEmptyOutbox()
    expect(await listWeeklyValues()).toEqual([70])
  })

  it('never sends a queued score under another account', async () => {
    const device = await launchMember()
    device.services.networkStatus.setOnline(false)
    saveWorkout(device)
    signOut(device)
    device.services.networkStatus.setOnline(true)

    await joinLeaderboards(device, await device.signIn('hopper'))

    expect(await listWeeklyValues()).toEqual([])
    expect([...device.stores.outbox.getState().values()].map(item => item.accountId)).toEqual([expect.not.stringMatching(device.getAccount().id)])
  })

  it('removes the scores on leaving', async () => {
    const device = await launchMember()
    saveWorkout(device)
    await device.waitForEmptyOutbox()
    await leaveLeaderboards(device, device.getAccount().id)
    expect(await listWeeklyValues()).toEqual([])
  })
})

describe('platform scores', () => {
  async function launchConnectedDevice() {
    const device = launchDevice()
    await connectGameService(device, await device.signIn())
    await device.waitForEmptyOutbox()
    device.services.networkStatus.setOnline(false)
    return device
  }

  async function deliverScores(device) {
    device.services.networkStatus.setOnline(true)
    await device.waitForEmptyOutbox()
    return Object.fromEntries(device.services.gameService.listSubmittedScores().map(({ period, value }) => [period, value]))
  }

  it('submits the daily total, weekly total and best speed score', async () => {
    const device = await launchConnectedDevice()
    saveWorkout(device, { localDate: '2027-01-11', jumps: 300, speedScore: 140 })
    saveWorkout(device, { jumps: 50 })
    saveWorkout(device, { jumps: 70 })
    expect(await deliverScores(device)).toEqual({ daily: 120, weekly: 420, speed: 140 })
  })

  it('does not submit yesterday’s total as today’s', async () => {
    const device = await launchConnectedDevice()
    saveWorkout(device, { jumps: 50 })
    device.services.clock.advanceBy(DAY_MS)
    expect(await deliverScores(device)).toEqual({ weekly: 50, speed: 50 })
  })

  it('submits nothing for a workout deleted before delivery', async () => {
    const device = await launchConnectedDevice()
    device.stores.workouts.deleteWorkout(saveWorkout(device).id)
    expect(await deliverScores(device)).toEqual({})
  })

  it('stays disconnected when the platform has no signed-in player', async () => {
    const device = launchDevice()
    device.services.gameService.setPlayerStatus('signedOut')
    await connectGameService(device, await device.signIn())
    expect(device.stores.account.getState().isGameServiceConnected).toBe(false)
  })
})
