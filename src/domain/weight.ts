import { z } from 'zod'

import { parseDecimalInput } from './number-input'
import { WEIGHT_LIMITS_KG } from './profile'

import type { UnitSystem } from './profile'

export const WEIGHT_UNITS = {
  metric: { symbol: 'kg', kgPerUnit: 1 },
  imperial: { symbol: 'lb', kgPerUnit: 0.45359237 },
} as const

/** The weight in the user's unit, to one decimal, without the symbol. Empty when unset. */
export function formatWeightInput(weightKg: number | null, unitSystem: UnitSystem): string {
  return weightKg === null ? '' : String(Number((weightKg / WEIGHT_UNITS[unitSystem].kgPerUnit).toFixed(1)))
}

/** Typed weight in the user's unit to unrounded kilograms. Blank text means no weight. */
export function createWeightInputSchema(unitSystem: UnitSystem): z.ZodType<number | null, string> {
  const { symbol, kgPerUnit } = WEIGHT_UNITS[unitSystem]
  const minimum = Math.ceil(WEIGHT_LIMITS_KG.min / kgPerUnit)
  const maximum = Math.floor(WEIGHT_LIMITS_KG.max / kgPerUnit)

  return z.string().transform((text, context) => {
    if (text.trim() === '')
      return null
    const weightKg = (parseDecimalInput(text) ?? Number.NaN) * kgPerUnit
    if (weightKg >= WEIGHT_LIMITS_KG.min && weightKg <= WEIGHT_LIMITS_KG.max)
      return weightKg
    context.addIssue(`Enter a weight from ${minimum} to ${maximum} ${symbol}.`)
    return z.NEVER
  })
}
