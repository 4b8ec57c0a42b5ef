import type { RhythmTrackId } from '@/games/rhythm/rhythm-tracks'
import type { SoundAsset } from '@/services/sound/sound-player'

/** `npm run assets:music` generates them. */
export const GAME_MUSIC_ASSETS: Record<RhythmTrackId, SoundAsset> = {
  sunrise: require('@/assets/music/sunrise.m4a'),
  neon: require('@/assets/music/neon.m4a'),
  overdrive: require('@/assets/music/overdrive.m4a'),
}
