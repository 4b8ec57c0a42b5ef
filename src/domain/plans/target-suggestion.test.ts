import fc from 'fast-check'

import { createDayTotals } from '@test/plan-fixture'

import { planSchema } from './plan'
import { suggestDailyTarget } from './target-suggestion'

const TODAY = '2027-01-29'

describe('suggestDailyTarget', () => {
  it('suggests 300 without recent jumps', () => {
    expect(suggestDailyTarget(createDayTotals({ '2027-01-01': 5000 }), TODAY)).toEqual({ dailyTarget: 300, typicalJumpCount: null })
  })

  it('adds a tenth to the median day, whatever the best day was', () => {
    const history = createDayTotals({ '2027-01-02': 900, '2027-01-20': 1000, '2027-01-28': 9000 })

    expect(suggestDailyTarget(history, TODAY)).toEqual({ dailyTarget: 1100, typicalJumpCount: 1000 })
  })

  it('suggests a valid target above the typical day, up to the limit', () => {
    fc.assert(fc.property(fc.integer({ min: 1, max: 30_000 }), (jumpCount) => {
      const { dailyTarget } = suggestDailyTarget(createDayTotals({ [TODAY]: jumpCount }), TODAY)

      expect(planSchema.shape.dailyTarget.parse(dailyTarget)).toBeGreaterThan(Math.min(jumpCount, 19_999))
    }), { seed: 5 })
  })
})
