import { formatCount, formatQuantity } from '@/domain/format'

import type { LeaderboardEntry, LeaderboardPeriod } from '@contracts/leaderboard'

export const PERIOD_LABELS: Record<LeaderboardPeriod, { label: string, caption: string, emptyTitle: string }> = {
  daily: { label: 'Today', caption: 'Most jumps today', emptyTitle: 'Nobody has jumped today' },
  weekly: { label: 'This week', caption: 'Most jumps since Monday', emptyTitle: 'Nobody has jumped this week' },
  speed: { label: 'Speed', caption: 'Most jumps in 60 seconds', emptyTitle: 'No speed scores yet' },
}

/** For screen readers. */
export function describeEntry({ rank, alias, value, isOwn }: LeaderboardEntry): string {
  return `Rank ${formatCount(rank)}, ${isOwn ? 'you' : alias}, ${formatQuantity(value, 'jump')}`
}

/** The distance to the nearest listed player ahead. */
export function describeGap(ownEntry: LeaderboardEntry, entries: LeaderboardEntry[]): string {
  const entryAhead = entries.filter(entry => entry.value > ownEntry.value).at(-1)
  return entryAhead === undefined ? 'Top of the board' : `${formatCount(entryAhead.value - ownEntry.value)} behind #${entryAhead.rank}`
}
