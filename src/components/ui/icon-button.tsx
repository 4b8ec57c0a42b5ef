import { createThemedStyles } from '@/theme/theme'
import { MIN_TARGET_SIZE, radius } from '@/theme/tokens'

import { Icon } from './icon'
import { Touchable } from './touchable'

import type { IconName } from './icon'
import type { TouchableProps } from './touchable'
import type { ReactNode } from 'react'

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName
  /** Read by screen readers. */
  label: string
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.surface3,
    backgroundColor: colors.surface1,
  },
}))

export function IconButton({ icon, label, style, ...touchableProps }: IconButtonProps): ReactNode {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} />
    </Touchable>
  )
}
