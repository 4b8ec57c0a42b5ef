import { useState } from 'react'

import { InvalidWorkoutLink } from '@/components/workout/invalid-workout-link'
import { isWorkoutSaveable } from '@/domain/session/workout-recording'
import { useStores } from '@/hooks/use-app-context'
import { useDraftActions } from '@/hooks/workout/use-draft-actions'

import { TooShortPrompt } from './too-short-prompt'
import { WorkoutSummary } from './workout-summary'

import type { ReactNode } from 'react'

export function DraftSummary({ draftId }: { draftId: string }): ReactNode {
  const { drafts } = useStores()
  const { buildDraftWorkout } = useDraftActions()
  // Read once: Save and Discard remove the draft while the screen is still sliding away.
  const [draft] = useState(() => drafts.getState().get(draftId))
  const [workout] = useState(() => draft && buildDraftWorkout(draft))

  if (draft === undefined || workout === undefined)
    return <InvalidWorkoutLink message="It has already been saved or discarded." />
  if (!isWorkoutSaveable(workout))
    return <TooShortPrompt draft={draft} jumpCount={workout.jumps} />
  return <WorkoutSummary workout={workout} isRecovered={draft.stage !== 'finished'} />
}
