/** A bundled audio file: the value of `require('….wav')`. */
export type SoundAsset = number

export interface SoundEffect {
  /** `volume` is 0 to 1. A play that starts before the previous one ends overlaps it. */
  play: (volume: number) => void
  /** Frees the effect once it has finished playing. */
  release: () => void
}

export interface MusicTrack {
  play: () => void
  pause: () => void
  seekTo: (positionMs: number) => void
  getPositionMs: () => number
  setVolume: (volume: number) => void
  release: () => void
}

/** Everything it plays mixes with other apps' audio and ignores the silent switch. */
export interface SoundPlayer {
  loadEffect: (asset: SoundAsset) => SoundEffect
  loadMusic: (asset: SoundAsset, options: { isLooping: boolean }) => MusicTrack
}
