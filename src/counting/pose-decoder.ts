import { MODEL_INPUT_SIZE } from './pose-crop'
import { LANDMARK_INDEX } from './pose-frame'

import type { Roi } from './pose-crop'
import type { Landmark } from './pose-frame'

export type PoseModelName = 'full' | 'lite'

/** The first two output tensors of BlazePose. */
export interface PoseModelOutput {
  /** 39 × (x, y, z, visibility logit, presence logit), in input pixels. */
  landmarkValues: Float32Array
  presence: number
}

/** One model output, in frame coordinates. */
export interface PoseEstimate {
  presence: number
  landmarks: Landmark[]
  /** The region in which the model expects this person next. Its centre is the hip midpoint. */
  roi: Roi
  /** Replaces `roi` during acquisition when the landmarks fill too little of it; otherwise `null`. */
  zoomRoi: Roi | null
  /** The torso is upright and the body fills its ROI. */
  isStanding: boolean
}

export const VALUES_PER_LANDMARK = 5
/** The model's index of each landmark, in the order of `LANDMARK_INDEX`. */
export const MODEL_LANDMARK_INDICES = [0, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28, 29, 30, 31, 32]
export const ROI_CENTER_INDEX = 33
export const ROI_SCALE_INDEX = 34
/** ROI side per distance between the centre and scale points, as in MediaPipe's pose graph. */
export const ROI_SCALE_FACTOR = 2.5
/** Height of the shoulders above the hips, in torso lengths. */
const MIN_UPRIGHT_RISE = 0.6
/**
 * Height of the landmarks per ROI side. It is about 0.65 for a standing person. For a person who is
 * far smaller than the crop the model keeps the ROI as it is and folds the limbs into the small area.
 */
const STANDING_FILL = 0.65
const MIN_STANDING_FILL = 0.45
/** A folded pose understates the person's height, so each step zooms only part of the way. */
const MIN_ZOOM_STEP = 0.6

function decodeLandmark(values: Float32Array, modelIndex: number, cropRoi: Roi, aspectRatio: number): Landmark {
  'worklet'
  const offset = modelIndex * VALUES_PER_LANDMARK
  return {
    x: (cropRoi.centerX + (values[offset] / MODEL_INPUT_SIZE - 0.5) * cropRoi.side) / aspectRatio,
    y: cropRoi.centerY + (values[offset + 1] / MODEL_INPUT_SIZE - 0.5) * cropRoi.side,
    visibility: 1 / (1 + Math.exp(-values[offset + 3])),
  }
}

function isTorsoUpright(landmarks: Landmark[], aspectRatio: number): boolean {
  'worklet'
  const { leftHip, rightHip, leftShoulder, rightShoulder } = LANDMARK_INDEX
  const rise = landmarks[leftHip].y + landmarks[rightHip].y - landmarks[leftShoulder].y - landmarks[rightShoulder].y
  const lean = landmarks[leftHip].x + landmarks[rightHip].x - landmarks[leftShoulder].x - landmarks[rightShoulder].x
  return rise > MIN_UPRIGHT_RISE * Math.hypot(rise, lean * aspectRatio)
}

function computeZoomRoi(landmarks: Landmark[], roi: Roi): Roi | null {
  'worklet'
  const ys = landmarks.map(landmark => landmark.y)
  const top = Math.min(...ys)
  const height = Math.max(...ys) - top
  if (height >= MIN_STANDING_FILL * roi.side)
    return null
  return { centerX: roi.centerX, centerY: top + height / 2, side: Math.max(height / STANDING_FILL, MIN_ZOOM_STEP * roi.side) }
}

/** `cropRoi` is the region that the model saw. Non-finite output decodes with `presence` 0. */
export function decodePose(output: PoseModelOutput, cropRoi: Roi, aspectRatio: number): PoseEstimate {
  'worklet'
  const values = output.landmarkValues
  const landmarks = MODEL_LANDMARK_INDICES.map(index => decodeLandmark(values, index, cropRoi, aspectRatio))
  const center = decodeLandmark(values, ROI_CENTER_INDEX, cropRoi, aspectRatio)
  const scalePoint = decodeLandmark(values, ROI_SCALE_INDEX, cropRoi, aspectRatio)
  const side = ROI_SCALE_FACTOR * Math.hypot((scalePoint.x - center.x) * aspectRatio, scalePoint.y - center.y)
  const roi = { centerX: center.x * aspectRatio, centerY: center.y, side }
  const zoomRoi = computeZoomRoi(landmarks, roi)
  const isValid = side > 0 && Number.isFinite(landmarks.reduce((sum, { x, y }) => sum + x + y, side + output.presence))
  return {
    presence: isValid ? output.presence : 0,
    landmarks,
    roi,
    zoomRoi,
    isStanding: zoomRoi === null && isTorsoUpright(landmarks, aspectRatio),
  }
}
