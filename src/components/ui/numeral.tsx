import { AppText } from './app-text'

import type { AppTextProps } from './app-text'
import type { ReactNode } from 'react'

interface NumeralProps extends Omit<AppTextProps, 'variant' | 'children'> {
  text: string
  /** 80 for a result, 148 for the live count. */
  maxFontSize: number
  maxWidth: number
}

/** Advance widths of Inter ExtraBold's tabular figures and punctuation, in em. */
const DIGIT_WIDTH_EM = 0.65
const SYMBOL_WIDTHS_EM: Record<string, number> = { ',': 0.28, '.': 0.28, ':': 0.28, '%': 1.05 }
const LETTER_SPACING_EM = -0.022
const LINE_HEIGHT_EM = 1.15

/** A large figure that shrinks to fit `maxWidth` and ignores the system text size. */
export function Numeral({ text, maxFontSize, maxWidth, style, ...textProps }: NumeralProps): ReactNode {
  const widthEm = [...text].reduce((sum, character) => sum + (SYMBOL_WIDTHS_EM[character] ?? DIGIT_WIDTH_EM), 0)
  const fontSize = Math.min(maxFontSize, Math.floor(maxWidth / widthEm))
  return (
    <AppText
      variant="display"
      align="center"
      isTabular
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT_EM, letterSpacing: fontSize * LETTER_SPACING_EM }, style]}
      {...textProps}
    >
      {text}
    </AppText>
  )
}
