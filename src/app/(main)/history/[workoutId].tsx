import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { WorkoutFactsCard } from '@/components/history/workout-facts-card'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { PaceCard } from '@/components/workout/pace-card'
import { WorkoutHero } from '@/components/workout/workout-hero'
import { WorkoutStatsCard } from '@/components/workout/workout-stats-card'
import { formatDayLabel } from '@/domain/date-labels'
import { findHeldRecords } from '@/domain/session/personal-records'
import { useAppContext } from '@/hooks/use-app-context'
import { useGoBack } from '@/hooks/use-go-back'
import { useToday } from '@/hooks/use-today'
import { useWorkoutHistory } from '@/hooks/use-workout-history'
import { saveOrNotify } from '@/stores/save-or-notify'
import { showToast } from '@/stores/toast-store'

import type { Workout } from '@/domain/workout'
import type { ReactNode } from 'react'

export default function WorkoutDetailScreen(): ReactNode {
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>()
  const { services, stores } = useAppContext()
  const history = useWorkoutHistory()
  const today = useToday()
  const goBack = useGoBack()
  const [isConfirming, setIsConfirming] = useState(false)
  // Keeps the content in place while the screen slides away after a deletion.
  const [deletedWorkout, setDeletedWorkout] = useState<Workout>()
  const workout = history.getWorkout(workoutId) ?? deletedWorkout

  if (workout === undefined) {
    return (
      <Screen title="Workout" leading="back">
        <StateView pose="resting" icon="delete-outline" title="This workout is gone" message="It was deleted here or on another device." action={{ label: 'Go back', onPress: goBack }} />
      </Screen>
    )
  }

  function deleteWorkout(): void {
    setIsConfirming(false)
    if (saveOrNotify(() => stores.workouts.deleteWorkout(workoutId))) {
      setDeletedWorkout(workout)
      showToast('Workout deleted')
      goBack()
    }
  }

  return (
    <Screen title={formatDayLabel(workout.localDate, today)} leading="back" trailing={<IconButton icon="delete-outline" label="Delete workout" onPress={() => setIsConfirming(true)} />}>
      <WorkoutHero workout={workout} records={findHeldRecords(workout, history.getStatistics('all'))} />
      <WorkoutStatsCard workout={workout} />
      <PaceCard workout={workout} />
      <WorkoutFactsCard workout={workout} />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="delete-outline"
        title="Delete this workout?"
        message={`It leaves your history, heatmap and trends${workout.healthSynced ? `, and ${services.healthStore.name} too` : ''}. Your achievements stay.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteWorkout}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  )
}
