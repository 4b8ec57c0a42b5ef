import { useState } from 'react'

import { isWorkoutSaveable } from '@/domain/session/workout-recording'
import { saveOrNotify } from '@/stores/save-or-notify'
import { createDraft } from '@/stores/session/session-checkpoints'

import { useDraftActions } from './use-draft-actions'

import type { Workout } from '@/domain/workout'
import type { GameStanding } from '@/games/game-standing'
import type { PlayerIndex } from '@/games/versus/versus-match'
import type { WorkoutSession } from '@/stores/session/workout-session'

export interface VersusWorkouts {
  /** What each side did, indexed by `PlayerIndex`. */
  workouts: Workout[]
  /** A failed save keeps asking. `unsaveable`: neither side did enough for a workout. */
  status: 'asking' | 'saved' | 'declined' | 'unsaveable'
  savedWorkout: Workout | null
  saveSide: (playerIndex: PlayerIndex) => void
  decline: () => void
}

/** Holds a finished Local Versus round until the phone's owner says which side was theirs. */
export function useVersusWorkouts(session: WorkoutSession, standing: GameStanding): VersusWorkouts {
  const { buildDraftWorkouts, saveDraftWorkout, discardDraft } = useDraftActions()
  const [workouts] = useState(() => buildDraftWorkouts(createDraft(session, standing)))
  const [status, setStatus] = useState<VersusWorkouts['status']>(() => workouts.some(isWorkoutSaveable) ? 'asking' : 'unsaveable')
  const [savedWorkout, setSavedWorkout] = useState<Workout | null>(null)

  function saveSide(playerIndex: PlayerIndex): void {
    if (!saveOrNotify(() => saveDraftWorkout(workouts[playerIndex])))
      return
    setSavedWorkout(workouts[playerIndex])
    setStatus('saved')
  }

  function declineSave(): void {
    discardDraft(session.id)
    setStatus('declined')
  }

  return { workouts, status, savedWorkout, saveSide, decline: declineSave }
}
