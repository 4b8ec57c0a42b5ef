import { getMaximum, getMinimum, getStandardDeviation, interpolateValue, selectSamples } from './sample-series'

import type { Rise } from './apex-finder'
import type { BodySample } from './body-sample'

/** One rise and fall of the trunk. Lengths are in torso lengths unless stated. */
export interface Lift {
  /** Time of the apex. */
  timestampMs: number
  trunkRise: number
  /** Rise of the hip midpoint, as a fraction of the frame height. */
  hipLift: number
  /** From the start of the rise to the end of the fall. */
  durationMs: number
  /** Time spent within `SUMMIT_DEPTH` of the apex. Flight gives 200 ms. */
  hangTimeMs: number
  /** Downward acceleration of the trunk around the apex, in g. Flight gives 1. */
  acceleration: number
  /** Standard deviation of the height of the foot that moves less. */
  footMotion: number
  /** Height of the lower toe at the apex, above its lowest heights before and after. */
  toeLift: number
  /** Fraction of the frames that show at least one foot. */
  footVisibility: number
  /** Whether tracking began before the take-off, and showed both feet in every frame since. */
  isFullyVisible: boolean
  /** Range of the torso length, as a fraction of it. */
  scaleVariation: number
  /** Distance covered across the frame during `TRAVEL_WINDOW_MS`. */
  lateralTravel: number
  /** Relative change of the body's size during `TRAVEL_WINDOW_MS`. */
  depthTravel: number
}

/** A lift is measured this long after its apex: about half the period of the fastest jumping. */
export const APEX_HALF_WINDOW_MS = 133

const TRAVEL_WINDOW_MS = 600
const MAX_RISE_MS = 500
/** The first frames of a track are still converging on the body. */
const MIN_TRACK_AGE_MS = 250
/** The hips and the feet peak within this time of the trunk. */
const APEX_TOLERANCE_MS = 70
/** A lift starts and ends at this fraction of its height, so that jitter on the ground does not lengthen it. */
const GROUND_FRACTION = 0.05
/** In torso lengths. */
const SUMMIT_DEPTH = 0.1
/** 9.81 m/s² for a torso of 0.5 m. */
const GRAVITY_TORSOS_PER_SEC2 = 19.6

/** The second difference, which is unaffected by a steady drift of the camera or of the person. */
function measureAcceleration(history: BodySample[], apex: BodySample): number {
  'worklet'
  const before = interpolateValue(history, 'trunkHeight', apex.timestampMs - APEX_HALF_WINDOW_MS)
  const after = interpolateValue(history, 'trunkHeight', apex.timestampMs + APEX_HALF_WINDOW_MS)
  return (2 * apex.trunkHeight - before - after) / apex.bodyScale / (APEX_HALF_WINDOW_MS / 1000) ** 2 / GRAVITY_TORSOS_PER_SEC2
}

/** `samples` lead away from the apex, which is the first. Returns the time from the apex to `height`, or to the last sample. */
function getTimeToHeight(samples: BodySample[], height: number): number {
  'worklet'
  const apexMs = samples[0].timestampMs
  const index = samples.findIndex(sample => sample.trunkHeight < height)
  if (index < 1)
    return Math.abs(samples[samples.length - 1].timestampMs - apexMs)
  const above = samples[index - 1]
  const below = samples[index]
  const fraction = (above.trunkHeight - height) / (above.trunkHeight - below.trunkHeight)
  return Math.abs(above.timestampMs + fraction * (below.timestampMs - above.timestampMs) - apexMs)
}

/** The part of the fall that is still to come is taken to last as long as the same part of the rise. */
function estimateDurationMs(ascent: BodySample[], descent: BodySample[]): number {
  'worklet'
  const reversedAscent = [...ascent].reverse()
  const troughHeight = getMinimum(ascent, 'trunkHeight')
  const groundHeight = troughHeight + GROUND_FRACTION * (descent[0].trunkHeight - troughHeight)
  const reachedHeight = Math.max(groundHeight, getMinimum(descent, 'trunkHeight'))
  const riseMs = getTimeToHeight(reversedAscent, groundHeight)
  const remainingFallMs = riseMs - getTimeToHeight(reversedAscent, reachedHeight)
  return riseMs + getTimeToHeight(descent, reachedHeight) + remainingFallMs
}

function measureHangTimeMs(ascent: BodySample[], descent: BodySample[]): number {
  'worklet'
  const height = descent[0].trunkHeight - SUMMIT_DEPTH * descent[0].bodyScale
  return getTimeToHeight([...ascent].reverse(), height) + getTimeToHeight(descent, height)
}

/** `history` must hold `apex`. */
export function measureLift(history: BodySample[], { trough, apex }: Rise): Lift {
  'worklet'
  const { timestampMs, bodyScale } = apex
  const startMs = Math.max(timestampMs - MAX_RISE_MS, Math.min(trough.timestampMs, timestampMs - APEX_HALF_WINDOW_MS))
  const samples = selectSamples(history, startMs, Infinity)
  const ascent = selectSamples(samples, startMs, timestampMs)
  const descent = selectSamples(samples, timestampMs, Infinity)
  const summit = selectSamples(samples, timestampMs - APEX_TOLERANCE_MS, timestampMs + APEX_TOLERANCE_MS)
  const groundToeHeight = (getMinimum(ascent, 'toeHeight') + getMinimum(descent, 'toeHeight')) / 2
  return {
    timestampMs,
    trunkRise: (apex.trunkHeight - getMinimum(ascent, 'trunkHeight')) / bodyScale,
    hipLift: getMaximum(summit, 'hipHeight') - getMinimum(ascent, 'hipHeight'),
    durationMs: estimateDurationMs(ascent, descent),
    hangTimeMs: measureHangTimeMs(ascent, descent),
    acceleration: measureAcceleration(history, apex),
    footMotion: Math.min(getStandardDeviation(samples, 'leftFootHeight'), getStandardDeviation(samples, 'rightFootHeight')) / bodyScale,
    toeLift: (getMaximum(summit, 'toeHeight') - groundToeHeight) / bodyScale,
    footVisibility: samples.filter(sample => sample.visibleFootCount > 0).length / samples.length,
    isFullyVisible: timestampMs - history[0].timestampMs >= MIN_TRACK_AGE_MS && getMinimum(samples, 'visibleFootCount') === 2,
    scaleVariation: (getMaximum(samples, 'torsoLength') - getMinimum(samples, 'torsoLength')) / bodyScale,
    lateralTravel: Math.abs(apex.hipX - interpolateValue(history, 'hipX', timestampMs - TRAVEL_WINDOW_MS)) / bodyScale,
    depthTravel: Math.abs(Math.log(bodyScale / interpolateValue(history, 'bodyScale', timestampMs - TRAVEL_WINDOW_MS))),
  }
}
