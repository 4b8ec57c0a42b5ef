import { toLocalDate } from '@/domain/local-date'
import { addPlan, EMPTY_PLAN_STATE, planStateSchema, removePlan, setActivePlan, updatePlan } from '@/domain/plans/plan-state'

import { createPersistedStore } from './persistence/persisted-store'

import type { ReadableStore } from './persistence/persisted-store'
import type { PlanFields } from '@/domain/plans/plan'
import type { PlanState } from '@/domain/plans/plan-state'
import type { AppServices } from '@/services/app-services'

/** Each action throws, and changes nothing, when the write fails. */
export interface PlanStore extends ReadableStore<PlanState> {
  createPlan: (fields: PlanFields) => void
  updatePlan: (planId: string, fields: PlanFields) => void
  deletePlan: (planId: string) => void
  setActivePlan: (planId: string | null) => void
}

export function createPlanStore({ clock, createId, storage }: Pick<AppServices, 'clock' | 'createId' | 'storage'>): PlanStore {
  const { update, ...store } = createPersistedStore(storage, { key: 'plans', schema: planStateSchema, initialState: EMPTY_PLAN_STATE })
  const getToday = (): string => toLocalDate(clock.getWallTimeMs())

  return {
    ...store,
    createPlan: fields => update(addPlan(store.getState(), { ...fields, id: createId(), createdAt: new Date(clock.getWallTimeMs()).toISOString() }, getToday())),
    updatePlan: (planId, fields) => update(updatePlan(store.getState(), planId, fields, getToday())),
    deletePlan: planId => update(removePlan(store.getState(), planId, getToday())),
    setActivePlan: planId => update(setActivePlan(store.getState(), planId, getToday())),
  }
}
