import { useEffect, useRef } from 'react'

import { useServices, useStores } from './use-app-context'

import type { Profile } from '@/domain/profile'
import type { SoundAsset, SoundEffect } from '@/services/sound/sound-player'

/** 0 while sound is off. */
export function getSoundVolume(profile: Profile): number {
  return profile.soundOn ? profile.soundVolume : 0
}

/** Loads `assets`, which must be a constant, while mounted. The returned function plays one at the user's volume. */
export function useSoundEffects<Name extends string>(assets: Record<Name, SoundAsset>): (name: Name) => void {
  const { soundPlayer } = useServices()
  const { profile } = useStores()
  const effectsRef = useRef(new Map<string, SoundEffect>())

  useEffect(() => {
    const effects = new Map(Object.entries<SoundAsset>(assets).map(([name, asset]) => [name, soundPlayer.loadEffect(asset)]))
    effectsRef.current = effects
    return () => {
      effects.forEach(effect => effect.release())
      effects.clear()
    }
  }, [assets, soundPlayer])

  return (name) => {
    const volume = getSoundVolume(profile.getState())
    if (volume > 0)
      effectsRef.current.get(name)?.play(volume)
  }
}
