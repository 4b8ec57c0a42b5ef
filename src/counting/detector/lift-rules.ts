import type { Lift } from './lift-measurement'

// The primary rule: a hip lift of 3% of the frame height that lands within 150-900 ms.
const MIN_HIP_LIFT = 0.03
const MIN_LIFT_DURATION_MS = 150
const MAX_LIFT_DURATION_MS = 900

/** In g. Walking and knee bends stay below this. */
const FLIGHT_ACCELERATION = 0.5
/** The toes are clear of the ground when they rise by this fraction of the trunk's rise. */
const MIN_TOE_TO_TRUNK_RATIO = 0.5
/** In torso lengths: the toe lift that makes a low hop a game input. */
const MIN_GAME_TOE_LIFT = 0.06
const MIN_FOOT_VISIBILITY = 0.5
const WALKING_LATERAL_TRAVEL = 0.6
const WALKING_DEPTH_TRAVEL = 0.12
/** A skeleton whose size varies more than this within one lift is a tracking error. */
const MAX_SCALE_VARIATION = 0.25

/** Starting a run takes more evidence than continuing one. `acceleration` is in g, `footMotion` in torso lengths. */
const START_MINIMUM = { acceleration: 0.25, footMotion: 0.013 }
const CONTINUE_MINIMUM = { acceleration: 0.2, footMotion: 0.01 }

export function areFeetVisible(lift: Lift): boolean {
  'worklet'
  return lift.footVisibility > MIN_FOOT_VISIBILITY
}

export function showsFlight(lift: Pick<Lift, 'acceleration'>): boolean {
  'worklet'
  return lift.acceleration >= FLIGHT_ACCELERATION
}

function isWalkingStep(lift: Lift): boolean {
  'worklet'
  return !showsFlight(lift) && (lift.lateralTravel > WALKING_LATERAL_TRAVEL || lift.depthTravel > WALKING_DEPTH_TRAVEL)
}

/** A lift in flight may outlast the window, because the crouch before a high jump is part of its rise. */
function meetsPrimaryRule(lift: Lift): boolean {
  'worklet'
  const areToesClear = lift.toeLift > MIN_TOE_TO_TRUNK_RATIO * lift.trunkRise
  return lift.hipLift >= MIN_HIP_LIFT && (showsFlight(lift) || (areToesClear && lift.durationMs <= MAX_LIFT_DURATION_MS))
}

/** Whether `lift` may be a jump. The run that it belongs to decides whether it counts. */
export function isHop(lift: Lift, isInRun: boolean): boolean {
  'worklet'
  if (isWalkingStep(lift) || (!isInRun && lift.scaleVariation > MAX_SCALE_VARIATION))
    return false
  if (!areFeetVisible(lift))
    return showsFlight(lift)
  const minimum = isInRun ? CONTINUE_MINIMUM : START_MINIMUM
  const isFootPlanted = lift.footMotion < minimum.footMotion
  return !isFootPlanted && (lift.acceleration >= minimum.acceleration || meetsPrimaryRule(lift))
}

/** Whether a hop counts at once, outside a run. With `acceptsLowHop`, a lift under 3% does so when both feet leave the ground. */
export function isSingleJump(lift: Lift, acceptsLowHop: boolean): boolean {
  'worklet'
  if (!lift.areBothFeetAlwaysVisible || lift.durationMs < MIN_LIFT_DURATION_MS)
    return false
  return meetsPrimaryRule(lift) || (acceptsLowHop && showsFlight(lift) && lift.toeLift >= MIN_GAME_TOE_LIFT)
}
