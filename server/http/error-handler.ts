import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod'

import { ERROR_STATUS } from '@contracts/api-error'

import { ApiError } from './api-error'

import type { ApiErrorBody } from '@contracts/api-error'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError)
    return error
  const { statusCode = 500, validationContext } = error
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [{ instancePath, message }] = error.validation
    const field = instancePath.slice(1).replaceAll('/', '.') || validationContext
    return new ApiError('invalid_request', `${field}: ${message}`, { field })
  }
  if (statusCode === 413)
    return new ApiError('payload_too_large', `body must be at most ${request.routeOptions.bodyLimit} bytes`, { field: 'body' })
  // Malformed JSON, an unsupported content type or a malformed URL.
  if (statusCode < 500)
    return new ApiError('invalid_request', error.message)
  return new ApiError('internal_error', 'the server failed to handle the request')
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, field, retryAfterSec } = convertToApiError(error, request)
  if (ERROR_STATUS[code] >= 500)
    request.log.error({ err: error }, message)
  if (retryAfterSec !== undefined)
    reply.header('retry-after', retryAfterSec)
  reply.code(ERROR_STATUS[code]).send({ code, message, field } satisfies ApiErrorBody)
}
