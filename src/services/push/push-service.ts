import type { NotificationContent } from '@/services/notifications/notifications'

/** Shows the server's notices on this phone. There is no push vendor: src/sync/duels/notice-polling.ts fetches them. */
export interface PushService {
  /** Prepares the phone to show notices. It does not ask for permission. */
  register: () => Promise<void>
  /** Sending the same `id` again replaces its notification. */
  send: (id: string, content: NotificationContent) => Promise<void>
}
