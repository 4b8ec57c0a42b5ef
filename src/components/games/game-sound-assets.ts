import type { GameSoundName } from './game-sound-names'
import type { SoundAsset } from '@/services/sound/sound-player'

export const GAME_SOUND_ASSETS: Record<GameSoundName, SoundAsset> = {
  hop: require('@/assets/sounds/games/hop.wav'),
  coin: require('@/assets/sounds/games/coin.wav'),
  shoot: require('@/assets/sounds/games/shoot.wav'),
  hit: require('@/assets/sounds/games/hit.wav'),
  shatter: require('@/assets/sounds/games/shatter.wav'),
  pop: require('@/assets/sounds/games/pop.wav'),
  explosion: require('@/assets/sounds/games/explosion.wav'),
  powerUp: require('@/assets/sounds/games/power-up.wav'),
  shockWave: require('@/assets/sounds/games/shock-wave.wav'),
  hurt: require('@/assets/sounds/games/hurt.wav'),
  warning: require('@/assets/sounds/games/warning.wav'),
  milestone: require('@/assets/sounds/games/milestone.wav'),
  victory: require('@/assets/sounds/games/victory.wav'),
  defeat: require('@/assets/sounds/games/defeat.wav'),
}
