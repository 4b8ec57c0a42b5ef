import { createStandInAppActivity } from '@dev/stand-ins/stand-in-phone'
import { createStandInEarbuds } from '@dev/stand-ins/wearables/stand-in-earbuds'
import { createSessionDriver } from '@test/session-driver'

import { STALL_TIMEOUT_MS, startEarbudFeed } from './earbud-feed'

function startFixture(config = { mode: 'free' }, connection = 'connected') {
  const { clock, session } = createSessionDriver(config, 'earbuds')
  const earbuds = createStandInEarbuds(clock)
  const appActivity = createStandInAppActivity()
  const onStatus = jest.fn()
  earbuds.setPermissionStatus('granted')
  earbuds.setConnection(connection)
  appActivity.subscribe(() => session.setForeground(appActivity.isForeground()))
  startEarbudFeed(session, { appActivity, clock, earbudMotion: earbuds }, onStatus)

  function performJumps(jumpCount) {
    earbuds.jump(jumpCount)
    clock.advanceBy(jumpCount * 500 + 500)
  }

  return { appActivity, clock, earbuds, session, performJumps, getFeedStatus: () => onStatus.mock.lastCall?.[0] }
}

describe('earbud workout', () => {
  it('pauses at once on a disconnect, and keeps the count', () => {
    const { earbuds, session, performJumps, getFeedStatus } = startFixture()
    performJumps(20)
    earbuds.setConnection('disconnected')
    expect(session.getState()).toMatchObject({ pauseReason: 'sourceLost', jumpCount: 20 })
    expect(getFeedStatus()).toBe('earbudsDisconnected')
  })

  it('pauses when the samples stop without a disconnect', () => {
    const { clock, earbuds, session, performJumps, getFeedStatus } = startFixture()
    performJumps(5)
    earbuds.setConnection('stalled')
    clock.advanceBy(STALL_TIMEOUT_MS + 250)
    expect([session.getState().pauseReason, getFeedStatus()]).toEqual(['sourceLost', 'earbudsStalled'])
  })

  it('counts nothing after a reconnect until Resume', () => {
    const { earbuds, session, performJumps } = startFixture()
    performJumps(5)
    earbuds.setConnection('disconnected')
    earbuds.setConnection('connected')
    performJumps(3)
    session.resume()
    performJumps(5)
    expect(session.getState().jumpCount).toBe(10)
  })

  it('holds a duel’s countdown until the earbuds deliver samples', () => {
    const { clock, earbuds, session } = startFixture({ mode: 'duel', duelId: 'duel-1' }, 'disconnected')
    clock.advanceBy(10_000)
    expect(session.getState().hasStarted).toBe(false)
    earbuds.setConnection('connected')
    clock.advanceBy(3200)
    expect(session.getState().status).toBe('running')
  })

  it('does not take the silence of a locked phone for a stall', () => {
    const { appActivity, clock, earbuds, session, performJumps } = startFixture()
    performJumps(5)
    appActivity.setForeground(false)
    earbuds.setConnection('stalled')
    clock.advanceBy(40_000)
    appActivity.setForeground(true)
    clock.advanceBy(1000)
    expect(session.getState().pauseReason).toBe('background')
  })
})
