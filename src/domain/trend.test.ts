import { createHistoryFixture } from '@test/workout-store-fixture'

import { computeChangePercent, computeTrend } from './trend'

describe('computeTrend', () => {
  it('puts each day in its own bucket, ending with today', () => {
    const history = createHistoryFixture([{ localDate: '2027-01-05', jumps: 10 }, { localDate: '2027-01-11', jumps: 20 }, { localDate: '2027-01-11', jumps: 5 }])

    expect(computeTrend(history, 'week', '2027-01-11').buckets.map(bucket => bucket.statistics.jumpCount)).toEqual([10, 0, 0, 0, 0, 0, 25])
  })

  it('lists twelve distinct months from the last day of a long month', () => {
    const periods = computeTrend(createHistoryFixture([]), 'year', '2027-03-31').buckets.map(bucket => bucket.period)

    expect([periods[0], periods[10], periods[11], new Set(periods).size]).toEqual(['2026-04', '2027-02', '2027-03', 12])
  })
})

describe('computeChangePercent', () => {
  it('compares with the period immediately before', () => {
    const history = createHistoryFixture([{ localDate: '2026-12-28', jumps: 999 }, { localDate: '2027-01-04', jumps: 100 }, { localDate: '2027-01-05', jumps: 112 }])

    expect(computeChangePercent(computeTrend(history, 'week', '2027-01-11'), 'jumpCount')).toBe(12)
  })

  it('is null when the previous period is empty', () => {
    expect(computeChangePercent(computeTrend(createHistoryFixture([{}]), 'week', '2027-01-11'), 'jumpCount')).toBeNull()
  })
})
