import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { SectionHeader } from '@/components/ui/section-header'
import { Sheet } from '@/components/ui/sheet'
import { formatTimeOfDay, parseTimeOfDay } from '@/domain/plans/time-of-day'
import { spacing } from '@/theme/tokens'

import type { TimePickerProps } from '@/services/time-picker/time-picker'
import type { ReactNode } from 'react'

const COLUMNS = [
  { part: 'hour', title: 'Hour', values: Array.from({ length: 24 }, (_, index) => index) },
  { part: 'minute', title: 'Minute', values: Array.from({ length: 12 }, (_, index) => index * 5) },
] as const

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  value: { flexBasis: '15%', flexGrow: 1, paddingHorizontal: 0 },
})

export function StandInTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const time = parseTimeOfDay(value)

  return (
    <>
      <Button label={value} aria-label={`${label}, ${value}`} variant="secondary" size="small" onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {COLUMNS.map(({ part, title, values }) => (
          <View key={part} style={styles.group}>
            <SectionHeader title={title} />
            <View style={styles.values}>
              {values.map(number => (
                <Chip
                  key={number}
                  label={String(number).padStart(2, '0')}
                  aria-label={`${title} ${number}`}
                  isSelected={number === time[part]}
                  onPress={() => onChange(formatTimeOfDay({ ...time, [part]: number }))}
                  style={styles.value}
                />
              ))}
            </View>
          </View>
        ))}
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  )
}
