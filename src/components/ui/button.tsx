import { ActivityIndicator, StyleSheet } from 'react-native'

import { useIsLargeText } from '@/hooks/use-large-text'
import { useTheme } from '@/theme/theme'
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens'

import { AppText } from './app-text'
import { Icon } from './icon'
import { Touchable } from './touchable'

import type { IconName } from './icon'
import type { TouchableProps } from './touchable'
import type { Theme } from '@/theme/theme'
import type { ReactNode } from 'react'

export type ButtonVariant = 'primary' | 'secondary' | 'accent' | 'danger' | 'ghost'

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  variant?: ButtonVariant
  size?: keyof typeof BUTTON_HEIGHTS
  icon?: IconName
  isLoading?: boolean
  /** Limits the label's growth with the system text size. */
  maxFontScale?: number
}

const BUTTON_HEIGHTS = { small: MIN_TARGET_SIZE, medium: 52, large: 60 } as const

function getButtonColors({ colors, scheme }: Theme, variant: ButtonVariant): { background: string, foreground: string } {
  return {
    primary: { background: colors.inverseSurface, foreground: colors.inverseText },
    secondary: { background: scheme === 'dark' ? colors.surface2 : colors.surface3, foreground: colors.text },
    accent: { background: colors.accent, foreground: colors.onAccent },
    danger: { background: colors.danger, foreground: colors.inverseText },
    ghost: { background: 'transparent', foreground: colors.text },
  }[variant]
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  narrowPadding: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
})

export function Button({ label, variant = 'primary', size = 'medium', icon, isLoading, maxFontScale, disabled, style, ...touchableProps }: ButtonProps): ReactNode {
  const isLargeText = useIsLargeText()
  const { background, foreground } = getButtonColors(useTheme(), variant)
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isLargeText && styles.narrowPadding, { minHeight: BUTTON_HEIGHTS[size], backgroundColor: background }, style]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator color={foreground} /> : icon && !isLargeText && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant={size === 'small' ? 'smallStrong' : 'bodyStrong'} align="center" maxFontSizeMultiplier={maxFontScale} style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </Touchable>
  )
}
