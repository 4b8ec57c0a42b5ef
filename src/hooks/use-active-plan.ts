import { useStore } from 'zustand'

import { selectActivePlan } from '@/domain/plans/plan-state'

import { useStores } from './use-app-context'

import type { Plan } from '@/domain/plans/plan'

export function useActivePlan(): Plan | undefined {
  return useStore(useStores().plans, selectActivePlan)
}
