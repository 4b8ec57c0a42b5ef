import { z } from 'zod'

import { localDateSchema } from '@contracts/workout'

import { planSchema } from './plan'

import type { Plan, PlanFields } from './plan'
import type { LocalDate } from '@/domain/local-date'

const goalSchema = planSchema.pick({ dailyTarget: true, weekdays: true })

/** The goal in force from `startDate` until the next period starts; null while no plan was active. */
export const goalPeriodSchema = z.object({ startDate: localDateSchema, goal: goalSchema.nullable() })

export type GoalPeriod = z.infer<typeof goalPeriodSchema>

export interface PlanState {
  plans: Plan[]
  /** Oldest first. Past days are judged by these, so editing or deleting a plan does not change them. */
  goalPeriods: GoalPeriod[]
}

export const EMPTY_PLAN_STATE: PlanState = { plans: [], goalPeriods: [] }

export function selectActivePlan({ plans }: Pick<PlanState, 'plans'>): Plan | undefined {
  return plans.find(plan => plan.active)
}

/** Replaces the plans, and applies the active one's goal from `today`. */
function replacePlans(state: PlanState, plans: Plan[], today: LocalDate): PlanState {
  const activePlan = selectActivePlan({ plans })
  const goal = activePlan ? { dailyTarget: activePlan.dailyTarget, weekdays: activePlan.weekdays } : null
  const pastPeriods = state.goalPeriods.filter(period => period.startDate < today)
  return { plans, goalPeriods: [...pastPeriods, { startDate: today, goal }] }
}

/** Makes `planId` the only active plan, or with null leaves none active. */
export function setActivePlan(state: PlanState, planId: string | null, today: LocalDate): PlanState {
  return replacePlans(state, state.plans.map(plan => ({ ...plan, active: plan.id === planId })), today)
}

/** The new plan becomes active only if no other is. */
export function addPlan(state: PlanState, plan: Omit<Plan, 'active'>, today: LocalDate): PlanState {
  return replacePlans(state, [...state.plans, { ...plan, active: !selectActivePlan(state) }], today)
}

export function updatePlan(state: PlanState, planId: string, fields: PlanFields, today: LocalDate): PlanState {
  return replacePlans(state, state.plans.map(plan => plan.id === planId ? { ...plan, ...fields } : plan), today)
}

export function removePlan(state: PlanState, planId: string, today: LocalDate): PlanState {
  return replacePlans(state, state.plans.filter(plan => plan.id !== planId), today)
}
