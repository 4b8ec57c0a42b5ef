import type { TextStyle } from 'react-native'

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 } as const

export const radius = { sm: 8, md: 12, lg: 16, pill: 999 } as const

/** The smallest width and height of anything that can be tapped. */
export const MIN_TARGET_SIZE = 44

/** For controls and notices over a workout or game, which cannot scroll: larger ones would cover the count. */
export const MAX_OVERLAY_FONT_SCALE = 1.2

export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const

export const typography = {
  caption: { fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 12, lineHeight: 20 },
  small: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 24 },
  heading: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  display: { fontFamily: fontFamily.extrabold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
