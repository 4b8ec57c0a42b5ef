import type { Profile } from '@/domain/profile'

export interface Appearance {
  /** Themes what the system draws for the app, such as dialogs, text menus and the share sheet. */
  setThemePreference: (preference: Profile['themePreference']) => void
}
