import { createDefaultProfile, profileSchema } from '@/domain/profile'
import { DEFAULT_INTERVAL_CONFIG } from '@/domain/session/interval-presets'
import { intervalConfigSchema } from '@contracts/workout'

import { createOutboxStore } from './outbox-store'
import { migrateStorage } from './persistence/migrate-storage'
import { createPersistedStore } from './persistence/persisted-store'
import { createDraftStore } from './session/draft-store'
import { createWorkoutStore } from './workouts/workout-store'

import type { OutboxStore } from './outbox-store'
import type { PersistedStore } from './persistence/persisted-store'
import type { DraftStore } from './session/draft-store'
import type { WorkoutStore } from './workouts/workout-store'
import type { Profile } from '@/domain/profile'
import type { AppServices } from '@/services/app-services'
import type { IntervalConfig } from '@contracts/workout'

export interface AppStores {
  drafts: DraftStore
  lastInterval: PersistedStore<IntervalConfig>
  outbox: OutboxStore
  profile: PersistedStore<Profile>
  workouts: WorkoutStore
}

export function createAppStores({ clock, createId, storage }: Pick<AppServices, 'clock' | 'createId' | 'storage'>): AppStores {
  migrateStorage(storage)
  return {
    drafts: createDraftStore(storage),
    lastInterval: createPersistedStore(storage, { key: 'lastInterval', schema: intervalConfigSchema, initialState: DEFAULT_INTERVAL_CONFIG }),
    outbox: createOutboxStore(storage),
    profile: createPersistedStore(storage, { key: 'profile', schema: profileSchema, initialState: createDefaultProfile(createId()) }),
    workouts: createWorkoutStore(storage, clock),
  }
}
