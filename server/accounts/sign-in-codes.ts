import { randomInt, timingSafeEqual } from 'node:crypto'

import { addMilliseconds } from 'date-fns'
import { and, eq, gt, lt, sql } from 'drizzle-orm'

import { MAX_SIGN_IN_ATTEMPT_COUNT, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@contracts/account'
import { ApiError } from '@server/http/api-error'
import { callUpstream } from '@server/http/upstream'
import { computeKeyedHash } from '@server/keyed-hash'

import { signInCodes } from './tables'

import type { SessionRequest } from '@contracts/account'
import type { Queryable } from '@server/database/database'
import type { ServerDependencies } from '@server/dependencies'

function hashCredentials(secret: string, { email, code }: SessionRequest): { emailHash: string, codeHash: string } {
  return { emailHash: computeKeyedHash(secret, email), codeHash: computeKeyedHash(secret, `${email}:${code}`) }
}

function createExpiredCodeError(): ApiError {
  return new ApiError('code_expired', 'code has expired, was used or has no attempts left; request a new one', { field: 'code' })
}

/** Mails a new code and returns its expiry. When the mail fails, the previous code stays valid. */
export async function issueSignInCode({ database, mailer, getTime, hashSecret }: ServerDependencies, email: string): Promise<Date> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  await callUpstream('the mail server', () => mailer.sendSignInCode(email, code))
  const row = { ...hashCredentials(hashSecret, { email, code }), attemptCount: 0, expiresAt: addMilliseconds(getTime(), SIGN_IN_CODE_LIFETIME_MS) }
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.emailHash, set: row })
  return row.expiresAt
}

/**
 * Spends one attempt, and returns the code's hash when it is correct. It must run outside a
 * transaction, or the rollback after a wrong code would refund the attempt.
 */
export async function checkSignInCode({ database, getTime, hashSecret }: ServerDependencies, request: SessionRequest): Promise<string> {
  const { emailHash, codeHash } = hashCredentials(hashSecret, request)
  const [row] = await database.update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(
      eq(signInCodes.emailHash, emailHash),
      gt(signInCodes.expiresAt, getTime()),
      lt(signInCodes.attemptCount, MAX_SIGN_IN_ATTEMPT_COUNT),
    ))
    .returning()
  if (!row)
    throw createExpiredCodeError()
  if (!timingSafeEqual(Buffer.from(row.codeHash), Buffer.from(codeHash)))
    throw new ApiError('code_incorrect', `code is incorrect; attempts left: ${MAX_SIGN_IN_ATTEMPT_COUNT - row.attemptCount}`, { field: 'code' })
  return codeHash
}

/** Of concurrent requests with the correct code, only one deletes the row and succeeds. */
export async function consumeSignInCode(database: Queryable, codeHash: string): Promise<void> {
  const { rowCount } = await database.delete(signInCodes).where(eq(signInCodes.codeHash, codeHash))
  if (rowCount === 0)
    throw createExpiredCodeError()
}
