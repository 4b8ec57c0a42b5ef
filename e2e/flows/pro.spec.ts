import { expect, test } from '../support/fixtures'
import { getGameCard, grantPro } from '../support/game-steps'
import { setPurchaseOutcome } from '../support/pro-steps'

test('fault 19: a cancelled purchase, a failed one and an empty restore end differently', async ({ app, page }) => {
  await app.launch()
  await app.navigateTo('/paywall')

  await setPurchaseOutcome(app, 'cancel')
  await app.pressButton('Buy Pro')
  await expect(page.getByRole('alert')).toContainText('Purchase cancelled')

  await setPurchaseOutcome(app, 'fail')
  await app.pressButton('Buy Pro')
  await expect(page.getByRole('alert')).toContainText('The purchase didn’t go through')

  await app.pressButton('Restore')
  await expect(page.getByRole('alert')).toContainText('Nothing to restore')
})

test('a purchase survives a relaunch', async ({ app }) => {
  await app.launch()
  await app.navigateTo('/paywall')
  await app.pressButton('Buy Pro')
  await expect(app.getText('Welcome to Pro')).toBeVisible()

  await app.relaunch('/paywall')

  await expect(app.getText('You have Pro')).toBeVisible()
})

test('Pro returns from the store after the app’s data is erased', async ({ app, page }) => {
  await app.launch()
  await grantPro(app)
  await page.evaluate(async () => {
    window.skipline.storage.clearAll()
    await window.skipline.storage.flush()
  })

  await app.launch()
  await app.openDrawerItem('Settings')

  await expect(app.getText(/^Renews on /)).toBeVisible()
})

test('a refund locks the Pro games again', async ({ app, page }) => {
  await app.launch()
  await grantPro(app)
  await app.openDrawerItem('Games')

  await page.evaluate(() => window.skipline.services.billing.refund())
  await getGameCard(app, 'Summit').click()

  await expect(app.getText('Unlock Summit and more.')).toBeVisible()
})
