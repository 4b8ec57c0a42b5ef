import { TextField } from '@/components/ui/text-field'
import { WEIGHT_UNITS } from '@/domain/weight'

import type { TextFieldProps } from '@/components/ui/text-field'
import type { UnitSystem } from '@/domain/profile'
import type { ReactNode } from 'react'

/** Its text is validated by `createWeightInputSchema`. */
export function WeightField({ unitSystem, ...fieldProps }: Omit<TextFieldProps, 'label'> & { unitSystem: UnitSystem }): ReactNode {
  return (
    <TextField
      label="Body weight"
      placeholder="Optional"
      hint="Used only for calories. Without it, we show an estimate."
      suffix={WEIGHT_UNITS[unitSystem].symbol}
      inputMode="decimal"
      returnKeyType="done"
      {...fieldProps}
    />
  )
}
