import { router } from 'expo-router'
import { act, fireEvent, screen } from 'expo-router/testing-library'

import { createAppStores } from '@/stores/app-stores'
import { createPlanFields } from '@test/plan-fixture'
import { pressButton } from '@test/press-button'
import { renderApp } from '@test/render-app'
import { createWorkoutFixture } from '@test/workout-fixture'

const DAY_MS = 24 * 60 * 60 * 1000

function setSwitch(label, value) {
  return act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value))
}

function toggleWeekday(name) {
  return act(async () => fireEvent.press(screen.getByRole('checkbox', { name })))
}

function renderWithPlans(url, ...planOverrides) {
  return renderApp({
    url,
    prepare: ({ services, stores }) => {
      services.notifications.setPermissionStatus('granted')
      planOverrides.forEach(overrides => stores.plans.createPlan(createPlanFields(overrides)))
    },
  })
}

async function renderEditor(overrides = {}) {
  const app = await renderWithPlans('/plans', overrides)
  await pressButton(/Morning hundred/)
  return app
}

function listScheduledWeekdays(services) {
  return services.reminderScheduler.listScheduledReminders().map(reminder => reminder.weekday)
}

describe('today card', () => {
  it('offers a target while there is no plan', async () => {
    await renderApp()

    await pressButton('Set a target')

    expect(screen).toHavePathname('/plan/new')
  })

  it('keeps the empty text while a plan is active', async () => {
    await renderWithPlans('/', {})

    expect(screen.getByText('No jumps yet today')).toBeOnTheScreen()
  })

  it('counts workouts from before the plan was created', async () => {
    const { stores } = await renderApp({ prepare: ({ stores }) => stores.workouts.saveWorkout(createWorkoutFixture({ jumps: 60 })) })

    await act(async () => stores.plans.createPlan(createPlanFields()))

    expect(screen.getByText('40 to go')).toBeOnTheScreen()
  })

  it('is no longer met after the workout is deleted', async () => {
    const { stores } = await renderWithPlans('/', {})
    const workout = createWorkoutFixture({ jumps: 100 })
    await act(async () => stores.workouts.saveWorkout(workout))

    await act(async () => stores.workouts.deleteWorkout(workout.id))

    expect(screen.getByText('100 to go')).toBeOnTheScreen()
  })

  it('starts a new day at midnight and keeps the run', async () => {
    const { services, stores, advanceClock } = await renderWithPlans('/', {})
    await act(async () => stores.workouts.saveWorkout(createWorkoutFixture({ jumps: 100 })))

    services.clock.setWallTimeMs(services.clock.getWallTimeMs() + DAY_MS)
    await advanceClock(5000)

    expect(screen.getByText('100 to go')).toBeOnTheScreen()
    expect(screen.getByText('1 day running')).toBeOnTheScreen()
  })

  it('shows a rest day', async () => {
    await renderWithPlans('/', { weekdays: [0] })

    expect(screen.getByText('Rest day')).toBeOnTheScreen()
  })
})

describe('plan form', () => {
  it('fault 12: stores a target typed as 1,000', async () => {
    const { services } = await renderApp({ url: '/plan/new' })

    fireEvent.changeText(screen.getByLabelText('Name'), 'Thousand')
    fireEvent.changeText(screen.getByLabelText('Daily target'), '1,000')
    await pressButton('Save plan')

    expect(createAppStores(services).plans.getState().plans).toMatchObject([{ name: 'Thousand', dailyTarget: 1000, active: true }])
  })

  it('starts from the target that recent workouts suggest', async () => {
    await renderApp({ url: '/plan/new', prepare: ({ stores }) => stores.workouts.saveWorkout(createWorkoutFixture({ jumps: 1000 })) })

    expect(screen.getByLabelText('Daily target')).toHaveDisplayValue('1100')
  })

  it('keeps an invalid target and names the range', async () => {
    await renderEditor()

    fireEvent.changeText(screen.getByLabelText('Daily target'), '49')
    await pressButton('Save plan')

    expect(screen.getByText('Enter a whole number from 50 to 20,000.')).toBeOnTheScreen()
    expect(screen.getByLabelText('Daily target')).toHaveDisplayValue('49')
  })

  it('reports the last weekday being cleared at once', async () => {
    await renderEditor({ weekdays: [1] })

    await toggleWeekday('Monday')

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen()
  })

  it('asks before typed text is lost', async () => {
    await renderEditor()
    fireEvent.changeText(screen.getByLabelText('Name'), 'Evening')

    await pressButton('Back')
    await pressButton('Keep editing')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening')
  })

  it('leaves the plan unchanged after Discard', async () => {
    await renderEditor()
    fireEvent.changeText(screen.getByLabelText('Name'), 'Evening')

    await pressButton('Back')
    await pressButton('Discard')

    expect(screen.getByText('Your plans')).toBeOnTheScreen()
    expect(screen.queryByText('Evening')).toBeNull()
  })

  it('closes without a question when nothing changed', async () => {
    await renderEditor()

    await pressButton('Back')

    expect(screen).toHavePathname('/plans')
  })

  it('shows a failed save and saves on the next attempt', async () => {
    const { services, stores } = await renderEditor()
    jest.spyOn(services.storage, 'set').mockImplementationOnce(() => {
      throw new Error('ENOSPC')
    })
    fireEvent.changeText(screen.getByLabelText('Name'), 'Evening')
    await pressButton('Save plan')
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()

    await pressButton('Save plan')

    expect(stores.plans.getState().plans).toMatchObject([{ name: 'Evening' }])
  })

  it('explains a link to a deleted plan', async () => {
    await renderApp({ url: '/plan/unknown' })

    expect(screen.getByText('Plan not found')).toBeOnTheScreen()
  })
})

describe('reminders', () => {
  it('follow an edit of the weekdays', async () => {
    const { services } = await renderEditor({ weekdays: [1, 3], reminderTime: '07:00' })

    await toggleWeekday('Wednesday')
    await toggleWeekday('Sunday')
    await pressButton('Save plan')

    expect(listScheduledWeekdays(services)).toEqual([0, 1])
  })

  it('follow the active plan', async () => {
    const { services } = await renderWithPlans('/plans', { reminderTime: '07:00' }, { name: 'Weekend', weekdays: [6], reminderTime: '10:00' })

    await setSwitch('Activate Weekend', true)

    expect(listScheduledWeekdays(services)).toEqual([6])
  })

  it('stop when the plan is switched off', async () => {
    const { services } = await renderWithPlans('/plans', { reminderTime: '07:00' })

    await setSwitch('Activate Morning hundred', false)

    expect(listScheduledWeekdays(services)).toEqual([])
  })

  it('stop when the plan is deleted', async () => {
    const { services } = await renderEditor({ reminderTime: '07:00' })

    await pressButton('Delete plan')
    await pressButton('Delete')

    expect(listScheduledWeekdays(services)).toEqual([])
  })

  it('stop when all data is deleted', async () => {
    const { services } = await renderWithPlans('/settings', { reminderTime: '07:00' })

    await pressButton(/Delete all data/)
    await pressButton('Delete everything')

    expect(listScheduledWeekdays(services)).toEqual([])
  })

  it('ask for the permission only when switched on', async () => {
    const { services } = await renderApp({ url: '/plan/new' })
    expect(services.notifications.getPermissionStatus()).toBe('undetermined')

    await setSwitch('Remind me', true)

    expect(services.notifications.getPermissionStatus()).toBe('granted')
  })

  it('link to Settings when the permission is denied', async () => {
    const { services } = await renderApp({ url: '/plan/new', prepare: ({ services }) => services.notifications.setPermissionOutcome('denied') })

    await setSwitch('Remind me', true)
    await pressButton('Open Settings')

    expect(services.systemSettings.getOpenCount()).toBe(1)
  })

  it('drop the explanation once the permission is granted in Settings', async () => {
    const { services } = await renderApp({ url: '/plan/new', prepare: ({ services }) => services.notifications.setPermissionOutcome('denied') })
    await setSwitch('Remind me', true)

    await act(async () => services.appActivity.setForeground(false))
    services.notifications.setPermissionStatus('granted')
    await act(async () => services.appActivity.setForeground(true))

    expect(screen.queryByText('Notifications are off')).toBeNull()
  })

  it('report a failure to schedule', async () => {
    const { services } = await renderWithPlans('/plans', {}, { name: 'Weekend', reminderTime: '10:00' })
    services.reminderScheduler.setFailing(true)

    await setSwitch('Activate Weekend', true)

    expect(screen.getByText(/reminders couldn’t be set/)).toBeOnTheScreen()
  })

  it('open Home when tapped', async () => {
    const { services } = await renderApp({ url: '/skills' })

    await act(async () => services.notifications.tapNotification('/'))

    expect(screen).toHavePathname('/')
  })

  it('leave a pushed screen open when tapped', async () => {
    const { services } = await renderApp()
    await act(async () => router.push('/plan/new'))

    await act(async () => services.notifications.tapNotification('/'))

    expect(screen).toHavePathname('/plan/new')
  })
})
