import { formatQuantity } from '@/domain/format'
import { buildWorkout, isWorkoutSaveable } from '@/domain/session/workout-recording'
import { createHandoffRecording, parseHandoff } from '@/domain/watch/handoff'
import { workoutSchema } from '@/domain/workout'
import { saveOrNotify } from '@/stores/save-or-notify'
import { showToast } from '@/stores/toast-store'

import type { AppContext } from './app-context'
import type { WatchReport } from '@/domain/watch/watch-messages'
import type { Workout } from '@/domain/workout'
import type { WatchHandoff } from '@/services/watch-connection/watch-connection'
import type { WorkoutDraft } from '@/stores/session/draft-store'

/** Returns `null` for a workout that never started, or that the phone has given up. */
function createHandoffDraft({ stores }: AppContext, report: WatchReport): WorkoutDraft | null {
  const id = report.workoutId
  const link = stores.watchLinks.getState().get(id)
  // Without its link, a linked workout was discarded on the phone or went on with another source.
  if (report.isLinked && link === undefined)
    return null
  const jumpTimesMs = stores.drafts.getState().get(id)?.recording.jumpTimesMs ?? []
  const recording = createHandoffRecording(report, link && { config: link.config, jumpTimesMs })
  if (recording === null)
    return null
  const planId = link ? link.planId : stores.plans.getActivePlanIdAt(Date.parse(recording.startedAt))
  return { id, planId, recording, stage: 'finished' }
}

/** Returns `null` for a workout that must not be saved. */
function buildHandoffWorkout({ services: { clock }, stores }: AppContext, { id, planId, recording }: WorkoutDraft): Workout | null {
  const workout = buildWorkout(recording, { id, planId, weightKg: stores.profile.getState().weightKg, wallTimeMs: clock.getWallTimeMs() })
  return isWorkoutSaveable(workout) && workoutSchema.safeParse(workout).success ? workout : null
}

function acknowledgeWorkout({ services, stores }: AppContext, workoutId: string): void {
  services.watchConnection.sendAcknowledgement({ workoutId, isSaved: stores.workouts.getState().getWorkout(workoutId) !== undefined })
}

/** Removing a link acknowledges its workout too. */
function releaseWorkout(context: AppContext, workoutId: string): void {
  const { watchLinks } = context.stores
  if (watchLinks.getState().has(workoutId))
    watchLinks.remove(workoutId)
  else
    acknowledgeWorkout(context, workoutId)
}

function saveHandoffWorkout({ stores }: AppContext, workout: Workout): void {
  if (stores.workouts.saveWorkout(workout))
    showToast(`${formatQuantity(workout.jumps, 'jump')} saved from your watch`)
  stores.drafts.remove(workout.id)
}

/** Every handoff is acknowledged, so that the watch stops resending it, unless a later attempt could have another outcome. */
function receiveHandoff(context: AppContext, { workoutId, json }: WatchHandoff): void {
  const { drafts, watchLinks } = context.stores
  // Live Workout or Summary has it, and the user will save or discard it there.
  if (watchLinks.getState().has(workoutId) && !watchLinks.isOrphaned(workoutId))
    return
  const report = parseHandoff(workoutId, json)
  if (report === null)
    console.warn(`handoff of workout ${workoutId} is invalid`)
  const draft = report && createHandoffDraft(context, report)
  // A duel's attempt is recorded from its draft, and a phone that was locked during the countdown has written none.
  if (draft?.recording.config.mode === 'duel')
    drafts.put(draft)
  const workout = draft && buildHandoffWorkout(context, draft)
  if (workout !== null && !saveOrNotify(() => saveHandoffWorkout(context, workout)))
    return
  releaseWorkout(context, workoutId)
}

function listRemovedIds(items: ReadonlyMap<string, unknown>, previousItems: ReadonlyMap<string, unknown>): string[] {
  return [...previousItems.keys()].filter(id => !items.has(id))
}

/** Saves the watch's workouts. Saving or discarding a linked workout's draft removes its link, and removing a link acknowledges it. */
export function startWatchHandoff(context: AppContext): () => void {
  const { drafts, watchLinks } = context.stores
  const stopFunctions = [
    context.services.watchConnection.subscribeToHandoffs(handoff => receiveHandoff(context, handoff)),
    drafts.subscribe((items, previousItems) => listRemovedIds(items, previousItems).forEach(watchLinks.remove)),
    watchLinks.subscribe((items, previousItems) => listRemovedIds(items, previousItems).forEach(id => acknowledgeWorkout(context, id))),
  ]
  return () => stopFunctions.forEach(stop => stop())
}
