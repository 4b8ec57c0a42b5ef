import { captureScreen } from '../support/capture-screen'
import { expect, test } from '../support/fixtures'
import { launchWithWearables, performWearableJumps, startWearableFreeJump } from '../support/wearable-steps'

/** Without a render per step, for long stretches. */
async function skipAhead(app, service, jumpCount) {
  await app.page.evaluate(([name, count]) => {
    window.skipline.services[name].jump(Infinity)
    window.skipline.services.clock.advanceBy(count * 500 - 750)
  }, [service, jumpCount])
  await app.advanceClock(750)
}

async function setEarbudConnection(app, connection, durationMs = 2500) {
  await app.page.evaluate(value => window.skipline.services.earbudMotion.setConnection(value), connection)
  await app.advanceClock(durationMs)
}

async function openLiveWorkout(app, query, durationMs) {
  await app.navigateTo(`/workout/live?${query}`)
  await expect(app.page.getByRole('button', { name: 'End' })).toBeVisible()
  await app.advanceClock(durationMs)
}

test('source picker with wearables', async ({ app, page }) => {
  await app.launch()
  await page.evaluate(() => window.skipline.stores.profile.update({ defaultSource: 'watch' }))
  await app.pressButton('Start Free Jump')
  await captureScreen(app, 'wearable-picker-not-connected')
  await page.evaluate(() => window.skipline.services.earbudMotion.setPermissionOutcome('denied'))
  await app.pressButton(/Earbuds/)
  await captureScreen(app, 'wearable-picker-motion-denied')
  await app.pressButton('Choose another source')
  await page.evaluate(() => {
    window.skipline.services.earbudMotion.setConnection('unsupported')
    window.skipline.services.watchConnection.setStatus('unsupported')
  })
  await captureScreen(app, 'wearable-picker-android')
})

test('earbud workout', async ({ app, page }) => {
  await launchWithWearables(app)
  await startWearableFreeJump(app, 'Earbuds')
  await captureScreen(app, 'earbuds-ready')
  await skipAhead(app, 'earbudMotion', 64)
  await captureScreen(app, 'earbuds-mystery')
  await skipAhead(app, 'earbudMotion', 36)
  await captureScreen(app, 'earbuds-reveal')
  await skipAhead(app, 'earbudMotion', 28)
  await captureScreen(app, 'earbuds-jumping')
  await page.evaluate(() => window.skipline.services.earbudMotion.stand())
  await app.pressButton('Pause')
  await app.advanceClock(3000)
  await captureScreen(app, 'earbuds-paused')
})

test('earbud interruptions', async ({ app }) => {
  await launchWithWearables(app)
  await startWearableFreeJump(app, 'Earbuds')
  await performWearableJumps(app, 'earbudMotion', 12)
  await setEarbudConnection(app, 'stalled', 3000)
  await captureScreen(app, 'earbuds-stalled')
  await setEarbudConnection(app, 'connected', 1000)
  await captureScreen(app, 'earbuds-reconnected')
  await setEarbudConnection(app, 'disconnected', 500)
  await captureScreen(app, 'earbuds-disconnected')
  await app.pressButton('Switch')
  await captureScreen(app, 'earbuds-switch-source')
})

test('linked watch intervals', async ({ app, page }) => {
  await launchWithWearables(app)
  await page.evaluate(() => [90, 60].forEach(jumpCount => window.skipline.services.watchConnection.recordSoloWorkout({ jumpCount })))
  await captureScreen(app, 'watch-handoff')
  await openLiveWorkout(app, 'source=watch&mode=interval&workSec=60&restSec=15&rounds=2', 1250)
  await captureScreen(app, 'watch-countdown')
  await skipAhead(app, 'watchConnection', 114)
  await app.advanceClock(2250)
  await captureScreen(app, 'watch-work')
  await app.advanceClock(8000)
  await captureScreen(app, 'watch-rest')
  await page.evaluate(() => window.skipline.services.watchConnection.setStatus('disconnected'))
  await app.advanceClock(3500)
  await captureScreen(app, 'watch-out-of-range')
  await app.pressButton('End')
  await captureScreen(app, 'watch-end-out-of-range')
  await app.pressButton('Wait for it')
  await page.evaluate(() => window.skipline.services.watchConnection.setStatus('connected'))
  await skipAhead(app, 'watchConnection', 162)
  await captureScreen(app, 'watch-done')
})

test('linked watch workout after a kill', async ({ app, page }) => {
  await launchWithWearables(app)
  await startWearableFreeJump(app, 'Watch')
  await performWearableJumps(app, 'watchConnection', 24)
  await page.evaluate(() => window.skipline.services.watchConnection.setStatus('disconnected'))
  await app.advanceClock(3500)
  await app.pressButton('Switch')
  await captureScreen(app, 'watch-switch-out-of-range')
  await app.relaunch()
  await expect(app.getText('Your watch has your workout')).toBeVisible()
  await captureScreen(app, 'home-watch-draft')
})

test('watch problems before the start', async ({ app, page }) => {
  await app.launch()
  await app.stopClock()
  await openLiveWorkout(app, 'source=watch', 250)
  await captureScreen(app, 'watch-connecting')
  await app.advanceClock(3500)
  await captureScreen(app, 'watch-not-found')
  for (const [refusal, name] of [['busy', 'watch-busy'], ['healthDenied', 'watch-health-denied']]) {
    await page.evaluate((value) => {
      window.skipline.services.watchConnection.setRefusal(value)
      window.skipline.services.watchConnection.setStatus('connected')
    }, refusal)
    await app.advanceClock(500)
    await captureScreen(app, name)
  }
})
