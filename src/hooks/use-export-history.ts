import { formatHistoryCsv } from '@/domain/workout-csv'
import { showToast } from '@/stores/toast-store'

import { useAppContext } from './use-app-context'
import { useToday } from './use-today'

/** Returns the function that offers every workout as a CSV file. */
export function useExportHistory(): () => void {
  const { services, stores } = useAppContext()
  const today = useToday()
  return () => {
    services.fileSharing
      .shareCsvFile(`skipline-workouts-${today}.csv`, formatHistoryCsv(stores.workouts.getState()))
      .catch(() => showToast('Couldn’t create the file. Free up some storage and try again.', 'error'))
  }
}
