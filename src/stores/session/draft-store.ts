import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import { workoutRecordingSchema } from '@/domain/session/workout-recording'
import { gameStandingSchema } from '@/games/game-standing'
import { readRecord } from '@/stores/persistence/read-record'

import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { ReadableStore } from '@/stores/persistence/persisted-store'

const KEY_PREFIX = 'draft:'

const storedDraftSchema = z.object({
  id: z.uuid(),
  planId: z.uuid().nullable(),
  /** In Local Versus, the left player's. */
  recording: workoutRecordingSchema,
  /** Local Versus only. Both sides are kept, because the owner's is not known until the end. */
  rightJumpTimesMs: workoutRecordingSchema.shape.jumpTimesMs.optional(),
  /** Games only. */
  standing: gameStandingSchema.optional(),
})

/** A workout that has been neither saved nor discarded. */
export interface WorkoutDraft extends z.infer<typeof storedDraftSchema> {
  /** `recovered`: left by an earlier run of the app. */
  stage: 'running' | 'finished' | 'recovered'
}

/** Drafts by id. */
export interface DraftStore extends ReadableStore<ReadonlyMap<string, WorkoutDraft>> {
  /** Keeps the draft in memory even when the write fails. */
  put: (draft: WorkoutDraft) => void
  remove: (id: string) => void
}

// Not a PersistedCollection: that validates every jump time on each write, and keeps nothing when a write fails.
export function createDraftStore(storage: KeyValueStorage): DraftStore {
  const recoveredDrafts = storage.getAllKeys()
    .filter(key => key.startsWith(KEY_PREFIX))
    .flatMap(key => readRecord(storage, key, storedDraftSchema) ?? [])
  const { setState, ...store } = createStore<ReadonlyMap<string, WorkoutDraft>>(
    () => new Map(recoveredDrafts.map(draft => [draft.id, { ...draft, stage: 'recovered' }])),
  )

  return {
    ...store,
    put(draft) {
      try {
        storage.set(KEY_PREFIX + draft.id, JSON.stringify(draft))
      }
      catch (error) {
        // Full storage must not stop a workout. Summary reports it if it persists until Save.
        console.warn(`checkpoint of draft ${draft.id} failed`, error)
      }
      setState(new Map(store.getState()).set(draft.id, draft), true)
    },
    remove(id) {
      storage.remove(KEY_PREFIX + id)
      setState(new Map([...store.getState()].filter(([draftId]) => draftId !== id)), true)
    },
  }
}
