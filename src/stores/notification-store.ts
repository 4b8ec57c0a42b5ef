import { createStore } from 'zustand/vanilla'

import type { PermissionStatus } from '@/services/permission-status'
import type { StoreApi } from 'zustand/vanilla'

export interface NotificationState {
  /** null until the system has answered. */
  permission: PermissionStatus | null
  hasSchedulingFailed: boolean
}

/** In memory only: the system is asked again whenever the app comes to the foreground. */
export type NotificationStore = StoreApi<NotificationState>

export function createNotificationStore(): NotificationStore {
  return createStore<NotificationState>(() => ({ permission: null, hasSchedulingFailed: false }))
}
