import { addDays, formatISO, parseISO, startOfISOWeek } from 'date-fns'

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

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(localDate), dayCount))
}

/** Monday to Sunday of the week that contains `localDate`. */
export function listWeekDates(localDate: LocalDate): LocalDate[] {
  const monday = startOfISOWeek(parseISO(localDate))
  return Array.from({ length: 7 }, (_, dayIndex) => toLocalDate(addDays(monday, dayIndex)))
}
