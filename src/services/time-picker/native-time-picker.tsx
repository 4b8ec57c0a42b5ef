import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform, Pressable, Text } from 'react-native'

import { formatTimeOfDay, parseTimeOfDay } from '@/domain/plans/time-of-day'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { MIN_TARGET_SIZE, radius, spacing, typography } from '@/theme/tokens'

import type { TimePickerProps } from './time-picker'
import type { ReactNode } from 'react'

const useStyles = createThemedStyles(({ colors }) => ({
  button: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg, borderRadius: radius.md, backgroundColor: colors.surface2 },
  pressed: { backgroundColor: colors.surface3 },
  time: { ...typography.bodyStrong, color: colors.text },
}))

/** The pickers take a Date. This one has no daylight-saving change, so every time of day exists on it. */
function convertToDate(time: string): Date {
  const { hour, minute } = parseTimeOfDay(time)
  return new Date(2026, 0, 15, hour, minute)
}

export function NativeTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const styles = useStyles()
  const { colors, scheme } = useTheme()
  const pickerProps = {
    mode: 'time' as const,
    value: convertToDate(value),
    onValueChange: (_event: unknown, date: Date) => onChange(formatTimeOfDay({ hour: date.getHours(), minute: date.getMinutes() })),
  }

  // The app shows every time on the 24-hour clock, so both pickers are set to it.
  if (Platform.OS === 'ios')
    return <DateTimePicker {...pickerProps} display="compact" locale="en-GB" themeVariant={scheme} accentColor={colors.accent} accessibilityLabel={label} />

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.time}>{value}</Text>
    </Pressable>
  )
}
