import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { z } from 'zod'

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  }
  catch {
    return undefined
  }
}

/** Copies `text` to the first free `damaged:<index>:<key>`, unless one of those already holds it. */
function preserveDamagedRecord(storage: KeyValueStorage, key: string, text: string): void {
  for (let copyIndex = 0; ; copyIndex++) {
    const copyKey = `damaged:${copyIndex}:${key}`
    const copy = storage.getString(copyKey)
    if (copy === undefined)
      storage.set(copyKey, text)
    if (copy === undefined || copy === text)
      return
  }
}

/** Returns `undefined` for a missing or damaged record. A damaged one is copied, so that no later write destroys it. */
export function readRecord<Value>(storage: KeyValueStorage, key: string, schema: z.ZodType<Value>): Value | undefined {
  const text = storage.getString(key)
  if (text === undefined)
    return undefined

  const result = schema.safeParse(parseJson(text))
  if (!result.success)
    preserveDamagedRecord(storage, key, text)
  return result.data
}
