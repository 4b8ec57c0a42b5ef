import { useReducer } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { SectionHeader } from '@/components/ui/section-header'
import { spacing } from '@/theme/tokens'

import type { PropsWithChildren, ReactNode } from 'react'

interface PanelChoiceProps<Value> {
  title: string
  /** Values by label. */
  options: Record<string, Value>
  getValue: () => Value
  setValue: (value: Value) => void
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})

function PanelGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <SectionHeader title={title} />
      <View style={styles.controls}>{children}</View>
    </View>
  )
}

/** One setting of a stand-in. */
export function PanelChoice<Value>({ title, options, getValue, setValue }: PanelChoiceProps<Value>): ReactNode {
  const [currentValue, refreshValue] = useReducer(getValue, undefined, getValue)

  function selectValue(value: Value): void {
    setValue(value)
    refreshValue()
  }

  return (
    <PanelGroup title={title}>
      {Object.entries(options).map(([label, value]) => (
        <Chip key={label} label={label} isSelected={value === currentValue} onPress={() => selectValue(value)} />
      ))}
    </PanelGroup>
  )
}

/** Commands, by label. */
export function PanelActions({ title, actions }: { title: string, actions: Record<string, () => void> }): ReactNode {
  return (
    <PanelGroup title={title}>
      {Object.entries(actions).map(([label, onPress]) => <Button key={label} label={label} variant="secondary" size="small" onPress={onPress} />)}
    </PanelGroup>
  )
}
