import * as ExpoNotifications from 'expo-notifications'

import type { NotificationContent, Notifications } from './notifications'
import type { PermissionStatus } from '@/services/permission-status'

// Android 13 reports status "denied" before the first request, so canAskAgain decides.
function mapPermission({ granted, canAskAgain }: ExpoNotifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted)
    return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

export function mapNotificationContent({ title, body, href }: NotificationContent): ExpoNotifications.NotificationContentInput {
  return { title, body, sound: true, data: { href } }
}

export function createNativeNotifications(): Notifications {
  // Silent while the app is open, so that a notification is not mistaken for a workout's beep.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
  })

  return {
    getPermission: async () => mapPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () => mapPermission(await ExpoNotifications.requestPermissionsAsync()),
    subscribeToTaps: (listener) => {
      function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
        const href = response?.notification.request.content.data?.href
        if (typeof href !== 'string')
          return
        ExpoNotifications.clearLastNotificationResponse()
        listener(href)
      }

      reportTap(ExpoNotifications.getLastNotificationResponse())
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap)
      return () => subscription.remove()
    },
  }
}
