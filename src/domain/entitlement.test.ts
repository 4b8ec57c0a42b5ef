import { canPlayGame, getProStatus } from './entitlement'
import { GAMES } from './game-catalogue'

function getStatusAt(time, purchaseOverrides = {}, confirmedAt = '2027-01-11T12:00:00Z') {
  const purchase = {
    receipt: { store: 'appStore', token: 'token' },
    purchasedAt: '2027-01-11T12:00:00Z',
    expiresAt: '2028-01-11T12:00:00Z',
    isRevoked: false,
    willRenew: true,
    ...purchaseOverrides,
  }
  return getProStatus({ purchase, confirmedAt }, Date.parse(time))
}

describe('getProStatus', () => {
  it('is free without a purchase', () => {
    expect(getProStatus(null, 0)).toBe('free')
  })

  it('is active until the last millisecond before expiresAt', () => {
    expect(getStatusAt('2028-01-11T11:59:59.999Z')).toBe('active')
  })

  it('is expired at expiresAt', () => {
    expect(getStatusAt('2028-01-11T12:00:00Z')).toBe('expired')
  })

  it('stays active after renewal is turned off', () => {
    expect(getStatusAt('2027-06-01T00:00:00Z', { willRenew: false })).toBe('active')
  })

  it('is refunded before expiresAt', () => {
    expect(getStatusAt('2027-01-12T00:00:00Z', { isRevoked: true })).toBe('refunded')
  })

  it.each([
    ['the first anniversary', '2027-01-11T12:00:00Z', '2028-01-11T11:59:59Z', '2028-01-11T12:00:00Z'],
    ['the anniversary after a renewal', '2029-03-01T12:00:00Z', '2030-01-11T11:59:59Z', '2030-01-11T12:00:00Z'],
    ['30 days after a confirmation near the anniversary', '2028-01-10T12:00:00Z', '2028-02-09T11:59:59Z', '2028-02-09T12:00:00Z'],
  ])('without expiresAt, lapses at %s', (_, confirmedAt, lastActiveTime, firstExpiredTime) => {
    const statuses = [lastActiveTime, firstExpiredTime].map(time => getStatusAt(time, { expiresAt: null }, confirmedAt))

    expect(statuses).toEqual(['active', 'expired'])
  })
})

describe('canPlayGame', () => {
  const listLockedIds = isPro => Object.values(GAMES).filter(game => !canPlayGame(game, isPro)).map(({ id }) => id)

  it('locks the three Pro games for a free user', () => {
    expect(listLockedIds(false)).toEqual(['rhythm', 'climbing', 'launch'])
  })

  it('locks nothing for a Pro user', () => {
    expect(listLockedIds(true)).toEqual([])
  })
})
