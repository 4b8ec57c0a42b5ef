import { accountSchema, accountUpdateSchema, sessionRequestSchema, sessionResponseSchema, signInCodeRequestSchema, signInCodeResponseSchema } from '@contracts/account'
import { enforceRateLimit, getClientSubject } from '@server/rate-limits/rate-limit'

import { deleteAccount, getAccount, setAlias, signIn } from './accounts'
import { deleteSession } from './sessions'
import { issueSignInCode } from './sign-in-codes'

import type { ServerDependencies } from '@server/dependencies'
import type { Api } from '@server/http/api'

export function registerSignInRoutes(api: Api, dependencies: ServerDependencies): void {
  api.post('/auth/code', { schema: { body: signInCodeRequestSchema, response: { 200: signInCodeResponseSchema } } }, async ({ body, ip }) => {
    await enforceRateLimit(dependencies, 'codesPerClient', getClientSubject(ip))
    await enforceRateLimit(dependencies, 'codesPerAddress', body.email)
    await enforceRateLimit(dependencies, 'dailyCodesPerAddress', body.email)
    const expiresAt = await issueSignInCode(dependencies, body.email)
    return { expiresAt: expiresAt.toISOString() }
  })

  api.post('/auth/session', { schema: { body: sessionRequestSchema, response: { 200: sessionResponseSchema } } }, async ({ body, ip }) => {
    await enforceRateLimit(dependencies, 'signInsPerClient', getClientSubject(ip))
    return signIn(dependencies, body)
  })
}

export function registerAccountRoutes(api: Api, dependencies: ServerDependencies): void {
  const { database } = dependencies

  api.delete('/auth/session', async ({ session }, reply) => {
    await deleteSession(database, session)
    return reply.code(204).send()
  })

  api.get('/account', { schema: { response: { 200: accountSchema } } }, ({ session }) => getAccount(dependencies, session.accountId))

  api.patch('/account', { schema: { body: accountUpdateSchema, response: { 200: accountSchema } } }, async ({ session, body }) => {
    await setAlias(database, session.accountId, body.alias)
    return getAccount(dependencies, session.accountId)
  })

  api.delete('/account', async ({ session }, reply) => {
    await deleteAccount(database, session.accountId)
    return reply.code(204).send()
  })
}
