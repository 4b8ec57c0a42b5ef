import { format, parseISO } from 'date-fns'

import { addLocalDays } from './local-date'

import type { LocalDate } from './local-date'

/** `Today`, `Yesterday`, `Sat 9 Jan`, or `Thu 31 Dec 2026` in another year. */
export function formatDayLabel(localDate: LocalDate, today: LocalDate): string {
  if (localDate === today)
    return 'Today'
  if (localDate === addLocalDays(today, -1))
    return 'Yesterday'
  const date = parseISO(localDate)
  return format(date, date.getFullYear() === parseISO(today).getFullYear() ? 'EEE d MMM' : 'EEE d MMM yyyy')
}

/** `January 2027` for `2027-01`. */
export function formatMonthLabel(month: string): string {
  return format(parseISO(month), 'MMMM yyyy')
}

/** `07:42`: the time of day where the workout started. `startedAt` is local time followed by its UTC offset. */
export function formatStartTime(startedAt: string): string {
  return startedAt.slice('yyyy-MM-ddT'.length, 'yyyy-MM-ddTHH:mm'.length)
}
