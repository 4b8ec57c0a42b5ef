/** Metres. x points to the figure's left, y up and z forwards. */
export type Vector = readonly [x: number, y: number, z: number]

export function addVectors(...vectors: Vector[]): Vector {
  return vectors.reduce((sum, vector) => [sum[0] + vector[0], sum[1] + vector[1], sum[2] + vector[2]])
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]]
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor]
}

export function computeDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2]
}

export function computeCrossProduct(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]]
}

export function computeDistance(a: Vector, b: Vector): number {
  return Math.hypot(...subtractVectors(a, b))
}

export function normaliseVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / (Math.sqrt(computeDotProduct(vector, vector)) || 1))
}

/** The unit vector nearest to `vector` that is perpendicular to the unit vector `axis`. */
export function orthogonaliseVector(vector: Vector, axis: Vector): Vector {
  return normaliseVector(subtractVectors(vector, scaleVector(axis, computeDotProduct(vector, axis))))
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction
}

export function interpolateVector(from: Vector, to: Vector, fraction: number): Vector {
  return addVectors(from, scaleVector(subtractVectors(to, from), fraction))
}

/** 0 up to `start`, 1 from `end`, and a cubic ease between them. */
export function computeSmoothstep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)))
  return fraction * fraction * (3 - 2 * fraction)
}

export function convertToRadians(degrees: number): number {
  return degrees * Math.PI / 180
}

/** `segmentCount + 1` evenly spaced fractions from 0 to 1. */
export function createFractions(segmentCount: number): number[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => index / segmentCount)
}
