import { useState } from 'react'

import { InvalidWorkoutLink } from '@/components/workout/invalid-workout-link'
import { isWorkoutSaveable } from '@/domain/session/workout-recording'
import { useStores } from '@/hooks/use-app-context'
import { useDraftActions } from '@/hooks/workout/use-draft-actions'

import { OwnerSidePrompt } from './owner-side-prompt'
import { TooShortPrompt } from './too-short-prompt'
import { WorkoutSummary } from './workout-summary'

import type { Workout } from '@/domain/workout'
import type { ReactNode } from 'react'

export function DraftSummary({ draftId }: { draftId: string }): ReactNode {
  const { drafts } = useStores()
  const { buildDraftWorkouts } = useDraftActions()
  // Read once: Save and Discard remove the draft while the screen is still sliding away.
  const [draft] = useState(() => drafts.getState().get(draftId))
  const [workouts] = useState(() => draft === undefined ? [] : buildDraftWorkouts(draft))
  const [ownerWorkout, setOwnerWorkout] = useState<Workout>()

  if (draft === undefined)
    return <InvalidWorkoutLink message="It has already been saved or discarded." />
  if (!workouts.some(isWorkoutSaveable))
    return <TooShortPrompt draft={draft} jumpCount={workouts[0].jumps} />
  if (workouts.length > 1 && ownerWorkout === undefined)
    return <OwnerSidePrompt workouts={workouts} onChoose={setOwnerWorkout} />
  return <WorkoutSummary workout={ownerWorkout ?? workouts[0]} isRecovered={draft.stage !== 'finished'} />
}
