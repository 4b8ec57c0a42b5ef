import { WEEKDAY_NAMES } from '@/domain/plans/plan'
import { formatTimeOfDay } from '@/domain/plans/time-of-day'
import { useStores } from '@/hooks/use-app-context'
import { showToast } from '@/stores/toast-store'

import { PanelActions, PanelChoice } from './panel-controls'

import type { PermissionStatus } from '@/services/permission-status'
import type { StandInServices } from '@dev/stand-ins/stand-in-services'
import type { ReactNode } from 'react'

const PERMISSION_OPTIONS: Record<string, PermissionStatus> = { 'Not asked': 'undetermined', 'Granted': 'granted', 'Denied': 'denied' }

export function NotificationSection({ services: { notifications, reminderScheduler } }: { services: StandInServices }): ReactNode {
  const stores = useStores()

  function setPermission(permission: PermissionStatus): void {
    notifications.setPermissionStatus(permission)
    stores.notifications.setState({ permission })
  }

  function showSchedule(): void {
    const times = reminderScheduler.listScheduledReminders().map(reminder => `${WEEKDAY_NAMES[reminder.weekday].slice(0, 3)} ${formatTimeOfDay(reminder)}`)
    showToast(times.join(', ') || 'No reminders')
  }

  return (
    <>
      <PanelChoice title="Notification permission" options={PERMISSION_OPTIONS} getValue={notifications.getPermissionStatus} setValue={setPermission} />
      <PanelActions title="Reminders" actions={{ 'Show schedule': showSchedule, 'Tap a reminder': () => notifications.tapNotification('/') }} />
    </>
  )
}
