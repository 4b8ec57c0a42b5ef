import { SYNC_LIMITS, syncRequestSchema, syncResponseSchema } from '@contracts/sync'
import { ApiError } from '@server/http/api-error'
import { getProExpiry } from '@server/purchases/purchases'

import { syncAccount } from './sync'

import type { ServerDependencies } from '@server/dependencies'
import type { Api } from '@server/http/api'

export function registerSyncRoutes(api: Api, dependencies: ServerDependencies): void {
  api.post('/sync', {
    bodyLimit: SYNC_LIMITS.maxBodyBytes,
    schema: { body: syncRequestSchema, response: { 200: syncResponseSchema } },
  }, async ({ session, body }) => {
    if (await getProExpiry(dependencies, session.accountId) === null)
      throw new ApiError('pro_required', 'sync requires an active Pro purchase on this account')
    return syncAccount(dependencies.database, session.accountId, body)
  })
}
