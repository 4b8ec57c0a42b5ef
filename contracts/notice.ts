import { z } from 'zod'

import { timestampSchema } from './workout'

export const NOTICE_KINDS = ['duelChallenge', 'duelAccepted', 'duelDeclined', 'duelReminder', 'duelComplete'] as const
export const MAX_NOTICE_COUNT = 50

/** The app words the notification from `kind` and `senderAlias`. */
export const noticeSchema = z.object({
  id: z.uuid(),
  kind: z.enum(NOTICE_KINDS),
  duelId: z.uuid(),
  senderAlias: z.string(),
  createdAt: timestampSchema,
})

/** `GET /notices`: the notices not yet acknowledged, oldest first. */
export const noticesResponseSchema = z.object({ notices: z.array(noticeSchema) })

/** `POST /notices/acknowledge`, once the notifications are raised. */
export const noticeAcknowledgementSchema = z.object({ ids: z.array(z.uuid()).max(MAX_NOTICE_COUNT) })

/** `POST /notices`: reminds the opponent to play, once per duel. The server sends the other kinds itself. */
export const noticeRequestSchema = z.object({ kind: z.literal('duelReminder'), duelId: z.uuid() })

export type NoticeKind = typeof NOTICE_KINDS[number]
export type Notice = z.infer<typeof noticeSchema>
