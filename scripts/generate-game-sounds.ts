// Usage: npm run assets:games
import { join } from 'node:path'

import { applyHighPass, applyLowPass, getNoteFrequencyHz, mixClips, normalisePeak, renderNoise, renderTone } from './audio/synthesis'
import { writeWavFile } from './audio/wav-file'

import type { Clip, Waveform } from './audio/synthesis'
import type { GameSoundName } from '@/components/games/game-sound-names'

const OUTPUT_DIRECTORY = join(__dirname, '../src/assets/sounds/games')

function createSweep(frequencyHz: number, endFrequencyHz: number, durationSec: number, waveform: Waveform = 'sine'): Clip {
  return { startSec: 0, samples: applyLowPass(renderTone({ frequencyHz, endFrequencyHz, durationSec, waveform, decaySec: durationSec / 2 }), 4000) }
}

function createRumble(durationSec: number, cutoffHz: number, gain: number): Clip {
  return { startSec: 0, samples: applyLowPass(applyLowPass(renderNoise({ durationSec, gain, decaySec: durationSec / 4 }), cutoffHz), cutoffHz) }
}

function createClick(durationSec: number, gain: number): Clip {
  return { startSec: 0, samples: applyHighPass(renderNoise({ durationSec, gain, decaySec: durationSec / 3, releaseSec: durationSec / 2 }), 2500) }
}

/** Bell-like notes, `intervalSec` apart, each ringing for `durationSec`. */
function createArpeggio(noteNames: string, intervalSec: number, durationSec: number, startSec = 0): Clip[] {
  return noteNames.split(' ').flatMap((noteName, noteIndex) => [1, 2, 3].map(harmonic => ({
    startSec: startSec + noteIndex * intervalSec,
    samples: renderTone({ frequencyHz: harmonic * getNoteFrequencyHz(noteName), durationSec, gain: 1 / harmonic ** 2, decaySec: durationSec / (2 + harmonic) }),
  })))
}

/** A sound that plays on every jump has a low `peak`, so that the rare ones stand out. */
const SOUNDS: Record<GameSoundName, { peak: number, clips: Clip[] }> = {
  hop: { peak: 0.4, clips: [createSweep(300, 720, 0.12, 'triangle')] },
  coin: { peak: 0.5, clips: createArpeggio('B5 E6', 0.06, 0.26) },
  shoot: { peak: 0.35, clips: [createSweep(1300, 280, 0.13, 'square'), createClick(0.03, 0.5)] },
  hit: { peak: 0.45, clips: [createSweep(1180, 1050, 0.09), createSweep(1790, 1700, 0.06), createClick(0.03, 0.8)] },
  shatter: { peak: 0.45, clips: [createClick(0.14, 0.9), ...createArpeggio('G6 E6 A6', 0.025, 0.12)] },
  pop: { peak: 0.6, clips: [createSweep(950, 180, 0.08), createClick(0.06, 1)] },
  explosion: { peak: 0.6, clips: [createRumble(0.42, 1300, 3), createSweep(220, 60, 0.3, 'triangle')] },
  powerUp: { peak: 0.7, clips: createArpeggio('C5 E5 G5 C6 E6 G6', 0.045, 0.3) },
  shockWave: { peak: 0.9, clips: [createRumble(1.1, 900, 4), createSweep(140, 1500, 0.5, 'sawtooth'), createSweep(260, 45, 0.9, 'triangle')] },
  hurt: { peak: 0.85, clips: [createSweep(420, 110, 0.4, 'sawtooth'), createSweep(445, 118, 0.4, 'square'), createRumble(0.3, 1500, 2)] },
  warning: { peak: 0.7, clips: [0, 0.24].map(startSec => ({ ...createSweep(520, 880, 0.22, 'square'), startSec })) },
  milestone: { peak: 0.8, clips: [...createArpeggio('G5 C6 E6', 0.1, 0.4), ...createArpeggio('C6 G6', 0, 0.7, 0.32)] },
  victory: { peak: 0.9, clips: [...createArpeggio('G4 C5 E5 G5 E5 G5', 0.12, 0.35), ...createArpeggio('C5 E5 G5 C6', 0.015, 1.4, 0.78)] },
  defeat: { peak: 0.75, clips: [...createArpeggio('G5 E5 D5', 0.2, 0.45), ...createArpeggio('A4 C5', 0, 1.1, 0.62)] },
}

for (const [soundName, { peak, clips }] of Object.entries(SOUNDS)) {
  const fileName = soundName.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)
  writeWavFile(join(OUTPUT_DIRECTORY, `${fileName}.wav`), normalisePeak(mixClips(clips), peak))
}
