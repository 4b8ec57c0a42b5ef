import type { CameraSample } from './pose-camera'
import type { Clock } from '@/services/clock/clock'

/** A larger delay means that one of the two clocks stopped while the device slept. */
const MAX_DELIVERY_DELAY_MS = 2000

/**
 * Returns a function that moves a sample from the sensor's clock to `clock`; call it on arrival.
 * The offset is the smallest delay seen, so a late delivery does not distort the time between jumps.
 */
export function createSampleTimeConverter(clock: Clock): (sensorSample: CameraSample) => CameraSample {
  let offsetMs = Infinity
  let previousTimestampMs = -Infinity
  return (sensorSample) => {
    const observedOffsetMs = clock.getMonotonicMs() - sensorSample.timestampMs
    if (observedOffsetMs < offsetMs || observedOffsetMs > offsetMs + MAX_DELIVERY_DELAY_MS)
      offsetMs = observedOffsetMs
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
