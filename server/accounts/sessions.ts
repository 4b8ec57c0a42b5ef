import { createHash, randomBytes } from 'node:crypto'

import { addDays } from 'date-fns'
import { and, eq, gt } from 'drizzle-orm'

import { ApiError } from '@server/http/api-error'

import { sessions } from './tables'

import type { Queryable } from '@server/database/database'

/** A session ends after this many days without a request. */
export const SESSION_IDLE_DAYS = 180

export interface Session {
  accountId: string
  tokenHash: string
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url')
}

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession(database: Queryable, accountId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url')
  await database.insert(sessions).values({ tokenHash: hashToken(token), accountId, expiresAt: addDays(now, SESSION_IDLE_DAYS) })
  return token
}

export async function authenticateSession(database: Queryable, authorization: string | undefined, now: Date): Promise<Session> {
  const token = authorization?.match(/^Bearer (\S+)$/i)?.[1]
  if (!token)
    throw new ApiError('unauthenticated', 'the Authorization header must be "Bearer <token>"')
  const hasToken = eq(sessions.tokenHash, hashToken(token))
  const [session] = await database.select().from(sessions).where(and(hasToken, gt(sessions.expiresAt, now)))
  if (!session)
    throw new ApiError('unauthenticated', 'the session token is unknown or has expired')
  // Extended at most once a day, so that most requests write nothing.
  if (session.expiresAt < addDays(now, SESSION_IDLE_DAYS - 1))
    await database.update(sessions).set({ expiresAt: addDays(now, SESSION_IDLE_DAYS) }).where(hasToken)
  return session
}

export async function deleteSession(database: Queryable, { tokenHash }: Session): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash))
}
