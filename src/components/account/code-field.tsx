import { TextInput, View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { FieldError } from '@/components/ui/field-error'
import { useAnnouncement } from '@/hooks/use-announcement'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'
import { SIGN_IN_CODE_LENGTH } from '@contracts/account'

import type { ReactNode } from 'react'

interface CodeFieldProps {
  code: string
  error?: string
  /** Receives only digits, whatever was typed or pasted. */
  onChangeCode: (code: string) => void
}

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index)

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.surface3,
    backgroundColor: colors.surface1,
  },
  next: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // The real input lies over the boxes, so that taps, paste and autofill reach it. iOS ignores touches on a view below 0.01 opacity.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' },
}))

export function CodeField({ code, error, onChangeCode }: CodeFieldProps): ReactNode {
  const styles = useStyles()
  const { scheme } = useTheme()
  useAnnouncement(error)
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {DIGIT_INDEXES.map(index => (
            <View key={index} style={[styles.box, error !== undefined && styles.invalid, index === code.length && styles.next]}>
              <AppText variant="title" maxFontSizeMultiplier={1.4}>{code[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Six-digit code"
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          value={code}
          onChangeText={text => onChangeCode(text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
          style={styles.input}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  )
}
