import { Appearance as NativeAppearance } from 'react-native'

import type { Appearance } from './appearance'

export const nativeAppearance: Appearance = {
  setThemePreference: preference => NativeAppearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
}
