import { createOffsetEstimator } from '@/services/clock/offset-estimator'

import type { CameraSample } from './pose-camera'
import type { Clock } from '@/services/clock/clock'

/** Returns a function that moves a sample from the sensor's clock to `clock`; call it on arrival. */
export function createSampleTimeConverter(clock: Clock): (sensorSample: CameraSample) => CameraSample {
  const estimateOffsetMs = createOffsetEstimator(clock)
  let previousTimestampMs = -Infinity
  return (sensorSample) => {
    const offsetMs = estimateOffsetMs(sensorSample.timestampMs)
    const timestampMs = Math.max(sensorSample.timestampMs + offsetMs, previousTimestampMs)
    previousTimestampMs = timestampMs
    return {
      timestampMs,
      players: sensorSample.players.map(({ pose, jumps }) => ({
        pose: { ...pose, timestampMs },
        jumps: jumps.map(jump => ({ ...jump, t: jump.t + offsetMs })),
      })),
    }
  }
}
