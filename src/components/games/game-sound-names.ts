/** The sound effects that games share. scripts/generate-game-sounds.ts writes one file for each. */
export const GAME_SOUND_NAMES = [
  'hop',
  'coin',
  'shoot',
  'hit',
  'shatter',
  'pop',
  'explosion',
  'powerUp',
  'shockWave',
  'hurt',
  'warning',
  'milestone',
  'victory',
  'defeat',
] as const

export type GameSoundName = typeof GAME_SOUND_NAMES[number]
