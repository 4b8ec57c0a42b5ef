import { BEATS_PER_BAR, getBeatDurationMs, listTrackBars } from '@/games/rhythm/rhythm-tracks'

import { applyLowPass, getNoteFrequencyHz, mixClips, normalisePeak } from '../synthesis'
import { COMPOSITIONS } from './compositions'
import { CLAP, CLOSED_HAT, CRASH, KICK, OPEN_HAT, renderBass, renderKeys, renderPad, renderRiser, WOOD_BLOCK } from './instruments'

import type { Clip, Samples } from '../synthesis'
import type { Composition } from './compositions'
import type { RhythmTrack, SectionKind, TrackBar } from '@/games/rhythm/rhythm-tracks'

const BASS_INTERVAL_RATIOS: Record<string, number> = { 1: 1, 5: 1.5, 8: 2 }
const ECHO_DELAY_BEATS = 0.75
const ECHO_GAIN = 0.3
const SATURATION_DRIVE = 1.4

interface BarContext {
  bar: TrackBar
  composition: Composition
  beatSec: number
}

/** Returns clips whose `startSec` is relative to the bar. */
type Part = (context: BarContext) => Clip[]

function renderPattern(pattern: string, beatSec: number, renderToken: (token: string, durationSec: number) => Samples[]): Clip[] {
  const tokens = pattern.trim().split(/\s+/)
  const eighthSec = beatSec / 2
  return tokens.flatMap((token, index) => {
    if (token === '.' || token === '_')
      return []
    let eighthCount = 1
    while (tokens[index + eighthCount] === '_')
      eighthCount += 1
    return renderToken(token, eighthCount * eighthSec * 0.9).map(samples => ({ samples, startSec: index * eighthSec }))
  })
}

function getChordFrequencies({ bar, composition }: BarContext): number[] {
  const chord = bar.kind === 'ending' ? composition.tonicChord : composition.chords[bar.indexInSection % composition.chords.length]
  return chord.split(' ').map(getNoteFrequencyHz)
}

/** Drops the clips that start in a beat without a jump, so that the player hears each gap. */
function muteGaps(part: Part): Part {
  return context => part(context).filter(clip => context.bar.pattern[Math.floor(clip.startSec / context.beatSec + 0.01)] === 'x')
}

function createDrumPart(samples: Samples, pattern: string): Part {
  return ({ beatSec }) => renderPattern(pattern, beatSec, () => [samples])
}

const kick = muteGaps(createDrumPart(KICK, 'x . x . x . x .'))
const clap = muteGaps(createDrumPart(CLAP, '. . x . . . x .'))
const closedHat = createDrumPart(CLOSED_HAT, 'x x x x x x x x')
const openHat = createDrumPart(OPEN_HAT, '. x . x . x . x')
const woodBlock = createDrumPart(WOOD_BLOCK, 'x . x . x . x .')

const crash: Part = ({ bar }) => bar.indexInSection === 0 ? [{ samples: CRASH, startSec: 0 }] : []

const riser: Part = ({ bar, beatSec }) => bar.isLastInSection ? [{ samples: renderRiser(BEATS_PER_BAR * beatSec), startSec: 0 }] : []

const countBackIn: Part = context => context.bar.isLastInSection ? woodBlock(context) : []

const bass = muteGaps((context) => {
  const [bassHz] = getChordFrequencies(context)
  return renderPattern(context.composition.bassPattern, context.beatSec, (token, durationSec) => [renderBass(bassHz * BASS_INTERVAL_RATIOS[token], durationSec)])
})

const keys = muteGaps((context) => {
  const voicing = getChordFrequencies(context).slice(1)
  return renderPattern(context.composition.keysPattern, context.beatSec, (_, durationSec) => voicing.map(frequencyHz => renderKeys(frequencyHz, durationSec)))
})

const pad: Part = context => getChordFrequencies(context).slice(1).map(frequencyHz => (
  { samples: renderPad(frequencyHz, BEATS_PER_BAR * context.beatSec), startSec: 0 }
))

const arpeggio: Part = (context) => {
  const chord = getChordFrequencies(context)
  return renderPattern('1 2 3 2 1 2 3 2', context.beatSec, (token, durationSec) => [renderKeys(2 * chord[Number(token)], durationSec)])
}

function renderLead(barMelody: string, { composition, beatSec }: BarContext): Clip[] {
  const clips = renderPattern(barMelody, beatSec, (token, durationSec) => [composition.lead(getNoteFrequencyHz(token), durationSec)])
  const echoes = clips.map(({ samples, startSec }) => ({
    samples: applyLowPass(samples, 1800).map(sample => sample * ECHO_GAIN),
    startSec: startSec + ECHO_DELAY_BEATS * beatSec,
  }))
  return [...clips, ...echoes]
}

const melody: Part = (context) => {
  const { bar, composition } = context
  const barMelodies = (bar.kind === 'chorus' ? composition.chorusMelody : composition.verseMelody).split('|')
  return renderLead(barMelodies[bar.indexInSection], context)
}

const finalChord: Part = context => context.bar.indexInSection === 0
  ? [...pad(context), ...renderLead(`${context.composition.finalNote} _ _ _ _ _ _ _`, context)]
  : []

const SECTION_PARTS: Record<SectionKind, Part[]> = {
  listen: [woodBlock],
  countIn: [woodBlock, kick, bass, riser],
  verse: [crash, kick, clap, closedHat, bass, keys, melody],
  chorus: [crash, kick, clap, closedHat, openHat, bass, keys, pad, melody],
  rest: [crash, pad, arpeggio, riser, countBackIn],
  ending: [crash, kick, bass, finalChord],
}

/** Beat 0 of `track` is the first sample, and the last bar ends with the last. */
export function renderTrack(track: RhythmTrack): Samples {
  const beatSec = getBeatDurationMs(track) / 1000
  const composition = COMPOSITIONS[track.id]
  const bars = listTrackBars(track)
  const clips = bars.flatMap((bar, barIndex) => SECTION_PARTS[bar.kind]
    .flatMap(part => part({ bar, composition, beatSec }))
    .map(clip => ({ ...clip, startSec: clip.startSec + barIndex * BEATS_PER_BAR * beatSec })))
  const mix = mixClips(clips, bars.length * BEATS_PER_BAR * beatSec)
  return normalisePeak(normalisePeak(mix, SATURATION_DRIVE).map(Math.tanh), 0.76)
}
