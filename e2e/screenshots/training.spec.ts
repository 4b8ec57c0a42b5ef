import { addLocalDays } from '@/domain/local-date'
import { createPlanFields } from '@test/plan-fixture'
import { createWorkoutFixture } from '@test/workout-fixture'

import { captureScreen } from '../support/capture-screen'
import { expect, test } from '../support/fixtures'

const FRIDAY = '2027-01-15'
const LONG_NAME = 'Wednesday and weekend marathon warm-up!!'

async function setDate(app, localDate) {
  await app.page.evaluate(date => window.skipline.services.clock.setWallTimeMs(Date.parse(`${date}T12:00`)), localDate)
  await app.advanceClock(5000)
}

function saveWorkouts(app, overridesList) {
  return app.page.evaluate(workouts => workouts.forEach(workout => window.skipline.stores.workouts.saveWorkout(workout)), overridesList.map(createWorkoutFixture))
}

function createPlan(app, overrides) {
  return app.page.evaluate(fields => window.skipline.stores.plans.createPlan(fields), createPlanFields(overrides))
}

/** A plan that began ten days before `FRIDAY`, with a workout on each of `dayOffsets`. */
async function launchWithPlan(app, overrides, dayOffsets) {
  await app.launch()
  await setDate(app, addLocalDays(FRIDAY, -10))
  await createPlan(app, overrides)
  await setDate(app, FRIDAY)
  await saveWorkouts(app, dayOffsets.map(dayOffset => ({ localDate: addLocalDays(FRIDAY, -dayOffset), jumps: overrides.dailyTarget })))
}

test('home without a plan', async ({ app }) => {
  await app.launch()
  await setDate(app, FRIDAY)
  await captureScreen(app, 'home-empty')
  await saveWorkouts(app, [{ localDate: FRIDAY, jumps: 320 }, { localDate: addLocalDays(FRIDAY, -2) }])
  await captureScreen(app, 'home-no-plan')
})

test('home and plans with a plan', async ({ app }) => {
  await launchWithPlan(app, { name: 'Morning thousand', dailyTarget: 1000, reminderTime: '07:00' }, [1, 2, 3, 4, 7, 8])
  await captureScreen(app, 'home-plan-not-started')
  await saveWorkouts(app, [{ localDate: FRIDAY, jumps: 742 }])
  await captureScreen(app, 'home-plan-in-progress')
  await createPlan(app, { name: 'Weekend push', dailyTarget: 2500, weekdays: [0, 6] })
  await app.navigateTo('/plans')
  await captureScreen(app, 'plans-permission-needed')
  await app.pressButton('Allow notifications')
  await saveWorkouts(app, [{ localDate: FRIDAY, jumps: 282 }])
  await captureScreen(app, 'plans-met')
  await app.page.getByRole('switch', { name: 'Activate Morning thousand' }).click()
  await captureScreen(app, 'plans-none-active')
})

test('plan with a long name on a rest day', async ({ app }) => {
  await launchWithPlan(app, { name: LONG_NAME, dailyTarget: 20_000, weekdays: [0, 1, 3, 4, 6] }, [1, 2])
  await saveWorkouts(app, [{ localDate: FRIDAY, jumps: 18_888 }])
  await app.navigateTo('/plans')
  await captureScreen(app, 'plans-long-name')
  await app.pressButton(/Wednesday and weekend/)
  await captureScreen(app, 'plan-edit')
  await app.pressButton('Delete plan')
  await captureScreen(app, 'plan-delete')
})

test('plan form', async ({ app, page }) => {
  await app.launch()
  await app.navigateTo('/plans')
  await captureScreen(app, 'plans-empty')
  await app.pressButton('Create a plan')
  await captureScreen(app, 'plan-new')
  await page.getByRole('textbox', { name: 'Daily target' }).fill('20')
  await app.pressButton('Save plan')
  await captureScreen(app, 'plan-invalid')
  await page.evaluate(() => window.skipline.services.notifications.setPermissionOutcome('denied'))
  await page.getByRole('switch', { name: 'Remind me' }).click()
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded()
  await captureScreen(app, 'plan-notifications-denied')
  await app.pressButton('Back')
  await captureScreen(app, 'plan-discard')
})

test('skills', async ({ app }) => {
  await app.launch()
  await saveWorkouts(app, [['basicBounce', 212], ['alternateFoot', 86], ['boxerStep', 54]].map(([skillId, bestStreak]) => ({ mode: 'skill', skillId, bestStreak, jumps: 3 * bestStreak })))
  await app.navigateTo('/skills')
  await captureScreen(app, 'skill-library')
  await app.navigateTo('/skill/crissCross')
  await captureScreen(app, 'skill-detail')
  await app.pressButton('Back')
  await app.navigateTo('/skill/boxerStep')
  await app.getText('Total jumps').scrollIntoViewIfNeeded()
  await captureScreen(app, 'skill-detail-best')
})

test('skill demo that is loading or fails, and unknown links', async ({ app, page }) => {
  await app.launch()
  const videoRoutes = []
  await page.route(/\.mp4/, route => videoRoutes.push(route))
  await app.navigateTo('/skill/highKnees')
  await captureScreen(app, 'skill-detail-loading')
  await videoRoutes[0].abort()
  await expect(app.getText('The demo couldn’t be played')).toBeVisible()
  await captureScreen(app, 'skill-detail-error')
  await app.navigateTo('/skill/backflip')
  await captureScreen(app, 'skill-not-found')
  await app.navigateTo('/plan/unknown')
  await captureScreen(app, 'plan-not-found')
})
