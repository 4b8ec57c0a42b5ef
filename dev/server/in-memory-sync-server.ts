// No Node imports: the app's tests import this file too.

import { syncRequestSchema, takeSyncPage } from '@contracts/sync'
import { ApiError } from '@server/http/api-error'
import { getRecordKey, groupRecordsByKind, parseRecords, selectChangedRecords } from '@server/sync/sync-records'

import type { SyncRequest, SyncResponse } from '@contracts/sync'
import type { SyncRecord } from '@server/sync/sync-records'

/** One account's cloud copy. `server/sync/sync-contract.test.ts` holds it to the real server's behaviour. */
export interface InMemorySyncServer {
  /** `POST /sync`. Rejects with an `ApiError` where the real server replies with one. */
  sync: (request: SyncRequest) => Promise<SyncResponse>
  /** Stands in for `POST /purchases`. The account starts with Pro. */
  setPro: (isPro: boolean) => Promise<void>
}

interface StoredRecord {
  sequence: number
  json: string
}

function parseRequest(request: SyncRequest): SyncRequest {
  const result = syncRequestSchema.safeParse(JSON.parse(JSON.stringify(request)))
  if (!result.success) {
    const [{ path, message }] = result.error.issues
    throw new ApiError('invalid_request', message, { field: path.join('.') })
  }
  return result.data
}

export function createInMemorySyncServer(): InMemorySyncServer {
  /** In order of `sequence`. */
  const recordsByKey = new Map<string, StoredRecord>()
  let latestSequence = 0
  let hasPro = true

  function pushRecords(candidates: SyncRecord[]): void {
    const storedRecords = candidates.flatMap(record => recordsByKey.get(getRecordKey(record)) ?? []).map(({ json }) => JSON.parse(json))
    for (const record of selectChangedRecords(storedRecords, candidates)) {
      latestSequence += 1
      recordsByKey.delete(getRecordKey(record))
      recordsByKey.set(getRecordKey(record), { sequence: latestSequence, json: JSON.stringify(record) })
    }
  }

  function pullRecords(cursor: number, endSequence: number): Omit<SyncResponse, 'rejected'> {
    const changes = [...recordsByKey.values()].filter(({ sequence }) => sequence > cursor && sequence <= endSequence)
    const page = takeSyncPage(changes, ({ json }) => json.length)
    const hasMore = page.length < changes.length
    return { cursor: hasMore ? page[page.length - 1].sequence : latestSequence, hasMore, ...groupRecordsByKind(page.map(({ json }) => JSON.parse(json))) }
  }

  return {
    async sync(input) {
      const request = parseRequest(input)
      if (!hasPro)
        throw new ApiError('pro_required', 'sync requires an active Pro purchase on this account')
      const previousSequence = latestSequence
      const { records, rejected } = parseRecords(request)
      pushRecords(records)
      return { ...pullRecords(request.cursor > previousSequence ? 0 : request.cursor, previousSequence), rejected }
    },
    async setPro(isPro) {
      hasPro = isPro
    },
  }
}
