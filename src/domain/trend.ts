import { addMonths, parseISO } from 'date-fns'

import { addLocalDays, toLocalDate, toLocalMonth } from './local-date'
import { EMPTY_STATISTICS, mergeStatistics } from './workout-statistics'

import type { LocalDate } from './local-date'
import type { StatisticsPeriod, WorkoutHistory } from './workout-history'
import type { WorkoutStatistics } from './workout-statistics'

export const TREND_RANGES = {
  week: { unit: 'day', bucketCount: 7 },
  month: { unit: 'day', bucketCount: 30 },
  year: { unit: 'month', bucketCount: 12 },
} as const

export type TrendRange = keyof typeof TREND_RANGES
export type TrendMetric = 'jumpCount' | 'activeSec' | 'calories'

export interface TrendBucket {
  /** A day or a month. */
  period: StatisticsPeriod
  statistics: WorkoutStatistics
}

export interface Trend {
  /** Oldest first, ending with today or the current month. */
  buckets: TrendBucket[]
  total: WorkoutStatistics
  /** The same number of buckets immediately before. */
  previousTotal: WorkoutStatistics
}

function sumBuckets(buckets: TrendBucket[]): WorkoutStatistics {
  return buckets.map(bucket => bucket.statistics).reduce(mergeStatistics, EMPTY_STATISTICS)
}

export function computeTrend(history: WorkoutHistory, range: TrendRange, today: LocalDate): Trend {
  const { unit, bucketCount } = TREND_RANGES[range]
  const buckets = Array.from({ length: 2 * bucketCount }, (_, bucketIndex) => {
    const offset = bucketIndex + 1 - 2 * bucketCount
    const period = unit === 'day' ? addLocalDays(today, offset) : toLocalMonth(toLocalDate(addMonths(parseISO(today), offset)))
    return { period, statistics: history.getStatistics(period) }
  })
  const currentBuckets = buckets.slice(bucketCount)
  return { buckets: currentBuckets, total: sumBuckets(currentBuckets), previousTotal: sumBuckets(buckets.slice(0, bucketCount)) }
}

/** The change on the previous period in whole percent; `null` when that period is empty. */
export function computeChangePercent({ total, previousTotal }: Trend, metric: TrendMetric): number | null {
  return previousTotal[metric] === 0 ? null : Math.round((total[metric] / previousTotal[metric] - 1) * 100)
}
