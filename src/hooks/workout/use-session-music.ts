import { useEffect } from 'react'

import { useServices, useStores } from '@/hooks/use-app-context'
import { getSoundVolume } from '@/hooks/use-sound-effects'
import { startMusicSync } from '@/stores/session/music-sync'

import type { SoundAsset } from '@/services/sound/sound-player'
import type { WorkoutSession } from '@/stores/session/workout-session'

/** Plays `asset`, if there is one, in step with the session's clock and at the user's volume. */
export function useSessionMusic(session: WorkoutSession, asset: SoundAsset | undefined): void {
  const { clock, soundPlayer } = useServices()
  const { profile } = useStores()

  useEffect(() => {
    if (asset === undefined)
      return
    const track = soundPlayer.loadMusic(asset, { isLooping: false })
    const updateVolume = (): void => track.setVolume(getSoundVolume(profile.getState()))
    updateVolume()
    const unsubscribe = profile.subscribe(updateVolume)
    const stopSync = startMusicSync(track, session, clock)
    return () => {
      stopSync()
      unsubscribe()
      track.release()
    }
  }, [asset, clock, profile, session, soundPlayer])
}
