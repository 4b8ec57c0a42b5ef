import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { useEffect, useEffectEvent } from 'react'

import { findSoundCue, findSpokenCount } from '@/domain/session/session-cues'
import { useStores } from '@/hooks/use-app-context'
import { useSoundEffects } from '@/hooks/use-sound-effects'
import { useSpeech } from '@/hooks/use-speech'

import type { SoundCue } from '@/domain/session/session-cues'
import type { SessionSnapshot } from '@/domain/session/session-snapshot'
import type { SoundAsset } from '@/services/sound/sound-player'
import type { WorkoutSession } from '@/stores/session/workout-session'

const CUE_ASSETS: Record<SoundCue, SoundAsset> = {
  countdown: require('@/assets/sounds/workout/countdown.wav'),
  work: require('@/assets/sounds/workout/work.wav'),
  rest: require('@/assets/sounds/workout/rest.wav'),
  finish: require('@/assets/sounds/workout/finish.wav'),
  attention: require('@/assets/sounds/workout/attention.wav'),
}

/** Beeps, a haptic per jump and the spoken count. Games have their own ending sound and no spoken count. */
export function useSessionFeedback(session: WorkoutSession): void {
  const speak = useSpeech()
  const stores = useStores()
  const playCue = useSoundEffects(CUE_ASSETS)
  const isGame = 'gameId' in session.config

  function speakCount(spokenCount: number | null): void {
    if (spokenCount !== null && stores.profile.getState().spokenCountOn && !isGame)
      speak(String(spokenCount))
  }

  const handleChange = useEffectEvent((state: SessionSnapshot, previousState: SessionSnapshot) => {
    const cue = findSoundCue(previousState, state)
    if (cue !== null && !(isGame && cue === 'finish'))
      playCue(cue)
    if (state.jumpCount > previousState.jumpCount)
      void impactAsync(ImpactFeedbackStyle.Light)
    speakCount(findSpokenCount(previousState.jumpCount, state.jumpCount))
  })

  useEffect(() => session.subscribe((state, previousState) => handleChange(state, previousState)), [session])
}
