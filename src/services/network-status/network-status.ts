export interface NetworkStatus {
  isOnline: () => boolean
  /** Calls `listener` whenever `isOnline()` changes. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void
}
