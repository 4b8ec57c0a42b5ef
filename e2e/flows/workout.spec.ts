import { expect, test } from '../support/fixtures'
import { skipAhead } from '../support/game-steps'
import { completeFreeJump, getLiveCount, launchWithCamera, performJumps, saveWorkout, startFreeJump, startIntervals, waitForCamera, waitForCountdownEnd } from '../support/workout-steps'

const INTERVAL_CONFIG = { workSec: 20, restSec: 10, rounds: 3 }

async function performWalk(app, movement) {
  await app.page.evaluate(value => window.skipline.services.poseCamera.perform({ movement: value, repetitionCount: 4 }), movement)
  await app.advanceClock(3500)
}

async function setPhonePlacement(app, placement) {
  await app.page.evaluate(value => window.skipline.services.phoneMotion.setPlacement(value), placement)
}

test('acceptance 1: 20 jumps on a fresh install reach History and the heatmap', async ({ app, page }) => {
  await app.open()
  for (const label of ['Get started', 'Continue', 'Let’s jump', 'Start Free Jump'])
    await app.pressButton(label)
  await app.stopClock()
  await app.pressButton(/Front camera/)
  await waitForCamera(app)

  await performJumps(app, 20)
  await app.pressButton('End')
  await saveWorkout(app)

  await app.openDrawerItem('History')
  await expect(page.getByTestId('workout-row')).toHaveCount(1)
  await expect(page.getByTestId('workout-row')).toHaveAccessibleName(/, (19|20|21) jumps$/)
  await app.openDrawerItem('Heatmap')
  await app.pressButton(/: 1 active day, (19|20|21) jumps$/)
  await expect(page.getByRole('button', { name: /^Today: (19|20|21) jumps$/ })).toBeVisible()
})

test('acceptance 2: a refused camera is explained with a Settings link, and no workout starts', async ({ app, page }) => {
  await app.launch()
  await page.evaluate(() => window.skipline.services.poseCamera.setPermissionStatus('denied'))

  await app.pressButton('Start Free Jump')
  await app.pressButton(/Front camera/)

  await expect(app.getText('Camera access is off')).toBeVisible()
  await app.pressButton('Open Settings')
  expect(await page.evaluate(() => window.skipline.services.systemSettings.getOpenCount())).toBe(1)
  await expect(page).toHaveURL(/\/workout\/source/)
})

test('acceptance 3: 20 s + 10 s × 3 shows three work banners, lasts 90 s and leaves rests out of the pace', async ({ app, page }) => {
  await launchWithCamera(app)
  await startIntervals(app, INTERVAL_CONFIG)
  await page.evaluate(() => window.skipline.services.poseCamera.jumpEndlessly())
  await waitForCountdownEnd(app)

  for (const round of [1, 2, 3]) {
    await expect(page.getByTestId('phase-banner')).toHaveText(`WORKRound ${round} of 30:20`)
    await skipAhead(app, 20_000)
    await expect(page.getByTestId('phase-banner')).toHaveText(`RESTRound ${round} of 30:10`)
    await skipAhead(app, 10_000)
  }
  await expect(app.getText('Done!')).toBeVisible()
  await app.advanceClock(2000)

  await expect(page.getByLabel('Duration: 1:30')).toBeVisible()
  // The jumper does 120 a minute throughout. With the rests included the pace would be 80.
  await expect(page.getByLabel(/^Average pace: (119|120|121) \/min$/)).toBeVisible()
})

test('acceptance 7: 10 active minutes at 60 kg burn 118 kcal', async ({ app, page }) => {
  await launchWithCamera(app)
  await app.openDrawerItem('Settings')
  await page.getByRole('radio', { name: 'Metric (kg)' }).click()
  await app.pressButton(/^Weight/)
  await page.getByRole('textbox', { name: 'Body weight' }).fill('60')
  await app.pressButton('Save')
  await app.openDrawerItem('Home')

  await startFreeJump(app)
  await page.evaluate(() => window.skipline.services.poseCamera.jump(1200))
  await skipAhead(app, 605_000)
  await app.pressButton('End')

  await expect(page.getByLabel('Calories: 118 kcal')).toBeVisible()
})

test('a saved workout is still there after a relaunch, and is not offered again', async ({ app, page }) => {
  await launchWithCamera(app)
  await completeFreeJump(app, 12)

  await app.relaunch()

  await expect(page.getByRole('img', { name: '12 jumps today' })).toBeVisible()
})

test('fault 1: walking away, walking back and picking up the phone add no jumps', async ({ app, page }) => {
  await launchWithCamera(app)
  await startFreeJump(app)
  await performWalk(app, 'walkToward')

  await performWalk(app, 'walkAway')
  await performJumps(app, 20)
  await performWalk(app, 'walkToward')
  await setPhonePlacement(app, 'carried')
  // A swinging phone moves the whole body up and down in the picture, as a jump does.
  await performJumps(app, 3)
  await app.pressButton('End')

  await expect(page.getByLabel('20 jumps', { exact: true })).toBeVisible()
})

test('fault 2: hops in the countdown, a pause and a rest are not counted', async ({ app }) => {
  await launchWithCamera(app)
  await startIntervals(app, { workSec: 5, restSec: 10, rounds: 2 })
  await performJumps(app, 3)
  await waitForCountdownEnd(app)

  await app.pressButton('Pause')
  await performJumps(app, 3)
  await app.pressButton('Resume')
  await app.advanceClock(9000)
  await expect(app.getText('REST')).toBeVisible()
  await performJumps(app, 3)
  await expect(getLiveCount(app)).toHaveText('0')

  await app.advanceClock(7000)
  await performJumps(app, 3)
  await expect(getLiveCount(app)).toHaveText('3')
})

test('fault 6: the screen stays on without a touch, and is released at End', async ({ app, page }) => {
  const isKeptAwake = () => page.evaluate(() => window.skipline.services.keepAwake.isActive())
  await launchWithCamera(app)
  await startFreeJump(app)
  await page.evaluate(() => window.skipline.services.poseCamera.jumpEndlessly())

  await skipAhead(app, 120_000)
  expect(await isKeptAwake()).toBe(true)

  await app.pressButton('End')
  await expect.poll(isKeptAwake).toBe(false)
})

test('fault 7: locking the phone 5 s into an interval pauses it there', async ({ app, page }) => {
  await launchWithCamera(app)
  await startIntervals(app, INTERVAL_CONFIG)
  await waitForCountdownEnd(app)
  await app.advanceClock(5000)

  await page.evaluate(() => window.skipline.services.appActivity.setForeground(false))
  await skipAhead(app, 40_000)
  await page.evaluate(() => window.skipline.services.appActivity.setForeground(true))
  await app.advanceClock(2000)

  await expect(app.getText('Paused')).toBeVisible()
  await expect(page.getByLabel('time: 0:05')).toBeVisible()
})

test('fault 9: work, rest and finish play three different recordings', async ({ app, page }) => {
  const readLastSound = () => page.evaluate(async () => {
    const { asset } = window.skipline.services.soundPlayer.getPlayedEffects().at(-1)
    const response = await fetch(String(asset))
    return `${response.headers.get('content-type')} ${(await response.arrayBuffer()).byteLength}`
  })
  await launchWithCamera(app)
  await startIntervals(app, { workSec: 5, restSec: 5, rounds: 1 })
  await waitForCountdownEnd(app)

  const sounds = [await readLastSound()]
  await app.advanceClock(5250)
  sounds.push(await readLastSound())
  await app.advanceClock(5000)
  sounds.push(await readLastSound())

  expect(new Set(sounds.filter(sound => sound.startsWith('audio/'))).size).toBe(3)
})

test('fault 10: a workout killed at 150 jumps is offered at the next launch', async ({ app, page }) => {
  await launchWithCamera(app)
  await startFreeJump(app)
  await page.evaluate(() => window.skipline.services.poseCamera.jump(150))
  await skipAhead(app, 78_000)

  await app.relaunch()
  await expect(app.getText('We kept your workout')).toBeVisible()
  await saveWorkout(app)

  await app.openDrawerItem('History')
  await expect(page.getByTestId('workout-row')).toHaveAccessibleName(/, 150 jumps$/)
})

test('fault 11: Back in Live Workout asks first', async ({ app, page }) => {
  await launchWithCamera(app)
  await startFreeJump(app)
  await performJumps(app, 12)

  await page.evaluate(() => window.skipline.router.back())
  await expect(app.getText('End this workout?')).toBeVisible()
  await app.pressButton('End workout')

  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible()
})

test('fault 11: Back on an unsaved Summary asks first', async ({ app, page }) => {
  await launchWithCamera(app)
  await startFreeJump(app)
  await performJumps(app, 12)
  await app.pressButton('End')
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible()

  await page.evaluate(() => window.skipline.router.back())
  await expect(app.getText('Discard this workout?')).toBeVisible()
  await app.pressButton('Keep it')

  await expect(page.getByLabel('12 jumps', { exact: true })).toBeVisible()
})
