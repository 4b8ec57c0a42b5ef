import { applyHighPass, applyLowPass, mixClips, renderNoise, renderTone } from '../synthesis'

import type { Envelope, Samples } from '../synthesis'

export type Instrument = (frequencyHz: number, durationSec: number) => Samples

/** The highest partial that the instruments produce. It stays under the Nyquist frequency, so nothing aliases. */
const MAX_PARTIAL_HZ = 8000

function layerSamples(layers: Samples[]): Samples {
  return mixClips(layers.map(samples => ({ samples, startSec: 0 })))
}

/** Additive synthesis. Higher partials decay sooner, as those of a struck or plucked string do. */
function renderPartials(frequencyHz: number, partialGains: number[], envelope: Envelope): Samples {
  const { gain = 1, decaySec = Infinity } = envelope
  return layerSamples(partialGains
    .map((partialGain, index) => ({ partialGain, harmonic: index + 1 }))
    .filter(({ partialGain, harmonic }) => partialGain > 0 && frequencyHz * harmonic < MAX_PARTIAL_HZ)
    .map(({ partialGain, harmonic }) => renderTone({
      ...envelope,
      frequencyHz: frequencyHz * harmonic,
      gain: gain * partialGain,
      decaySec: decaySec / Math.sqrt(harmonic),
    })))
}

function renderDetunedPair(frequencyHz: number, partialGains: number[], envelope: Envelope): Samples {
  return layerSamples([0.997, 1.003].map(ratio => renderPartials(frequencyHz * ratio, partialGains, envelope)))
}

/** The knock and the click carry the beat on a phone speaker, which reproduces little below 300 Hz. */
export const KICK = layerSamples([
  renderTone({ frequencyHz: 130, endFrequencyHz: 42, durationSec: 0.22, decaySec: 0.09, gain: 0.8, attackSec: 0.001 }),
  renderTone({ frequencyHz: 620, endFrequencyHz: 160, durationSec: 0.06, decaySec: 0.025, gain: 0.55, attackSec: 0.001 }),
  applyLowPass(renderNoise({ durationSec: 0.025, decaySec: 0.006, gain: 0.5, attackSec: 0.001 }), 3500),
])

export const CLAP = applyHighPass(applyLowPass(mixClips([0, 0.009, 0.02].map((startSec, index) => ({
  startSec,
  samples: renderNoise({ durationSec: 0.16, decaySec: index === 2 ? 0.045 : 0.008, gain: 0.5, attackSec: 0.001 }, index + 2),
}))), 4200), 900)

export const CLOSED_HAT = applyHighPass(renderNoise({ durationSec: 0.05, decaySec: 0.012, gain: 0.35 }, 5), 6000)
export const OPEN_HAT = applyHighPass(renderNoise({ durationSec: 0.16, decaySec: 0.05, gain: 0.35 }, 6), 6000)
export const CRASH = applyHighPass(renderNoise({ durationSec: 1.8, decaySec: 0.45, gain: 0.3 }, 7), 3500)
export const WOOD_BLOCK = renderPartials(1050, [1, 0, 0.3], { durationSec: 0.09, decaySec: 0.025, gain: 0.45, attackSec: 0.001 })

export function renderRiser(durationSec: number): Samples {
  return applyHighPass(renderNoise({ durationSec, attackSec: durationSec, gain: 0.16 }, 8), 2500)
}

export const renderBass: Instrument = (frequencyHz, durationSec) =>
  renderPartials(frequencyHz, [1, 0.7, 0.5, 0.35, 0.22, 0.12], { durationSec, decaySec: 0.4, gain: 0.19, releaseSec: 0.03 })

export const renderPad: Instrument = (frequencyHz, durationSec) =>
  renderDetunedPair(frequencyHz, [1, 0.4, 0.2, 0.1], { durationSec: durationSec + 0.2, attackSec: 0.15, releaseSec: 0.3, gain: 0.026 })

export const renderKeys: Instrument = (frequencyHz, durationSec) =>
  renderPartials(frequencyHz, [1, 0.5, 0.18, 0.2, 0.05], { durationSec: durationSec + 0.08, decaySec: 0.25, releaseSec: 0.08, gain: 0.075 })

export const renderMallet: Instrument = (frequencyHz, durationSec) =>
  renderPartials(frequencyHz, [1, 0.18, 0, 0.22], { durationSec: durationSec + 0.3, decaySec: 0.3, releaseSec: 0.15, gain: 0.3 })

export const renderSawLead: Instrument = (frequencyHz, durationSec) =>
  renderDetunedPair(frequencyHz, [1, 0.5, 0.3, 0.18, 0.1, 0.05], { durationSec: durationSec + 0.05, decaySec: 0.7, releaseSec: 0.08, gain: 0.095 })

export const renderSquareLead: Instrument = (frequencyHz, durationSec) =>
  renderPartials(frequencyHz, [1, 0.1, 0.33, 0, 0.16, 0, 0.07], { durationSec, decaySec: 0.8, releaseSec: 0.05, gain: 0.19 })
