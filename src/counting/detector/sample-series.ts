import type { BodySample } from './body-sample'

// Every function takes a non-empty array of samples in time order.

type Field = keyof BodySample

export function selectSamples(samples: BodySample[], startMs: number, endMs: number): BodySample[] {
  'worklet'
  return samples.filter(sample => sample.timestampMs >= startMs && sample.timestampMs <= endMs)
}

export function getMinimum(samples: BodySample[], field: Field): number {
  'worklet'
  return samples.reduce((minimum, sample) => Math.min(minimum, sample[field]), Infinity)
}

export function getMaximum(samples: BodySample[], field: Field): number {
  'worklet'
  return samples.reduce((maximum, sample) => Math.max(maximum, sample[field]), -Infinity)
}

export function getStandardDeviation(samples: BodySample[], field: Field): number {
  'worklet'
  const mean = samples.reduce((sum, sample) => sum + sample[field], 0) / samples.length
  return Math.sqrt(samples.reduce((sum, sample) => sum + (sample[field] - mean) ** 2, 0) / samples.length)
}

/** Interpolates linearly, and holds the first or last value outside the series. */
export function interpolateValue(samples: BodySample[], field: Field, timestampMs: number): number {
  'worklet'
  const nextIndex = samples.findIndex(sample => sample.timestampMs > timestampMs)
  if (nextIndex === -1)
    return samples[samples.length - 1][field]
  if (nextIndex === 0)
    return samples[0][field]
  const before = samples[nextIndex - 1]
  const after = samples[nextIndex]
  return before[field] + (after[field] - before[field]) * (timestampMs - before.timestampMs) / (after.timestampMs - before.timestampMs)
}
