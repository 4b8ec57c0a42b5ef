import { captureScreen } from '../support/capture-screen'
import { test } from '../support/fixtures'
import { setPurchaseOutcome, setStoreAvailability } from '../support/pro-steps'

test('paywall before the store answers', async ({ app }) => {
  await app.launch()
  await app.stopClock()
  await setStoreAvailability(app, 'stalled')
  await app.navigateTo('/paywall')
  await captureScreen(app, 'paywall-loading')
  await setStoreAvailability(app, 'unavailable')
  await captureScreen(app, 'paywall-unavailable')
  await setStoreAvailability(app, 'available')
  await app.pressButton('Try again')
  await captureScreen(app, 'paywall')
  await app.pressButton('Restore')
  await captureScreen(app, 'paywall-nothing-to-restore')
})

test('paywall outcomes', async ({ app, page }) => {
  await app.launch()
  await app.navigateTo('/paywall?gameId=launch')
  for (const [outcome, name] of [['cancel', 'cancelled'], ['fail', 'failed'], ['pend', 'pending']] as const) {
    await setPurchaseOutcome(app, outcome)
    await app.pressButton('Buy Pro')
    await captureScreen(app, `paywall-${name}`)
  }
  await page.evaluate(() => window.skipline.services.billing.completePurchase())
  await captureScreen(app, 'paywall-success')
})

test('an active and a refunded subscription', async ({ app, page }) => {
  await app.launch()
  await page.evaluate(() => window.skipline.services.billing.completePurchase())
  await app.navigateTo('/paywall')
  await captureScreen(app, 'paywall-already-pro')
  await app.pressButton('Done')
  await app.openDrawerItem('Settings')
  await captureScreen(app, 'settings-pro-active')
  await page.evaluate(() => window.skipline.services.billing.refund())
  await app.pressButton('Restore')
  await captureScreen(app, 'settings-pro-refunded')
})

test('legal pages', async ({ app }) => {
  await app.launch()
  await app.navigateTo('/terms')
  await captureScreen(app, 'terms')
  await app.navigateTo('/privacy')
  await captureScreen(app, 'privacy')
})
