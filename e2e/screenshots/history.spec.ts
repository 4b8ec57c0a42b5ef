import { toLocalDate } from '@/domain/local-date'
import { createWorkoutFixture } from '@test/workout-fixture'

import { captureScreen } from '../support/capture-screen'
import { test } from '../support/fixtures'
import { seedHistory, storeWorkouts } from '../support/seed-steps'

test('empty history', async ({ app }) => {
  await app.launch()
  await app.navigateTo('/history')
  await captureScreen(app, 'history-empty')
  await app.navigateTo('/heatmap')
  await captureScreen(app, 'heatmap-empty')
  await app.navigateTo('/history/unknown')
  await captureScreen(app, 'workout-detail-missing')
})

test('history', async ({ app, page }) => {
  await app.launch()
  await seedHistory(app)
  await app.navigateTo('/history')
  await captureScreen(app, 'history-week')
  await page.getByRole('radio', { name: '30 days' }).click()
  await app.pressButton(/^Today: /)
  await captureScreen(app, 'history-month-selected')
  await page.getByRole('radio', { name: '12 months' }).click()
  await page.getByRole('radio', { name: 'Time' }).click()
  await captureScreen(app, 'history-year')
  await page.getByTestId('workout-row').nth(5).scrollIntoViewIfNeeded()
  await captureScreen(app, 'history-list')
  await page.getByTestId('workout-row').first().click()
  await captureScreen(app, 'workout-detail')
  await app.pressButton('Delete workout')
  await captureScreen(app, 'workout-detail-delete')
})

test('six-digit counts', async ({ app }) => {
  await app.launch()
  await storeWorkouts(app, [createWorkoutFixture({ localDate: toLocalDate(Date.now()), jumps: 123_456, durationSec: 61_728, activeSec: 61_728 })])
  await app.navigateTo('/history')
  await captureScreen(app, 'history-large-counts')
})

test('heatmap', async ({ app }) => {
  await app.launch()
  await seedHistory(app)
  await app.navigateTo('/heatmap')
  await app.pressButton('Previous year')
  await captureScreen(app, 'heatmap')
  await app.pressButton(/^December/)
  await captureScreen(app, 'calendar')
})
