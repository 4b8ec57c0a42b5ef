export interface AppActivity {
  /** `false` while the phone is locked or another app is in front. */
  isForeground: () => boolean
  /** Calls `listener` whenever `isForeground()` may have changed. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void
}
