import { z } from 'zod'

/** The largest request body, except for `POST /sync` (see `SYNC_LIMITS`). */
export const MAX_BODY_BYTES = 64 * 1024

/** The HTTP status of each error code. Only 429 and 5xx are worth a retry. */
export const ERROR_STATUS = {
  invalid_request: 400,
  /** A wrong sign-in code. Not 401, which always means that the session has ended. */
  code_incorrect: 400,
  /** The sign-in code has expired, was used, or has no attempts left. */
  code_expired: 400,
  unauthenticated: 401,
  pro_required: 403,
  membership_required: 403,
  not_found: 404,
  player_not_found: 404,
  invite_not_found: 404,
  purchase_owned_by_other_account: 409,
  duel_id_conflict: 409,
  duel_with_self: 409,
  /** The duel's state does not allow the action, such as declining after accepting. */
  duel_state_conflict: 409,
  invite_already_used: 409,
  attempt_spent: 409,
  duel_expired: 410,
  duel_declined: 410,
  payload_too_large: 413,
  receipt_invalid: 422,
  identity_invalid: 422,
  score_implausible: 422,
  /** Carries a `Retry-After` header, in seconds. */
  rate_limited: 429,
  internal_error: 500,
  /** The database, the mail server, a store or a game service did not answer. */
  service_unavailable: 503,
} as const

export type ApiErrorCode = keyof typeof ERROR_STATUS

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ApiErrorCode[]),
  /** For developers. The app words its own text from `code`. */
  message: z.string(),
  /** The path of the request field at fault, such as `receipt.token`. */
  field: z.string().nullable(),
})

export type ApiErrorBody = z.infer<typeof apiErrorSchema>
