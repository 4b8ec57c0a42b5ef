import { renderMallet, renderSawLead, renderSquareLead } from './instruments'

import type { Instrument } from './instruments'
import type { RhythmTrackId } from '@/games/rhythm/rhythm-tracks'

/**
 * Melodies and patterns have one token per eighth note, and `|` between bars.
 * `.` is silence and `_` holds the previous note.
 */
export interface Composition {
  lead: Instrument
  /** One chord per bar, repeated: the bass note, then the voicing. */
  chords: string[]
  /** The chord and the melody note that end the track. */
  tonicChord: string
  finalNote: string
  /** `1` is the chord's bass note, `5` its fifth and `8` its octave. */
  bassPattern: string
  /** `x` plays the chord. */
  keysPattern: string
  verseMelody: string
  chorusMelody: string
}

export const COMPOSITIONS: Record<RhythmTrackId, Composition> = {
  // C major, I-V-vi-IV.
  sunrise: {
    lead: renderMallet,
    chords: ['C3 E4 G4 C5', 'G2 D4 G4 B4', 'A2 E4 A4 C5', 'F2 F4 A4 C5'],
    tonicChord: 'C3 E4 G4 C5',
    finalNote: 'C6',
    bassPattern: '1 _ . 1 5 _ 8 5',
    keysPattern: '. x . x . x . x',
    verseMelody: `E5 . G5 . E5 D5 C5 . | D5 . G5 . D5 _ . . | C5 . E5 . A5 . G5 E5 | F5 _ E5 _ C5 _ . . |
      E5 . G5 . E5 D5 C5 . | D5 . G5 . B5 _ G5 . | A5 . G5 E5 C5 . E5 . | F5 _ G5 _ A5 _ B5 _`,
    chorusMelody: `C6 _ G5 _ E5 G5 C6 . | B5 _ G5 _ D5 G5 B5 . | A5 _ C6 _ E6 _ D6 C6 | A5 _ _ G5 F5 _ G5 _ |
      C6 _ G5 _ E5 G5 C6 . | D6 _ B5 _ G5 B5 D6 . | E6 _ D6 C6 A5 _ C6 _ | C6 _ A5 _ G5 _ . .`,
  },
  // A minor, i-VI-III-VII.
  neon: {
    lead: renderSawLead,
    chords: ['A2 E4 A4 C5', 'F2 F4 A4 C5', 'C3 E4 G4 C5', 'G2 D4 G4 B4'],
    tonicChord: 'A2 E4 A4 C5',
    finalNote: 'A5',
    bassPattern: '1 8 1 8 1 8 1 8',
    keysPattern: 'x . . x . . x .',
    verseMelody: `A4 . C5 . E5 _ D5 C5 | C5 _ A4 _ . . . . | G4 . C5 . E5 _ G5 E5 | D5 _ _ _ . . . . |
      A4 . C5 . E5 _ D5 C5 | F5 _ E5 _ C5 _ . . | E5 . E5 G5 E5 _ C5 _ | D5 _ G5 _ . . . .`,
    chorusMelody: `A5 _ _ G5 E5 _ A5 _ | A5 _ _ G5 F5 _ C5 _ | E5 _ G5 _ C6 _ B5 G5 | B5 _ _ A5 G5 _ . . |
      A5 _ _ G5 E5 _ A5 _ | C6 _ _ A5 F5 _ A5 _ | G5 _ E5 G5 C6 _ D6 C6 | B5 _ G5 _ B5 _ . .`,
  },
  // D major, IV-V-iii-vi.
  overdrive: {
    lead: renderSquareLead,
    chords: ['G2 D4 G4 B4', 'A2 E4 A4 C#5', 'F#2 F#4 A4 C#5', 'B2 F#4 B4 D5'],
    tonicChord: 'D3 F#4 A4 D5',
    finalNote: 'D6',
    bassPattern: '1 1 8 1 1 8 5 8',
    keysPattern: '. x . x . x . x',
    verseMelody: `B4 . D5 . G5 _ F#5 D5 | E5 _ C#5 _ A4 _ . . | A4 . C#5 . F#5 _ E5 C#5 | D5 _ F#5 _ B4 _ . . |
      B4 . D5 . G5 _ F#5 G5 | A5 _ E5 _ C#5 _ E5 _ | F#5 _ . . A5 _ . . | B5 _ F#5 _ . . . .`,
    chorusMelody: `B5 _ A5 B5 D6 _ B5 _ | A5 _ E5 _ A5 B5 C#6 _ | C#6 _ A5 _ F#5 _ A5 _ | B5 _ _ A5 F#5 _ . . |
      G5 _ B5 _ D6 _ B5 D6 | E6 _ C#6 _ A5 _ C#6 _ | C#6 _ A5 C#6 F#6 _ E6 C#6 | D6 _ B5 _ B5 _ . .`,
  },
}
