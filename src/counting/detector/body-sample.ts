import { LANDMARK_COUNT, LANDMARK_INDEX, MIN_POSE_PRESENCE } from '@/counting/pose-frame'

import type { Landmark, PoseFrame } from '@/counting/pose-frame'

/** What the detector keeps of one frame. Lengths are fractions of the frame height, and heights point up. */
export interface BodySample {
  timestampMs: number
  hipX: number
  hipHeight: number
  /** Height of a point between the hips and the shoulders, which is less noisy than either. */
  trunkHeight: number
  leftFootHeight: number
  rightFootHeight: number
  /** Height of the lower toe. */
  toeHeight: number
  visibleFootCount: number
  /** Torso length in this frame alone. */
  torsoLength: number
  /** `torsoLength` smoothed over time: the unit of every threshold that is given in torso lengths. */
  bodyScale: number
}

const SHOULDER_WEIGHT = 0.4
const TORSO_TO_LEG_RATIO = 0.6
const MIN_FOOT_VISIBILITY = 0.5
const SCALE_TIME_CONSTANT_MS = 300

function getMidpoint(left: Landmark, right: Landmark): Landmark {
  'worklet'
  return { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2, visibility: Math.min(left.visibility, right.visibility) }
}

function getPathLength(points: Landmark[], aspectRatio: number): number {
  'worklet'
  let length = 0
  for (let index = 1; index < points.length; index++)
    length += Math.hypot((points[index].x - points[index - 1].x) * aspectRatio, points[index].y - points[index - 1].y)
  return length
}

/** A forward lean foreshortens the torso, and a tuck the legs, so the larger of the two estimates is used. */
function estimateTorsoLength(landmarks: Landmark[], torso: Landmark[], aspectRatio: number): number {
  'worklet'
  const { leftHip, leftKnee, leftAnkle, rightHip, rightKnee, rightAnkle } = LANDMARK_INDEX
  const legLength = Math.max(
    getPathLength([landmarks[leftHip], landmarks[leftKnee], landmarks[leftAnkle]], aspectRatio),
    getPathLength([landmarks[rightHip], landmarks[rightKnee], landmarks[rightAnkle]], aspectRatio),
  )
  return Math.max(getPathLength(torso, aspectRatio), TORSO_TO_LEG_RATIO * legLength)
}

function measureFeet(landmarks: Landmark[]): Pick<BodySample, 'leftFootHeight' | 'rightFootHeight' | 'toeHeight' | 'visibleFootCount'> {
  'worklet'
  const { leftAnkle, leftHeel, leftFootIndex, rightAnkle, rightHeel, rightFootIndex } = LANDMARK_INDEX
  const ankles = [landmarks[leftAnkle], landmarks[rightAnkle]]
  // The model extrapolates landmarks below the frame, and those follow the hips whether or not the foot is planted.
  const areAnklesInFrame = ankles.every(ankle => ankle.y < 1)
  return {
    leftFootHeight: -(landmarks[leftAnkle].y + landmarks[leftHeel].y + landmarks[leftFootIndex].y) / 3,
    rightFootHeight: -(landmarks[rightAnkle].y + landmarks[rightHeel].y + landmarks[rightFootIndex].y) / 3,
    toeHeight: -Math.max(landmarks[leftFootIndex].y, landmarks[rightFootIndex].y),
    visibleFootCount: areAnklesInFrame ? ankles.filter(ankle => ankle.visibility > MIN_FOOT_VISIBILITY).length : 0,
  }
}

/** Returns `null` unless `frame` shows a person with confidence, with the hips in frame and with finite coordinates. */
export function measureBody(frame: PoseFrame): BodySample | null {
  'worklet'
  const { landmarks, aspectRatio, timestampMs } = frame
  if (landmarks?.length !== LANDMARK_COUNT || !(frame.presence >= MIN_POSE_PRESENCE))
    return null
  const hip = getMidpoint(landmarks[LANDMARK_INDEX.leftHip], landmarks[LANDMARK_INDEX.rightHip])
  const shoulder = getMidpoint(landmarks[LANDMARK_INDEX.leftShoulder], landmarks[LANDMARK_INDEX.rightShoulder])
  const torsoLength = estimateTorsoLength(landmarks, [hip, shoulder], aspectRatio)
  const sample = {
    timestampMs,
    hipX: hip.x * aspectRatio,
    hipHeight: -hip.y,
    trunkHeight: -(hip.y + SHOULDER_WEIGHT * (shoulder.y - hip.y)),
    ...measureFeet(landmarks),
    torsoLength,
    bodyScale: torsoLength,
  }
  return hip.y < 1 && torsoLength > 0 && Object.values(sample).every(value => Number.isFinite(value)) ? sample : null
}

/** Returns the `bodyScale` of `sample`, which follows `previous`. */
export function smoothBodyScale(previous: BodySample, sample: BodySample): number {
  'worklet'
  const weight = 1 - Math.exp((previous.timestampMs - sample.timestampMs) / SCALE_TIME_CONSTANT_MS)
  return previous.bodyScale + weight * (sample.torsoLength - previous.bodyScale)
}
