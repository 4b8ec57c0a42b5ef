import { useStore } from 'zustand'

import { Banner } from '@/components/ui/banner'
import { useAppContext } from '@/hooks/use-app-context'
import { useNotificationPermission } from '@/hooks/use-notification-permission'

import type { ReactNode } from 'react'

/** Says why a reminder would not arrive. Renders nothing when it will. */
export function ReminderNotice(): ReactNode {
  const { services, stores } = useAppContext()
  const { permission, requestPermission } = useNotificationPermission()
  const hasSchedulingFailed = useStore(stores.notifications, state => state.hasSchedulingFailed)

  if (permission === 'denied') {
    return (
      <Banner
        icon="bell-off-outline"
        title="Notifications are off"
        message="Your plan still counts, but Skipline can’t remind you. Allow notifications in Settings."
        action={{ label: 'Open Settings', onPress: () => void services.systemSettings.openAppSettings() }}
      />
    )
  }
  if (permission === 'undetermined')
    return <Banner icon="bell-ring-outline" tint="sky" message="Reminders need your permission." action={{ label: 'Allow notifications', onPress: () => void requestPermission() }} />
  return hasSchedulingFailed && <Banner icon="alert-circle-outline" tint="rose" message="Your reminders couldn’t be set. Skipline will try again the next time you open it." />
}
