import { FULL_TURN } from '@/games/math'

/** A repeatable pseudo-random number in 0..1 for scenery and particles. `channel` gives one `index` several values. */
export function computeNoise(index: number, channel = 0): number {
  const value = Math.sin(index * 127.1 + channel * 311.7 + 74.7) * 43758.5453
  return value - Math.floor(value)
}

/** A sine wave from -1 to 1. `phase` is in turns. */
export function computeOscillation(timeMs: number, periodMs: number, phase = 0): number {
  return Math.sin((timeMs / periodMs + phase) * FULL_TURN)
}

export function easeOut(progress: number): number {
  return 1 - (1 - progress) ** 3
}

export function easeInOut(progress: number): number {
  return progress * progress * (3 - 2 * progress)
}

/** Overshoots 1 by a tenth before it settles. */
export function easeOutBack(progress: number): number {
  return 1 + 2.7 * (progress - 1) ** 3 + 1.7 * (progress - 1) ** 2
}

/** 1 at `ageMs` 0, falling linearly to 0 at `durationMs`. */
export function computeDecay(ageMs: number, durationMs: number): number {
  return Math.min(1, Math.max(0, 1 - ageMs / durationMs))
}

export interface Hop {
  /** 0 on the ground, 1 at the apex. */
  height: number
  /** Positive is tall and thin, negative is squashed. */
  stretch: number
}

const LANDING_DURATION_MS = 140

/** A hop that left the ground `ageMs` ago, with its landing squash. */
export function computeHop(ageMs: number, durationMs: number): Hop {
  if (ageMs < durationMs) {
    const progress = ageMs / durationMs
    return { height: 4 * progress * (1 - progress), stretch: 0.16 * Math.abs(1 - 2 * progress) }
  }
  return { height: 0, stretch: -0.2 * computeDecay(ageMs - durationMs, LANDING_DURATION_MS) }
}
