import { expect } from '@playwright/test'

import type { PreviewApp } from './preview-app'
import type { Locator } from '@playwright/test'

const POLL_STEP_MS = 250
const MAX_ROUND_DURATION_MS = 5 * 60_000
/** A round is played in large steps, because a browser without a GPU draws a frame slowly. */
const PLAY_STEP_MS = 4000

export function getGameCard(app: PreviewApp, gameName: string): Locator {
  return app.page.getByRole('button', { name: new RegExp(`^${gameName}, `) })
}

export async function advanceUntilVisible(app: PreviewApp, locator: Locator): Promise<void> {
  await expect(async () => {
    await app.advanceClock(POLL_STEP_MS)
    expect(await locator.isVisible()).toBe(true)
  }).toPass({ intervals: [0], timeout: 60_000 })
}

/** From the how-to-play card, with the camera allowed, to the end of the countdown. */
export async function startRound(app: PreviewApp): Promise<void> {
  await app.pressButton('Play')
  await advanceUntilVisible(app, app.page.getByRole('button', { name: 'Pause' }))
}

export async function startJumping(app: PreviewApp, pacePerMin: number): Promise<void> {
  await app.page.evaluate(pace => window.skipline.services.poseCamera.jumpEndlessly({ pacePerMin: pace }), pacePerMin)
}

/** Advances the app's time without waiting for React between the camera's frames. */
export async function skipAhead(app: PreviewApp, durationMs: number): Promise<void> {
  await app.page.evaluate(stepMs => window.skipline.services.clock.advanceBy(stepMs), durationMs)
}

export async function playToEndScreen(app: PreviewApp): Promise<void> {
  const playAgainButton = app.page.getByRole('button', { name: 'Play again' })
  for (let elapsedMs = 0; elapsedMs < MAX_ROUND_DURATION_MS && !await playAgainButton.isVisible(); elapsedMs += PLAY_STEP_MS)
    await skipAhead(app, PLAY_STEP_MS)
  await expect(playAgainButton).toBeVisible()
}

export async function grantPro(app: PreviewApp): Promise<void> {
  await app.page.evaluate(() => window.skipline.services.billing.completePurchase())
}
