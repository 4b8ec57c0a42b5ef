import { findOrCreateAccount } from '@server/accounts/account-rows'
import { createSession } from '@server/accounts/sessions'
import { accounts, signInCodes } from '@server/accounts/tables'
import { boardHistograms } from '@server/leaderboards/tables'
import { rateLimits } from '@server/rate-limits/tables'

import { createThrowawayDatabase } from './databases'
import { seedDatabase } from './seed'
import { startStandInServer } from './stand-in-server'

import type { ReceivedMail } from './local-smtp-server'
import type { StandInServer, StandInServerOptions } from './stand-in-server'

export interface ThrowawayServerOptions extends Pick<StandInServerOptions, 'port' | 'overrides'> {
  /** The clock stands at this time until it is moved. Without it, the clock follows the system's. */
  startTimeMs?: number
}

export interface ThrowawayServer extends StandInServer {
  databaseUrl: string
  mailbox: ReceivedMail[]
  /** The latest code mailed to `email`. It is there once `POST /auth/code` has replied. */
  getSignInCode: (email: string) => string
  advanceTime: (durationMs: number) => void
  /** Signs `email` in without a code, creating its account if need be. */
  createSession: (email: string) => Promise<{ accountId: string, token: string }>
  seed: () => Promise<void>
  /** Empties the database and the mailbox, and undoes `advanceTime`. */
  reset: () => Promise<void>
}

/** The real API on loopback, for Jest, Playwright and benchmarks. `stop` drops its database. */
export async function startThrowawayServer({ port, overrides, startTimeMs }: ThrowawayServerOptions = {}): Promise<ThrowawayServer> {
  const { databaseUrl, drop } = await createThrowawayDatabase()
  const mailbox: ReceivedMail[] = []
  let offsetMs = 0
  const getTime = (): Date => new Date((startTimeMs ?? Date.now()) + offsetMs)

  const server = await startStandInServer({ databaseUrl, port, onMail: mail => mailbox.push(mail), overrides: { getTime, ...overrides } })
    .catch(async (error) => {
      await drop()
      throw error
    })
  const { database } = server.dependencies

  return {
    ...server,
    databaseUrl,
    mailbox,
    getSignInCode(email) {
      const code = mailbox.findLast(mail => mail.recipient === email)?.code
      if (!code)
        throw new Error(`mailbox has no sign-in code for ${email}`)
      return code
    },
    advanceTime(durationMs) {
      offsetMs += durationMs
    },
    async createSession(email) {
      const { accountId } = await findOrCreateAccount(database, email, getTime())
      return { accountId, token: await createSession(database, accountId, getTime()) }
    },
    seed: () => seedDatabase(server.dependencies),
    async reset() {
      // Every other table cascades from `accounts`.
      for (const table of [accounts, signInCodes, rateLimits, boardHistograms])
        await database.delete(table)
      mailbox.length = 0
      offsetMs = 0
    },
    async stop() {
      await server.stop()
      await drop()
    },
  }
}
