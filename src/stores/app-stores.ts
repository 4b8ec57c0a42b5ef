import { createQueryClient } from '@/api/query-client'
import { createDefaultProfile, profileSchema } from '@/domain/profile'
import { DEFAULT_INTERVAL_CONFIG } from '@/domain/session/interval-presets'
import { intervalConfigSchema } from '@contracts/workout'

import { createAccountStore } from './account-store'
import { createAchievementFactsStore } from './achievement-facts-store'
import { createAchievementStore } from './achievement-store'
import { createCloudSyncStore } from './cloud-sync-store'
import { createDuelStore } from './duel-store'
import { createEntitlementStore } from './entitlement-store'
import { createNotificationStore } from './notification-store'
import { createOutboxStore } from './outbox-store'
import { migrateStorage } from './persistence/migrate-storage'
import { createPersistedStore } from './persistence/persisted-store'
import { createPlanStore } from './plan-store'
import { createDraftStore } from './session/draft-store'
import { createWatchLinkStore } from './session/watch-link-store'
import { createWorkoutStore } from './workouts/workout-store'

import type { AccountStore } from './account-store'
import type { AchievementStore } from './achievement-store'
import type { CloudSyncStore } from './cloud-sync-store'
import type { DuelStore } from './duel-store'
import type { EntitlementStore } from './entitlement-store'
import type { NotificationStore } from './notification-store'
import type { OutboxStore } from './outbox-store'
import type { PersistedStore, ReadableStore } from './persistence/persisted-store'
import type { PlanStore } from './plan-store'
import type { DraftStore } from './session/draft-store'
import type { WatchLinkStore } from './session/watch-link-store'
import type { WorkoutStore } from './workouts/workout-store'
import type { StoredFacts } from '@/domain/achievements/achievement'
import type { Profile } from '@/domain/profile'
import type { AppServices } from '@/services/app-services'
import type { IntervalConfig } from '@contracts/workout'
import type { QueryClient } from '@tanstack/react-query'

export interface AppStores {
  account: AccountStore
  achievementFacts: ReadableStore<StoredFacts>
  achievements: AchievementStore
  cloudSync: CloudSyncStore
  drafts: DraftStore
  duels: DuelStore
  entitlement: EntitlementStore
  lastInterval: PersistedStore<IntervalConfig>
  outbox: OutboxStore
  notifications: NotificationStore
  plans: PlanStore
  profile: PersistedStore<Profile>
  /** The cache of server state. It is not persisted. */
  queryClient: QueryClient
  watchLinks: WatchLinkStore
  workouts: WorkoutStore
}

export function createAppStores({ clock, createId, storage }: Pick<AppServices, 'clock' | 'createId' | 'storage'>): AppStores {
  migrateStorage(storage)
  const stores = {
    account: createAccountStore(storage),
    achievements: createAchievementStore(storage),
    cloudSync: createCloudSyncStore(storage),
    drafts: createDraftStore(storage),
    duels: createDuelStore(storage),
    entitlement: createEntitlementStore(storage, clock),
    lastInterval: createPersistedStore(storage, { key: 'lastInterval', schema: intervalConfigSchema, initialState: DEFAULT_INTERVAL_CONFIG }),
    outbox: createOutboxStore(storage),
    notifications: createNotificationStore(),
    plans: createPlanStore({ clock, createId, storage }),
    profile: createPersistedStore(storage, { key: 'profile', schema: profileSchema, initialState: createDefaultProfile(createId()) }),
    queryClient: createQueryClient(),
    watchLinks: createWatchLinkStore(storage),
    workouts: createWorkoutStore(storage, clock),
  }
  return { ...stores, achievementFacts: createAchievementFactsStore(stores) }
}
