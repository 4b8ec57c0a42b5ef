import { Redirect, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { getDuelHref } from '@/components/duels/duel-routes'
import { DarkScope } from '@/components/ui/dark-scope'
import { InvalidWorkoutLink } from '@/components/workout/invalid-workout-link'
import { LiveWorkout } from '@/components/workout/live/live-workout'
import { parseSourceParam, parseWorkoutParams } from '@/domain/session/workout-params'
import { useUnplayableDuelId } from '@/hooks/use-duel-gate'
import { getSourcePickerHref } from '@/hooks/workout/use-start-workout'

import type { ReactNode } from 'react'

export default function LiveWorkoutScreen(): ReactNode {
  // Read once: a link that arrives during the workout must not change it.
  const [params] = useState(useLocalSearchParams())
  const config = parseWorkoutParams(params)
  const source = parseSourceParam(params.source)
  const unplayableDuelId = useUnplayableDuelId(config)

  if (config === null)
    return <InvalidWorkoutLink />
  if (unplayableDuelId !== null)
    return <Redirect href={getDuelHref(unplayableDuelId)} />
  if (source === null)
    return <Redirect href={getSourcePickerHref(config)} />
  return <DarkScope><LiveWorkout config={config} initialSource={source} /></DarkScope>
}
