import { noticeAcknowledgementSchema, noticeRequestSchema, noticesResponseSchema } from '@contracts/notice'

import { acknowledgeNotices, listNotices, sendReminder } from './notices'

import type { ServerDependencies } from '@server/dependencies'
import type { Api } from '@server/http/api'

export function registerNoticeRoutes(api: Api, { database, getTime }: ServerDependencies): void {
  api.get('/notices', { schema: { response: { 200: noticesResponseSchema } } }, async ({ session }) => {
    return { notices: await listNotices(database, session.accountId, getTime()) }
  })

  api.post('/notices', { schema: { body: noticeRequestSchema } }, async ({ session, body }, reply) => {
    await database.transaction(transaction => sendReminder({ transaction, accountId: session.accountId, now: getTime() }, body.duelId))
    return reply.code(204).send()
  })

  api.post('/notices/acknowledge', { schema: { body: noticeAcknowledgementSchema } }, async ({ session, body }, reply) => {
    await acknowledgeNotices(database, session.accountId, body.ids)
    return reply.code(204).send()
  })
}
