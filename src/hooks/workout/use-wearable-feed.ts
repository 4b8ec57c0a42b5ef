import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import { useServices, useStores } from '@/hooks/use-app-context'
import { saveOrNotify } from '@/stores/save-or-notify'
import { startEarbudFeed } from '@/stores/session/earbud-feed'
import { startWatchFeed } from '@/stores/session/watch-feed'

import type { EarbudFeedStatus } from '@/stores/session/earbud-feed'
import type { WatchFeedStatus } from '@/stores/session/watch-feed'
import type { WorkoutSession } from '@/stores/session/workout-session'

export type WearableFeedStatus = EarbudFeedStatus | WatchFeedStatus

/** Feeds `session` from the earbuds or the watch while the caller is mounted. Remount it when the source changes. */
export function useWearableFeed(session: WorkoutSession): WearableFeedStatus {
  const services = useServices()
  const { watchLinks } = useStores()
  const source = useStore(session, state => state.source)
  const [status, setStatus] = useState<WearableFeedStatus>('connecting')

  useEffect(() => source === 'earbuds' ? startEarbudFeed(session, services, setStatus) : undefined, [services, session, source])

  useEffect(() => {
    if (source !== 'watch')
      return
    const { id, planId, config } = session
    saveOrNotify(() => watchLinks.put({ id, planId, config }))
    const stopFeed = startWatchFeed(session, services, setStatus)
    return () => {
      stopFeed()
      // A finished workout keeps its link until Save or Discard.
      if (session.getState().status !== 'finished')
        watchLinks.remove(id)
    }
  }, [services, session, source, watchLinks])

  return status
}
