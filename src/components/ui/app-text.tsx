import { StyleSheet, Text } from 'react-native'

import { useTheme } from '@/theme/theme'
import { typography } from '@/theme/tokens'

import type { TextVariant } from '@/theme/tokens'
import type { ReactNode } from 'react'
import type { TextProps } from 'react-native'

export type TextColor = 'text' | 'textSecondary' | 'inverseText' | 'accentText' | 'onAccent' | 'success' | 'warning' | 'danger'

export interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: TextColor
  align?: 'left' | 'center' | 'right'
  /** Gives every digit the same width, for figures that change or line up. */
  isTabular?: boolean
}

const MAX_FONT_SCALE = 2
/** Large text grows less than body text, as in both platforms' own type scales, and stays the larger of the two. */
const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = { heading: 1.7, title: 1.5, display: 1.25 }

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
})

export function AppText({ variant = 'body', color = 'text', align, isTabular, maxFontSizeMultiplier, style, ...textProps }: AppTextProps): ReactNode {
  const { colors } = useTheme()
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  )
}
