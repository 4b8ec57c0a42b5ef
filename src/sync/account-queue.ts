import { createAccountClient } from '@/api/api-client'
import { isPermanentFailure } from '@/api/request-error'

import { startOutboxWorker } from './outbox-worker'

import type { AppContext } from './app-context'
import type { ApiClient } from '@/api/api-client'
import type { RequestError } from '@/api/request-error'
import type { OutboxItem } from '@/stores/outbox-store'

interface AccountWorkerOptions {
  accountId: string
  kind: string
  send: (client: ApiClient, item: OutboxItem) => Promise<void>
  /** Called before an item that the server will never accept is dropped. */
  handleRefusal: (error: RequestError, item: OutboxItem) => void
}

/** Delivers one kind of one account's outbox items to the API. */
export function startAccountWorker(context: AppContext, { accountId, kind, send, handleRefusal }: AccountWorkerOptions): () => void {
  const client = createAccountClient(context, accountId)
  return startOutboxWorker(context, {
    accountId,
    kind,
    deliver: item => send(client, item).catch((error) => {
      if (!isPermanentFailure(error))
        throw error
      handleRefusal(error, item)
    }),
  })
}
