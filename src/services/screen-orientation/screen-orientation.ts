export interface ScreenOrientation {
  /** Turns the screen to landscape until the returned function is called, which restores portrait. */
  lockLandscape: () => () => void
}
