import { expect, test } from '../support/fixtures'

test('onboarding leads to Home and is not shown again', async ({ app, page }) => {
  await app.open()
  await app.pressButton('Get started')
  await page.getByLabel('Body weight').fill('72,5')
  await app.pressButton('Continue')
  await app.pressButton('Let’s jump')
  await expect(app.getText('No jumps yet today')).toBeVisible()

  await app.relaunch()

  await expect(app.getText('No jumps yet today')).toBeVisible()
})
