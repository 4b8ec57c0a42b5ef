import { createHistoryFixture } from '@test/workout-store-fixture'

import { computeRecentHeatmap, computeYearHeatmap, getHeatmapYearRange, summariseHeatmap } from './heatmap'

function listYearDays(history, year) {
  return computeYearHeatmap(history, year).flatMap(month => month.days)
}

describe('heatmap', () => {
  it.each([[2027, 365], [2028, 366]])('has one cell per day of %d', (year, expectedDayCount) => {
    expect(new Set(listYearDays(createHistoryFixture([]), year).map(day => day.localDate)).size).toBe(expectedDayCount)
  })

  it('starts weeks on Monday', () => {
    expect(computeYearHeatmap(createHistoryFixture([]), 2027)[1]).toMatchObject({ month: '2027-02', firstWeekdayIndex: 0 })
  })

  it('gives a day with one jump a visible level', () => {
    const history = createHistoryFixture([{ localDate: '2027-01-01', jumps: 1 }, { localDate: '2027-01-02', jumps: 20_000 }])

    expect(listYearDays(history, 2027).slice(0, 3).map(day => day.level)).toEqual([1, 4, 0])
  })

  it('ends the recent weeks at today', () => {
    const days = computeRecentHeatmap(createHistoryFixture([]), '2027-01-13', 2)

    expect([days[0].localDate, days.at(-1).localDate]).toEqual(['2027-01-04', '2027-01-13'])
  })

  it('summarises a run that crosses a month boundary', () => {
    const history = createHistoryFixture(['2027-01-29', '2027-01-31', '2027-02-01'].map((localDate, index) => ({ localDate, jumps: 100 + index })))

    expect(summariseHeatmap(listYearDays(history, 2027))).toEqual({ jumpCount: 303, activeDayCount: 3, bestDayJumpCount: 102, longestRunDayCount: 2 })
  })

  it('offers the years from the first workout to today', () => {
    expect(getHeatmapYearRange(createHistoryFixture([{ localDate: '2024-06-01' }]), '2027-01-11')).toEqual({ firstYear: 2024, lastYear: 2027 })
  })
})
