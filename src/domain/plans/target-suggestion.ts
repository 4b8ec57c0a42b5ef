import { addLocalDays } from '@/domain/local-date'

import { DAILY_TARGET_LIMITS } from './plan'

import type { LocalDate } from '@/domain/local-date'
import type { WorkoutHistory } from '@/domain/workout-history'

export const DAILY_TARGET_STEP = 50
const STARTER_TARGET = 300
const RECENT_DAY_COUNT = 28
const INCREASE_FACTOR = 1.1

export interface TargetSuggestion {
  dailyTarget: number
  /** The median of the recent days with jumps; null when there are none. */
  typicalJumpCount: number | null
}

/** About a tenth more than a typical recent day. The median keeps one exceptional day from setting it. */
export function suggestDailyTarget(history: Pick<WorkoutHistory, 'getStatistics'>, today: LocalDate): TargetSuggestion {
  const jumpCounts = Array.from({ length: RECENT_DAY_COUNT }, (_, dayOffset) => history.getStatistics(addLocalDays(today, -dayOffset)).jumpCount)
    .filter(jumpCount => jumpCount > 0)
    .sort((a, b) => a - b)
  if (jumpCounts.length === 0)
    return { dailyTarget: STARTER_TARGET, typicalJumpCount: null }

  const middleIndex = (jumpCounts.length - 1) / 2
  const typicalJumpCount = Math.round((jumpCounts[Math.floor(middleIndex)] + jumpCounts[Math.ceil(middleIndex)]) / 2)
  const stepCount = Math.max(Math.round(typicalJumpCount * INCREASE_FACTOR / DAILY_TARGET_STEP), Math.floor(typicalJumpCount / DAILY_TARGET_STEP) + 1)
  return { dailyTarget: Math.min(DAILY_TARGET_LIMITS.max, stepCount * DAILY_TARGET_STEP), typicalJumpCount }
}
