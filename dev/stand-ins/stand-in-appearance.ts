import type { Profile } from '@/domain/profile'
import type { Appearance } from '@/services/appearance/appearance'

export interface StandInAppearance extends Appearance {
  getThemePreference: () => Profile['themePreference']
}

/** It only records the preference: a browser draws no system interface for the app. */
export function createStandInAppearance(): StandInAppearance {
  let themePreference: Profile['themePreference'] = 'system'
  return {
    getThemePreference: () => themePreference,
    setThemePreference(preference) {
      themePreference = preference
    },
  }
}
