import { useRouter } from 'expo-router'

import { Screen } from '@/components/ui/screen'
import { StateView } from '@/components/ui/state-view'
import { MIN_WORKOUT_DURATION_SEC } from '@/domain/session/workout-recording'
import { useGoBack } from '@/hooks/use-go-back'
import { useDraftActions } from '@/hooks/workout/use-draft-actions'
import { getLiveWorkoutHref } from '@/hooks/workout/use-start-workout'

import type { WorkoutDraft } from '@/stores/session/draft-store'
import type { ReactNode } from 'react'

export function TooShortPrompt({ draft: { id, recording }, jumpCount }: { draft: WorkoutDraft, jumpCount: number }): ReactNode {
  const router = useRouter()
  const goBack = useGoBack()
  const { discardDraft } = useDraftActions()
  const { config, source } = recording

  function discardAnd(navigate: () => void): void {
    discardDraft(id)
    navigate()
  }

  const discardAction = { label: 'Discard', onPress: () => discardAnd(goBack) }
  // A duel has one attempt, and a game has its own route.
  const retryAction = config.mode === 'duel' || 'gameId' in config
    ? undefined
    : { label: 'Try again', onPress: () => discardAnd(() => router.replace(getLiveWorkoutHref(config, source))) }

  return (
    <Screen>
      <StateView
        pose="resting"
        icon="timer-sand"
        title={jumpCount === 0 ? 'No jumps counted' : 'Too short to save'}
        message={`A workout needs at least one jump and ${MIN_WORKOUT_DURATION_SEC} seconds, so this one won’t be saved.`}
        action={retryAction ?? discardAction}
        secondaryAction={retryAction && discardAction}
      />
    </Screen>
  )
}
