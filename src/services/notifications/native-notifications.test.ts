import * as ExpoNotifications from 'expo-notifications'

import { createNativeNotifications, mapNotificationContent } from './native-notifications'

let mockLastResponse = null

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => {
    mockLastResponse = null
  },
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}))

describe('native notifications', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ])('reports %s for %j', async (expectedPermission, response) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(response)

    expect(await createNativeNotifications().getPermission()).toBe(expectedPermission)
  })

  it('reports the tap that launched the app once', () => {
    mockLastResponse = { notification: { request: { content: mapNotificationContent({ title: 'Title', body: 'Body', href: '/plans' }) } } }
    const notifications = createNativeNotifications()
    const listener = jest.fn()

    notifications.subscribeToTaps(listener)
    notifications.subscribeToTaps(listener)

    expect(listener.mock.calls).toEqual([['/plans']])
  })
})
