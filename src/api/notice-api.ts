import { noticesResponseSchema } from '@contracts/notice'

import type { ApiClient } from './api-client'
import type { Notice } from '@contracts/notice'

export async function fetchNotices(client: ApiClient): Promise<Notice[]> {
  return noticesResponseSchema.parse((await client.get('/notices')).data).notices
}

export async function acknowledgeNotices(client: ApiClient, ids: string[]): Promise<void> {
  await client.post('/notices/acknowledge', { ids })
}

export async function sendDuelReminder(client: ApiClient, duelId: string): Promise<void> {
  await client.post('/notices', { kind: 'duelReminder', duelId })
}
