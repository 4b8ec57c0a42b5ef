import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

import { useTheme } from '@/theme/theme'

import type { ComponentProps, ReactNode } from 'react'

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name']

interface IconProps {
  name: IconName
  size?: number
  /** Defaults to the theme's text colour. */
  color?: string
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 22, color }: IconProps): ReactNode {
  const { colors } = useTheme()
  return <MaterialCommunityIcons name={name} size={size} color={color ?? colors.text} aria-hidden />
}
