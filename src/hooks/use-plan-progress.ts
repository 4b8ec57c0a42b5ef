import { useStore } from 'zustand'

import { computePlanDay, computePlanWeek, countMetDayRun } from '@/domain/plans/plan-progress'

import { useStores } from './use-app-context'
import { useToday } from './use-today'
import { useWorkoutHistory } from './use-workout-history'

import type { PlanDay } from '@/domain/plans/plan-progress'

interface PlanProgress {
  today: PlanDay
  week: PlanDay[]
  runDayCount: number
}

export function usePlanProgress(): PlanProgress {
  const goalPeriods = useStore(useStores().plans, state => state.goalPeriods)
  const input = { goalPeriods, history: useWorkoutHistory(), today: useToday() }
  return { today: computePlanDay(input, input.today), week: computePlanWeek(input), runDayCount: countMetDayRun(input) }
}
