import fc from 'fast-check'

import { computeJumpAccelerationG, createMotionSample } from '@dev/stand-ins/wearables/synthetic-motion'

import { createMotionDetector, MIN_PEAK_INTERVAL_MS, stepMotionDetector } from './motion-detector'

const SAMPLE_RATES_HZ = [25, 50, 100]

/** `getPose(timeMs)` for `durationMs`, then half a second at rest. */
function sampleSignal(getPose, durationMs, rateHz = 50) {
  const timesMs = Array.from({ length: Math.ceil((durationMs + 500) * rateHz / 1000) }, (_, index) => index * 1000 / rateHz)
  return timesMs.map(timeMs => createMotionSample(timeMs, timeMs < durationMs ? getPose(timeMs) : { verticalG: 1 }))
}

function sampleJumps(jumpCount, { pacePerMin = 120, rateHz = 50, peakG = undefined, ...pose } = {}) {
  const periodMs = 60_000 / pacePerMin
  return sampleSignal(timeMs => ({ ...pose, verticalG: computeJumpAccelerationG(timeMs, periodMs, peakG) }), jumpCount * periodMs, rateHz)
}

function detectJumpTimesMs(samples) {
  const detector = createMotionDetector()
  return samples.flatMap(sample => stepMotionDetector(detector, sample)?.t ?? [])
}

function sampleSpikes(spikeTimesMs, spikeG) {
  return sampleSignal(timeMs => ({ verticalG: spikeTimesMs.includes(timeMs) ? spikeG : 1 }), 1000, 100)
}

describe.each(SAMPLE_RATES_HZ)('at %i Hz', (rateHz) => {
  it.each([60, 120, 180, 240])('counts 100 jumps at %i a minute', (pacePerMin) => {
    expect(detectJumpTimesMs(sampleJumps(100, { pacePerMin, rateHz }))).toHaveLength(100)
  })

  it('counts a landing with two peaks once', () => {
    const computePeakG = (offsetMs, centreMs) => 2.8 * Math.exp(-(((offsetMs - centreMs) / 35) ** 2))
    const samples = sampleSignal(timeMs => ({ verticalG: computePeakG(timeMs % 520, 80) + computePeakG(timeMs % 520, 200) }), 40 * 520, rateHz)
    expect(detectJumpTimesMs(samples)).toHaveLength(40)
  })

  it('counts nothing during a brisk walk', () => {
    const samples = sampleSignal(timeMs => ({ verticalG: 1 + 0.55 * Math.sin(timeMs / 80), horizontalG: 0.4 * Math.sin(timeMs / 160) }), 60_000, rateHz)
    expect(detectJumpTimesMs(samples)).toEqual([])
  })

  it('counts nothing during hard head nods', () => {
    const getPose = timeMs => ({ verticalG: 1 + 0.4 * Math.sin(timeMs / 55), horizontalG: 1.7 * Math.sin(timeMs / 55), tiltDegrees: 35 * Math.sin(timeMs / 55) })
    expect(detectJumpTimesMs(sampleSignal(getPose, 20_000, rateHz))).toEqual([])
  })
})

describe('threshold and spacing', () => {
  it.each([[1.79, 0], [1.81, 1]])('counts a peak of %f g %i times', (spikeG, expectedCount) => {
    expect(detectJumpTimesMs(sampleSpikes([100], spikeG))).toHaveLength(expectedCount)
  })

  it.each([[170, 1], [180, 2]])('counts two peaks %i ms apart as %i', (gapMs, expectedCount) => {
    expect(detectJumpTimesMs(sampleSpikes([100, 100 + gapMs], 2.5))).toHaveLength(expectedCount)
  })

  it('times a jump at its highest sample', () => {
    expect(detectJumpTimesMs(sampleJumps(2, { rateHz: 100 }))).toEqual([130, 630])
  })

  it('ignores a downward jolt, which the magnitude would count', () => {
    expect(detectJumpTimesMs(sampleSpikes([100], -2.5))).toEqual([])
  })

  it.each([0, 45, 90, 180])('counts with the sensor tilted %i°', (tiltDegrees) => {
    expect(detectJumpTimesMs(sampleJumps(30, { tiltDegrees, horizontalG: 2 }))).toHaveLength(30)
  })
})

describe('gaps in the samples', () => {
  it('invents no jump for the time without samples', () => {
    expect(detectJumpTimesMs(sampleJumps(20).filter(({ timestampMs }) => timestampMs < 2000 || timestampMs >= 5000))).toHaveLength(14)
  })

  it('counts both peaks when a gap hides the flight between them', () => {
    expect(detectJumpTimesMs(sampleJumps(2).filter(({ timestampMs }) => timestampMs <= 140 || timestampMs >= 620))).toHaveLength(2)
  })
})

describe('properties', () => {
  it('counts every jump, whatever the pace, height, tilt and sample rate', () => {
    const optionsArbitrary = fc.record({
      pacePerMin: fc.integer({ min: 50, max: 240 }),
      rateHz: fc.constantFrom(...SAMPLE_RATES_HZ),
      peakG: fc.double({ min: 2.2, max: 6, noNaN: true }),
      tiltDegrees: fc.integer({ min: -180, max: 180 }),
    })
    fc.assert(fc.property(fc.integer({ min: 0, max: 30 }), optionsArbitrary, (jumpCount, options) => {
      expect(detectJumpTimesMs(sampleJumps(jumpCount, options))).toHaveLength(jumpCount)
    }), { seed: 1 })
  })

  it('reports jumps at least 180 ms apart for any signal', () => {
    const stepsArbitrary = fc.array(fc.tuple(fc.integer({ min: 0, max: 250 }), fc.double({ min: -4, max: 8, noNaN: true })), { maxLength: 200, size: 'max' })
    fc.assert(fc.property(stepsArbitrary, (steps) => {
      let timeMs = 0
      const timesMs = detectJumpTimesMs(steps.map(([stepMs, verticalG]) => createMotionSample(timeMs += stepMs, { verticalG })))
      expect(timesMs.slice(1).filter((jumpMs, index) => jumpMs - timesMs[index] < MIN_PEAK_INTERVAL_MS)).toEqual([])
    }), { seed: 1 })
  })
})
