import { duelAttemptRequestSchema, duelJoinRequestSchema, duelParamsSchema, duelRequestSchema, duelResultRequestSchema, duelSchema, duelsResponseSchema } from '@contracts/duel'
import { enforceRateLimit } from '@server/rate-limits/rate-limit'

import { recordAttempt } from './attempts'
import { acceptDuel, createDuel, declineDuel, joinDuel } from './challenges'
import { listDuels } from './duel-queries'

import type { DuelContext } from './duel-queries'
import type { Duel } from '@contracts/duel'
import type { ServerDependencies } from '@server/dependencies'
import type { Api } from '@server/http/api'

export function registerDuelRoutes(api: Api, dependencies: ServerDependencies): void {
  const { database, getTime } = dependencies
  const response = { 200: duelSchema }

  /** Runs `action` in a transaction, and returns the duel whose id it resolves to. */
  function runDuelAction(accountId: string, action: (context: DuelContext) => Promise<string>): Promise<Duel> {
    const now = getTime()
    return database.transaction(async (transaction) => {
      const duelId = await action({ transaction, accountId, now })
      const [duel] = await listDuels(transaction, accountId, now, duelId)
      return duel
    })
  }

  api.get('/duels', { schema: { response: { 200: duelsResponseSchema } } }, async ({ session }) => {
    return { duels: await listDuels(database, session.accountId, getTime()) }
  })

  api.post('/duels', { schema: { body: duelRequestSchema, response } }, async ({ session, body }) => {
    await enforceRateLimit(dependencies, 'challengesPerAccount', session.accountId)
    return runDuelAction(session.accountId, context => createDuel(context, body))
  })

  api.post('/duels/join', { schema: { body: duelJoinRequestSchema, response } }, async ({ session, body }) => {
    await enforceRateLimit(dependencies, 'inviteCodesPerAccount', session.accountId)
    return runDuelAction(session.accountId, context => joinDuel(context, body.inviteCode))
  })

  api.post('/duels/:id/accept', { schema: { params: duelParamsSchema, response } }, ({ session, params }) => {
    return runDuelAction(session.accountId, context => acceptDuel(context, params.id))
  })

  api.post('/duels/:id/decline', { schema: { params: duelParamsSchema, response } }, ({ session, params }) => {
    return runDuelAction(session.accountId, context => declineDuel(context, params.id))
  })

  api.post('/duels/:id/attempt', { schema: { params: duelParamsSchema, body: duelAttemptRequestSchema, response } }, ({ session, params, body }) => {
    return runDuelAction(session.accountId, context => recordAttempt(context, params.id, body.attemptId, null))
  })

  api.post('/duels/:id/result', { schema: { params: duelParamsSchema, body: duelResultRequestSchema, response } }, ({ session, params, body }) => {
    return runDuelAction(session.accountId, context => recordAttempt(context, params.id, body.attemptId, body.jumps))
  })
}
