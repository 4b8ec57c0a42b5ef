import { LANDMARK_INDEX, MIN_POSE_PRESENCE } from '@/counting/pose-frame'

import type { Landmark, PoseFrame } from '@/counting/pose-frame'

export type FramingIssue = 'noPerson' | 'tooClose' | 'phoneTilted' | 'feetHidden' | 'headHidden' | 'tooFar' | 'offCentre'

/** Nose to ankles, as a fraction of frame height. The tracker loses people who are much smaller. */
const MIN_BODY_HEIGHT = 0.34
const MIN_HEADROOM = 0.03
const MIN_SIDE_MARGIN = 0.1
const MIN_ANKLE_VISIBILITY = 0.3

/** Jumps cannot be counted with these issues. With the others they can, less reliably. */
export function isBlockingIssue(issue: FramingIssue | null): boolean {
  return issue === 'noPerson' || issue === 'tooClose'
}

export function isPersonInView(pose: PoseFrame): pose is PoseFrame & { landmarks: Landmark[] } {
  return pose.landmarks !== null && pose.presence >= MIN_POSE_PRESENCE
}

function assessBody(landmarks: Landmark[]): FramingIssue | null {
  const { nose, leftHip, rightHip, leftAnkle, rightAnkle } = LANDMARK_INDEX
  const hipX = (landmarks[leftHip].x + landmarks[rightHip].x) / 2
  const hipY = (landmarks[leftHip].y + landmarks[rightHip].y) / 2
  const ankleY = Math.max(landmarks[leftAnkle].y, landmarks[rightAnkle].y)
  const areFeetHidden = ankleY > 1 || Math.max(landmarks[leftAnkle].visibility, landmarks[rightAnkle].visibility) < MIN_ANKLE_VISIBILITY
  const isHeadHidden = landmarks[nose].y < MIN_HEADROOM
  if (hipY > 1 || (areFeetHidden && isHeadHidden))
    return 'tooClose'
  if (areFeetHidden)
    return 'feetHidden'
  if (isHeadHidden)
    return 'headHidden'
  if (ankleY - landmarks[nose].y < MIN_BODY_HEIGHT)
    return 'tooFar'
  return Math.min(hipX, 1 - hipX) < MIN_SIDE_MARGIN ? 'offCentre' : null
}

/** The first thing to fix, over all players, or `null` when the framing is good. */
export function assessFraming(poses: PoseFrame[], isPhoneTilted: boolean): FramingIssue | null {
  const issues = poses.map(pose => isPersonInView(pose) ? assessBody(pose.landmarks) : 'noPerson')
  if (issues.includes('noPerson'))
    return 'noPerson'
  if (issues.includes('tooClose'))
    return 'tooClose'
  return isPhoneTilted ? 'phoneTilted' : issues.find(issue => issue !== null) ?? null
}
