import { createWorkoutFixture } from '../../test/workout-fixture'
import { captureScreen } from '../support/capture-screen'
import { expect, test } from '../support/fixtures'
import { launchWithCamera, performJumps, startFreeJump, startIntervals, waitForCamera, waitForCountdownEnd } from '../support/workout-steps'

const CONFETTI_DURATION_MS = 3000

/** Streaks of the given lengths at a wandering pace, 6 s apart. */
function createDraft(streakLengths, stage = 'finished') {
  const jumpTimesMs = []
  let timeMs = 0
  for (const streakLength of streakLengths) {
    for (let jumpIndex = 0; jumpIndex < streakLength; jumpIndex++, timeMs += 410 + 40 * Math.sin(timeMs / 25_000))
      jumpTimesMs.push(Math.round(timeMs))
    timeMs += 6000
  }
  const recording = { config: { mode: 'free' }, source: 'frontCam', startedAt: '2027-01-11T09:00:00Z', elapsedMs: timeMs, jumpTimesMs, pauses: [] }
  return { id: crypto.randomUUID(), planId: null, stage, recording }
}

async function openSummary(app, draft) {
  await app.page.evaluate(value => window.skipline.stores.drafts.put(value), draft)
  await app.navigateTo(`/workout/summary?id=${draft.id}`)
  await expect(app.getText('Best streak')).toBeVisible()
}

async function setPosition(app, position, durationMs = 1000) {
  await app.page.evaluate(value => window.skipline.services.poseCamera.setPosition(value), position)
  await app.advanceClock(durationMs)
}

test('source picker', async ({ app, page }) => {
  await app.launch()
  await app.pressButton('Start Free Jump')
  await captureScreen(app, 'source-picker')
  await page.getByRole('radio', { name: 'Jumps' }).click()
  await captureScreen(app, 'source-picker-target')
  await page.evaluate(() => window.skipline.services.poseCamera.setPermissionOutcome('denied'))
  await app.pressButton(/Front camera/)
  await captureScreen(app, 'source-picker-denied')
  await app.navigateTo('/workout/live?mode=interval&rounds=0')
  await captureScreen(app, 'workout-invalid-link')
})

test('interval setup', async ({ app, page }) => {
  await app.launch()
  await app.pressButton(/Interval/)
  await captureScreen(app, 'interval-setup')
  await page.getByRole('textbox', { name: 'Rounds' }).fill('50')
  await captureScreen(app, 'interval-setup-longest')
  await page.getByRole('textbox', { name: 'Work' }).fill('4')
  await app.pressButton('Start intervals')
  await captureScreen(app, 'interval-setup-invalid')
})

test('framing guide', async ({ app }) => {
  await launchWithCamera(app)
  await startFreeJump(app)
  await captureScreen(app, 'live-framing-ready')
  for (const position of ['outOfView', 'tooNear', 'feetHidden', 'tooFar']) {
    await setPosition(app, position)
    await captureScreen(app, `live-framing-${position}`)
  }
})

test('free jump', async ({ app, page }) => {
  await launchWithCamera(app)
  await startFreeJump(app)
  await performJumps(app, 64)
  await captureScreen(app, 'live-free')
  await setPosition(app, 'outOfView', 2500)
  await captureScreen(app, 'live-out-of-view')
  await page.evaluate(() => window.skipline.services.poseCamera.setFrameRate(12))
  await setPosition(app, 'fullBody', 7000)
  await captureScreen(app, 'live-low-frame-rate')
  await page.evaluate(() => window.skipline.services.phoneMotion.setPlacement('carried'))
  await app.advanceClock(1000)
  await captureScreen(app, 'live-carried')
  await app.pressButton('Pause')
  await captureScreen(app, 'live-paused')
  await page.evaluate(() => window.skipline.router.back())
  await captureScreen(app, 'live-leave')
  await app.pressButton('Keep going')
  await page.evaluate(() => window.skipline.services.poseCamera.fail('cameraUnavailable'))
  await app.advanceClock(500)
  await captureScreen(app, 'live-camera-failed')
  await app.pressButton('Switch source')
  await captureScreen(app, 'live-switch-source')
})

test('intervals', async ({ app, page }) => {
  await launchWithCamera(app)
  await startIntervals(app, { workSec: 20, restSec: 10, rounds: 2 })
  await app.advanceClock(500)
  await captureScreen(app, 'live-countdown')
  await waitForCountdownEnd(app)
  await page.evaluate(() => window.skipline.services.poseCamera.jumpEndlessly({ pacePerMin: 146 }))
  await app.advanceClock(23_000)
  await captureScreen(app, 'live-interval-rest')
  await app.advanceClock(15_000)
  await captureScreen(app, 'live-interval-work')
  await app.advanceClock(22_250)
  await captureScreen(app, 'live-done')
  await app.advanceClock(2000)
  await page.waitForTimeout(CONFETTI_DURATION_MS)
  await captureScreen(app, 'summary-interval')
})

test('target and a workout that is too short', async ({ app }) => {
  await launchWithCamera(app)
  await app.navigateTo('/workout/live?source=frontCam&targetUnit=jumps&targetValue=50')
  await waitForCamera(app)
  await performJumps(app, 8)
  await captureScreen(app, 'live-target')
  await app.pressButton('End')
  await captureScreen(app, 'summary-too-short')
})

test('summary', async ({ app, page }) => {
  await app.launch()
  await page.evaluate(workout => window.skipline.stores.workouts.saveWorkout(workout), createWorkoutFixture({ jumps: 600, speedScore: 200, activeSec: 600 }))
  await openSummary(app, createDraft([352, 412, 260]))
  await page.waitForTimeout(700)
  await page.screenshot({ path: 'screenshots/summary-confetti.png' })
  await page.waitForTimeout(CONFETTI_DURATION_MS)
  await captureScreen(app, 'summary')
  await app.pressButton('Discard')
  await captureScreen(app, 'summary-discard')
  await app.pressButton('Keep it')
  await page.evaluate(() => {
    window.skipline.storage.set = () => {
      throw new Error('storage is full')
    }
  })
  await app.pressButton('Save')
  await captureScreen(app, 'summary-save-failed')
})

test('recovered summary', async ({ app }) => {
  await app.launch()
  await openSummary(app, createDraft(Array.from({ length: 34 }, (_, streakIndex) => 20 + streakIndex * 37 % 140), 'recovered'))
  await captureScreen(app, 'summary-recovered')
})

test('recovered Local Versus round', async ({ app, page }) => {
  const draft = createDraft([96])
  draft.recording.config = { mode: 'localVersus', gameId: 'balloonParty' }
  await app.launch()
  await page.evaluate(value => window.skipline.stores.drafts.put(value), { ...draft, rightJumpTimesMs: draft.recording.jumpTimesMs.slice(14) })
  await app.relaunch()
  await expect(app.getText('Which side were you?')).toBeVisible()
  await captureScreen(app, 'summary-recovered-versus')
})
