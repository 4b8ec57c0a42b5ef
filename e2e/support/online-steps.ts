import { expect } from '@playwright/test'

import { performJumps, waitForCamera, waitForCountdownEnd } from './workout-steps'

import type { PreviewApp } from './preview-app'
import type { ThrowawayServer } from '@dev/server/throwaway-server'

const DUEL_END_STEP_MS = 5000
const RESULT_DELAY_MS = 2000

export async function requestCode(app: PreviewApp, email: string): Promise<void> {
  await app.page.getByRole('textbox', { name: 'Email' }).fill(email)
  await app.pressButton('Send code')
  await expect(app.getText('Check your email')).toBeVisible()
}

/** From the sign-in screen. A new account needs `alias`. */
export async function completeSignIn(app: PreviewApp, server: ThrowawayServer, { email, alias }: { email: string, alias?: string }): Promise<void> {
  await requestCode(app, email)
  await app.page.getByRole('textbox', { name: 'Six-digit code' }).fill(server.getSignInCode(email))
  if (alias !== undefined) {
    await app.page.getByRole('textbox', { name: 'Player name' }).fill(alias)
    await app.pressButton('Save name')
  }
  await expect(app.page).not.toHaveURL(/sign-in/)
}

/** From a drawer screen, back to the same screen. */
export async function signIn(app: PreviewApp, server: ThrowawayServer, player: { email: string, alias?: string }): Promise<void> {
  await app.navigateTo('/sign-in')
  await completeSignIn(app, server, player)
}

export async function setOnline(app: PreviewApp, isOnline: boolean): Promise<void> {
  await app.page.evaluate(value => window.skipline.services.networkStatus.setOnline(value), isOnline)
}

export async function completePurchase(app: PreviewApp): Promise<void> {
  await app.page.evaluate(() => window.skipline.stores.entitlement.setPurchase(window.skipline.services.billing.completePurchase()))
}

export function countOutboxItems(app: PreviewApp): Promise<number> {
  return app.page.evaluate(() => window.skipline.stores.outbox.getState().size)
}

/** From a duel's screen, with the camera allowed and the clock stopped. */
export async function startDuelAttempt(app: PreviewApp): Promise<void> {
  await app.pressButton('Start my 60 seconds')
  await waitForCamera(app)
  await waitForCountdownEnd(app)
}

/** From a duel's screen to the workout's Summary, with the result queued. */
export async function playDuel(app: PreviewApp, jumpCount: number): Promise<void> {
  await startDuelAttempt(app)
  await performJumps(app, jumpCount)
  await expect(async () => {
    await app.page.evaluate(stepMs => window.skipline.services.clock.advanceBy(stepMs), DUEL_END_STEP_MS)
    await expect(app.page).toHaveURL(/summary/, { timeout: 100 })
  }).toPass({ intervals: [0] })
  await app.advanceClock(RESULT_DELAY_MS)
}
