import { buildWorkout } from '@/domain/session/workout-recording'
import { useServices, useStores } from '@/hooks/use-app-context'
import { useProfile } from '@/hooks/use-profile'

import type { Workout } from '@/domain/workout'
import type { WorkoutDraft } from '@/stores/session/draft-store'
import type { GameResult } from '@contracts/workout'

export interface DraftActions {
  /** With the user's current weight. */
  buildDraftWorkout: (draft: WorkoutDraft, gameResult?: GameResult) => Workout
  /** Throws, and keeps the draft, when the write fails. */
  saveDraftWorkout: (workout: Workout) => void
  discardDraft: (id: string) => void
}

export function useDraftActions(): DraftActions {
  const { clock } = useServices()
  const { drafts, workouts } = useStores()
  const { weightKg } = useProfile()

  return {
    buildDraftWorkout: ({ id, planId, recording }, gameResult) =>
      buildWorkout(recording, { id, planId, weightKg, gameResult, wallTimeMs: clock.getWallTimeMs() }),
    saveDraftWorkout(workout) {
      workouts.saveWorkout(workout)
      drafts.remove(workout.id)
    },
    discardDraft: drafts.remove,
  }
}
