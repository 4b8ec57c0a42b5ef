import { expect, test } from '../support/fixtures'
import { launchWithWearables, performWearableJumps, startWearableFreeJump } from '../support/wearable-steps'
import { getLiveCount, performJumps, saveWorkout } from '../support/workout-steps'

test('acceptance 10: a workout recorded on the watch while the phone was off appears with source "watch"', async ({ app, page }) => {
  await app.launch()
  await page.evaluate(() => window.skipline.services.watchConnection.recordSoloWorkout({ jumpCount: 240 }))
  await app.openDrawerItem('History')
  await expect(page.getByTestId('workout-row')).toHaveCount(0)

  await page.evaluate(() => window.skipline.services.watchConnection.setStatus('connected'))
  await expect(app.getText('240 jumps saved from your watch')).toBeVisible()
  await app.pressButton(/Free Jump at .*, 240 jumps/)
  await expect(app.getText('Free Jump · Watch')).toBeVisible()
})

test('fault 16: a handoff that arrives twice gives one history row and one health entry', async ({ app, page }) => {
  await launchWithWearables(app)
  await page.evaluate(() => {
    const { services: { watchConnection }, stores } = window.skipline
    stores.profile.update({ healthSaveOn: true })
    // The acknowledgements are lost, so the watch keeps resending.
    watchConnection.sendAcknowledgement = () => {}
    watchConnection.recordSoloWorkout({ jumpCount: 60 })
    watchConnection.sendHandoffs()
  })
  await app.advanceClock(1000)
  await app.openDrawerItem('History')
  await expect(page.getByTestId('workout-row')).toHaveCount(1)
  expect(await page.evaluate(() => window.skipline.services.healthStore.listWorkoutIds())).toHaveLength(1)
})

test('an earbud workout pauses on a disconnect and carries on with the camera', async ({ app, page }) => {
  await launchWithWearables(app)
  await startWearableFreeJump(app, 'Earbuds')
  await performWearableJumps(app, 'earbudMotion', 12)
  await expect(getLiveCount(app)).toHaveText('12')

  await page.evaluate(() => window.skipline.services.earbudMotion.setConnection('disconnected'))
  await expect(app.getText('Earbuds disconnected')).toBeVisible()
  await app.pressButton('Switch')
  await expect(page.getByRole('button', { name: /Earbuds.*Not connected/ })).toBeDisabled()
  await app.pressButton(/Front camera/)
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible()
  await app.advanceClock(1000)
  await performJumps(app, 10)
  await expect(getLiveCount(app)).toHaveText('22')

  await app.pressButton('End')
  await saveWorkout(app)
  await expect(page.getByRole('img', { name: '22 jumps today' })).toBeVisible()
})

test('a linked workout is paused on the watch, resumed on the phone, ended on the watch and saved once', async ({ app, page }) => {
  await launchWithWearables(app)
  await startWearableFreeJump(app, 'Watch')
  await performWearableJumps(app, 'watchConnection', 12)
  await page.evaluate(() => window.skipline.services.watchConnection.pressButton('pause'))
  await app.advanceClock(500)
  await app.pressButton('Resume')
  await app.advanceClock(500)
  await performWearableJumps(app, 'watchConnection', 8)
  await expect(getLiveCount(app)).toHaveText('20')

  await page.evaluate(() => window.skipline.services.watchConnection.pressButton('end'))
  await app.advanceClock(500)
  await saveWorkout(app)
  await page.evaluate(() => window.skipline.services.watchConnection.sendHandoffs())
  await expect(page.getByRole('img', { name: '20 jumps today' })).toBeVisible()
})
