// Usage: npx tsx scripts/generate-workout-sounds.ts
import { join } from 'node:path'

import { getNoteFrequencyHz, mixClips, normalisePeak, renderTone } from './audio/synthesis'
import { writeWavFile } from './audio/wav-file'

import type { Clip } from './audio/synthesis'

const OUTPUT_DIRECTORY = join(__dirname, '../src/assets/sounds/workout')

/** A tone with its octave, which keeps it audible over music on a phone speaker. */
function createNote(noteName: string, startSec: number, durationSec: number): Clip[] {
  const frequencyHz = getNoteFrequencyHz(noteName)
  const envelope = { durationSec, decaySec: durationSec, releaseSec: durationSec / 3 }
  return [
    { startSec, samples: renderTone({ ...envelope, frequencyHz, waveform: 'triangle' }) },
    { startSec, samples: renderTone({ ...envelope, frequencyHz: 2 * frequencyHz, gain: 0.3 }) },
  ]
}

// The cues differ in rhythm and contour as well as pitch: one pip, a rise, a fall, a fanfare.
const CUES: Record<string, Clip[][]> = {
  countdown: [createNote('A5', 0, 0.12)],
  work: [createNote('A5', 0, 0.09), createNote('E6', 0.1, 0.5)],
  rest: [createNote('E5', 0, 0.28), createNote('A4', 0.3, 0.6)],
  finish: [
    createNote('C5', 0, 0.14),
    createNote('E5', 0.14, 0.14),
    createNote('G5', 0.28, 0.14),
    ...['E5', 'G5', 'C6'].map(noteName => createNote(noteName, 0.44, 0.9)),
  ],
  attention: [createNote('D5', 0, 0.08), createNote('D5', 0.14, 0.08)],
}

for (const [cueName, notes] of Object.entries(CUES))
  writeWavFile(join(OUTPUT_DIRECTORY, `${cueName}.wav`), normalisePeak(mixClips(notes.flat())))
