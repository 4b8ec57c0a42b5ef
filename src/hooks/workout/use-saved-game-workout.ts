import { useEffect, useEffectEvent, useState } from 'react'

import { isWorkoutSaveable } from '@/domain/session/workout-recording'
import { useBestScore } from '@/hooks/use-best-score'
import { createDraft } from '@/stores/session/session-checkpoints'

import { useDraftActions } from './use-draft-actions'

import type { GameId } from '@/domain/game-catalogue'
import type { Workout } from '@/domain/workout'
import type { GameStanding } from '@/games/game-standing'
import type { WorkoutSession } from '@/stores/session/workout-session'

export interface SavedGameWorkout {
  workout: Workout
  /** Before this round. `null` when no earlier round has scored. */
  previousBestScore: number | null
  status: 'saved' | 'tooShort' | 'failed'
  retry: () => void
}

/** Saves a finished solo round, with its result, as soon as the caller mounts. */
export function useSavedGameWorkout(session: WorkoutSession, gameId: GameId, standing: GameStanding): SavedGameWorkout {
  const { buildDraftWorkouts, saveDraftWorkout, discardDraft } = useDraftActions()
  const [previousBestScore] = useState(useBestScore(gameId))
  const [workout] = useState(() => buildDraftWorkouts(createDraft(session, standing))[0])
  const [hasFailed, setHasFailed] = useState(false)
  const isSaveable = isWorkoutSaveable(workout)

  /** Returns whether the write succeeded. */
  function trySave(): boolean {
    try {
      if (isSaveable)
        saveDraftWorkout(workout)
      else
        discardDraft(workout.id)
      return true
    }
    catch (error) {
      console.warn(`saving workout ${workout.id} failed`, error)
      return false
    }
  }

  const saveOnMount = useEffectEvent(() => setHasFailed(!trySave()))
  // eslint-disable-next-line react/set-state-in-effect -- the outcome of the write is known only after it.
  useEffect(() => saveOnMount(), [])

  const saveStatus = hasFailed ? 'failed' : 'saved'
  return { workout, previousBestScore, status: isSaveable ? saveStatus : 'tooShort', retry: () => setHasFailed(!trySave()) }
}
