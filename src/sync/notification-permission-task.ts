import type { BackgroundTask } from './app-context'

/** Follows the permission, which the user can change in the system's Settings at any time. */
export const startNotificationPermissionTask: BackgroundTask = ({ services, stores }) => {
  async function refreshPermission(): Promise<void> {
    if (services.appActivity.isForeground())
      stores.notifications.setState({ permission: await services.notifications.getPermission() })
  }

  void refreshPermission()
  return services.appActivity.subscribe(() => void refreshPermission())
}
