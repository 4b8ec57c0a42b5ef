import { formatDayLabel, formatStartTime } from './date-labels'
import { formatDuration, formatQuantity } from './format'

it.each([[0, '0:00'], [59.9, '0:59'], [438, '7:18'], [3725, '1:02:05']])('formats %d s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText)
})

it.each([[0, '0 jumps'], [1, '1 jump'], [1024, '1,024 jumps']])('formats %d as %s', (count, expectedText) => {
  expect(formatQuantity(count, 'jump')).toBe(expectedText)
})

it.each([['2027-01-11', 'Today'], ['2027-01-10', 'Yesterday'], ['2027-01-09', 'Sat 9 Jan'], ['2026-12-31', 'Thu 31 Dec 2026']])('labels %s as %s', (localDate, expectedLabel) => {
  expect(formatDayLabel(localDate, '2027-01-11')).toBe(expectedLabel)
})

it('shows the start time in the time zone of the workout', () => {
  expect(formatStartTime('2027-01-11T23:30:00-08:00')).toBe('23:30')
})
