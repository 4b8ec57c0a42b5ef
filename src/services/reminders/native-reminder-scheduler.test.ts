import * as ExpoNotifications from 'expo-notifications'

import { listReminders } from '@/domain/plans/reminders'
import { createPlanFixture } from '@test/plan-fixture'

import { createNativeReminderScheduler } from './native-reminder-scheduler'

const mockRequests = new Map()

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  setNotificationChannelAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(async request => mockRequests.set(request.identifier, request)),
  cancelScheduledNotificationAsync: async identifier => mockRequests.delete(identifier),
}))

function createReminders(weekdays, reminderTime = '07:00') {
  return listReminders(createPlanFixture('a', { weekdays, reminderTime }))
}

function listTriggers() {
  return [...mockRequests.values()].map(request => request.trigger)
}

beforeEach(() => mockRequests.clear())

describe('native reminder scheduler', () => {
  it('fault 14: schedules 00:30 as hour 0, minute 30', async () => {
    await createNativeReminderScheduler().replaceReminders(createReminders([1], '00:30'))

    expect(listTriggers()).toMatchObject([{ type: 'weekly', hour: 0, minute: 30 }])
  })

  it('numbers Sunday 1 and Saturday 7', async () => {
    await createNativeReminderScheduler().replaceReminders(createReminders([0, 6]))

    expect(listTriggers().map(trigger => trigger.weekday)).toEqual([1, 7])
  })

  it('keeps only the last of two overlapping replacements', async () => {
    const scheduler = createNativeReminderScheduler()

    await Promise.all([scheduler.replaceReminders(createReminders([1, 2])), scheduler.replaceReminders(createReminders([2], '19:00'))])

    expect(listTriggers()).toMatchObject([{ weekday: 3, hour: 19 }])
  })

  it('leaves other notifications scheduled', async () => {
    mockRequests.set('duel', {})

    await createNativeReminderScheduler().replaceReminders([])

    expect([...mockRequests.keys()]).toEqual(['duel'])
  })

  it('schedules again after a failure', async () => {
    const scheduler = createNativeReminderScheduler()
    ExpoNotifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Source is not authorized'))
    await expect(scheduler.replaceReminders(createReminders([1]))).rejects.toThrow('not authorized')

    await scheduler.replaceReminders(createReminders([1]))

    expect(listTriggers()).toHaveLength(1)
  })
})
