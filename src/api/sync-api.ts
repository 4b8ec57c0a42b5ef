import { syncResponseSchema } from '@contracts/sync'

import type { ApiClient } from './api-client'
import type { SyncRequest, SyncResponse } from '@contracts/sync'

export async function exchangeSyncPage(client: ApiClient, request: SyncRequest): Promise<SyncResponse> {
  return syncResponseSchema.parse((await client.post('/sync', request)).data)
}
