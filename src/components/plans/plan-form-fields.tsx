import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { NumberField } from '@/components/ui/number-field'
import { TextField } from '@/components/ui/text-field'
import { parseIntegerInput } from '@/domain/number-input'
import { DAILY_TARGET_LIMITS } from '@/domain/plans/plan'
import { DAILY_TARGET_STEP } from '@/domain/plans/target-suggestion'
import { spacing } from '@/theme/tokens'

import { ReminderField } from './reminder-field'
import { TargetSuggestionCard } from './target-suggestion-card'
import { WeekdayField } from './weekday-field'

import type { TargetSuggestion } from '@/domain/plans/target-suggestion'
import type { PlanForm } from '@/hooks/use-plan-form'
import type { ReactNode } from 'react'

const TARGET_PRESETS = [200, 500, 1000, 2000]

const styles = StyleSheet.create({
  form: { gap: spacing.xl },
  group: { gap: spacing.md },
})

export function PlanFormFields({ form: { control, trigger }, suggestion }: { form: PlanForm, suggestion: TargetSuggestion }): ReactNode {
  const { field: { ref: nameRef, ...name }, fieldState: nameState } = useController({ control, name: 'name' })
  const { field: { ref: targetRef, ...target }, fieldState: targetState } = useController({ control, name: 'dailyTarget' })
  const { field: weekdays, fieldState: weekdaysState } = useController({ control, name: 'weekdays' })
  const { field: reminderTime } = useController({ control, name: 'reminderTime' })

  // Checked at once: on submit this field may be scrolled out of view, and it cannot take focus.
  function changeWeekdays(value: number[]): void {
    weekdays.onChange(value)
    void trigger('weekdays')
  }

  return (
    <View style={styles.form}>
      <TextField ref={nameRef} label="Name" placeholder="Morning skip" returnKeyType="done" value={name.value} error={nameState.error?.message} onChangeText={name.onChange} />
      <View style={styles.group}>
        <NumberField
          ref={targetRef}
          label="Daily target"
          suffix="jumps"
          limits={DAILY_TARGET_LIMITS}
          step={DAILY_TARGET_STEP}
          presets={TARGET_PRESETS}
          value={target.value}
          error={targetState.error?.message}
          onChangeText={target.onChange}
        />
        <TargetSuggestionCard
          suggestion={suggestion}
          isApplied={parseIntegerInput(target.value) === suggestion.dailyTarget}
          onApply={() => target.onChange(String(suggestion.dailyTarget))}
        />
      </View>
      <WeekdayField value={weekdays.value} error={weekdaysState.error?.message} onChange={changeWeekdays} />
      <View style={styles.group}><ReminderField value={reminderTime.value} onChange={reminderTime.onChange} /></View>
    </View>
  )
}
