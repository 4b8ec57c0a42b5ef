import type { DraftStore, WorkoutDraft } from './draft-store'
import type { WorkoutSession } from './workout-session'
import type { GameStanding } from '@/games/game-standing'
import type { Clock } from '@/services/clock/clock'

const CHECKPOINT_INTERVAL_MS = 2000

export function createDraft(session: WorkoutSession, standing?: GameStanding): WorkoutDraft {
  return {
    id: session.id,
    planId: session.planId,
    recording: session.getRecording(),
    rightJumpTimesMs: session.config.mode === 'localVersus' ? session.getRecording(1).jumpTimesMs : undefined,
    standing,
    stage: session.getState().status === 'finished' ? 'finished' : 'running',
  }
}

/** Keeps the session's draft current from the start of its clock. Returns the function that stops doing so. */
export function startCheckpoints(session: WorkoutSession, drafts: DraftStore, clock: Clock, getStanding?: () => GameStanding): () => void {
  const writeCheckpoint = (): void => drafts.put(createDraft(session, getStanding?.()))

  const cancelInterval = clock.startInterval(() => {
    if (session.getState().status === 'running')
      writeCheckpoint()
  }, CHECKPOINT_INTERVAL_MS)

  const unsubscribe = session.subscribe((state, previousState) => {
    const hasLateJump = state.status !== 'running' && state.jumpCount + state.rightJumpCount !== previousState.jumpCount + previousState.rightJumpCount
    const isRecorded = state.hasStarted || state.status === 'finished'
    if (isRecorded && (state.status !== previousState.status || hasLateJump))
      writeCheckpoint()
  })

  return () => {
    cancelInterval()
    unsubscribe()
    // The screen went away mid-workout. A draft that was saved or discarded must stay removed.
    if (drafts.getState().has(session.id))
      writeCheckpoint()
  }
}
