import { useWindowDimensions } from 'react-native'

import type { ViewStyle } from 'react-native'

/** The window's width divided by the system's text scale. Below it, a long word no longer fits half of the screen. */
const MIN_SIDE_BY_SIDE_WIDTH = 250

/** Whether the system's text size needs stacked layouts without decoration: from 130% on a 320 pt screen, and 160% on a 390 pt one. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH
}

/** Sizes a child of a wrapping row: two to a row, or one with large text. */
export function useGridItemStyle(): ViewStyle {
  return { flexGrow: 1, flexBasis: useIsLargeText() ? '100%' : '40%' }
}
