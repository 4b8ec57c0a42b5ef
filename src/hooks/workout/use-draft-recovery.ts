import { useFocusEffect, useRouter } from 'expo-router'
import { useCallback } from 'react'

import { isWorkoutSaveable } from '@/domain/session/workout-recording'
import { useServices, useStores } from '@/hooks/use-app-context'
import { buildPlayerWorkouts } from '@/stores/session/draft-workouts'

import { getSummaryHref } from './use-start-workout'

/** For Home. No workout runs while Home is in front, so a draft found then was left by a crash: its Summary is offered. */
export function useDraftRecovery(): void {
  const { drafts, workouts } = useStores()
  const { createId } = useServices()
  const router = useRouter()

  useFocusEffect(useCallback(() => {
    for (const draft of drafts.getState().values()) {
      const isUnsaved = workouts.getRecord(draft.id) === undefined
      if (isUnsaved && buildPlayerWorkouts(draft, { createId, weightKg: null, wallTimeMs: 0 }).some(isWorkoutSaveable))
        return router.navigate(getSummaryHref(draft.id))
      drafts.remove(draft.id)
    }
  }, [createId, drafts, router, workouts]))
}
