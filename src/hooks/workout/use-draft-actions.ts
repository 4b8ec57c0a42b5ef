import { useServices, useStores } from '@/hooks/use-app-context'
import { useProfile } from '@/hooks/use-profile'
import { buildPlayerWorkouts } from '@/stores/session/draft-workouts'

import type { Workout } from '@/domain/workout'
import type { WorkoutDraft } from '@/stores/session/draft-store'

export interface DraftActions {
  /** One workout per player, with the user's current weight. */
  buildDraftWorkouts: (draft: WorkoutDraft) => Workout[]
  /** Throws, and keeps the draft, when the write fails. */
  saveDraftWorkout: (workout: Workout) => void
  discardDraft: (id: string) => void
}

export function useDraftActions(): DraftActions {
  const { clock, createId } = useServices()
  const { drafts, workouts } = useStores()
  const { weightKg } = useProfile()

  return {
    buildDraftWorkouts: draft => buildPlayerWorkouts(draft, { createId, weightKg, wallTimeMs: clock.getWallTimeMs() }),
    saveDraftWorkout(workout) {
      workouts.saveWorkout(workout)
      drafts.remove(workout.id)
    },
    discardDraft: drafts.remove,
  }
}
