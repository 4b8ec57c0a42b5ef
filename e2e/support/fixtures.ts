import { test as baseTest, expect } from '@playwright/test'

import { PreviewApp } from './preview-app'

export { expect }

/** `app` is a fresh installation. An uncaught error in the app fails the test. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, provide) => {
    const uncaughtErrors: string[] = []
    page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message))
    await provide(new PreviewApp(page))
    expect(uncaughtErrors).toEqual([])
  },
})
