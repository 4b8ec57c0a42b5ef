import { useTheme } from '@/theme/theme'

import { Icon } from './icon'
import { ListRow } from './list-row'

import type { ListRowProps } from './list-row'
import type { ReactNode } from 'react'

/** One option of a single-choice list. */
export function ChoiceRow({ isSelected, ...rowProps }: ListRowProps & { isSelected: boolean }): ReactNode {
  const { colors } = useTheme()
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<Icon name={isSelected ? 'check-circle' : 'circle-outline'} size={24} color={isSelected ? colors.accent : colors.textSecondary} />}
      {...rowProps}
    />
  )
}
