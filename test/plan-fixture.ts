import { EMPTY_STATISTICS } from '@/domain/workout-statistics'

import type { Plan, PlanFields } from '@/domain/plans/plan'
import type { WorkoutHistory } from '@/domain/workout-history'

/** 100 jumps on Monday to Friday, without a reminder. */
export function createPlanFields(overrides: Partial<PlanFields> = {}): PlanFields {
  return { name: 'Morning hundred', dailyTarget: 100, weekdays: [1, 2, 3, 4, 5], reminderTime: null, ...overrides }
}

export function createPlanFixture(id: string, overrides: Partial<PlanFields> = {}): Omit<Plan, 'active'> {
  return { id, createdAt: '2027-01-01T09:00:00Z', ...createPlanFields(overrides) }
}

export function createDayTotals(jumpCountsByDate: Record<string, number>): Pick<WorkoutHistory, 'getStatistics'> {
  return { getStatistics: date => ({ ...EMPTY_STATISTICS, jumpCount: jumpCountsByDate[date] ?? 0 }) }
}
