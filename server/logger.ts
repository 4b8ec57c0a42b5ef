import pino from 'pino'

import type { DestinationStream, LevelWithSilent, Logger } from 'pino'

/**
 * Keeps the root cause's message and drops every other property. Drizzle's wrapper quotes the query
 * parameters, and PostgreSQL's `detail` quotes row values.
 */
function serializeError(error: Error & { code?: string }): object {
  if (error.cause instanceof Error)
    return serializeError(error.cause)
  return {
    type: error.name,
    code: error.code,
    // SMTP replies quote the recipient.
    message: String(error.message).replace(/\S{1,254}@\S+/g, '[address]'),
    stack: error.stack?.split('\n').filter(line => line.startsWith('    at ')).join('\n'),
  }
}

/** JSON lines. Headers and bodies are never logged. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination)
}
