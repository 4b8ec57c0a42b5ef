import { captureScreen } from '../support/capture-screen'
import { test } from '../support/fixtures'

test('settings', async ({ app, page }) => {
  await app.launch()
  await app.navigateTo('/settings')
  await captureScreen(app, 'settings')
  await app.pressButton(/^Weight/)
  await captureScreen(app, 'settings-weight')
  await app.pressButton('Close')
  await page.evaluate(() => window.skipline.services.healthStore.setAccessOutcome('denied'))
  await page.getByRole('switch', { name: 'Save to Apple Health' }).click()
  await page.getByRole('button', { name: 'Delete all data' }).scrollIntoViewIfNeeded()
  await captureScreen(app, 'settings-health-denied')
  await app.pressButton('Delete all data')
  await captureScreen(app, 'settings-delete-all')
  await app.pressButton('Cancel')
  await app.pressButton('Licences')
  await captureScreen(app, 'licences')
})
