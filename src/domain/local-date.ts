import { addDays, formatISO, parseISO, startOfISOWeek } from 'date-fns'
import { millisecondsInDay } from 'date-fns/constants'

/** A calendar day, `yyyy-MM-dd`. Sorts correctly as text. */
export type LocalDate = string

/** The calendar day of `time` in the device's current time zone. */
export function toLocalDate(time: number | Date): LocalDate {
  return formatISO(time, { representation: 'date' })
}

/** `yyyy-MM` */
export function toLocalMonth(localDate: LocalDate): string {
  return localDate.slice(0, 'yyyy-MM'.length)
}

/** Days since 1970-01-01, for walks over many days: arithmetic on it is far cheaper than `addLocalDays`. */
export function toDayNumber(localDate: LocalDate): number {
  return Date.parse(localDate) / millisecondsInDay
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 'yyyy-MM-dd'.length)
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(localDate), dayCount))
}

/** Monday to Sunday of the week that contains `localDate`. */
export function listWeekDates(localDate: LocalDate): LocalDate[] {
  const monday = startOfISOWeek(parseISO(localDate))
  return Array.from({ length: 7 }, (_, dayIndex) => toLocalDate(addDays(monday, dayIndex)))
}
