import { projectPose } from '@/components/camera/skeleton-geometry'
import { LANDMARK_INDEX } from '@/counting/pose-frame'
import { createSyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'
import { createCameraFixture } from '@test/fake-camera-fixture'
import { copyToWorkletRuntime, findNonWorkletCaptures } from '@test/worklet-runtime'

import { createFrameCallback, MAX_ERROR_COUNT } from './frame-callback'

jest.mock('react-native-worklets', () => ({ scheduleOnRN: (callback, value) => callback(value) }))

const LANDSCAPE = 16 / 9

function throwError() {
  throw new Error('native failure')
}

function createJumpingFixture(options = {}) {
  const jumper = createSyntheticJumper()
  jumper.jump(10)
  return createCameraFixture({ people: [jumper], ...options })
}

describe('frame callback', () => {
  it.each([
    ['seconds', 'ios'],
    ['nanoseconds', 'android'],
  ])('converts timestamps in %s on %s to milliseconds', (_, platform) => {
    const fixture = createJumpingFixture({ platform })

    fixture.captureFrames(31)

    expect(fixture.samples[30].timestampMs).toBeCloseTo(1000)
  })

  it.each(['ios', 'android'])('counts jumps on %s', (platform) => {
    const fixture = createJumpingFixture({ platform })

    fixture.captureFor(6000)

    expect(fixture.getJumpCount()).toBe(10)
  })

  it.each([1, 2])('runs the model once per frame for each of %i players', (playerCount) => {
    const fixture = createJumpingFixture({ playerCount })

    fixture.captureFrames(60)

    expect(fixture.engine.getRunCount()).toBe(60 * playerCount)
  })

  it('disposes every frame', () => {
    const fixture = createJumpingFixture()

    fixture.captureFrames(10)

    expect(fixture.frames.filter(frame => !frame.isDisposed)).toEqual([])
  })

  it('disposes the frame when the model throws', () => {
    const fixture = createJumpingFixture()
    jest.spyOn(fixture.engine.model, 'runSync').mockImplementation(throwError)

    fixture.captureFrames(1)

    expect(fixture.frames[0].isDisposed).toBe(true)
  })

  it('disposes the resized frame when reading its pixels throws', () => {
    const fixture = createJumpingFixture()
    const dispose = jest.fn()
    for (const resizer of Object.values(fixture.engine.resizers))
      jest.spyOn(resizer, 'resize').mockReturnValue({ getPixelBuffer: throwError, dispose })

    fixture.captureFrames(1)

    expect(dispose).toHaveBeenCalledTimes(1)
  })

  it('continues without an error after one failed frame', () => {
    const fixture = createJumpingFixture()
    jest.spyOn(fixture.engine.model, 'runSync').mockImplementationOnce(throwError)

    fixture.captureFrames(10)

    expect([fixture.samples.length, fixture.errorMessages]).toEqual([9, []])
  })

  it('reports a persistent error once', () => {
    const fixture = createJumpingFixture()
    jest.spyOn(fixture.engine.model, 'runSync').mockImplementation(throwError)

    fixture.captureFrames(MAX_ERROR_COUNT * 3)

    expect(fixture.errorMessages).toEqual(['Error: native failure'])
  })
})

describe('a mirrored front camera whose sensor is rotated 90 degrees', () => {
  const sensor = { isMirrored: true, isSensorRotated: true }

  it('fault 5: gives the same count', () => {
    const fixture = createJumpingFixture(sensor)

    fixture.captureFor(6000)

    expect(fixture.getJumpCount()).toBe(10)
  })

  it('fault 5: draws the overlay on the mirrored body', () => {
    const person = createSyntheticJumper({ centreX: 0.3, jitter: 0 })
    const fixture = createCameraFixture({ people: [person], ...sensor })
    fixture.captureFor(1000)

    const { points } = projectPose(fixture.getPose(), { width: 390, height: 800 })

    // The 9:16 frame covers the view at 450×800, with 30 points cut from each side.
    const expectedNose = person.sampleFrame(1000).landmarks[LANDMARK_INDEX.nose]
    expect(points[LANDMARK_INDEX.nose].x).toBeCloseTo((1 - expectedNose.x) * 450 - 30, 0)
    expect(points[LANDMARK_INDEX.nose].y).toBeCloseTo(expectedNose.y * 800, 0)
  })

  it('fault 5: credits the Versus side on which the preview shows the player', () => {
    const [sensorLeft, sensorRight] = [0.25, 0.75].map(centreX => createSyntheticJumper({ aspectRatio: LANDSCAPE, centreX }))
    const fixture = createCameraFixture({ people: [sensorLeft, sensorRight], playerCount: 2, ...sensor })

    sensorLeft.jump(6)
    fixture.captureFor(4000)

    expect([fixture.getJumpCount(0), fixture.getJumpCount(1)]).toEqual([0, 6])
  })
})

describe('worklet compilation', () => {
  const HOST_CAPTURES = ['engine', 'scheduleOnRN', 'onSensorSample', 'onError']

  it('compiles every function that the callback reaches as a worklet', () => {
    const onFrame = createFrameCallback({ engine: {}, platform: 'ios', playerCount: 1, detectorMode: 'workout' })

    expect(findNonWorkletCaptures(onFrame, HOST_CAPTURES)).toEqual([])
  })

  it('detects a missing directive two calls deep', () => {
    const getConstant = () => 1
    function callLeaf() {
      'worklet'
      return getConstant()
    }
    function callBranch() {
      'worklet'
      return callLeaf()
    }

    expect(findNonWorkletCaptures(callBranch, [])).toEqual(['callLeaf.getConstant'])
  })

  it('counts jumps in a separate runtime, from the compiled code and copies of its captures', () => {
    const fixture = createJumpingFixture({ wrapCallback: onFrame => copyToWorkletRuntime(onFrame, HOST_CAPTURES) })

    fixture.captureFor(6000)

    expect([fixture.getJumpCount(), fixture.errorMessages]).toEqual([10, []])
  })
})
