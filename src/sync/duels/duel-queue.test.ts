import { connectGameService } from '@/sync/leaderboards/platform-scores'
import { POLL_INTERVAL_MS } from '@/sync/poller'
import { DUEL_LIFETIME_MS } from '@contracts/duel'
import { setUpOnlineDevices } from '@test/online-device'
import { createPlayer, waitUntil } from '@test/server/test-server'

import { selectLocalDuels } from './duel-list'
import { enqueueAnswer, enqueueChallenge } from './duel-queue'

const RESULT_DELAY_MS = 2000

const { server, launchDevice } = setUpOnlineDevices()

async function launchChallenger() {
  const hopper = await createPlayer(server, 'hopper')
  const device = launchDevice()
  const accountId = await device.signIn()
  return { hopper, device, accountId, challengeAda: () => enqueueChallenge(device, accountId, { ...hopper.gamePlayer, alias: 'hopper' }) }
}

function getDuel({ services, stores, getAccount }) {
  const states = { cache: stores.duels.getState(), attempts: stores.duels.attempts.getState(), outboxItems: stores.outbox.getState() }
  return selectLocalDuels(states, getAccount().id, services.clock.getWallTimeMs())[0]
}

function putDraft(device, duelId, { id = crypto.randomUUID(), stage = 'finished', jumpCount, elapsedMs = 60_000 }) {
  const jumpTimesMs = Array.from({ length: jumpCount }, (_, jumpIndex) => jumpIndex * 100)
  device.stores.drafts.put({ id, stage, planId: null, recording: { config: { mode: 'duel', duelId }, source: 'frontCam', startedAt: '2027-01-13T12:00:00Z', elapsedMs, jumpTimesMs, pauses: [] } })
  return id
}

async function deliverResult(device) {
  device.services.clock.advanceBy(RESULT_DELAY_MS)
  device.services.networkStatus.setOnline(true)
  await device.waitForEmptyOutbox()
}

describe('duel queue', () => {
  it('sends a challenge and its result, both made offline', async () => {
    const { hopper, device, challengeAda } = await launchChallenger()
    device.services.networkStatus.setOnline(false)
    putDraft(device, challengeAda(), { jumpCount: 130 })
    expect(getDuel(device)).toMatchObject({ isChallengeQueued: true, isResultQueued: true, myJumps: 130 })

    await deliverResult(device)

    expect((await hopper.send('GET', '/duels')).body.duels).toMatchObject([{ hasOpponentPlayed: true }])
    expect(getDuel(device)).toMatchObject({ state: 'played', isChallengeQueued: false, isResultQueued: false, myJumps: 130 })
  })

  it('withdraws a challenge that is still queued', async () => {
    const { hopper, device, accountId, challengeAda } = await launchChallenger()
    device.services.networkStatus.setOnline(false)
    enqueueAnswer(device, accountId, challengeAda(), 'decline')
    await deliverResult(device)
    expect((await hopper.send('GET', '/duels')).body.duels).toMatchObject([{ state: 'declined' }])
  })

  it('spends the attempt on the server when the countdown ends', async () => {
    const { device, challengeAda } = await launchChallenger()
    putDraft(device, challengeAda(), { stage: 'running', jumpCount: 0, elapsedMs: 0 })
    await deliverResult(device)
    expect(device.stores.duels.getState().duels).toMatchObject([{ isAttemptSpent: true, myJumps: null }])
  })

  it('keeps the attempt when the workout ends before the countdown does', async () => {
    const { device, challengeAda } = await launchChallenger()
    putDraft(device, challengeAda(), { jumpCount: 0, elapsedMs: 0 })
    await deliverResult(device)
    expect(getDuel(device).isAttemptSpent).toBe(false)
  })

  it('includes jumps confirmed after the end', async () => {
    const { device, challengeAda } = await launchChallenger()
    const duelId = challengeAda()
    const id = putDraft(device, duelId, { jumpCount: 130 })
    device.services.clock.advanceBy(1500)
    putDraft(device, duelId, { id, jumpCount: 132 })
    await deliverResult(device)
    expect(getDuel(device)).toMatchObject({ myJumps: 132, isResultQueued: false })
  })

  it('submits the result of a discarded workout', async () => {
    const { device, challengeAda } = await launchChallenger()
    device.stores.drafts.remove(putDraft(device, challengeAda(), { jumpCount: 40 }))
    await deliverResult(device)
    expect(getDuel(device)).toMatchObject({ myJumps: 40, isResultQueued: false })
  })

  it('submits the count so far after a crash', async () => {
    const { device, challengeAda } = await launchChallenger()
    putDraft(device, challengeAda(), { stage: 'running', jumpCount: 55 })
    device.stop()
    const relaunchedDevice = launchDevice(device.services)
    await deliverResult(relaunchedDevice)
    expect(getDuel(relaunchedDevice)).toMatchObject({ myJumps: 55, isResultQueued: false })
  })

  it('records a 410 on the attempt', async () => {
    const { device, challengeAda } = await launchChallenger()
    const duelId = challengeAda()
    await device.waitForEmptyOutbox()
    server.advanceTime(DUEL_LIFETIME_MS)
    putDraft(device, duelId, { jumpCount: 130 })
    await deliverResult(device)
    expect(getDuel(device).refusedAttempt).toMatchObject({ refusalCode: 'duel_expired', jumps: 130 })
  })
})

describe('notice polling', () => {
  it('raises a notification for a friend’s challenge, then acknowledges it', async () => {
    const { hopper, device, accountId } = await launchChallenger()
    await connectGameService(device, accountId)
    await hopper.send('POST', '/duels', { id: crypto.randomUUID(), opponent: device.getAccount().gamePlayers[0] })

    device.services.clock.advanceBy(POLL_INTERVAL_MS)
    await waitUntil(async () => (await server.query('select * from notices where is_acknowledged')).length === 1)

    expect(device.services.pushService.listCalls()).toEqual(['register()', 'send(hopper challenged you)'])
    expect(getDuel(device)).toMatchObject({ state: 'received', opponentAlias: 'hopper' })
  })
})
