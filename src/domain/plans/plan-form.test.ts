import { formatWeekdays } from './plan'
import { planFormSchema } from './plan-form'

function parseForm(overrides) {
  return planFormSchema.safeParse({ name: 'Morning', dailyTarget: '100', weekdays: [1], reminderTime: null, ...overrides })
}

describe('planFormSchema', () => {
  it.each(['1,000', '1 000', '1.000', ' 1000 '])('fault 12: reads the target %j as 1000', (dailyTarget) => {
    expect(parseForm({ dailyTarget }).data.dailyTarget).toBe(1000)
  })

  it.each([{ dailyTarget: '50' }, { dailyTarget: '20,000' }, { name: 'a'.repeat(40) }, { reminderTime: '00:30' }])('accepts %j', (overrides) => {
    expect(parseForm(overrides).success).toBe(true)
  })

  it.each([
    [{ dailyTarget: '49' }, 'Enter a whole number from 50 to 20,000.'],
    [{ dailyTarget: '20001' }, 'Enter a whole number from 50 to 20,000.'],
    [{ dailyTarget: '100.5' }, 'Enter a whole number from 50 to 20,000.'],
    [{ name: '   ' }, 'Give your plan a name.'],
    [{ name: 'a'.repeat(41) }, 'Use 40 characters or fewer.'],
    [{ weekdays: [] }, 'Choose at least one day.'],
  ])('rejects %j with its reason', (overrides, expectedMessage) => {
    expect(parseForm(overrides).error.issues.map(issue => issue.message)).toEqual([expectedMessage])
  })

  it('trims the name', () => {
    expect(parseForm({ name: ' Morning ' }).data.name).toBe('Morning')
  })
})

describe('formatWeekdays', () => {
  it.each([
    [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
    [[1, 2, 3, 4, 5], 'Weekdays'],
    [[0, 6], 'Weekends'],
    [[0, 1, 3], 'Mon, Wed, Sun'],
  ])('formats %j as %s', (weekdays, expectedText) => {
    expect(formatWeekdays(weekdays)).toBe(expectedText)
  })
})
