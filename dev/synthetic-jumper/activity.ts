import { interpolatePose, STANDING_POSE } from './body-pose'
import { MOVEMENTS } from './movements'

import type { BodyPose } from './body-pose'
import type { MovementName } from './movements'

/** Repetitions of one movement. */
export interface Activity {
  movement: MovementName
  /** `Infinity` repeats until the jumper is stopped or given another activity. */
  repetitionCount: number
  pacePerMin?: number
  /** For a jump, the hip's height above standing at the apex, in metres. */
  amplitudeM?: number
}

export interface ScheduledActivity extends Activity {
  startMs: number
}

/** Time to move from standing into the first repetition, and from the last one back to standing. */
export const TRANSITION_MS = 250

function getPeriodMs(activity: Activity): number {
  return 60_000 / (activity.pacePerMin ?? MOVEMENTS[activity.movement].defaultPacePerMin)
}

/** Duration including both transitions. */
export function getActivityDurationMs(activity: Activity): number {
  return activity.repetitionCount * getPeriodMs(activity) + 2 * TRANSITION_MS
}

/** Repetitions elapsed at `timestampMs`, with their fraction: 0 to `repetitionCount`. */
export function getElapsedRepetitions(activity: ScheduledActivity, timestampMs: number): number {
  const repetitions = (timestampMs - activity.startMs - TRANSITION_MS) / getPeriodMs(activity)
  return Math.min(activity.repetitionCount, Math.max(0, repetitions))
}

/** Number of jump apexes that `activity` has reached at `timestampMs`. */
export function countActivityJumps(activity: ScheduledActivity, timestampMs: number): number {
  return MOVEMENTS[activity.movement].isJump ? Math.round(getElapsedRepetitions(activity, timestampMs)) : 0
}

/** After the activity's end, this is the standing pose at the position that the activity reached. */
export function getActivityPose(activity: ScheduledActivity, timestampMs: number): BodyPose {
  const movement = MOVEMENTS[activity.movement]
  const repetitions = getElapsedRepetitions(activity, timestampMs)
  const pose = movement.getPose({
    index: Math.floor(repetitions),
    phase: repetitions % 1,
    periodSec: getPeriodMs(activity) / 1000,
    amplitudeM: activity.amplitudeM ?? movement.defaultAmplitudeM,
  })
  const elapsedMs = timestampMs - activity.startMs
  const msFromStanding = Math.max(0, Math.min(elapsedMs, getActivityDurationMs(activity) - elapsedMs))
  const standingPose = { ...STANDING_POSE, bodyX: pose.bodyX, bodyZ: pose.bodyZ }
  return interpolatePose(standingPose, pose, Math.min(1, msFromStanding / TRANSITION_MS))
}
