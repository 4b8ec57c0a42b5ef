import type { Lift } from './lift-measurement'

// The primary rule: a hip lift of 3% of the frame height that lands within 150-900 ms.
const MIN_HIP_LIFT = 0.03
const MIN_LIFT_DURATION_MS = 150
const MAX_LIFT_DURATION_MS = 900

// Accelerations are in g and lengths in torso lengths.

interface HopThresholds {
  minAcceleration: number
  minFootMotion: number
  /** A jump that rises further than this is in flight around its apex. */
  deepRise: number
}

/** Starting a run takes more evidence than continuing one. */
const START_THRESHOLDS: HopThresholds = { minAcceleration: 0.25, minFootMotion: 0.013, deepRise: 0.2 }
const CONTINUE_THRESHOLDS: HopThresholds = { minAcceleration: 0.2, minFootMotion: 0.01, deepRise: 0.35 }
const MIN_MARGINAL_ACCELERATION = 0.1
/** Walking stays below this. */
const FLIGHT_ACCELERATION = 0.5
/** The toes are clear of the ground when they rise by this fraction of the trunk's rise. */
const MIN_TOE_TO_TRUNK_RATIO = 0.5
const MIN_GAME_TOE_LIFT = 0.04
const MIN_FOOT_VISIBILITY = 0.5
/** 0.8 m/s, a slow walk. Footwork drifts sideways more slowly. */
const WALKING_LATERAL_TRAVEL = 1
const WALKING_DEPTH_TRAVEL = 0.12
/** Recorded deep jumps measure up to 330 ms, and the quickest lunges 390 ms. */
const MAX_HANG_TIME_MS = 350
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

/** The model's feet drift with a squat, lunge or kick, so `footMotion` does not show that they are planted. */
function isStandingUp(lift: Lift, deepRise: number): boolean {
  'worklet'
  const isBallistic = showsFlight(lift) && lift.hangTimeMs <= MAX_HANG_TIME_MS
  return lift.trunkRise > deepRise && !isBallistic && !areToesClear(lift)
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

function getThresholds(isInRun: boolean): HopThresholds {
  'worklet'
  return isInRun ? CONTINUE_THRESHOLDS : START_THRESHOLDS
}

function leavesGround(lift: Lift, isInRun: boolean): boolean {
  'worklet'
  const { minAcceleration, minFootMotion } = getThresholds(isInRun)
  if (!areFeetVisible(lift))
    return isInRun ? lift.acceleration >= minAcceleration : showsFlight(lift)
  const isFootPlanted = lift.footMotion < minFootMotion
  return !isFootPlanted && (lift.acceleration >= minAcceleration || meetsPrimaryRule(lift))
}

/** Whether `lift` may be a jump. The run that it belongs to decides whether it counts. */
export function isHop(lift: Lift, isInRun: boolean): boolean {
  'worklet'
  return leavesGround(lift, isInRun)
    && !isWalkingStep(lift)
    && !isStandingUp(lift, getThresholds(isInRun).deepRise)
    && (isInRun || !isTrackingError(lift))
}

/** Whether a lift that fails `isHop` within a run may still be a jump, if it falls on the beat between two others. */
export function isMarginalHop(lift: Lift): boolean {
  'worklet'
  return lift.acceleration >= MIN_MARGINAL_ACCELERATION && lift.footMotion >= CONTINUE_THRESHOLDS.minFootMotion && !isWalkingStep(lift)
}

/** Whether a hop counts at once, outside a run. With `acceptsLowHop`, a lift under 3% does so when both feet leave the ground. */
export function isSingleJump(lift: Lift, acceptsLowHop: boolean): boolean {
  'worklet'
  const isClearLowHop = showsFlight(lift) && lift.toeLift >= MIN_GAME_TOE_LIFT
  return lift.isFullyVisible && (meetsPrimaryRule(lift) || (acceptsLowHop && isClearLowHop))
}
