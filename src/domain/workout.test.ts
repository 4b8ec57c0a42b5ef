import { computeNextUpdatedAt } from './workout'

describe('computeNextUpdatedAt', () => {
  it('uses the device time when it is later than the previous value', () => {
    expect(computeNextUpdatedAt('2027-01-11T10:00:00.000Z', Date.parse('2027-01-11T11:00:00Z'))).toBe('2027-01-11T11:00:00.000Z')
  })

  it('exceeds the previous value when the device clock is behind', () => {
    expect(computeNextUpdatedAt('2027-01-11T10:00:00.000Z', Date.parse('2020-01-01T00:00:00Z'))).toBe('2027-01-11T10:00:00.001Z')
  })
})
