import { useFocusEffect, useNavigation, useRouter } from 'expo-router'
import { useCallback } from 'react'

import { isWorkoutSaveable } from '@/domain/session/workout-recording'
import { useServices, useStores } from '@/hooks/use-app-context'
import { buildPlayerWorkouts } from '@/stores/session/draft-workouts'
import { MAX_WORKOUT_DURATION_SEC } from '@contracts/workout'

import { getSummaryHref } from './use-start-workout'

/** For Home. A draft found while Home is the only screen was left by a crash: its Summary is offered. */
export function useDraftRecovery(): void {
  const { drafts, watchLinks, workouts } = useStores()
  const { clock, createId } = useServices()
  const router = useRouter()
  // router.canDismiss() still reports the previous state while a focus effect runs.
  const mainStack = useNavigation('/(main)')

  useFocusEffect(useCallback(() => {
    for (const draft of drafts.getState().values()) {
      // The watch has carried on, and will hand over the whole workout. Until then WatchDraftBanner offers the draft.
      if (watchLinks.isOrphaned(draft.id) && clock.getWallTimeMs() - Date.parse(draft.recording.startedAt) < MAX_WORKOUT_DURATION_SEC * 1000)
        continue
      const isUnsaved = workouts.getRecord(draft.id) === undefined
      // A link has opened Home over the draft's own screen, which the user returns to.
      if (isUnsaved && mainStack.canGoBack())
        return mainStack.goBack()
      if (isUnsaved && buildPlayerWorkouts(draft, { createId, weightKg: null, wallTimeMs: 0 }).some(isWorkoutSaveable))
        return router.navigate(getSummaryHref(draft.id))
      drafts.remove(draft.id)
    }
  }, [clock, createId, drafts, mainStack, router, watchLinks, workouts]))
}
