import type { SoundAsset, SoundPlayer } from '@/services/sound/sound-player'
import type { Speech } from '@/services/speech/speech'

export interface StandInSoundPlayer extends SoundPlayer {
  getPlayedEffects: () => { asset: SoundAsset, volume: number }[]
  /** The preview connects a real player, so that it is audible. It applies to sounds loaded afterwards. */
  connectOutput: (output: SoundPlayer) => void
}

export interface StandInSpeech extends Speech {
  getSpokenTexts: () => string[]
  connectOutput: (output: Speech) => void
}

function doNothing(): void {}

const SILENT_PLAYER: SoundPlayer = {
  loadEffect: () => ({ play: doNothing, release: doNothing }),
  loadMusic: () => ({ play: doNothing, pause: doNothing, seekTo: doNothing, getPositionMs: () => 0, setVolume: doNothing, release: doNothing }),
}

export function createStandInSoundPlayer(): StandInSoundPlayer {
  const playedEffects: { asset: SoundAsset, volume: number }[] = []
  let output = SILENT_PLAYER
  return {
    getPlayedEffects: () => playedEffects,
    connectOutput(newOutput) {
      output = newOutput
    },
    loadMusic: (asset, options) => output.loadMusic(asset, options),
    loadEffect(asset) {
      const effect = output.loadEffect(asset)
      return {
        release: effect.release,
        play(volume) {
          playedEffects.push({ asset, volume })
          effect.play(volume)
        },
      }
    },
  }
}

export function createStandInSpeech(): StandInSpeech {
  const spokenTexts: string[] = []
  let output: Speech | null = null
  return {
    getSpokenTexts: () => spokenTexts,
    connectOutput(newOutput) {
      output = newOutput
    },
    speak(text, volume) {
      spokenTexts.push(text)
      output?.speak(text, volume)
    },
  }
}
