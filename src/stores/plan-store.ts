import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import { toLocalDate } from '@/domain/local-date'
import { planSchema } from '@/domain/plans/plan'
import { addPlan, goalPeriodSchema, removePlan, selectActivePlan, setActivePlan, updatePlan } from '@/domain/plans/plan-state'

import { createPersistedCollection } from './persistence/persisted-collection'
import { createPersistedStore } from './persistence/persisted-store'

import type { ReadableStore } from './persistence/persisted-store'
import type { PlanFields } from '@/domain/plans/plan'
import type { PlanState } from '@/domain/plans/plan-state'
import type { AppServices } from '@/services/app-services'

/** Each action throws when a write fails. */
export interface PlanStore extends ReadableStore<PlanState> {
  createPlan: (fields: PlanFields) => void
  updatePlan: (planId: string, fields: PlanFields) => void
  deletePlan: (planId: string) => void
  setActivePlan: (planId: string | null) => void
  /** For a workout that arrives from the watch after the active plan has changed. */
  getActivePlanIdAt: (wallTimeMs: number) => string | null
}

/** `active` is stored once for all plans, so that an interrupted write cannot leave two active. */
const activationSchema = z.object({
  activePlanId: z.uuid().nullable(),
  goalPeriods: z.array(goalPeriodSchema),
  /** Each earlier value of `activePlanId`, oldest first. */
  pastActivations: z.array(z.object({ planId: z.uuid().nullable(), endWallTimeMs: z.number() })).default([]),
})

export function createPlanStore({ clock, createId, storage }: Pick<AppServices, 'clock' | 'createId' | 'storage'>): PlanStore {
  const storedPlans = createPersistedCollection(storage, { keyPrefix: 'plan:', schema: planSchema.omit({ active: true }) })
  const activation = createPersistedStore(storage, { key: 'planActivation', schema: activationSchema, initialState: { activePlanId: null, goalPeriods: [], pastActivations: [] } })
  const getToday = (): string => toLocalDate(clock.getWallTimeMs())

  function readState(): PlanState {
    const { activePlanId, goalPeriods } = activation.getState()
    const plans = [...storedPlans.getState().values()].sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    return { plans: plans.map(plan => ({ ...plan, active: plan.id === activePlanId })), goalPeriods }
  }

  const { setState, ...store } = createStore(readState)

  function saveState(state: PlanState): void {
    const removedPlans = store.getState().plans.filter(({ id }) => !state.plans.some(plan => plan.id === id))
    state.plans.forEach(plan => storedPlans.put(plan))
    const { activePlanId: previousPlanId, pastActivations } = activation.getState()
    const activePlanId = selectActivePlan(state)?.id ?? null
    const endedActivations = activePlanId === previousPlanId ? [] : [{ planId: previousPlanId, endWallTimeMs: clock.getWallTimeMs() }]
    activation.update({ activePlanId, goalPeriods: state.goalPeriods, pastActivations: [...pastActivations, ...endedActivations] })
    removedPlans.forEach(plan => storedPlans.remove(plan.id))
    setState(state, true)
  }

  return {
    ...store,
    createPlan: fields => saveState(addPlan(store.getState(), { ...fields, id: createId(), createdAt: new Date(clock.getWallTimeMs()).toISOString() }, getToday())),
    updatePlan: (planId, fields) => saveState(updatePlan(store.getState(), planId, fields, getToday())),
    deletePlan: planId => saveState(removePlan(store.getState(), planId, getToday())),
    setActivePlan: planId => saveState(setActivePlan(store.getState(), planId, getToday())),
    getActivePlanIdAt(wallTimeMs) {
      const { activePlanId, pastActivations } = activation.getState()
      const pastActivation = pastActivations.find(({ endWallTimeMs }) => wallTimeMs < endWallTimeMs)
      return pastActivation ? pastActivation.planId : activePlanId
    },
  }
}
