import fc from 'fast-check'

import { addLocalDays } from '@/domain/local-date'
import { createDayTotals, createPlanFields, createPlanFixture } from '@test/plan-fixture'

import { computePlanDay, computePlanWeek, countMetDayRun } from './plan-progress'
import { addPlan, EMPTY_PLAN_STATE, removePlan, selectActivePlan, setActivePlan, updatePlan } from './plan-state'

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY, NEXT_MONDAY] = Array.from({ length: 8 }, (_, index) => addLocalDays('2027-01-11', index))
const WEEKDAY_PLAN_STATE = addPlan(EMPTY_PLAN_STATE, createPlanFixture('a'), MONDAY)

function createInput(today, jumpCountsByDate, state = WEEKDAY_PLAN_STATE) {
  return { goalPeriods: state.goalPeriods, history: createDayTotals(jumpCountsByDate), today }
}

describe('computePlanDay', () => {
  it.each([
    ['met', 'exactly at the target', WEDNESDAY, 100],
    ['pending', 'today, one jump short', WEDNESDAY, 99],
    ['missed', 'a past training day, one jump short', TUESDAY, 99],
    ['pending', 'a future training day', THURSDAY, 0],
    ['rest', 'a day outside weekdays', SATURDAY, 99],
    ['met', 'a rest day that reaches the target', SATURDAY, 100],
    ['noPlan', 'a day before the plan was created', '2027-01-08', 500],
  ])('is %s for %s', (expectedStatus, _description, date, jumpCount) => {
    expect(computePlanDay(createInput(WEDNESDAY, { [date]: jumpCount }), date).status).toBe(expectedStatus)
  })

  it('reads weekday 0 as Sunday', () => {
    const state = addPlan(EMPTY_PLAN_STATE, createPlanFixture('a', { weekdays: [0] }), MONDAY)

    expect(computePlanWeek(createInput(MONDAY, {}, state)).filter(day => day.status === 'pending').map(day => day.date)).toEqual([SUNDAY])
  })

  it('applies an edit from today', () => {
    const state = updatePlan(WEEKDAY_PLAN_STATE, 'a', createPlanFields({ dailyTarget: 200 }), TUESDAY)

    const [monday, tuesday] = computePlanWeek(createInput(TUESDAY, { [MONDAY]: 100, [TUESDAY]: 100 }, state))

    expect([monday.status, tuesday.status]).toEqual(['met', 'pending'])
  })

  it('applies a plan that was created before the date moved back a day', () => {
    const state = addPlan(EMPTY_PLAN_STATE, createPlanFixture('a'), TUESDAY)

    expect(computePlanDay(createInput(MONDAY, { [MONDAY]: 100 }, state), MONDAY).status).toBe('met')
  })

  it('applies an edit made after the date moved back a day', () => {
    const tuesdayState = updatePlan(WEEKDAY_PLAN_STATE, 'a', createPlanFields({ dailyTarget: 200 }), TUESDAY)
    const state = updatePlan(tuesdayState, 'a', createPlanFields({ dailyTarget: 50 }), MONDAY)

    expect(computePlanDay(createInput(TUESDAY, { [TUESDAY]: 50 }, state), TUESDAY).status).toBe('met')
  })
})

describe('countMetDayRun', () => {
  it('continues over rest days', () => {
    expect(countMetDayRun(createInput(NEXT_MONDAY, { [THURSDAY]: 100, [FRIDAY]: 100, [NEXT_MONDAY]: 100 }))).toBe(3)
  })

  it('is kept while today is unfinished', () => {
    expect(countMetDayRun(createInput(WEDNESDAY, { [MONDAY]: 100, [TUESDAY]: 100 }))).toBe(2)
  })

  it('restarts after a missed day', () => {
    expect(countMetDayRun(createInput(WEDNESDAY, { [MONDAY]: 100, [WEDNESDAY]: 100 }))).toBe(1)
  })

  it('restarts after a day without an active plan', () => {
    const state = setActivePlan(setActivePlan(WEEKDAY_PLAN_STATE, null, TUESDAY), 'a', WEDNESDAY)

    expect(countMetDayRun(createInput(WEDNESDAY, { [MONDAY]: 100, [TUESDAY]: 100, [WEDNESDAY]: 100 }, state))).toBe(1)
  })

  it('continues across a change of plan', () => {
    const state = setActivePlan(addPlan(WEEKDAY_PLAN_STATE, createPlanFixture('b', { dailyTarget: 500 }), TUESDAY), 'b', TUESDAY)

    expect(countMetDayRun(createInput(TUESDAY, { [MONDAY]: 100, [TUESDAY]: 500 }, state))).toBe(2)
  })
})

describe('any sequence of plan changes', () => {
  const fieldsArbitrary = fc.record({ dailyTarget: fc.integer({ min: 50, max: 200 }), weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }) })
  const dayArbitrary = fc.record({
    jumpCount: fc.integer({ min: 0, max: 400 }),
    changes: fc.array(fc.record({ kind: fc.constantFrom('add', 'update', 'remove', 'activate', 'deactivate'), planIndex: fc.nat(2), fields: fieldsArbitrary }), { maxLength: 2 }),
  })

  function applyChange(state, { kind, planIndex, fields }, today, newPlanId) {
    const planId = state.plans[planIndex]?.id ?? 'unknown'
    return {
      add: () => addPlan(state, createPlanFixture(newPlanId, fields), today),
      update: () => updatePlan(state, planId, createPlanFields(fields), today),
      remove: () => removePlan(state, planId, today),
      activate: () => setActivePlan(state, planId, today),
      deactivate: () => setActivePlan(state, null, today),
    }[kind]()
  }

  /** Each day with the state at its end, and the progress input on the day after the last. */
  function simulateDays(days) {
    let state = EMPTY_PLAN_STATE
    const results = days.map(({ jumpCount, changes }, dayIndex) => {
      const date = addLocalDays(MONDAY, dayIndex)
      state = changes.reduce((current, change, changeIndex) => applyChange(current, change, date, `${date}-${changeIndex}`), state)
      return { date, weekday: (dayIndex + 1) % 7, jumpCount, state }
    })
    return { results, input: createInput(addLocalDays(MONDAY, days.length), Object.fromEntries(results.map(day => [day.date, day.jumpCount])), state) }
  }

  function getStatusAtMidnight({ state, weekday, jumpCount }) {
    const plan = selectActivePlan(state)
    if (!plan)
      return 'noPlan'
    if (jumpCount >= plan.dailyTarget)
      return 'met'
    return plan.weekdays.includes(weekday) ? 'missed' : 'rest'
  }

  function assertProperty(check) {
    fc.assert(fc.property(fc.array(dayArbitrary, { maxLength: 30, size: 'max' }), days => check(simulateDays(days))), { seed: 5 })
  }

  it('leaves at most one plan active', () => assertProperty(({ results }) => {
    expect(results.filter(({ state }) => state.plans.filter(plan => plan.active).length > 1)).toEqual([])
  }))

  it('leaves each past day as it ended', () => assertProperty(({ results, input }) => {
    expect(results.map(({ date }) => computePlanDay(input, date).status)).toEqual(results.map(getStatusAtMidnight))
  }))

  it('gives the run that a day-by-day count gives', () => assertProperty(({ results, input }) => {
    const expectedDayCount = results.map(getStatusAtMidnight).reduce((count, status) => ({ met: count + 1, rest: count, missed: 0, noPlan: 0 })[status], 0)

    expect(countMetDayRun(input)).toBe(expectedDayCount)
  }))
})
