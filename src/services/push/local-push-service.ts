import * as ExpoNotifications from 'expo-notifications'

import { mapNotificationContent } from '@/services/notifications/native-notifications'

import type { PushService } from './push-service'

const CHANNEL_ID = 'duels'

export const localPushService: PushService = {
  async register() {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, { name: 'Duels', importance: ExpoNotifications.AndroidImportance.HIGH })
  },
  async send(id, content) {
    // A trigger with only a channel fires at once.
    await ExpoNotifications.scheduleNotificationAsync({ identifier: id, content: mapNotificationContent(content), trigger: { channelId: CHANNEL_ID } })
  },
}
