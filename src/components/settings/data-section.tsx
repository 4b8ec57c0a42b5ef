import { useState } from 'react'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { ListCard } from '@/components/ui/list-card'
import { ListRow } from '@/components/ui/list-row'
import { SectionHeader } from '@/components/ui/section-header'
import { formatQuantity } from '@/domain/format'
import { useAppContext } from '@/hooks/use-app-context'
import { useExportHistory } from '@/hooks/use-export-history'
import { useWorkoutHistory } from '@/hooks/use-workout-history'
import { showToast } from '@/stores/toast-store'

import type { ReactNode } from 'react'

export function DataSection(): ReactNode {
  const { services, resetAppData } = useAppContext()
  const { workoutCount } = useWorkoutHistory().getStatistics('all')
  const exportHistory = useExportHistory()
  const [isConfirming, setIsConfirming] = useState(false)

  function deleteAllData(): void {
    setIsConfirming(false)
    resetAppData()
    showToast('All data deleted')
  }

  return (
    <>
      <SectionHeader title="Your data" />
      <ListCard>
        <ListRow
          icon="export-variant"
          tint="sky"
          title="Export as CSV"
          subtitle={workoutCount === 0 ? 'No workouts yet' : formatQuantity(workoutCount, 'workout')}
          disabled={workoutCount === 0}
          onPress={exportHistory}
        />
        <ListRow icon="delete-outline" tint="rose" title="Delete all data" titleColor="danger" onPress={() => setIsConfirming(true)} />
      </ListCard>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="delete-outline"
        title="Delete all data?"
        message={`This phone’s workouts, plans, reminders, achievements and settings go for good, and you are signed out.\n\nYour Pro purchase, your account with its cloud copy, and workouts in ${services.healthStore.name} stay.`}
        confirmLabel="Delete everything"
        isDestructive
        onConfirm={deleteAllData}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
