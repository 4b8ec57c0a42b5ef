import { useStore } from 'zustand'

import { useStores } from './use-app-context'

import type { WorkoutHistory } from '@/domain/workout-history'

/** A new object after every change, so values derived from it are recomputed. */
export function useWorkoutHistory(): WorkoutHistory {
  return useStore(useStores().workouts)
}
