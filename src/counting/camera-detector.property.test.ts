import fc from 'fast-check'

import { MOVEMENTS } from '@dev/synthetic-jumper/movements'
import { createSyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'
import { createActivity, detectJumps, recordActivities } from '@test/detector-scenarios'
import { mapLandmarks, mirrorFrame } from '@test/pose-transforms'

import { createCameraDetector, stepCameraDetector } from './camera-detector'
import { LANDMARK_COUNT } from './pose-frame'

const PARAMETERS = { seed: 7, numRuns: 25 }

const modeArbitrary = fc.constantFrom('workout', 'game')
const activityArbitrary = fc.record({
  movement: fc.constantFrom(...Object.keys(MOVEMENTS)),
  repetitionCount: fc.integer({ min: 1, max: 6 }),
  pacePerMin: fc.integer({ min: 60, max: 240 }),
})
const recordingArbitrary = fc
  .tuple(fc.array(activityArbitrary, { minLength: 1, maxLength: 4 }), fc.record({ seed: fc.nat(), framesPerSec: fc.constantFrom(15, 30), jitter: fc.constantFrom(0.001, 0.01) }))
  .map(([activities, options]) => recordActivities(activities, options))

const jumpingFrames = recordActivities([createActivity('bounce', 6)])

describe('stepCameraDetector', () => {
  it('only appends: later frames never change the jumps already reported', () => {
    fc.assert(fc.property(recordingArbitrary, fc.nat(), modeArbitrary, (frames, cut, mode) => {
      const earlyJumps = detectJumps(frames.slice(0, cut % frames.length), mode)
      expect(detectJumps(frames, mode).slice(0, earlyJumps.length)).toEqual(earlyJumps)
    }), PARAMETERS)
  })

  it('reports jumps in time order, after their apex, with a confidence from 0 to 1', () => {
    fc.assert(fc.property(recordingArbitrary, modeArbitrary, (frames, mode) => detectJumps(frames, mode).every((jump, index, jumps) =>
      (index === 0 || jump.t > jumps[index - 1].t) && jump.latencyMs >= 0 && jump.confidence >= 0 && jump.confidence <= 1,
    )), PARAMETERS)
  })

  it('reports the same jumps for a mirror image', () => {
    fc.assert(fc.property(recordingArbitrary, modeArbitrary, (frames, mode) => {
      const getJumpTimes = poses => detectJumps(poses, mode).map(jump => jump.t)
      expect(getJumpTimes(frames.map(mirrorFrame))).toEqual(getJumpTimes(frames))
    }), PARAMETERS)
  })

  it('counts nothing while a hip coordinate is not finite', () => {
    for (const y of [Number.NaN, Infinity, -Infinity])
      expect(detectJumps(jumpingFrames.map(frame => mapLandmarks(frame, (landmark, index) => index === 7 ? { ...landmark, y } : landmark)))).toEqual([])
  })

  it('is unaffected by frames of NaN landmarks between valid ones', () => {
    fc.assert(fc.property(recordingArbitrary, (frames) => {
      const createInvalidFrame = frame => mapLandmarks({ ...frame, timestampMs: frame.timestampMs + 10 }, () => ({ x: Number.NaN, y: Number.NaN, visibility: 1 }))
      expect(detectJumps(frames.flatMap(frame => [frame, createInvalidFrame(frame)]))).toEqual(detectJumps(frames))
    }), PARAMETERS)
  })

  it('ignores a frame that repeats a timestamp or goes back in time', () => {
    fc.assert(fc.property(recordingArbitrary, fc.nat(2000), (frames, offsetMs) => {
      const createStaleFrame = (frame, index) => ({ ...jumpingFrames[index % jumpingFrames.length], timestampMs: frame.timestampMs - offsetMs })
      const validFrames = frames.filter(frame => frame.landmarks[7].y < 0.9 && frame.landmarks[8].y < 0.9)
      expect(detectJumps(validFrames.flatMap((frame, index) => [frame, createStaleFrame(frame, index)]))).toEqual(detectJumps(validFrames))
    }), PARAMETERS)
  })

  it('counts nothing when long gaps separate the frames', () => {
    fc.assert(fc.property(fc.integer({ min: 200, max: 10_000_000 }), (gapMs) => {
      expect(detectJumps(jumpingFrames.map((frame, index) => ({ ...frame, timestampMs: index * gapMs })))).toEqual([])
    }), PARAMETERS)
  })

  it('adds no jump for a long gap between two runs', () => {
    fc.assert(fc.property(fc.integer({ min: 700, max: 10_000_000 }), (gapMs) => {
      const lastMs = jumpingFrames[jumpingFrames.length - 1].timestampMs
      const laterFrames = jumpingFrames.map(frame => ({ ...frame, timestampMs: frame.timestampMs + lastMs + gapMs }))
      expect(detectJumps([...jumpingFrames, ...laterFrames])).toHaveLength(12)
    }), PARAMETERS)
  })

  it('reports only finite values for arbitrary input', () => {
    const coordinate = fc.oneof({ arbitrary: fc.nat(100).map(value => value / 100), weight: 200 }, { arbitrary: fc.double(), weight: 1 })
    const landmarks = fc.array(fc.record({ x: coordinate, y: coordinate, visibility: coordinate }), { minLength: LANDMARK_COUNT - 1, maxLength: LANDMARK_COUNT })
    fc.assert(fc.property(fc.array(landmarks, { minLength: 60, maxLength: 90 }), (poses) => {
      const frames = poses.map((pose, index) => ({ timestampMs: index * 33, aspectRatio: 1, presence: 1, landmarks: pose }))
      return detectJumps(frames, 'game').every(jump => Number.isFinite(jump.t) && Number.isFinite(jump.confidence))
    }), PARAMETERS)
  })

  it.each(['bounce', 'alternateFoot', 'kneeBounce', 'stand'])('keeps its state under 30 kB through five minutes of %s', (movement) => {
    const jumper = createSyntheticJumper({ jitter: 0.003 })
    const detector = createCameraDetector('workout')
    jumper.perform(createActivity(movement, Infinity))
    for (let timestampMs = 0; timestampMs < 300_000; timestampMs += 33)
      stepCameraDetector(detector, jumper.sampleFrame(timestampMs))
    expect(JSON.stringify(detector).length).toBeLessThan(30_000)
  })
})
