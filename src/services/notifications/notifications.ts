import type { PermissionStatus } from '@/services/permission-status'

/** What all local notifications share: the permission, and taps. */
export interface Notifications {
  /** `denied` means that only the system's Settings can grant it. */
  getPermission: () => Promise<PermissionStatus>
  requestPermission: () => Promise<PermissionStatus>
  /**
   * Reports the `href` of each tapped notification once, including the one
   * that launched the app. Returns the unsubscribe function.
   */
  subscribeToTaps: (listener: (href: string) => void) => () => void
}

export interface NotificationContent {
  title: string
  body: string
  /** The route that a tap opens. */
  href: string
}
