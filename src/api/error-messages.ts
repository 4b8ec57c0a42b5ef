import { formatQuantity } from '@/domain/format'

import { RequestError } from './request-error'

import type { ApiErrorCode } from '@contracts/api-error'

const MESSAGE_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  code_incorrect: 'That code isn’t right. Check the latest email and try again.',
  code_expired: 'That code no longer works. Ask for a new one.',
  unauthenticated: 'You’ve been signed out. Sign in and try again.',
  not_found: 'That duel no longer exists.',
  player_not_found: 'That player no longer has a Skipline account.',
  invite_not_found: 'No duel has that code. Check it and try again.',
  invite_already_used: 'Someone else has already used that code.',
  duel_with_self: 'That’s your own duel. Send the code to a friend.',
  duel_state_conflict: 'That duel has already moved on.',
  attempt_spent: 'You had already started this duel on another phone.',
  duel_expired: 'That duel has expired.',
  duel_declined: 'That duel was called off.',
  identity_invalid: 'Your player profile couldn’t be confirmed. Please try again.',
}

/** Text for the user about a failed request. */
export function describeRequestError(error: unknown): string {
  if (!(error instanceof RequestError))
    return 'Skipline can’t be reached. Check your connection and try again.'
  if (error.code === 'rate_limited')
    return `Too many tries. Try again in ${formatQuantity(Math.ceil((error.retryAfterSec ?? 60) / 60), 'minute')}.`
  return MESSAGE_BY_CODE[error.code] ?? 'Something went wrong on our side. Please try again soon.'
}
