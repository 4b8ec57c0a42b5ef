import fc from 'fast-check'

import { createManualClock } from '@test/manual-clock'

import { createSampleTimeConverter } from './sample-time'

const SENSOR_START_MS = 5_000_000

function createConverter() {
  const clock = createManualClock(0)
  const convertSampleTime = createSampleTimeConverter(clock)
  return function deliverSample(sensorMs, arrivalMs, jumpTimesMs = []) {
    clock.advanceBy(arrivalMs - clock.getMonotonicMs())
    const timestampMs = SENSOR_START_MS + sensorMs
    const jumps = jumpTimesMs.map(t => ({ t: SENSOR_START_MS + t, confidence: 1 }))
    return convertSampleTime({ timestampMs, players: [{ pose: { timestampMs }, jumps }] })
  }
}

describe('createSampleTimeConverter', () => {
  it('moves the sample, the pose and the jumps to the clock', () => {
    const sample = createConverter()(500, 1000, [300])

    expect(sample).toEqual({ timestampMs: 1000, players: [{ pose: { timestampMs: 1000 }, jumps: [{ t: 800, confidence: 1 }] }] })
  })

  it('keeps the sensor interval when a sample is delivered late', () => {
    const deliverSample = createConverter()
    deliverSample(0, 1000)

    expect(deliverSample(33, 1400).timestampMs).toBe(1033)
  })

  it('realigns after the sensor clock stopped during sleep', () => {
    const deliverSample = createConverter()
    deliverSample(0, 1000)

    expect(deliverSample(33, 61_000).timestampMs).toBe(61_000)
  })

  it('gives times that never decrease and are never in the future', () => {
    fc.assert(fc.property(fc.array(fc.tuple(fc.nat(5000), fc.nat(5000))), (intervals) => {
      const deliverSample = createConverter()
      let [sensorMs, arrivalMs, previousMs] = [0, 0, 0]
      for (const [sensorIntervalMs, arrivalIntervalMs] of intervals) {
        const { timestampMs } = deliverSample(sensorMs += sensorIntervalMs, arrivalMs += arrivalIntervalMs)
        expect(timestampMs).toBeGreaterThanOrEqual(previousMs)
        expect(timestampMs).toBeLessThanOrEqual(arrivalMs)
        previousMs = timestampMs
      }
    }), { seed: 1 })
  })
})
