import { createIntegerInputSchema, parseDecimalInput, parseIntegerInput } from './number-input'

describe('parseIntegerInput', () => {
  it.each(['1000', '1,000', '1 000', '1.000', '1\u202F000', '1’000', ' 1000 ', '１０００', '١٠٠٠', '۱۰۰۰'])('fault 12: reads %j as 1000', (text) => {
    expect(parseIntegerInput(text)).toBe(1000)
  })

  it.each(['', '1,5', '10.50', '1e3', '-5', '0x10', 'ten'])('rejects %j', (text) => {
    expect(parseIntegerInput(text)).toBeNull()
  })
})

describe('parseDecimalInput', () => {
  it.each(['72,5', '72.5', ' 72.5 ', '72.50', '٧٢٫٥'])('fault 12: reads %j as 72.5', (text) => {
    expect(parseDecimalInput(text)).toBe(72.5)
  })

  it.each(['', '.', '7.2.5', '1e2', 'Infinity'])('rejects %j', (text) => {
    expect(parseDecimalInput(text)).toBeNull()
  })
})

describe('createIntegerInputSchema', () => {
  it.each(['49', '20,001', 'many'])('names the range for %j', (text) => {
    const result = createIntegerInputSchema({ min: 50, max: 20_000 }).safeParse(text)

    expect(result.error.issues[0].message).toBe('Enter a whole number from 50 to 20,000.')
  })
})
