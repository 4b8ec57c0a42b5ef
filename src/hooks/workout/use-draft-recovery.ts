import { useFocusEffect, useRouter } from 'expo-router'
import { useCallback } from 'react'

import { buildWorkout, isWorkoutSaveable } from '@/domain/session/workout-recording'
import { useStores } from '@/hooks/use-app-context'

import { getSummaryHref } from './use-start-workout'

/** For Home. No workout runs while Home is in front, so a draft found then was left by a crash: its Summary is offered. */
export function useDraftRecovery(): void {
  const { drafts, workouts } = useStores()
  const router = useRouter()

  useFocusEffect(useCallback(() => {
    for (const { id, planId, recording } of drafts.getState().values()) {
      const isUnsaved = workouts.getRecord(id) === undefined
      if (isUnsaved && isWorkoutSaveable(buildWorkout(recording, { id, planId, weightKg: null, wallTimeMs: 0 })))
        return router.navigate(getSummaryHref(id))
      drafts.remove(id)
    }
  }, [drafts, router, workouts]))
}
