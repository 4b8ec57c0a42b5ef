import { useRouter } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { NewAchievements } from '@/components/achievements/new-achievements'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Confetti } from '@/components/ui/confetti'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Screen } from '@/components/ui/screen'
import { PaceCard } from '@/components/workout/pace-card'
import { WorkoutHero } from '@/components/workout/workout-hero'
import { WorkoutStatsCard } from '@/components/workout/workout-stats-card'
import { formatCount, formatQuantity } from '@/domain/format'
import { findBrokenRecords } from '@/domain/session/personal-records'
import { useStores } from '@/hooks/use-app-context'
import { useGoBack } from '@/hooks/use-go-back'
import { useLeaveGuard } from '@/hooks/use-leave-guard'
import { useDraftActions } from '@/hooks/workout/use-draft-actions'
import { showToast } from '@/stores/toast-store'
import { spacing } from '@/theme/tokens'

import type { Workout } from '@/domain/workout'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { gap: spacing.lg, paddingTop: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.md },
  save: { flex: 1 },
})

function getRecoveryMessage({ gameResult }: Workout): string {
  return `Skipline closed before it was saved. Save it now${gameResult ? ` with its score of ${formatCount(gameResult.score)}` : ''}, or discard it.`
}

export function WorkoutSummary({ workout, isRecovered }: { workout: Workout, isRecovered: boolean }): ReactNode {
  const router = useRouter()
  const goBack = useGoBack()
  const { workouts } = useStores()
  const { saveDraftWorkout, discardDraft } = useDraftActions()
  const [records] = useState(() => findBrokenRecords(workout, workouts.getState().getStatistics('all')))
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const [hasSaveFailed, setHasSaveFailed] = useState(false)
  const leave = useLeaveGuard(true, () => setIsConfirmingDiscard(true))

  // Interval setup lies beneath its workout, but it is not where the user wants to be afterwards.
  const closeSummary = (): void => leave(workout.mode === 'interval' ? () => router.dismissTo('/') : goBack)

  function saveWorkout(): void {
    try {
      saveDraftWorkout(workout)
    }
    catch (error) {
      console.warn(`saving workout ${workout.id} failed`, error)
      return setHasSaveFailed(true)
    }
    showToast('Workout saved')
    closeSummary()
  }

  function discardWorkout(): void {
    setIsConfirmingDiscard(false)
    discardDraft(workout.id)
    closeSummary()
  }

  const footer = (
    <>
      {hasSaveFailed && <Banner icon="alert-circle" tint="rose" title="Couldn’t save this workout" message="Your phone may be out of space. Free some up, then try again." />}
      <View style={styles.actions}>
        <Button label="Discard" variant="secondary" onPress={() => setIsConfirmingDiscard(true)} />
        <Button label="Save" style={styles.save} onPress={saveWorkout} />
      </View>
    </>
  )

  return (
    <View style={styles.screen}>
      <Screen footer={footer}>
        <View style={styles.top}>
          {isRecovered && <Banner icon="restore" tint="sky" title="We kept your workout" message={getRecoveryMessage(workout)} />}
          <WorkoutHero workout={workout} records={records} />
        </View>
        <WorkoutStatsCard workout={workout} />
        <PaceCard workout={workout} />
        <NewAchievements workout={workout} />
      </Screen>
      {!isRecovered && <Confetti />}
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        icon="trash-can-outline"
        title="Discard this workout?"
        message={`Your ${formatQuantity(workout.jumps, 'jump')} won’t be saved.`}
        confirmLabel="Discard workout"
        cancelLabel="Keep it"
        onConfirm={discardWorkout}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </View>
  )
}
