import { useStore } from 'zustand'

import { useAppContext } from './use-app-context'

import type { PermissionStatus } from '@/services/permission-status'

interface NotificationPermission {
  /** null until the system has answered. */
  permission: PermissionStatus | null
  /** Shows the system's prompt, unless it has been answered for good. */
  requestPermission: () => Promise<void>
}

export function useNotificationPermission(): NotificationPermission {
  const { services, stores } = useAppContext()
  return {
    permission: useStore(stores.notifications, state => state.permission),
    requestPermission: async () => stores.notifications.setState({ permission: await services.notifications.requestPermission() }),
  }
}
