import { useRouter } from 'expo-router'

import { toWorkoutParams } from '@/domain/session/workout-params'
import { useProfile } from '@/hooks/use-profile'

import { isSourceReady, useSourceAccessList } from './use-source-access'

import type { LiveWorkoutConfig } from '@/domain/session/workout-params'
import type { JumpSource } from '@contracts/workout'
import type { Href } from 'expo-router'

export function getLiveWorkoutHref(config: LiveWorkoutConfig, source: JumpSource): Href {
  return { pathname: '/workout/live', params: { ...toWorkoutParams(config), source } }
}

export function getSourcePickerHref(config: LiveWorkoutConfig): Href {
  return { pathname: '/workout/source', params: toWorkoutParams(config) }
}

export function getSummaryHref(draftId: string): Href {
  return { pathname: '/workout/summary', params: { id: draftId } }
}

/** Opens Live Workout at once when the user's default source is ready, and the Source picker otherwise. */
export function useStartWorkout(): (config: LiveWorkoutConfig) => Promise<void> {
  const router = useRouter()
  const { defaultSource } = useProfile()
  const access = useSourceAccessList().find(({ source }) => source === defaultSource)

  return async (config) => {
    const isReady = access !== undefined && await isSourceReady(access)
    // Unlike push, navigate opens one screen for a double tap.
    router.navigate(isReady ? getLiveWorkoutHref(config, defaultSource) : getSourcePickerHref(config))
  }
}
