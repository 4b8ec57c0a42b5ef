import { createAppStores } from '@/stores/app-stores'
import { createStandInReminderScheduler } from '@dev/stand-ins/stand-in-reminder-scheduler'
import { createManualClock } from '@test/manual-clock'
import { createMemoryStorage } from '@test/memory-storage'
import { createPlanFields } from '@test/plan-fixture'

import { startReminderTask } from './reminder-task'

function startTask(reminderScheduler) {
  const services = {
    appActivity: { subscribe: () => jest.fn() },
    clock: createManualClock(Date.parse('2027-01-11T12:00:00Z')),
    createId: () => crypto.randomUUID(),
    reminderScheduler,
    storage: createMemoryStorage(),
  }
  const stores = createAppStores(services)
  return { stores, stopTask: startReminderTask({ services, stores }) }
}

describe('reminder task', () => {
  it('clears the reminders when it restarts on deleted data', () => {
    const scheduler = createStandInReminderScheduler()
    const { stores, stopTask } = startTask(scheduler)
    stores.plans.createPlan(createPlanFields({ reminderTime: '07:00' }))
    expect(scheduler.listScheduledReminders()).toHaveLength(5)

    stopTask()
    startTask(scheduler)

    expect(scheduler.listScheduledReminders()).toEqual([])
  })

  it('schedules refused reminders once the permission is granted', () => {
    const scheduler = createStandInReminderScheduler()
    const { stores } = startTask(scheduler)
    scheduler.setFailing(true)
    stores.plans.createPlan(createPlanFields({ reminderTime: '07:00' }))

    scheduler.setFailing(false)
    stores.notifications.setState({ permission: 'granted' })

    expect(scheduler.listScheduledReminders()).toHaveLength(5)
  })
})
