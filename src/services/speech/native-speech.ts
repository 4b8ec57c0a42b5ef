import { speak, stop } from 'expo-speech'

import type { Speech } from './speech'

export const nativeSpeech: Speech = {
  speak(text, volume) {
    // The app's audio session mixes with music and ignores the silent switch; the system's does neither.
    void stop().then(() => speak(text, { language: 'en-GB', volume, useApplicationAudioSession: true }))
  },
}
