export interface Point {
  x: number
  y: number
}

export const FULL_TURN = 2 * Math.PI

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value))
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction
}

/** The position of `value` between `start` and `end`, clamped to 0..1. */
export function computeProgress(value: number, start: number, end: number): number {
  return clampNumber((value - start) / (end - start), 0, 1)
}

/** The remainder with the sign of `divisor`, for positions that wrap around. */
export function computeModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor
}

export function computeDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y)
}

export function convertToDegrees(radians: number): number {
  return radians * 180 / Math.PI
}
