import { SKILLS } from '@/domain/skill-catalogue'
import { createPlanFields } from '@test/plan-fixture'

import { expect, test } from '../support/fixtures'
import { completeFreeJump, launchWithCamera, performJumps, saveWorkout, waitForCamera } from '../support/workout-steps'

async function openNewPlan(app, name) {
  await app.openDrawerItem('Plans')
  await app.pressButton('Create a plan')
  await app.page.getByRole('textbox', { name: 'Name' }).fill(name)
}

function listReminders(page) {
  return page.evaluate(() => window.skipline.services.reminderScheduler.listScheduledReminders())
}

function listWorkouts(page) {
  return page.evaluate(() => {
    const history = window.skipline.stores.workouts.getState()
    return history.listActiveDates().flatMap(history.listWorkoutsOnDate)
  })
}

function readVideo(page) {
  return page.locator('video').evaluate(({ paused, loop, muted, playbackRate, currentTime }) => ({ paused, loop, muted, playbackRate, hasAdvanced: currentTime > 0 }))
}

test('acceptance 6: a plan with a target of 100 is met by workouts totalling 100 jumps', async ({ app, page }) => {
  await launchWithCamera(app)
  await openNewPlan(app, 'Daily hundred')
  await page.getByRole('textbox', { name: 'Daily target' }).fill('100')
  await page.getByRole('checkbox', { name: 'Saturday' }).click()
  await page.getByRole('checkbox', { name: 'Sunday' }).click()
  await app.pressButton('Save plan')
  await app.openDrawerItem('Home')

  await completeFreeJump(app, 60)
  await expect(app.getText('40 to go')).toBeVisible()
  await completeFreeJump(app, 40)

  await expect(app.getText('Target met')).toBeVisible()
  await app.relaunch('/plans')
  await expect(app.getText('Target met')).toBeVisible()
})

test('a workout records the plan that was active', async ({ app, page }) => {
  await launchWithCamera(app)
  await page.evaluate(fields => window.skipline.stores.plans.createPlan(fields), createPlanFields())

  await completeFreeJump(app, 15)

  const planId = await page.evaluate(() => window.skipline.stores.plans.getState().plans[0].id)
  expect(await listWorkouts(page)).toMatchObject([{ planId }])
})

test('fault 12: a target typed as 1 000 is 1,000', async ({ app, page }) => {
  await app.launch()
  await openNewPlan(app, 'Thousand')

  await page.getByRole('textbox', { name: 'Daily target' }).fill('1 000')
  await app.pressButton('Save plan')

  await expect(app.getText('1,000 jumps · Weekdays')).toBeVisible()
})

test('fault 14: a reminder set to 00:30 is shown and scheduled at 00:30', async ({ app, page }) => {
  await app.launch()
  await openNewPlan(app, 'Night shift')

  await page.getByRole('switch', { name: 'Remind me' }).click()
  await app.pressButton(/Reminder time/)
  await page.getByRole('radio', { name: 'Hour 0' }).click()
  await page.getByRole('radio', { name: 'Minute 30' }).click()
  await app.pressButton('Done')
  await app.pressButton('Save plan')

  await expect(app.getText('Reminder at 00:30')).toBeVisible()
  expect(await listReminders(page)).toMatchObject([1, 2, 3, 4, 5].map(weekday => ({ weekday, hour: 0, minute: 30 })))
})

test('Practise saves a workout tagged with the skill', async ({ app, page }) => {
  await launchWithCamera(app)
  await app.pressButton(/0 of 12 practised/)
  await app.pressButton(/Boxer step/)

  await app.pressButton('Practise')
  await waitForCamera(app)
  await performJumps(app, 15)
  await app.pressButton('End')
  await saveWorkout(app)

  await expect(page.getByLabel('Best streak: 15')).toBeVisible()
  expect(await listWorkouts(page)).toMatchObject([{ mode: 'skill', skillId: 'boxerStep' }])
})

test('every demo plays silently in a loop', async ({ app, page }) => {
  await app.launch()

  for (const skill of SKILLS) {
    await app.navigateTo(`/skill/${skill.id}`)
    await expect(page.locator('video')).toHaveAttribute('src', new RegExp(`${skill.videoKey}\\.mp4`))
    await expect.poll(() => readVideo(page)).toEqual({ paused: false, loop: true, muted: true, playbackRate: 1, hasAdvanced: true })
    await app.pressButton('Back')
    await expect(page.locator('video')).toHaveCount(0)
  }
})

test('a demo that failed to load plays after Retry', async ({ app, page }) => {
  await app.launch()
  await page.route(/\.mp4/, route => route.abort())
  await app.navigateTo('/skill/bell')
  await expect(app.getText('The demo couldn’t be played')).toBeVisible()
  await page.unroute(/\.mp4/)

  await app.pressButton('Retry')

  await expect.poll(() => readVideo(page)).toMatchObject({ paused: false, hasAdvanced: true })
})
