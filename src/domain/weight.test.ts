import fc from 'fast-check'

import { createWeightInputSchema, formatWeightInput } from './weight'

describe('weight input', () => {
  it('treats blank text as no weight', () => {
    expect(createWeightInputSchema('metric').parse('  ')).toBeNull()
  })

  it('converts pounds to kilograms', () => {
    expect(createWeightInputSchema('imperial').parse('233')).toBeCloseTo(105.687)
  })

  it.each([['metric', '19.9', '20 to 300 kg'], ['metric', '300.1', '20 to 300 kg'], ['imperial', '44', '45 to 661 lb']])('names the %s range for %s', (unitSystem, text, range) => {
    expect(createWeightInputSchema(unitSystem).safeParse(text).error.issues[0].message).toBe(`Enter a weight from ${range}.`)
  })

  it('shows every weight in pounds as it was typed', () => {
    fc.assert(fc.property(fc.integer({ min: 450, max: 6610 }), (tenthsOfPound) => {
      const text = String(tenthsOfPound / 10)
      expect(formatWeightInput(createWeightInputSchema('imperial').parse(text), 'imperial')).toBe(text)
    }), { seed: 1 })
  })
})
