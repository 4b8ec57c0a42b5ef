import { z } from 'zod'

import { gamePlayerSchema } from './game-service'
import { timestampSchema } from './workout'

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_LIFETIME_MS = 10 * 60 * 1000
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5
export const MAX_EMAIL_LENGTH = 254
export const ALIAS_LENGTH = { min: 2, max: 24 } as const
export const MAX_RECEIPT_LENGTH = 16 * 1024

// Zero-width and direction marks, which text copied from a contact card or a mail often carries.
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g
// Control characters, unpaired surrogates and direction overrides.
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u

// The messages of these three schemas are shown beside their form fields.

export const emailSchema = z.string()
  .overwrite(text => text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase())
  .max(MAX_EMAIL_LENGTH, { error: 'That email address is too long', abort: true })
  .regex(z.regexes.email, 'Enter an email address like name@example.com')

export const signInCodeSchema = z.string()
  .overwrite(text => text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email')

export const aliasSchema = z.string()
  .overwrite(text => text.normalize('NFC').replace(/\s+/g, ' ').trim())
  .min(ALIAS_LENGTH.min, `Use at least ${ALIAS_LENGTH.min} characters`)
  .max(ALIAS_LENGTH.max, `Use at most ${ALIAS_LENGTH.max} characters`)
  .regex(/[\p{L}\p{N}]/u, 'Include a letter or a number')
  .refine(text => !text.includes('@'), 'Other players see this name, so leave out email addresses and @')
  .refine(text => !UNPRINTABLE_CHARACTER.test(text), 'Use only visible characters')

/** The reply to `GET /account`, `PATCH /account` and `POST /purchases`. */
export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** Generated at first sign-in. The only thing about the account that other players see. */
  alias: z.string(),
  /** Decided by the server from verified purchases. */
  isPro: z.boolean(),
  proExpiresAt: timestampSchema.nullable(),
  isLeaderboardMember: z.boolean(),
  gamePlayers: z.array(gamePlayerSchema),
})

/** `POST /auth/code`. A new code replaces the previous one. */
export const signInCodeRequestSchema = z.object({ email: emailSchema })
export const signInCodeResponseSchema = z.object({ expiresAt: timestampSchema })

/** `POST /auth/session`. Creates the account at first sign-in. `DELETE /auth/session` signs out. */
export const sessionRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema })
export const sessionResponseSchema = z.object({ token: z.string(), account: accountSchema, isNewAccount: z.boolean() })

/** `PATCH /account`. `DELETE /account` removes everything that the server holds. */
export const accountUpdateSchema = z.object({ alias: aliasSchema })

/** `POST /purchases`. Idempotent: send it at sign-in and whenever the store reports a transaction. */
export const purchaseRequestSchema = z.object({
  receipt: z.object({
    store: z.enum(['appStore', 'playStore']),
    token: z.string().max(MAX_RECEIPT_LENGTH).regex(/^[\x20-\x7E]+$/, 'token must be printable ASCII'),
  }),
  /** True only when the user tapped Restore: it takes the purchase from the account that holds it. */
  isRestore: z.boolean().default(false),
})

export type Account = z.infer<typeof accountSchema>
export type SessionRequest = z.infer<typeof sessionRequestSchema>
export type SessionResponse = z.infer<typeof sessionResponseSchema>
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>
