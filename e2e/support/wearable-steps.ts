import { expect } from '@playwright/test'

import type { PreviewApp } from './preview-app'

type WearableService = 'earbudMotion' | 'watchConnection'

const JUMP_PERIOD_MS = 500

/** Stops the clock, and connects both stand-ins. */
export async function launchWithWearables(app: PreviewApp): Promise<void> {
  await app.launch()
  await app.stopClock()
  await app.page.evaluate(() => {
    window.skipline.services.earbudMotion.setConnection('connected')
    window.skipline.services.watchConnection.setStatus('connected')
  })
}

/** From Home, through the Source picker. */
export async function startWearableFreeJump(app: PreviewApp, sourceTitle: 'Earbuds' | 'Watch'): Promise<void> {
  await app.pressButton('Start Free Jump')
  await app.pressButton(new RegExp(sourceTitle))
  await expect(app.page.getByRole('button', { name: 'Options' })).toBeVisible()
  await app.advanceClock(JUMP_PERIOD_MS)
  await expect(app.getText('Start jumping')).toBeVisible()
}

/** At 120 a minute, through the real detector. */
export async function performWearableJumps(app: PreviewApp, service: WearableService, jumpCount: number): Promise<void> {
  await app.page.evaluate(([name, count]) => window.skipline.services[name].jump(count), [service, jumpCount] as const)
  await app.advanceClock((jumpCount + 1) * JUMP_PERIOD_MS)
}
