import { accountSchema, purchaseRequestSchema } from '@contracts/account'
import { getAccount } from '@server/accounts/accounts'
import { enforceRateLimit } from '@server/rate-limits/rate-limit'

import { linkPurchase } from './purchases'

import type { ServerDependencies } from '@server/dependencies'
import type { Api } from '@server/http/api'

export function registerPurchaseRoutes(api: Api, dependencies: ServerDependencies): void {
  api.post('/purchases', { schema: { body: purchaseRequestSchema, response: { 200: accountSchema } } }, async ({ session, body }) => {
    await enforceRateLimit(dependencies, 'receiptsPerAccount', session.accountId)
    await linkPurchase(dependencies, session.accountId, body)
    return getAccount(dependencies, session.accountId)
  })
}
