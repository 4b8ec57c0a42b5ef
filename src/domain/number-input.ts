import { z } from 'zod'

import { formatCount } from './format'

const GROUPED_INTEGER_PATTERN = /^\d{1,3}(?:[\s,.'’]\d{3})+$/

/** Phone keypads type full-width, Arabic-Indic or Persian digits in some locales. */
function normaliseDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066B\u066C]/g, ',')
    .trim()
}

/** Reads `1000`, `1,000`, `1.000` or `1 000`. Returns `null` for any other form. */
export function parseIntegerInput(text: string): number | null {
  const digits = normaliseDigits(text)
  return /^\d+$/.test(digits) || GROUPED_INTEGER_PATTERN.test(digits) ? Number(digits.replace(/\D/g, '')) : null
}

/** Reads `72`, `72.5` or `72,5`. Returns `null` for any other form. */
export function parseDecimalInput(text: string): number | null {
  const digits = normaliseDigits(text).replace(',', '.')
  return /^\d+(?:\.\d*)?$/.test(digits) ? Number(digits) : null
}

/** A form field that holds an integer as typed text. */
export function createIntegerInputSchema({ min, max }: { min: number, max: number }): z.ZodType<number, string> {
  const error = `Enter a whole number from ${formatCount(min)} to ${formatCount(max)}.`
  return z.string().transform(parseIntegerInput).pipe(z.number({ error }).min(min, { error }).max(max, { error }))
}
