import { View } from 'react-native'

import { createThemedStyles } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import { Touchable } from './touchable'

import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'

interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface1,
  },
}))

export function Card({ onPress, style, ...viewProps }: CardProps): ReactNode {
  const cardStyle = [useStyles().card, style]
  return onPress ? <Touchable onPress={onPress} style={cardStyle} {...viewProps} /> : <View style={cardStyle} {...viewProps} />
}
