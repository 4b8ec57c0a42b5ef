import type { Lift } from './lift-measurement'

// The primary rule: a hip lift of 3% of the frame height that lands within 150-900 ms.
const MIN_HIP_LIFT = 0.03
const MIN_LIFT_DURATION_MS = 150
const MAX_LIFT_DURATION_MS = 900

// Accelerations are in g and lengths in torso lengths.

/** Starting a run takes more evidence than continuing one. */
const START_MINIMUM = { acceleration: 0.25, footMotion: 0.013 }
const CONTINUE_MINIMUM = { acceleration: 0.2, footMotion: 0.01 }
/** Walking stays below this. */
const FLIGHT_ACCELERATION = 0.5
/** The toes are clear of the ground when they rise by this fraction of the trunk's rise. */
const MIN_TOE_TO_TRUNK_RATIO = 0.5
const MIN_GAME_TOE_LIFT = 0.04
const MIN_FOOT_VISIBILITY = 0.5
const WALKING_LATERAL_TRAVEL = 0.6
const WALKING_DEPTH_TRAVEL = 0.12
/** A jump that rises further than this is in flight around its apex. */
const DEEP_RISE = 0.35
const MAX_HANG_TIME_MS = 300
const MAX_SCALE_VARIATION = 0.25

export function areFeetVisible(lift: Lift): boolean {
  'worklet'
  return lift.footVisibility > MIN_FOOT_VISIBILITY
}

export function showsFlight(lift: Pick<Lift, 'acceleration'>): boolean {
  'worklet'
  return lift.acceleration >= FLIGHT_ACCELERATION
}

function areToesClear(lift: Lift): boolean {
  'worklet'
  return lift.toeLift > MIN_TOE_TO_TRUNK_RATIO * lift.trunkRise
}

function isWalkingStep(lift: Lift): boolean {
  'worklet'
  return !showsFlight(lift) && (lift.lateralTravel > WALKING_LATERAL_TRAVEL || lift.depthTravel > WALKING_DEPTH_TRAVEL)
}

/** The model's feet drift with a deep squat or lunge, so `footMotion` does not show that they are planted. */
function isStandingUp(lift: Lift): boolean {
  'worklet'
  const isBallistic = showsFlight(lift) && lift.hangTimeMs <= MAX_HANG_TIME_MS
  return lift.trunkRise > DEEP_RISE && !isBallistic && !areToesClear(lift)
}

/** A spike of the landmarks, or a skeleton that changes size. */
function isTrackingError(lift: Lift): boolean {
  'worklet'
  return lift.durationMs < MIN_LIFT_DURATION_MS || lift.scaleVariation > MAX_SCALE_VARIATION
}

/** A lift in flight may outlast the window, because the crouch before a high jump is part of its rise. */
function meetsPrimaryRule(lift: Lift): boolean {
  'worklet'
  return lift.hipLift >= MIN_HIP_LIFT && (showsFlight(lift) || (areToesClear(lift) && lift.durationMs <= MAX_LIFT_DURATION_MS))
}

function leavesGround(lift: Lift, isInRun: boolean): boolean {
  'worklet'
  const minimum = isInRun ? CONTINUE_MINIMUM : START_MINIMUM
  if (!areFeetVisible(lift))
    return isInRun ? lift.acceleration >= minimum.acceleration : showsFlight(lift)
  const isFootPlanted = lift.footMotion < minimum.footMotion
  return !isFootPlanted && (lift.acceleration >= minimum.acceleration || meetsPrimaryRule(lift))
}

/** Whether `lift` may be a jump. The run that it belongs to decides whether it counts. */
export function isHop(lift: Lift, isInRun: boolean): boolean {
  'worklet'
  return leavesGround(lift, isInRun) && !isWalkingStep(lift) && !isStandingUp(lift) && (isInRun || !isTrackingError(lift))
}

/** Whether a hop counts at once, outside a run. With `acceptsLowHop`, a lift under 3% does so when both feet leave the ground. */
export function isSingleJump(lift: Lift, acceptsLowHop: boolean): boolean {
  'worklet'
  const isClearLowHop = showsFlight(lift) && lift.toeLift >= MIN_GAME_TOE_LIFT
  return lift.isFullyVisible && (meetsPrimaryRule(lift) || (acceptsLowHop && isClearLowHop))
}
