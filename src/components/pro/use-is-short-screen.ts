import { useWindowDimensions } from 'react-native'

const MAX_SHORT_SCREEN_HEIGHT = 700

/** On a short screen the Paywall tightens its artwork and gaps, so that every benefit stays above the price. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT
}
