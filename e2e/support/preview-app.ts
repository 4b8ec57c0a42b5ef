import { expect } from '@playwright/test'

import '@dev/preview/preview-handle'

import type { Locator, Page } from '@playwright/test'

/** The first load waits for Metro to build the bundle. */
const LAUNCH_TIMEOUT_MS = 170_000
const CLOCK_STEP_MS = 250

/** One installation of the app. `window.skipline` reaches its stand-ins and stores from `page.evaluate`. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  /** Opens the app as it is: at Onboarding in a new test. */
  async open(path = '/'): Promise<void> {
    // Without Metro's hot-reload socket, an edit during a run cannot restart the app.
    await this.page.routeWebSocket('**/hot', () => {})
    await this.page.goto(path, { timeout: LAUNCH_TIMEOUT_MS })
    await this.page.waitForFunction(() => window.skipline !== undefined, undefined, { timeout: LAUNCH_TIMEOUT_MS })
    await this.page.addStyleTag({ content: '[data-testid="control-panel-handle"] { opacity: 0; pointer-events: none }' })
  }

  /** Opens the app at Home, past Onboarding. */
  async launch(): Promise<void> {
    await this.open()
    await this.page.evaluate(() => window.skipline.stores.profile.update({ hasCompletedOnboarding: true }))
    await expect(this.page.getByRole('button', { name: 'Open menu' })).toBeVisible()
  }

  /** Kills the app and opens it again at `path`. Storage stays; the stand-ins start afresh. */
  async relaunch(path = '/'): Promise<void> {
    await this.page.evaluate(() => window.skipline.storage.flush())
    await this.open(path)
  }

  async navigateTo(path: string): Promise<void> {
    await this.page.evaluate(href => window.skipline.router.navigate(href), path)
  }

  async openDrawerItem(label: string): Promise<void> {
    await this.pressButton('Open menu')
    await this.page.getByRole('menuitem', { name: label, exact: true }).click()
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click()
  }

  /** Text on the screen in front. Screens beneath it stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true })
  }

  /** From here the app's time moves only through `advanceClock`. */
  async stopClock(): Promise<void> {
    await this.page.evaluate(() => window.skipline.clockDriver.setRate(0))
  }

  /** Advances the app's time in steps, letting React render between them. */
  async advanceClock(durationMs: number): Promise<void> {
    await this.page.evaluate(async ([totalMs, stepMs]) => {
      for (let elapsedMs = 0; elapsedMs < totalMs; elapsedMs += stepMs) {
        window.skipline.services.clock.advanceBy(Math.min(stepMs, totalMs - elapsedMs))
        await new Promise(resolve => setTimeout(resolve))
      }
    }, [durationMs, CLOCK_STEP_MS])
  }
}
