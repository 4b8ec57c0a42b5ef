import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'

import type { MusicTrack, SoundAsset, SoundEffect, SoundPlayer } from './sound-player'
import type { Clock } from '@/services/clock/clock'
import type { AudioPlayer } from 'expo-audio'

/** Android limits the audio tracks of an app, so an effect overlaps itself at most this many times. */
const MAX_VOICE_COUNT = 3
/** Longer than any effect. */
const RELEASE_DELAY_MS = 3000

function createPlayer(asset: SoundAsset): AudioPlayer {
  // Deactivating the iOS audio session after a beep would cut off the spoken count.
  return createAudioPlayer(asset, { keepAudioSessionActive: true })
}

function loadEffect(asset: SoundAsset, clock: Clock): SoundEffect {
  const voices = [createPlayer(asset)]

  /** An idle voice, else a new one, else the one that started longest ago. */
  function takeVoice(): AudioPlayer {
    const idleIndex = voices.findIndex(voice => !voice.playing)
    const needsNewVoice = idleIndex === -1 && voices.length < MAX_VOICE_COUNT
    const [voice] = needsNewVoice ? [createPlayer(asset)] : voices.splice(Math.max(idleIndex, 0), 1)
    voices.push(voice)
    return voice
  }

  return {
    play(volume) {
      const voice = takeVoice()
      voice.volume = volume
      // A player stays at the end of its file after playing it.
      void voice.seekTo(0).then(() => voice.play())
    },
    release() {
      clock.startTimeout(() => voices.forEach(voice => voice.release()), RELEASE_DELAY_MS)
    },
  }
}

function loadMusic(asset: SoundAsset, { isLooping }: { isLooping: boolean }): MusicTrack {
  const player = createPlayer(asset)
  player.loop = isLooping
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: positionMs => void player.seekTo(positionMs / 1000, 0, 0),
    getPositionMs: () => player.currentTime * 1000,
    setVolume(volume) {
      player.volume = volume
    },
    release() {
      player.pause()
      player.release()
    },
  }
}

export function createNativeSoundPlayer(clock: Clock): SoundPlayer {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' })
  return { loadEffect: asset => loadEffect(asset, clock), loadMusic }
}
