import { toLocalDate } from '@/domain/local-date'
import { createWorkoutFixture } from '@test/workout-fixture'

import { expect, test } from '../support/fixtures'
import { storeWorkouts } from '../support/seed-steps'

test('acceptance 9: a deleted workout leaves History and the day total drops', async ({ app, page }) => {
  const localDate = toLocalDate(Date.now())
  await app.launch()
  await storeWorkouts(app, [createWorkoutFixture({ localDate, jumps: 120 }), createWorkoutFixture({ localDate, jumps: 80 })])
  await app.openDrawerItem('History')
  await expect(page.getByRole('button', { name: 'Today: 200 jumps' })).toBeVisible()

  await app.pressButton(/, 120 jumps$/)
  await app.pressButton('Delete workout')
  await app.pressButton('Delete')

  await expect(page.getByRole('button', { name: 'Today: 80 jumps' })).toBeVisible()
  await expect(page.getByTestId('workout-row')).toHaveCount(1)
})

test('the CSV export downloads every workout', async ({ app, page }) => {
  await app.launch()
  await storeWorkouts(app, [createWorkoutFixture({ jumps: 321 })])
  await app.openDrawerItem('History')

  const downloadPromise = page.waitForEvent('download')
  await app.pressButton('Export as CSV')

  const chunks = await (await (await downloadPromise).createReadStream()).toArray()
  expect(Buffer.concat(chunks).toString()).toContain(',free,frontCam,321,')
})

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles', 'America/Santiago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId })

    test('fault 17: a workout saved at 23:30 in Los Angeles stays on its day', async ({ app, page }) => {
      await app.launch()
      await storeWorkouts(app, [createWorkoutFixture({ localDate: '2026-03-08', startedAt: '2026-03-08T23:30:00-07:00', jumps: 77 })])

      await app.navigateTo('/calendar/2026-03')

      await expect(page.getByRole('button', { name: /^Sun 8 Mar( 2026)?: 77 jumps$/ })).toBeVisible()
      await expect(page.getByRole('button', { name: 'Free Jump at 23:30, 77 jumps' })).toBeVisible()
    })

    test('fault 17: the year has one cell per day', async ({ app, page }) => {
      await app.launch()
      await page.evaluate(() => window.skipline.services.clock.setWallTimeMs(Date.parse('2028-06-01')))

      await app.navigateTo('/heatmap')

      await expect(page.getByRole('button', { name: / 2028: / }).locator('rect')).toHaveCount(366)
    })
  })
}
