import { useState } from 'react'
import { TextInput, View } from 'react-native'

import { useIsLargeText } from '@/hooks/use-large-text'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { radius, spacing, typography } from '@/theme/tokens'

import { AppText } from './app-text'
import { FieldError } from './field-error'

import type { ReactNode, Ref } from 'react'
import type { TextInputProps } from 'react-native'

export interface TextFieldProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  label: string
  error?: string
  /** Shown beneath the field while there is no error. */
  hint?: string
  /** A unit, shown inside the field after the text. */
  suffix?: string
  /** Controls shown beside the field. */
  trailing?: ReactNode
  onBlur?: () => void
  ref?: Ref<TextInput>
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'center', gap: spacing.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface2,
  },
  // Moves `trailing` to a line of its own.
  fullWidth: { minWidth: '100%' },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}))

export function TextField({ label, error, hint, suffix, trailing, onBlur, style, ...inputProps }: TextFieldProps): ReactNode {
  const isLargeText = useIsLargeText()
  const styles = useStyles()
  const { colors, scheme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  function handleBlur(): void {
    setIsFocused(false)
    onBlur?.()
  }

  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" aria-hidden>{label}</AppText>
      <View style={styles.row}>
        <View style={[styles.box, isLargeText && styles.fullWidth, isFocused && styles.focused, error !== undefined && styles.invalid]}>
          <TextInput
            aria-label={label}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[styles.input, style]}
            {...inputProps}
          />
          {suffix !== undefined && <AppText color="textSecondary">{suffix}</AppText>}
        </View>
        {trailing}
      </View>
      {error === undefined
        ? hint !== undefined && <AppText variant="small" color="textSecondary">{hint}</AppText>
        : <FieldError message={error} />}
    </View>
  )
}
