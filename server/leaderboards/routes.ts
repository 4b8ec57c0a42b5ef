import { leaderboardQuerySchema, leaderboardSchema, scoreParamsSchema, scoreRequestSchema } from '@contracts/leaderboard'

import { getUtcDate } from './boards'
import { getLeaderboard } from './leaderboard'
import { joinLeaderboards, leaveLeaderboards, submitScore, withdrawScore } from './scores'

import type { ServerDependencies } from '@server/dependencies'
import type { Api } from '@server/http/api'

export function registerLeaderboardRoutes(api: Api, { database, getTime }: ServerDependencies): void {
  api.get('/leaderboards', { schema: { querystring: leaderboardQuerySchema, response: { 200: leaderboardSchema } } }, ({ session, query }) => {
    return getLeaderboard(database, session.accountId, query.period, query.date ?? getUtcDate(getTime()))
  })

  api.put('/leaderboards/membership', async ({ session }, reply) => {
    await joinLeaderboards(database, session.accountId)
    return reply.code(204).send()
  })

  api.delete('/leaderboards/membership', async ({ session }, reply) => {
    await leaveLeaderboards(database, session.accountId)
    return reply.code(204).send()
  })

  api.post('/scores', { schema: { body: scoreRequestSchema } }, async ({ session, body }, reply) => {
    await submitScore(database, session.accountId, body, getTime())
    return reply.code(204).send()
  })

  api.delete('/scores/:workoutId', { schema: { params: scoreParamsSchema } }, async ({ session, params }, reply) => {
    await withdrawScore(database, session.accountId, params.workoutId)
    return reply.code(204).send()
  })
}
