import { BODY_HEIGHT_M } from './skeleton'

import type { Point3d } from './body-pose'
import type { Landmark } from '@/counting/pose-frame'

/** Where the standing jumper appears in the frame. */
export interface Framing {
  /** Horizontal position, as a fraction of the frame width. */
  centreX: number
  /** Vertical position of the floor under the jumper, as a fraction of the frame height. */
  floorY: number
  /** Height of the body, as a fraction of the frame height. */
  bodyHeight: number
  /** Frame width divided by frame height. */
  aspectRatio: number
}

export const FRAMING_PRESETS = {
  fullBody: { floorY: 0.88, bodyHeight: 0.68 },
  tooNear: { floorY: 1.22, bodyHeight: 1.4 },
  tooFar: { floorY: 0.68, bodyHeight: 0.3 },
  feetHidden: { floorY: 1.18, bodyHeight: 0.92 },
} satisfies Record<string, Partial<Framing>>

/** In frame heights: a vertical field of view of 64 degrees. */
const FOCAL_LENGTH = 0.8
const CAMERA_HEIGHT_M = 0.7
const MIN_DEPTH_M = 0.25

/** Projects `point` through a level pinhole camera. */
export function projectPoint(point: Point3d, framing: Framing): Landmark {
  const standingScale = framing.bodyHeight / BODY_HEIGHT_M
  const scale = FOCAL_LENGTH / Math.max(MIN_DEPTH_M, FOCAL_LENGTH / standingScale - point.z)
  const horizonY = framing.floorY - CAMERA_HEIGHT_M * standingScale
  const x = framing.centreX + point.x * scale / framing.aspectRatio
  const y = horizonY + (CAMERA_HEIGHT_M - point.y) * scale
  const isInFrame = x >= 0 && x <= 1 && y >= 0 && y <= 1
  return { x, y, visibility: isInFrame ? 0.98 : 0.05 }
}
