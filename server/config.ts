import { createPrivateKey, X509Certificate } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { z } from 'zod'

const listSchema = z.string().transform(text => text.split(',').map(item => item.trim()))

/** A path, replaced by the result of `parseContent`, which throws for unusable content. */
function createFileSchema<Content>(description: string, parseContent: (content: Buffer) => Content) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path))
    }
    catch {
      // The parser's message is dropped, because it can quote a key.
      context.addIssue(`${path} must be a readable file with ${description}`)
      return z.NEVER
    }
  })
}

const baseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgresql:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('must be an email address'),
  HASH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8090),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or CIDR ranges')))
    .default([]),
})

const appStoreSchema = z.object({
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: createFileSchema('a PEM private key', content => createPrivateKey(content).export({ type: 'pkcs8', format: 'pem' }).toString()),
  APP_STORE_ROOT_CERTIFICATE_FILES: listSchema.pipe(z.array(createFileSchema('an X.509 certificate', content => new X509Certificate(content).raw))),
  APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
})

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() })
const playStoreSchema = z.object({
  PLAY_STORE_SERVICE_ACCOUNT_FILE: createFileSchema('a service account JSON key', content => serviceAccountSchema.parse(JSON.parse(content.toString()))),
})

const playGamesSchema = z.object({
  PLAY_GAMES_APPLICATION_ID: z.string().regex(/^\d+$/, 'must be numeric'),
  PLAY_GAMES_CLIENT_ID: z.string(),
  PLAY_GAMES_CLIENT_SECRET: z.string(),
})

export type AppStoreConfig = z.infer<typeof appStoreSchema>
export type PlayStoreConfig = z.infer<typeof playStoreSchema>
export type PlayGamesConfig = z.infer<typeof playGamesSchema>

export type ServerConfig = z.infer<typeof baseSchema> & {
  appStore?: AppStoreConfig
  playStore?: PlayStoreConfig
  playGames?: PlayGamesConfig
}

/** Throws one error that names every invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const problems: string[] = []

  function parseGroup<Schema extends z.ZodObject>(schema: Schema): z.infer<Schema> | undefined {
    const { data, error } = schema.safeParse(variables)
    for (const { path: [name], message } of error?.issues ?? [])
      problems.push(`${String(name)}: ${name in variables ? message : 'must be set'}`)
    return data
  }

  /** A group is either complete or entirely unset. */
  function parseOptionalGroup<Schema extends z.ZodObject>(schema: Schema): z.infer<Schema> | undefined {
    return Object.keys(schema.shape).some(name => name in variables) ? parseGroup(schema) : undefined
  }

  const base = parseGroup(baseSchema)
  const groups = { appStore: parseOptionalGroup(appStoreSchema), playStore: parseOptionalGroup(playStoreSchema), playGames: parseOptionalGroup(playGamesSchema) }
  if (!base || problems.length > 0)
    throw new Error(`invalid configuration: ${problems.join('; ')}`)
  return { ...base, ...groups }
}
