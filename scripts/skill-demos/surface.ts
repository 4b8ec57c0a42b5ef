import { addVectors, computeCrossProduct, createFractions, interpolateNumber, normaliseVector, orthogonaliseVector, scaleVector, subtractVectors } from './vector'

import type { Vector } from './vector'

/** An elliptical cross-section, given by its centre and its two semi-axes. */
export interface Ring {
  centre: Vector
  widthAxis: Vector
  depthAxis: Vector
}

/** A skin lofted through consecutive rings. */
export interface Surface {
  rings: Ring[]
  /** `#RRGGBB` */
  colour: string
  /** Vertices around each ring. */
  sideCount: number
}

/** Rows of `[position, ...values]`, in ascending order of position. */
export type Profile = readonly (readonly number[])[]

/** The values of `profile` at `position`, on a cubic Hermite spline through its rows. */
export function sampleProfile(profile: Profile, position: number): number[] {
  const index = Math.max(0, profile.slice(0, -1).findLastIndex(row => row[0] <= position))
  const [before, from, to, after] = [-1, 0, 1, 2].map(offset => profile[index + offset] ?? profile[index + Math.max(0, offset - 1)])
  const span = to[0] - from[0]
  const t = (position - from[0]) / span
  return from.map((value, column) => {
    const fromSlope = span * (to[column] - before[column]) / (to[0] - before[0])
    const toSlope = span * (after[column] - value) / (after[0] - from[0])
    return interpolateNumber(value, to[column], t * t * (3 - 2 * t)) + fromSlope * t * (1 - t) ** 2 - toSlope * t * t * (1 - t)
  }).slice(1)
}

/** A round tube through `points`. Each ring's axes follow the previous ring's, so the tube never twists. */
export function createTube(points: Vector[], getRadius: (fraction: number) => number, colour: string, sideCount = 20): Surface {
  let widthDirection: Vector = [1, 0.01, 0.02]
  const rings = points.map((centre, index) => {
    const tangent = normaliseVector(subtractVectors(points[index + 1] ?? centre, points[index - 1] ?? centre))
    const radius = getRadius(index / (points.length - 1))
    widthDirection = orthogonaliseVector(widthDirection, tangent)
    return { centre, widthAxis: scaleVector(widthDirection, radius), depthAxis: scaleVector(computeCrossProduct(tangent, widthDirection), radius) }
  })
  return { rings, colour, sideCount }
}

export function createEllipsoid(centre: Vector, [radiusX, radiusY, radiusZ]: Vector, colour: string): Surface {
  const rings = createFractions(16).map((fraction): Ring => {
    const latitude = Math.PI * interpolateNumber(0.01, 0.99, fraction)
    return {
      centre: addVectors(centre, [0, radiusY * Math.cos(latitude), 0]),
      widthAxis: [radiusX * Math.sin(latitude), 0, 0],
      depthAxis: [0, 0, radiusZ * Math.sin(latitude)],
    }
  })
  return { rings, colour, sideCount: 24 }
}

export function createSphere(centre: Vector, radius: number, colour: string): Surface {
  return createEllipsoid(centre, [radius, radius, radius], colour)
}
