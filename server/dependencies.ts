import type { Mailer } from '@server/accounts/mailer'
import type { Database } from '@server/database/database'
import type { IdentityVerifiers } from '@server/game-service/identity-verifier'
import type { ReceiptVerifiers } from '@server/purchases/receipt-verifier'
import type { Logger } from 'pino'

export interface ServerDependencies {
  database: Database
  mailer: Mailer
  receiptVerifiers: ReceiptVerifiers
  identityVerifiers: IdentityVerifiers
  /** The server's only source of the date; no query uses the database's clock. */
  getTime: () => Date
  logger: Logger
  /** The HMAC key for sign-in codes and rate limit subjects. The same on every instance. */
  hashSecret: string
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[]
}
