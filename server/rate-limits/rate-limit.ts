import { addMinutes } from 'date-fns'
import { lte, sql } from 'drizzle-orm'
import ipaddr from 'ipaddr.js'

import { ApiError } from '@server/http/api-error'
import { computeKeyedHash } from '@server/keyed-hash'

import { rateLimits } from './tables'

import type { ServerDependencies } from '@server/dependencies'

export const RATE_LIMITS = {
  codesPerAddress: { maxCount: 5, windowMinutes: 15 },
  dailyCodesPerAddress: { maxCount: 20, windowMinutes: 24 * 60 },
  codesPerClient: { maxCount: 30, windowMinutes: 15 },
  signInsPerClient: { maxCount: 60, windowMinutes: 15 },
  receiptsPerAccount: { maxCount: 30, windowMinutes: 15 },
  identitiesPerAccount: { maxCount: 30, windowMinutes: 15 },
  friendLookupsPerAccount: { maxCount: 60, windowMinutes: 15 },
  challengesPerAccount: { maxCount: 30, windowMinutes: 60 },
  inviteCodesPerAccount: { maxCount: 20, windowMinutes: 15 },
} as const

/** The client's address as a rate limit subject. One IPv6 subscriber controls a whole /64. */
export function getClientSubject(address: string): string {
  if (!ipaddr.isValid(address))
    return address
  const parsedAddress = ipaddr.process(address)
  return parsedAddress instanceof ipaddr.IPv6 ? parsedAddress.parts.slice(0, 4).join(':') : parsedAddress.toString()
}

/** Counts one request by `subject`, and throws `rate_limited` when it exceeds the rule. */
export async function enforceRateLimit(
  { database, getTime, hashSecret }: ServerDependencies,
  ruleName: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { maxCount, windowMinutes } = RATE_LIMITS[ruleName]
  const now = getTime()
  const hasExpired = lte(rateLimits.expiresAt, now)
  const [window] = await database.insert(rateLimits)
    .values({ keyHash: computeKeyedHash(hashSecret, `${ruleName}:${subject}`), requestCount: 1, expiresAt: addMinutes(now, windowMinutes) })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        requestCount: sql`case when ${hasExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
        expiresAt: sql`case when ${hasExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning()
  if (window.requestCount > maxCount) {
    const retryAfterSec = Math.ceil((window.expiresAt.getTime() - now.getTime()) / 1000)
    throw new ApiError('rate_limited', `${ruleName} allows ${maxCount} requests in ${windowMinutes} minutes`, { retryAfterSec })
  }
}
