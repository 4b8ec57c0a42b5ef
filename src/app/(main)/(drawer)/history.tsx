import { router } from 'expo-router'

import { HistoryList } from '@/components/history/history-list'
import { RecentActivityCard } from '@/components/history/recent-activity-card'
import { TrendCard } from '@/components/history/trend-card'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { useActivePlan } from '@/hooks/use-active-plan'
import { useExportHistory } from '@/hooks/use-export-history'
import { useWorkoutHistory } from '@/hooks/use-workout-history'

import type { ReactNode } from 'react'

export default function HistoryScreen(): ReactNode {
  const activeDates = useWorkoutHistory().listActiveDates()
  const activePlan = useActivePlan()
  const exportHistory = useExportHistory()

  if (activeDates.length === 0) {
    return (
      <Screen title="History" leading="menu">
        <StateView
          icon="chart-bar"
          title="No workouts yet"
          message="Save your first workout and your trends will grow here."
          action={{ label: 'Start jumping', onPress: () => router.navigate('/') }}
        />
      </Screen>
    )
  }

  const header = (
    <>
      <TrendCard dailyTarget={activePlan?.dailyTarget} />
      <RecentActivityCard />
    </>
  )

  return (
    <Screen title="History" leading="menu" isScrollable={false} trailing={<IconButton icon="export-variant" label="Export as CSV" onPress={exportHistory} />}>
      <HistoryList activeDates={activeDates} header={header} />
    </Screen>
  )
}
