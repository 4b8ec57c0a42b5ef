import { useEffect, useEffectEvent } from 'react'

import { useServices, useStores } from './use-app-context'
import { getSoundVolume } from './use-sound-effects'

/** A prompt that the user passes through on the way to their spot is not worth saying. */
const PROMPT_DELAY_MS = 1000

/** Speaks at the user's volume, and not at all while sound is off. */
export function useSpeech(): (text: string) => void {
  const { speech } = useServices()
  const { profile } = useStores()
  return (text) => {
    const volume = getSoundVolume(profile.getState())
    if (volume > 0)
      speech.speak(text, volume)
  }
}

/** Speaks `text` once it has stayed the same for a second. */
export function useSpokenPrompt(text: string | undefined): void {
  const { clock } = useServices()
  const speak = useEffectEvent(useSpeech())
  useEffect(() => text === undefined ? undefined : clock.startTimeout(() => speak(text), PROMPT_DELAY_MS), [clock, text])
}
