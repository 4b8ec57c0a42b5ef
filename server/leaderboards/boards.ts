import { addDays, formatISO, parseISO, startOfISOWeek } from 'date-fns'

import type { LeaderboardPeriod } from '@contracts/leaderboard'

export const SPEED_BOARD_KEY = 'speed'

/** A board and its first and last local date, which the all-time speed board lacks. */
export interface Board {
  key: string
  startDate: string | null
  endDate: string | null
}

function formatDate(date: Date): string {
  return formatISO(date, { representation: 'date' })
}

export function getBoard(period: LeaderboardPeriod, localDate: string): Board {
  if (period === 'speed')
    return { key: SPEED_BOARD_KEY, startDate: null, endDate: null }
  if (period === 'daily')
    return { key: `daily:${localDate}`, startDate: localDate, endDate: localDate }
  const monday = startOfISOWeek(parseISO(localDate))
  return { key: `weekly:${formatDate(monday)}`, startDate: formatDate(monday), endDate: formatDate(addDays(monday, 6)) }
}

export function getUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10)
}
