import { Switch } from 'react-native'

import { palette } from '@/theme/colors'
import { useTheme } from '@/theme/theme'

import { ListRow } from './list-row'

import type { ListRowProps } from './list-row'
import type { ReactNode } from 'react'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint'> {
  /** Read by screen readers. Defaults to `title`. */
  label?: string
  value: boolean
  disabled?: boolean
  onValueChange: (value: boolean) => void
}

export function SwitchRow({ label, value, disabled, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme()
  const control = (
    <Switch
      // The native Switch ignores aria-label.
      accessibilityLabel={label ?? rowProps.title}
      value={value}
      disabled={disabled}
      onValueChange={onValueChange}
      thumbColor={palette.white}
      trackColor={{ false: palette.neutral[500], true: colors.accent }}
    />
  )
  return <ListRow {...rowProps} trailing={control} />
}
