import { createTestContext } from '@test/app-context'

import { createPlanStore } from './plan-store'

function createStoreWithPlans(names) {
  const { services, stores: { plans } } = createTestContext({})
  for (const name of names) {
    plans.createPlan({ name, dailyTarget: 100, weekdays: [1], reminderTime: null })
    services.clock.advanceBy(1000)
  }
  return { services, plans }
}

describe('plan store', () => {
  it('reads the same state after a restart', () => {
    const { services, plans } = createStoreWithPlans(['First', 'Second', 'Third'])
    plans.setActivePlan(plans.getState().plans[2].id)
    plans.deletePlan(plans.getState().plans[0].id)

    expect(createPlanStore(services).getState()).toEqual(plans.getState())
  })

  it('fault 20: loads the other plans when one is corrupt', () => {
    const { services, plans } = createStoreWithPlans(['Intact', 'Damaged'])
    services.storage.set(`plan:${plans.getState().plans[1].id}`, '{"name":')

    expect(createPlanStore(services).getState().plans).toMatchObject([{ name: 'Intact', active: true }])
  })
})
