import { MAX_DUEL_JUMP_COUNT } from '@contracts/duel'

import { DUEL_QUEUE_KINDS } from './duel-list'

import type { DuelAttempt } from '@/domain/duels/local-duel'
import type { CancelTimer } from '@/services/clock/clock'
import type { WorkoutDraft } from '@/stores/session/draft-store'
import type { BackgroundTask } from '@/sync/app-context'

/** The detector can confirm the last jumps up to 1.5 s after the end. */
const RESULT_DELAY_MS = 2000

/** A draft appears when its countdown ends, or when it is ended before that. */
function hasStarted({ stage, recording }: WorkoutDraft): boolean {
  return stage !== 'finished' || recording.elapsedMs > 0
}

/**
 * Turns each duel workout into its duel's one attempt. The attempt keeps its own copy of the count,
 * so the result stands whether the workout is saved, discarded or cut short by a crash.
 */
export const startDuelAttemptTracking: BackgroundTask = ({ services: { clock }, stores }) => {
  const { account, drafts, duels: { attempts }, outbox } = stores
  const cancelTimerByAttemptId = new Map<string, CancelTimer>()

  function enqueueAttempt({ accountId, id }: DuelAttempt): void {
    outbox.enqueue({ accountId, kind: DUEL_QUEUE_KINDS.attempt, subjectId: id })
  }

  function finaliseAttempt(attemptId: string): void {
    const attempt = attempts.getState().get(attemptId)
    if (attempt === undefined)
      return
    attempts.put({ ...attempt, isFinal: true })
    enqueueAttempt(attempt)
  }

  function spendAttempt(id: string, duelId: string, jumps: number): void {
    const accountId = account.getState().account?.id
    // A watch can hand a duel over after it has been played again on the phone.
    const isSpent = [...attempts.getState().values()].some(other => other.duelId === duelId && other.accountId === accountId)
    if (accountId === undefined || isSpent)
      return
    const attempt = { id, accountId, duelId, jumps, isFinal: false, refusalCode: null }
    attempts.put(attempt)
    enqueueAttempt(attempt)
  }

  function recordDraft(draft: WorkoutDraft, duelId: string): void {
    const attempt = attempts.getState().get(draft.id)
    const jumps = Math.min(draft.recording.jumpTimesMs.length, MAX_DUEL_JUMP_COUNT)
    if (attempt === undefined && draft.stage !== 'recovered')
      spendAttempt(draft.id, duelId, jumps)
    else if (attempt?.isFinal === false && attempt.jumps !== jumps)
      attempts.put({ ...attempt, jumps })
  }

  function updateAttempts(): void {
    for (const draft of drafts.getState().values()) {
      if (draft.recording.config.mode === 'duel' && hasStarted(draft))
        recordDraft(draft, draft.recording.config.duelId)
    }
    for (const { id, isFinal } of attempts.getState().values()) {
      if (!isFinal && drafts.getState().get(id)?.stage !== 'running' && !cancelTimerByAttemptId.has(id))
        cancelTimerByAttemptId.set(id, clock.startTimeout(() => finaliseAttempt(id), RESULT_DELAY_MS))
    }
  }

  function updateAttemptsSafely(): void {
    try {
      updateAttempts()
    }
    catch (error) {
      // Full storage must not stop the workout whose checkpoint triggered this update.
      console.warn('Failed to record a duel attempt', error)
    }
  }

  updateAttemptsSafely()
  const unsubscribe = drafts.subscribe(updateAttemptsSafely)
  return () => {
    unsubscribe()
    cancelTimerByAttemptId.forEach(cancelTimer => cancelTimer())
  }
}
