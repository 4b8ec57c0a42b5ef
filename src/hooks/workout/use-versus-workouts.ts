import { useState } from 'react'

import { isWorkoutSaveable } from '@/domain/session/workout-recording'
import { PLAYER_INDICES } from '@/games/versus/versus-match'
import { useServices } from '@/hooks/use-app-context'
import { saveOrNotify } from '@/stores/save-or-notify'
import { createDraft } from '@/stores/session/session-checkpoints'

import { useDraftActions } from './use-draft-actions'

import type { GameId } from '@/domain/game-catalogue'
import type { Workout } from '@/domain/workout'
import type { PlayerIndex, VersusState } from '@/games/versus/versus-match'
import type { WorkoutSession } from '@/stores/session/workout-session'

export interface VersusWorkouts {
  /** What each side did, indexed by `PlayerIndex`. They share one id, so at most one is ever stored. */
  workouts: Workout[]
  /** A failed save keeps asking. `unsaveable`: neither side did enough for a workout. */
  status: 'asking' | 'saved' | 'declined' | 'unsaveable'
  savedWorkout: Workout | null
  saveSide: (playerIndex: PlayerIndex) => void
  decline: () => void
}

/** Holds a finished Local Versus round until the phone's owner says which side was theirs. */
export function useVersusWorkouts(session: WorkoutSession, gameId: GameId, { scores, winner }: VersusState): VersusWorkouts {
  const { createId } = useServices()
  const { buildDraftWorkout, saveDraftWorkout } = useDraftActions()
  const [workouts] = useState(() => PLAYER_INDICES.map(playerIndex => buildDraftWorkout(
    createDraft(session, playerIndex),
    { id: createId(), gameId, workoutId: session.id, score: scores[playerIndex], players: 2, winner },
  )))
  const [status, setStatus] = useState<VersusWorkouts['status']>(() => workouts.some(isWorkoutSaveable) ? 'asking' : 'unsaveable')
  const [savedWorkout, setSavedWorkout] = useState<Workout | null>(null)

  function saveSide(playerIndex: PlayerIndex): void {
    if (!saveOrNotify(() => saveDraftWorkout(workouts[playerIndex])))
      return
    setSavedWorkout(workouts[playerIndex])
    setStatus('saved')
  }

  return { workouts, status, savedWorkout, saveSide, decline: () => setStatus('declined') }
}
