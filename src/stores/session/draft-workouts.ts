import { buildWorkout } from '@/domain/session/workout-recording'

import type { WorkoutDraft } from './draft-store'
import type { WorkoutContext } from '@/domain/session/workout-recording'
import type { Workout } from '@/domain/workout'
import type { GameResult } from '@contracts/workout'

interface DraftContext extends Pick<WorkoutContext, 'weightKg' | 'wallTimeMs'> {
  createId: () => string
}

function buildGameResult({ id, recording: { config }, standing }: WorkoutDraft, playerIndex: number, createId: () => string): GameResult | undefined {
  if (standing === undefined || !('gameId' in config))
    return undefined
  const players = config.mode === 'localVersus' ? 2 : 1
  return { id: createId(), gameId: config.gameId, workoutId: id, score: standing.scores[playerIndex], players, winner: standing.winner }
}

/** One workout per player, indexed by `PlayerIndex`. They share the draft's id, so at most one is ever stored. */
export function buildPlayerWorkouts(draft: WorkoutDraft, { createId, ...context }: DraftContext): Workout[] {
  const { id, planId, recording, rightJumpTimesMs } = draft
  const recordings = rightJumpTimesMs === undefined ? [recording] : [recording, { ...recording, jumpTimesMs: rightJumpTimesMs }]
  return recordings.map((playerRecording, playerIndex) =>
    buildWorkout(playerRecording, { ...context, id, planId, gameResult: buildGameResult(draft, playerIndex, createId) }))
}
