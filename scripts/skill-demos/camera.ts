import { computeCrossProduct, computeDotProduct, convertToRadians, subtractVectors } from './vector'

import type { Vector } from './vector'

const DISTANCE = 7
const PITCH = convertToRadians(9)
const DEFAULT_FIELD_HEIGHT = 2.4

export interface CameraView {
  /** 0 faces the figure; 90 shows its left side. */
  yawDeg: number
  /** Height of the picture at the figure, in metres. */
  fieldHeight?: number
}

export interface Camera {
  /** A direction in the camera's axes: x right, y up, z toward the viewer. */
  rotate: (direction: Vector) => Vector
  /** x and y as fractions of the picture from its top left; z in metres from the target toward the viewer. */
  project: (point: Vector) => Vector
}

export function createCamera({ yawDeg, fieldHeight = DEFAULT_FIELD_HEIGHT }: CameraView): Camera {
  const target: Vector = [0, 0.395 * fieldHeight, 0.08]
  const yaw = convertToRadians(yawDeg)
  const right: Vector = [Math.cos(yaw), 0, -Math.sin(yaw)]
  const backward: Vector = [Math.sin(yaw) * Math.cos(PITCH), Math.sin(PITCH), Math.cos(yaw) * Math.cos(PITCH)]
  const up = computeCrossProduct(backward, right)
  const rotateDirection = (direction: Vector): Vector => [computeDotProduct(direction, right), computeDotProduct(direction, up), computeDotProduct(direction, backward)]

  return {
    rotate: rotateDirection,
    project: (point) => {
      const [x, y, z] = rotateDirection(subtractVectors(point, target))
      const scale = DISTANCE / (DISTANCE - z) / fieldHeight
      return [0.5 + x * scale, 0.5 - y * scale, z]
    },
  }
}
