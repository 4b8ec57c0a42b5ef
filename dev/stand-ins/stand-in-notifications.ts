import type { Notifications } from '@/services/notifications/notifications'
import type { PermissionStatus } from '@/services/permission-status'

export interface StandInNotifications extends Notifications {
  getPermissionStatus: () => PermissionStatus
  setPermissionStatus: (status: PermissionStatus) => void
  /** How the user answers the next prompt. */
  setPermissionOutcome: (outcome: 'granted' | 'denied') => void
  tapNotification: (href: string) => void
}

export function createStandInNotifications(): StandInNotifications {
  const tapListeners = new Set<(href: string) => void>()
  let permissionStatus: PermissionStatus = 'undetermined'
  let permissionOutcome: PermissionStatus = 'granted'

  return {
    getPermission: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined')
        permissionStatus = permissionOutcome
      return permissionStatus
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener)
      return () => tapListeners.delete(listener)
    },
    getPermissionStatus: () => permissionStatus,
    setPermissionStatus(status) {
      permissionStatus = status
    },
    setPermissionOutcome(outcome) {
      permissionOutcome = outcome
    },
    tapNotification: href => tapListeners.forEach(listener => listener(href)),
  }
}
