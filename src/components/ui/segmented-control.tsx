import { View } from 'react-native'

import { useIsLargeText } from '@/hooks/use-large-text'
import { createThemedStyles } from '@/theme/theme'
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Touchable } from './touchable'

import type { ReactNode } from 'react'

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string
  options: readonly { value: Value, label: string }[]
  value: Value
  onChange: (value: Value) => void
}

const TRACK_PADDING = 3

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: radius.pill, backgroundColor: scheme === 'dark' ? colors.surface2 : colors.surface3 },
  stackedTrack: { flexDirection: 'column', borderRadius: spacing.xxl },
  equalWidth: { flex: 1 },
  segment: {
    minHeight: MIN_TARGET_SIZE - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: scheme === 'dark' ? colors.surface3 : colors.surface1, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}))

export function SegmentedControl<Value extends string | number>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLargeText && styles.stackedTrack]}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={TRACK_PADDING}
          onPress={() => onChange(option.value)}
          style={[styles.segment, !isLargeText && styles.equalWidth, option.value === value && styles.selected]}
        >
          <AppText variant="smallStrong" align="center" color={option.value === value ? 'text' : 'textSecondary'}>{option.label}</AppText>
        </Touchable>
      ))}
    </View>
  )
}
