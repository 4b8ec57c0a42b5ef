import type { ApiErrorCode } from '@contracts/api-error'

interface ApiErrorOptions {
  field?: string
  retryAfterSec?: number
  cause?: unknown
}

/** A refusal that is sent to the client as it is. Thrown in a transaction, it rolls it back. */
export class ApiError extends Error {
  readonly code: ApiErrorCode
  readonly field: string | null
  readonly retryAfterSec: number | undefined

  constructor(code: ApiErrorCode, message: string, { field, retryAfterSec, cause }: ApiErrorOptions = {}) {
    super(message, { cause })
    this.code = code
    this.field = field ?? null
    this.retryAfterSec = retryAfterSec
  }
}
