import { createThemedStyles } from '@/theme/theme'
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Touchable } from './touchable'

import type { TouchableProps } from './touchable'
import type { ReactNode } from 'react'

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string
  isSelected?: boolean
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.surface3,
  },
  selected: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
}))

/** A preset or filter. */
export function Chip({ label, isSelected = false, style, ...touchableProps }: ChipProps): ReactNode {
  const styles = useStyles()
  return (
    <Touchable role="radio" aria-checked={isSelected} style={[styles.chip, isSelected && styles.selected, style]} {...touchableProps}>
      <AppText variant="smallStrong" color={isSelected ? 'inverseText' : 'text'}>{label}</AppText>
    </Touchable>
  )
}
