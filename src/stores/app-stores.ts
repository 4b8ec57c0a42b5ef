import { createDefaultProfile, profileSchema } from '@/domain/profile'

import { migrateStorage } from './persistence/migrate-storage'
import { createPersistedStore } from './persistence/persisted-store'
import { createWorkoutStore } from './workouts/workout-store'

import type { PersistedStore } from './persistence/persisted-store'
import type { WorkoutStore } from './workouts/workout-store'
import type { Profile } from '@/domain/profile'
import type { AppServices } from '@/services/app-services'

export interface AppStores {
  profile: PersistedStore<Profile>
  workouts: WorkoutStore
}

export function createAppStores({ clock, createId, storage }: Pick<AppServices, 'clock' | 'createId' | 'storage'>): AppStores {
  migrateStorage(storage)
  return {
    profile: createPersistedStore(storage, { key: 'profile', schema: profileSchema, initialState: createDefaultProfile(createId()) }),
    workouts: createWorkoutStore(storage, clock),
  }
}
