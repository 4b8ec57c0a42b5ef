import { LANDMARK_INDEX } from '@/counting/pose-frame'

import type { Landmark, PoseFrame } from '@/counting/pose-frame'

export interface Size {
  width: number
  height: number
}

export interface Point {
  x: number
  y: number
}

/** A pose in view coordinates, in the order of `LANDMARK_INDEX`. */
export interface ProjectedPose {
  points: Landmark[]
  torsoLength: number
}

const { leftShoulder, rightShoulder, leftElbow, rightElbow, leftWrist, rightWrist } = LANDMARK_INDEX
const { leftHip, rightHip, leftKnee, rightKnee, leftAnkle, rightAnkle } = LANDMARK_INDEX

export const BONES = [
  [leftShoulder, rightShoulder],
  [leftHip, rightHip],
  [leftShoulder, leftHip],
  [rightShoulder, rightHip],
  [leftShoulder, leftElbow],
  [leftElbow, leftWrist],
  [rightShoulder, rightElbow],
  [rightElbow, rightWrist],
  [leftHip, leftKnee],
  [leftKnee, leftAnkle],
  [rightHip, rightKnee],
  [rightKnee, rightAnkle],
]
const JOINTS = [...new Set(BONES.flat())]
/** The model guesses the position of a landmark that it cannot see. */
const MIN_DRAWN_VISIBILITY = 0.3

export function getMidpoint(a: Point, b: Point): Point {
  'worklet'
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }
}

/** Landmarks are already upright and mirrored like the preview, so only its cover scaling remains to apply. */
export function projectPose(pose: PoseFrame | undefined, viewSize: Size): ProjectedPose | null {
  'worklet'
  if (!pose?.landmarks)
    return null
  const frameHeight = Math.max(viewSize.height, viewSize.width / pose.aspectRatio)
  const points = pose.landmarks.map(({ x, y, visibility }) => ({
    x: viewSize.width / 2 + (x - 0.5) * frameHeight * pose.aspectRatio,
    y: viewSize.height / 2 + (y - 0.5) * frameHeight,
    visibility,
  }))
  const neck = getMidpoint(points[leftShoulder], points[rightShoulder])
  const pelvis = getMidpoint(points[leftHip], points[rightHip])
  return { points, torsoLength: Math.hypot(neck.x - pelvis.x, neck.y - pelvis.y) }
}

/** SVG path data for a line. With round caps, a line from a point to itself is a dot. */
function formatLine(from: Point, to: Point): string {
  'worklet'
  return `M${from.x.toFixed(1)} ${from.y.toFixed(1)}L${to.x.toFixed(1)} ${to.y.toFixed(1)}`
}

/** SVG path data with nothing to draw. Skia rejects an empty string. */
export const EMPTY_PATH = 'M0 0'

function buildVisibleLines(pose: ProjectedPose | null, indexPairs: number[][]): string {
  'worklet'
  if (pose === null)
    return EMPTY_PATH
  return indexPairs
    .filter(indices => indices.every(index => pose.points[index].visibility >= MIN_DRAWN_VISIBILITY))
    .reduce((path, [from, to]) => path + formatLine(pose.points[from], pose.points[to]), EMPTY_PATH)
}

export function buildBonesPath(pose: ProjectedPose | null): string {
  'worklet'
  return buildVisibleLines(pose, BONES)
}

export function buildJointsPath(pose: ProjectedPose | null): string {
  'worklet'
  return buildVisibleLines(pose, JOINTS.map(index => [index, index]))
}

/** The point on the floor under the hips, or `null` when the feet are not visible. */
export function getFootPoint(pose: ProjectedPose | null): Point | null {
  'worklet'
  if (pose === null)
    return null
  const { points } = pose
  if (Math.max(points[leftAnkle].visibility, points[rightAnkle].visibility) < MIN_DRAWN_VISIBILITY)
    return null
  return {
    x: getMidpoint(points[leftHip], points[rightHip]).x,
    y: Math.max(points[LANDMARK_INDEX.leftFootIndex].y, points[LANDMARK_INDEX.rightFootIndex].y),
  }
}
