import { computeModulo, FULL_TURN } from '@/games/math'

/**
 * The offset lies in a window one beat long that starts this many beats before the beat.
 * Most players land on the beat, which puts the apex up to half a beat before it.
 */
const EARLIEST_OFFSET_BEATS = -0.65

function wrapFrom(value: number, minimum: number, period: number): number {
  return minimum + computeModulo(value - minimum, period)
}

/**
 * The time from a beat to the player's apex, from apex times in a track whose beat 0 is at 0 ms.
 * It absorbs the player's style and the latency of the speaker and the camera.
 */
export function estimateBeatOffsetMs(jumpTimesMs: readonly number[], beatDurationMs: number): number {
  const radiansPerMs = FULL_TURN / beatDurationMs
  const sineSum = jumpTimesMs.reduce((sum, timeMs) => sum + Math.sin(timeMs * radiansPerMs), 0)
  const cosineSum = jumpTimesMs.reduce((sum, timeMs) => sum + Math.cos(timeMs * radiansPerMs), 0)
  const circularMeanMs = Math.atan2(sineSum, cosineSum) / radiansPerMs

  // The median residual removes the pull of a stumble on the mean.
  const residualsMs = jumpTimesMs
    .map(timeMs => wrapFrom(timeMs - circularMeanMs, -beatDurationMs / 2, beatDurationMs))
    .sort((first, second) => first - second)
  const medianResidualMs = residualsMs[Math.floor(residualsMs.length / 2)]
  return wrapFrom(circularMeanMs + medianResidualMs, EARLIEST_OFFSET_BEATS * beatDurationMs, beatDurationMs)
}
