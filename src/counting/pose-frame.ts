/** Indices into `PoseFrame.landmarks`. Left and right are as the pose model names them. */
export const LANDMARK_INDEX = {
  nose: 0,
  leftShoulder: 1,
  rightShoulder: 2,
  leftElbow: 3,
  rightElbow: 4,
  leftWrist: 5,
  rightWrist: 6,
  leftHip: 7,
  rightHip: 8,
  leftKnee: 9,
  rightKnee: 10,
  leftAnkle: 11,
  rightAnkle: 12,
  leftHeel: 13,
  rightHeel: 14,
  leftFootIndex: 15,
  rightFootIndex: 16,
} as const

export const LANDMARK_COUNT = 17

/** Frames with a lower `presence` are ignored. */
export const MIN_POSE_PRESENCE = 0.5

export interface Landmark {
  /** Fraction of the frame width, from the left as the user sees the preview. */
  x: number
  /** Fraction of the frame height, from the top. Above 1 when the landmark is below the frame. */
  y: number
  visibility: number
}

/** One person in one upright camera frame. */
export interface PoseFrame {
  timestampMs: number
  /** Frame width divided by frame height. */
  aspectRatio: number
  /** The model's probability that a person is present, 0 to 1. */
  presence: number
  /** `null` when no person is tracked. */
  landmarks: Landmark[] | null
}
