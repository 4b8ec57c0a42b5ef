import { z } from 'zod'

/** The token is stored with its account, so that no request can go out under another one. */
export const credentialsSchema = z.object({ accountId: z.string(), token: z.string() })

export type Credentials = z.infer<typeof credentialsSchema>

/** Calls take effect in the order in which they are made. */
export interface TokenStorage {
  load: () => Promise<Credentials | null>
  save: (credentials: Credentials) => Promise<void>
  clear: () => Promise<void>
}
