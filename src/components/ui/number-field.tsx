import { StyleSheet, View } from 'react-native'

import { formatCount } from '@/domain/format'
import { parseIntegerInput } from '@/domain/number-input'
import { spacing } from '@/theme/tokens'

import { Chip } from './chip'
import { IconButton } from './icon-button'
import { TextField } from './text-field'

import type { TextFieldProps } from './text-field'
import type { ReactNode } from 'react'

interface NumberFieldProps extends Omit<TextFieldProps, 'trailing'> {
  /** The text as typed; `createIntegerInputSchema` validates it. */
  value: string
  onChangeText: (text: string) => void
  limits: { min: number, max: number }
  step?: number
  presets?: readonly number[]
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1 },
})

/** An integer field with steppers and optional presets. */
export function NumberField({ limits, step = 1, presets, ...fieldProps }: NumberFieldProps): ReactNode {
  const { label, value, onChangeText } = fieldProps
  const number = parseIntegerInput(value)

  function stepBy(delta: number): void {
    onChangeText(String(number === null ? limits.min : Math.min(limits.max, Math.max(limits.min, number + delta))))
  }

  const steppers = (
    <>
      <IconButton icon="minus" label={`Decrease ${label}`} disabled={number === limits.min} onPress={() => stepBy(-step)} />
      <IconButton icon="plus" label={`Increase ${label}`} disabled={number === limits.max} onPress={() => stepBy(step)} />
    </>
  )

  return (
    <View style={styles.field}>
      <TextField inputMode="numeric" returnKeyType="done" selectTextOnFocus trailing={steppers} {...fieldProps} />
      {presets && (
        <View role="radiogroup" aria-label={`${label} presets`} style={styles.presets}>
          {presets.map(preset => (
            <Chip key={preset} label={formatCount(preset)} isSelected={preset === number} onPress={() => onChangeText(String(preset))} style={styles.preset} />
          ))}
        </View>
      )}
    </View>
  )
}
