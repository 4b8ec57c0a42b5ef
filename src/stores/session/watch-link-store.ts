import { z } from 'zod'

import { workoutConfigSchema } from '@/domain/session/workout-config'
import { createPersistedCollection } from '@/stores/persistence/persisted-collection'

import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { PersistedCollection } from '@/stores/persistence/persisted-collection'

const watchLinkSchema = z.object({ id: z.uuid(), planId: z.uuid().nullable(), config: workoutConfigSchema })

/** A workout that this phone started on the watch, and has not yet saved, discarded or moved to another source. */
export type WatchLink = z.infer<typeof watchLinkSchema>

export interface WatchLinkStore extends PersistedCollection<WatchLink> {
  /** Whether an earlier run of the app left the link, so that no screen will save its workout. */
  isOrphaned: (id: string) => boolean
}

export function createWatchLinkStore(storage: KeyValueStorage): WatchLinkStore {
  const links = createPersistedCollection(storage, { keyPrefix: 'watchLink:', schema: watchLinkSchema })
  const launchLinks = links.getState()
  return { ...links, isOrphaned: id => launchLinks.has(id) && links.getState().has(id) }
}
