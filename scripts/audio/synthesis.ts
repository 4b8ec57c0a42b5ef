import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand'

export const SAMPLE_RATE_HZ = 22050

/** Mono samples at `SAMPLE_RATE_HZ`, nominally from -1 to 1. */
export type Samples = Float32Array

export type Waveform = 'sine' | 'triangle' | 'square' | 'sawtooth'

export interface Envelope {
  durationSec: number
  /** Peak amplitude. Default 1. */
  gain?: number
  /** Linear fade-in. Default 0.004. */
  attackSec?: number
  /** Linear fade-out, ending at `durationSec`. Default 0.02. */
  releaseSec?: number
  /** Time constant of an exponential decay, for plucked and struck sounds. Default: no decay. */
  decaySec?: number
}

export interface ToneOptions extends Envelope {
  frequencyHz: number
  /** The pitch glides exponentially to this frequency. */
  endFrequencyHz?: number
  waveform?: Waveform
}

export interface Clip {
  samples: Samples
  startSec: number
}

/** Each takes a phase from 0 to 1. */
const OSCILLATORS: Record<Waveform, (phase: number) => number> = {
  sine: phase => Math.sin(2 * Math.PI * phase),
  triangle: phase => 1 - 4 * Math.abs(phase - 0.5),
  square: phase => phase < 0.5 ? 1 : -1,
  sawtooth: phase => 2 * phase - 1,
}

const SEMITONES_FROM_A: Record<string, number> = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 }
const ACCIDENTAL_SEMITONES: Record<string, number> = { '': 0, '#': 1, 'b': -1 }

function toSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ)
}

function renderWithEnvelope(envelope: Envelope, getSample: (timeSec: number) => number): Samples {
  const { durationSec, gain = 1, attackSec = 0.004, releaseSec = 0.02, decaySec = Infinity } = envelope
  return Float32Array.from({ length: toSampleCount(durationSec) }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ
    const fade = Math.min(1, (timeSec + Number.EPSILON) / attackSec, (durationSec - timeSec) / releaseSec)
    return getSample(timeSec) * gain * fade * Math.exp(-timeSec / decaySec)
  })
}

/** Equal temperament: `A4` is 440 Hz. Accidentals are written `F#3` and `Bb5`. */
export function getNoteFrequencyHz(noteName: string): number {
  const match = /^([A-G])([#b]?)(\d)$/.exec(noteName)
  if (!match)
    throw new Error(`noteName must look like A4, F#3 or Bb5, received ${noteName}`)
  const [, letter, accidental, octave] = match
  return 440 * 2 ** ((SEMITONES_FROM_A[letter] + ACCIDENTAL_SEMITONES[accidental]) / 12 + Number(octave) - 4)
}

export function renderTone(options: ToneOptions): Samples {
  const { frequencyHz, endFrequencyHz = frequencyHz, waveform = 'sine', durationSec } = options
  let phase = 0
  return renderWithEnvelope(options, (timeSec) => {
    phase = (phase + frequencyHz * (endFrequencyHz / frequencyHz) ** (timeSec / durationSec) / SAMPLE_RATE_HZ) % 1
    return OSCILLATORS[waveform](phase)
  })
}

/** White noise. The same `seed` gives the same samples, so a regenerated file is unchanged. */
export function renderNoise(envelope: Envelope, seed = 1): Samples {
  const generator = xoroshiro128plus(seed)
  return renderWithEnvelope(envelope, () => unsafeUniformIntDistribution(-32768, 32768, generator) / 32768)
}

/** One-pole filter, 6 dB per octave. */
export function applyLowPass(samples: Samples, cutoffHz: number): Samples {
  const coefficient = 1 - Math.exp(-2 * Math.PI * cutoffHz / SAMPLE_RATE_HZ)
  let output = 0
  return samples.map((sample) => {
    output += coefficient * (sample - output)
    return output
  })
}

export function applyHighPass(samples: Samples, cutoffHz: number): Samples {
  const lowBand = applyLowPass(samples, cutoffHz)
  return samples.map((sample, sampleIndex) => sample - lowBand[sampleIndex])
}

/** Sums `clips`. With `loopDurationSec` the result has that length and tails wrap round, for a seamless loop. */
export function mixClips(clips: Clip[], loopDurationSec?: number): Samples {
  const sampleCount = loopDurationSec === undefined
    ? Math.max(...clips.map(clip => toSampleCount(clip.startSec) + clip.samples.length))
    : toSampleCount(loopDurationSec)
  const mix = new Float32Array(sampleCount)
  for (const { samples, startSec } of clips) {
    const startIndex = toSampleCount(startSec)
    samples.forEach((sample, sampleIndex) => {
      mix[(startIndex + sampleIndex) % sampleCount] += sample
    })
  }
  return mix
}

/** Scales `samples` so that the largest magnitude is `peak`. */
export function normalisePeak(samples: Samples, peak = 0.9): Samples {
  const currentPeak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), Number.EPSILON)
  return samples.map(sample => sample * peak / currentPeak)
}
