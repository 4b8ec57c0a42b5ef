import { createApiClient } from '@dev/server/api-client'
import { startThrowawayServer } from '@dev/server/throwaway-server'

import { test as appTest, expect } from './fixtures'
import { PreviewApp } from './preview-app'

import type { ThrowawayServer } from '@dev/server/throwaway-server'
import type { BrowserContext } from '@playwright/test'

export { expect }

async function connectToServer(context: BrowserContext, { apiUrl }: ThrowawayServer): Promise<void> {
  await context.addInitScript(url => window.skiplineApiUrl = url, apiUrl)
}

/** `server` is the real API on its own database. `app` and `secondApp` are two phones that use it. */
export const test = appTest.extend<{ server: ThrowawayServer, secondApp: PreviewApp }>({
  server: [async ({ context }, provide) => {
    const server = await startThrowawayServer()
    await connectToServer(context, server)
    await provide(server)
    await server.stop()
  }, { auto: true }],
  secondApp: async ({ browser, server }, provide) => {
    const context = await browser.newContext()
    await connectToServer(context, server)
    const uncaughtErrors: string[] = []
    context.on('weberror', webError => uncaughtErrors.push(webError.error().message))
    await provide(new PreviewApp(await context.newPage()))
    await context.close()
    expect(uncaughtErrors).toEqual([])
  },
})

/** A client for arranging and checking `email`'s data on the server. */
export async function connectPlayer(server: ThrowawayServer, email: string): Promise<ReturnType<typeof createApiClient>> {
  return createApiClient(server.apiUrl, (await server.createSession(email)).token)
}
