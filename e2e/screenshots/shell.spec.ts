import { captureScreen } from '../support/capture-screen'
import { test } from '../support/fixtures'

test('onboarding', async ({ app, page }) => {
  await app.open()
  await captureScreen(app, 'onboarding-welcome')
  await app.pressButton('Get started')
  await captureScreen(app, 'onboarding-body')
  await page.getByLabel('Body weight').fill('7')
  await app.pressButton('Continue')
  await captureScreen(app, 'onboarding-body-invalid')
  await page.getByLabel('Body weight').fill('72')
  await app.pressButton('Continue')
  await captureScreen(app, 'onboarding-source')
})

test('drawer and unknown link', async ({ app }) => {
  await app.launch()
  await app.pressButton('Open menu')
  await captureScreen(app, 'drawer')
  await app.navigateTo('/no-such-screen')
  await captureScreen(app, 'not-found')
})
