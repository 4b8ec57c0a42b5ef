import { useState } from 'react'

import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { useServices } from '@/hooks/use-app-context'
import { useNotificationPermission } from '@/hooks/use-notification-permission'

import { ReminderNotice } from './reminder-notice'

import type { ReactNode } from 'react'

interface ReminderFieldProps {
  /** `HH:mm`, or null for no reminder. */
  value: string | null
  onChange: (value: string | null) => void
}

const DEFAULT_REMINDER_TIME = '18:00'

export function ReminderField({ value, onChange }: ReminderFieldProps): ReactNode {
  const { timePicker } = useServices()
  const { requestPermission } = useNotificationPermission()
  const [timeToRestore, setTimeToRestore] = useState(DEFAULT_REMINDER_TIME)

  function toggleReminder(): void {
    if (value === null) {
      onChange(timeToRestore)
      void requestPermission()
    }
    else {
      setTimeToRestore(value)
      onChange(null)
    }
  }

  return (
    <>
      <ListCard>
        <SwitchRow icon="bell-outline" tint="sky" title="Remind me" subtitle="On training days" value={value !== null} onValueChange={toggleReminder} />
        {value !== null && <ListRow title="Time" trailing={<timePicker.View label="Reminder time" value={value} onChange={onChange} />} />}
      </ListCard>
      {value !== null && <ReminderNotice />}
    </>
  )
}
