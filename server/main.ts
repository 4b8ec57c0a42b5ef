import { existsSync } from 'node:fs'

import { createSmtpMailer } from './accounts/mailer'
import { buildServer } from './build-server'
import { parseConfig } from './config'
import { connectDatabase, migrateDatabase } from './database/database'
import { createLogger } from './logger'
import { createIdentityVerifiers, createReceiptVerifiers } from './production-verifiers'

const SHUTDOWN_TIMEOUT_MS = 20_000

const logger = createLogger('info')

function exitWithError(err: unknown, message: string): never {
  logger.fatal({ err }, message)
  process.exit(1)
}

async function startServer(): Promise<void> {
  if (existsSync('.env'))
    process.loadEnvFile('.env')
  const config = parseConfig(process.env)
  logger.level = config.LOG_LEVEL
  for (const name of ['appStore', 'playStore', 'playGames'] as const) {
    if (!config[name])
      logger.warn(`${name} is not configured; requests that need it get status 503`)
  }

  await migrateDatabase(config.DATABASE_URL).catch(error => exitWithError(error, 'cannot connect to or migrate the database at DATABASE_URL'))
  const database = connectDatabase(config.DATABASE_URL, logger)
  const getTime = (): Date => new Date()
  const api = buildServer({
    database,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    receiptVerifiers: createReceiptVerifiers(config),
    identityVerifiers: createIdentityVerifiers(config, getTime),
    getTime,
    logger,
    hashSecret: config.HASH_SECRET,
    trustedProxies: config.TRUSTED_PROXIES,
  })

  /** Stops accepting connections, finishes the requests in progress, then closes the pool. */
  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    logger.info({ signal }, 'server is stopping')
    setTimeout(() => exitWithError(new Error(`requests still open after ${SHUTDOWN_TIMEOUT_MS} ms`), 'shutdown timed out'), SHUTDOWN_TIMEOUT_MS)
    await api.close()
    await database.$client.end()
    process.exit(0)
  }
  process.once('SIGTERM', stopServer)
  process.once('SIGINT', stopServer)

  await api.listen({ host: config.HOST, port: config.PORT })
}

startServer().catch(error => exitWithError(error, 'server failed to start'))
