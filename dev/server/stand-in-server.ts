import cors from '@fastify/cors'

import { createSmtpMailer } from '@server/accounts/mailer'
import { buildServer } from '@server/build-server'
import { connectDatabase, migrateDatabase } from '@server/database/database'
import { createLogger } from '@server/logger'

import { startLocalSmtpServer } from './local-smtp-server'
import { STAND_IN_IDENTITY_VERIFIERS, STAND_IN_RECEIPT_VERIFIERS } from './stand-in-verifiers'

import type { ReceivedMail } from './local-smtp-server'
import type { ServerDependencies } from '@server/dependencies'
import type { AddressInfo } from 'node:net'

const PREVIEW_ORIGIN = /^http:\/\/(?:localhost|127\.0\.0\.1)(?::\d+)?$/

export interface StandInServerOptions {
  databaseUrl: string
  host?: string
  /** 0, the default, takes a free port. */
  port?: number
  onMail?: (mail: ReceivedMail) => void
  overrides?: Partial<ServerDependencies>
}

export interface StandInServer {
  apiUrl: string
  smtpUrl: string
  dependencies: ServerDependencies
  stop: () => Promise<void>
}

/** The real API on an existing database, with a local SMTP server and the stand-in verifiers. */
export async function startStandInServer(options: StandInServerOptions): Promise<StandInServer> {
  const { databaseUrl, host = '127.0.0.1', port = 0, onMail = () => {}, overrides = {} } = options
  await migrateDatabase(databaseUrl)
  const smtpServer = await startLocalSmtpServer(onMail)
  const logger = overrides.logger ?? createLogger('warn')
  const dependencies: ServerDependencies = {
    database: connectDatabase(databaseUrl, logger),
    mailer: createSmtpMailer(smtpServer.smtpUrl, 'sign-in@skipline.test'),
    receiptVerifiers: STAND_IN_RECEIPT_VERIFIERS,
    identityVerifiers: STAND_IN_IDENTITY_VERIFIERS,
    getTime: () => new Date(),
    logger,
    hashSecret: 'development-only-hash-secret-0000',
    trustedProxies: [],
    ...overrides,
  }

  const api = buildServer(dependencies)
  // Only the browser preview needs CORS; a phone app does not.
  await api.register(cors, { origin: PREVIEW_ORIGIN, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], exposedHeaders: ['retry-after'], maxAge: 600 })
  // The session check replies before the CORS plugin's hook runs, and a browser hides a reply without this header.
  api.addHook('onSend', async ({ headers: { origin = '' } }, reply) => {
    if (reply.statusCode === 401 && PREVIEW_ORIGIN.test(origin))
      reply.header('access-control-allow-origin', origin)
  })

  async function stopServer(): Promise<void> {
    await api.close()
    await Promise.all([dependencies.database.$client.end(), smtpServer.stop()])
  }
  await api.listen({ host, port }).catch(async (error) => {
    await stopServer()
    throw error
  })
  return { apiUrl: `http://127.0.0.1:${(api.server.address() as AddressInfo).port}`, smtpUrl: smtpServer.smtpUrl, dependencies, stop: stopServer }
}
