import { expect } from '@playwright/test'

import type { PreviewApp } from './preview-app'
import type { Locator } from '@playwright/test'

const JUMP_PERIOD_MS = 500
/** The synthetic jumper's lead-in, and the time for the last jump to be confirmed. */
const JUMP_OVERHEAD_MS = 1000
/** Framing, then the 3-2-1. */
const MAX_COUNTDOWN_WAIT_MS = 6000
const POLL_STEP_MS = 250

/** Stops the clock, so that the steps below decide how long a workout lasts. */
export async function launchWithCamera(app: PreviewApp): Promise<void> {
  await app.launch()
  await app.stopClock()
  await app.page.evaluate(() => window.skipline.services.poseCamera.setPermissionStatus('granted'))
}

export function getLiveCount(app: PreviewApp): Locator {
  return app.page.getByTestId('live-jump-count')
}

/** Waits for Live Workout to open, and lets its camera deliver the first frames. */
export async function waitForCamera(app: PreviewApp): Promise<void> {
  await expect(app.page.getByRole('button', { name: 'Options' })).toBeVisible()
  await expect(async () => {
    await app.advanceClock(POLL_STEP_MS)
    await expect(app.getText('One moment')).toHaveCount(0, { timeout: 200 })
  }).toPass()
  await app.advanceClock(2 * POLL_STEP_MS)
}

/** From Home, with the camera allowed. */
export async function startFreeJump(app: PreviewApp): Promise<void> {
  await app.pressButton('Start Free Jump')
  await waitForCamera(app)
}

/** From Home, with the camera allowed. It returns before the countdown has ended. */
export async function startIntervals(app: PreviewApp, { workSec, restSec, rounds }: Record<'workSec' | 'restSec' | 'rounds', number>): Promise<void> {
  await app.pressButton(/Interval/)
  await app.page.getByRole('textbox', { name: 'Work' }).fill(String(workSec))
  await app.page.getByRole('textbox', { name: 'Rest' }).fill(String(restSec))
  await app.page.getByRole('textbox', { name: 'Rounds' }).fill(String(rounds))
  await app.pressButton('Start intervals')
  await waitForCamera(app)
}

/** For intervals and duels. It returns within `POLL_STEP_MS` of the start. */
export async function waitForCountdownEnd(app: PreviewApp): Promise<void> {
  for (let waitMs = 0; waitMs < MAX_COUNTDOWN_WAIT_MS && !await getLiveCount(app).isVisible(); waitMs += POLL_STEP_MS)
    await app.advanceClock(POLL_STEP_MS)
  await expect(getLiveCount(app)).toBeVisible()
}

/** At 120 a minute, through the real detector. */
export async function performJumps(app: PreviewApp, jumpCount: number): Promise<void> {
  await app.page.evaluate(count => window.skipline.services.poseCamera.jump(count), jumpCount)
  await app.advanceClock(jumpCount * JUMP_PERIOD_MS + JUMP_OVERHEAD_MS)
}

export async function saveWorkout(app: PreviewApp): Promise<void> {
  await app.pressButton('Save')
  await expect(app.page.getByRole('button', { name: 'Save', exact: true })).toHaveCount(0)
}

/** From Home to Home, with the camera allowed. `jumpCount` must be at least 11 for the workout to last 5 s. */
export async function completeFreeJump(app: PreviewApp, jumpCount: number): Promise<void> {
  await startFreeJump(app)
  await performJumps(app, jumpCount)
  await app.pressButton('End')
  await saveWorkout(app)
}
