import { useRouter } from 'expo-router'
import { useStore } from 'zustand'

import { Banner } from '@/components/ui/banner'
import { formatQuantity } from '@/domain/format'
import { useStores } from '@/hooks/use-app-context'
import { getSummaryHref } from '@/hooks/workout/use-start-workout'

import type { ReactNode } from 'react'

/** Offers the phone's draft of a linked workout that outlived the app, until the watch hands over the whole workout. */
export function WatchDraftBanner(): ReactNode {
  const router = useRouter()
  const { drafts, watchLinks } = useStores()
  const draft = useStore(drafts, state => [...state.values()].find(({ id }) => watchLinks.isOrphaned(id)))

  return draft !== undefined && (
    <Banner
      icon="watch"
      tint="sky"
      title="Your watch has your workout"
      message="Open Skipline there and end it, and every jump is saved here."
      action={{ label: `Keep the ${formatQuantity(draft.recording.jumpTimesMs.length, 'jump')} so far`, onPress: () => router.navigate(getSummaryHref(draft.id)) }}
    />
  )
}
