import { sql } from 'drizzle-orm'
import fastify from 'fastify'
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'

import { MAX_BODY_BYTES } from '@contracts/api-error'

import { registerAccountRoutes, registerSignInRoutes } from './accounts/routes'
import { authenticateSession } from './accounts/sessions'
import { deleteExpiredRows } from './database/expired-rows'
import { registerDuelRoutes } from './duels/routes'
import { registerGameServiceRoutes } from './game-service/routes'
import { ApiError } from './http/api-error'
import { drainConnectionsOnClose } from './http/connection-draining'
import { sendError } from './http/error-handler'
import { callUpstream } from './http/upstream'
import { registerLeaderboardRoutes } from './leaderboards/routes'
import { registerNoticeRoutes } from './notices/routes'
import { registerPurchaseRoutes } from './purchases/routes'
import { registerSyncRoutes } from './sync/routes'

import type { Session } from './accounts/sessions'
import type { ServerDependencies } from './dependencies'
import type { Api } from './http/api'
import type { FastifyBaseLogger } from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that `registerAuthenticatedRoutes` adds. */
    session: Session
  }
}

const REQUEST_TIMEOUT_MS = 60_000
const CLEANUP_INTERVAL_MS = 10 * 60 * 1000

function registerAuthenticatedRoutes(api: Api, dependencies: ServerDependencies): void {
  api.decorateRequest('session')
  // onRequest precedes body parsing, so a request without a session costs no parsing.
  api.addHook('onRequest', async (request) => {
    request.session = await authenticateSession(dependencies.database, request.headers.authorization, dependencies.getTime())
  })
  registerAccountRoutes(api, dependencies)
  registerPurchaseRoutes(api, dependencies)
  registerSyncRoutes(api, dependencies)
  registerDuelRoutes(api, dependencies)
  registerLeaderboardRoutes(api, dependencies)
  registerGameServiceRoutes(api, dependencies)
  registerNoticeRoutes(api, dependencies)
}

function scheduleCleanup(api: Api, { database, getTime }: ServerDependencies): void {
  const timer = setInterval(() => {
    deleteExpiredRows(database, getTime()).catch(err => api.log.error({ err }, 'deletion of expired rows failed'))
  }, CLEANUP_INTERVAL_MS)
  api.addHook('onClose', async () => clearInterval(timer))
}

/** The API, not yet listening. The caller migrates the database first and closes it afterwards. */
export function buildServer(dependencies: ServerDependencies): Api {
  const api = fastify({
    loggerInstance: dependencies.logger as FastifyBaseLogger,
    trustProxy: dependencies.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>()

  api.setValidatorCompiler(validatorCompiler)
  api.setSerializerCompiler(serializerCompiler)
  api.setErrorHandler(sendError)
  api.setNotFoundHandler(async ({ method, url }) => {
    throw new ApiError('not_found', `no route matches ${method} ${url}`)
  })
  api.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store')
  })
  drainConnectionsOnClose(api)

  api.get('/health', { logLevel: 'warn' }, async () => {
    await callUpstream('the database', () => dependencies.database.execute(sql`select 1`))
    return { status: 'ok' }
  })
  registerSignInRoutes(api, dependencies)
  api.register(async scope => registerAuthenticatedRoutes(scope, dependencies))
  scheduleCleanup(api, dependencies)
  return api
}
