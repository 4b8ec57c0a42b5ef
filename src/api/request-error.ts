import { isAxiosError } from 'axios'

import { apiErrorSchema, ERROR_STATUS } from '@contracts/api-error'

import type { ApiErrorCode } from '@contracts/api-error'

/** The server's refusal. Any other error of a request means that no valid reply arrived. */
export class RequestError extends Error {
  constructor(readonly code: ApiErrorCode, message: string, readonly retryAfterSec: number | null = null) {
    super(message)
    this.name = 'RequestError'
  }
}

export function getErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof RequestError ? error.code : null
}

/** Whether the same request would be refused again, also later and after a new sign-in. */
export function isPermanentFailure(error: unknown): error is RequestError {
  return error instanceof RequestError && ERROR_STATUS[error.code] < 500 && error.code !== 'unauthenticated' && error.code !== 'rate_limited'
}

/** Only a body in the API's error format counts as a refusal: a proxy's 401 or 404 does not. */
export function mapRequestError(error: unknown): unknown {
  const response = isAxiosError(error) ? error.response : undefined
  const { data: body } = apiErrorSchema.safeParse(response?.data)
  return body === undefined ? error : new RequestError(body.code, body.message, Number(response?.headers['retry-after']) || null)
}
