export const BEATS_PER_BAR = 4

export type RhythmTrackId = 'sunrise' | 'neon' | 'overdrive'
export type SectionKind = 'listen' | 'countIn' | 'verse' | 'chorus' | 'rest' | 'ending'

export interface TrackSection {
  kind: SectionKind
  /** One string per bar and one character per beat: `x` is a jump, `-` is none. */
  bars: string[]
}

export interface RhythmTrack {
  id: RhythmTrackId
  name: string
  beatsPerMinute: number
  sections: TrackSection[]
}

export interface TrackBar {
  kind: SectionKind
  pattern: string
  indexInSection: number
  isLastInSection: boolean
}

function defineSection(kind: SectionKind, bars: string): TrackSection {
  return { kind, bars: bars.split(' ') }
}

const LISTEN = defineSection('listen', '----')
const COUNT_IN = defineSection('countIn', 'xxxx xxxx xxxx')
const CHORUS = defineSection('chorus', 'xxxx xxxx xxxx xxxx xxxx xxxx xxxx xxxx')
const REST = defineSection('rest', '---- ---- ---- ----')
const ENDING = defineSection('ending', 'x--- ----')

/** The music generator reads these too: its kick drum plays exactly the `x` beats. */
export const RHYTHM_TRACKS: Record<RhythmTrackId, RhythmTrack> = {
  sunrise: {
    id: 'sunrise',
    name: 'Sunrise',
    beatsPerMinute: 100,
    sections: [
      LISTEN,
      COUNT_IN,
      defineSection('verse', 'xxxx xxxx xxxx xxxx xxxx xxxx xxxx xxxx'),
      CHORUS,
      REST,
      defineSection('verse', 'xxxx xxxx xxxx xx--'),
      CHORUS,
      ENDING,
    ],
  },
  neon: {
    id: 'neon',
    name: 'Neon Mile',
    beatsPerMinute: 124,
    sections: [
      LISTEN,
      COUNT_IN,
      defineSection('verse', 'xxxx xxxx xxxx xxxx xxxx xxxx xxxx xx--'),
      CHORUS,
      REST,
      defineSection('verse', 'xxxx xxx- xxxx xxx- xxxx xxxx x-x- xx--'),
      CHORUS,
      ENDING,
    ],
  },
  overdrive: {
    id: 'overdrive',
    name: 'Overdrive',
    beatsPerMinute: 150,
    sections: [
      LISTEN,
      COUNT_IN,
      defineSection('verse', 'xxxx xxxx xxxx xxx- xxxx xxxx x-x- xx--'),
      CHORUS,
      REST,
      defineSection('verse', 'xxxx xxx- x-x- xxxx xxx- xxx- x-x- xx--'),
      CHORUS,
      CHORUS,
      ENDING,
    ],
  },
}

export function getBeatDurationMs(track: RhythmTrack): number {
  return 60_000 / track.beatsPerMinute
}

export function listTrackBars(track: RhythmTrack): TrackBar[] {
  return track.sections.flatMap(({ kind, bars }) => bars.map((pattern, indexInSection) => (
    { kind, pattern, indexInSection, isLastInSection: indexInSection === bars.length - 1 }
  )))
}
