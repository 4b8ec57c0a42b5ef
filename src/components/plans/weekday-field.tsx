import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { FieldError } from '@/components/ui/field-error'
import { Touchable } from '@/components/ui/touchable'
import { WEEKDAY_NAMES, WEEKDAYS_FROM_MONDAY } from '@/domain/plans/plan'
import { createThemedStyles } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import type { ReactNode } from 'react'

interface WeekdayFieldProps {
  /** Ascending; 0 is Sunday. */
  value: number[]
  error?: string
  onChange: (weekdays: number[]) => void
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  days: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  day: { flex: 1, maxWidth: 46, aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, borderWidth: 1, borderColor: colors.surface3 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}))

export function WeekdayField({ value, error, onChange }: WeekdayFieldProps): ReactNode {
  const styles = useStyles()

  function toggleWeekday(weekday: number): void {
    onChange(value.includes(weekday) ? value.filter(other => other !== weekday) : [...value, weekday].sort((a, b) => a - b))
  }

  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">Training days</AppText>
      <View style={styles.days}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isSelected = value.includes(weekday)
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={WEEKDAY_NAMES[weekday]}
              aria-checked={isSelected}
              hitSlop={spacing.xs}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.day, isSelected && styles.selected]}
            >
              <AppText variant="smallStrong" color={isSelected ? 'onAccent' : 'textSecondary'} maxFontSizeMultiplier={1.5}>{WEEKDAY_NAMES[weekday][0]}</AppText>
            </Touchable>
          )
        })}
      </View>
      {error === undefined
        ? <AppText variant="small" color="textSecondary">The others are rest days, which never break your run.</AppText>
        : <FieldError message={error} />}
    </View>
  )
}
