import { createHmac } from 'node:crypto'

/** For values with few possibilities, which an unkeyed hash would not hide from a database reader. */
export function computeKeyedHash(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url')
}
