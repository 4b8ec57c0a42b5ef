import fc from 'fast-check'

import { FRAMING_PRESETS } from '@dev/synthetic-jumper/projection'
import { createSyntheticJumper } from '@dev/synthetic-jumper/synthetic-jumper'
import { createBystander } from '@test/bystander'
import { createCameraFixture } from '@test/fake-camera-fixture'

import { LANDMARK_INDEX } from './pose-frame'
import { createPosePipeline, planCrops, stepPosePipeline } from './pose-pipeline'

jest.mock('react-native-worklets', () => ({ scheduleOnRN: (callback, value) => callback(value) }))

const PORTRAIT = 9 / 16
const LANDSCAPE = 16 / 9

function getNoseX(pose) {
  return pose.landmarks[LANDMARK_INDEX.nose].x
}

function transformPoses(person, transformPose) {
  return { sampleFrame: timestampMs => transformPose(person.sampleFrame(timestampMs)) }
}

describe('acquisition', () => {
  it.each([
    ['portrait', PORTRAIT],
    ['landscape', LANDSCAPE],
  ])('finds a person of 45%% of the frame height anywhere in a %s frame within 2 s', (_, aspectRatio) => {
    fc.assert(fc.property(fc.integer({ min: 12, max: 88 }), fc.integer({ min: 55, max: 98 }), (xPercent, floorPercent) => {
      const person = createSyntheticJumper({ aspectRatio, bodyHeight: 0.45, centreX: xPercent / 100, floorY: floorPercent / 100 })
      const fixture = createCameraFixture({ people: [person] })

      fixture.captureFor(2000)

      expect(getNoseX(fixture.getPose())).toBeCloseTo(xPercent / 100, 1)
    }), { seed: 1, numRuns: 25 })
  })

  it('reports no person before five confident frames', () => {
    const fixture = createCameraFixture({ people: [createSyntheticJumper()] })

    fixture.captureFrames(5)

    expect(fixture.samples.map(sample => sample.players[0].pose.landmarks !== null)).toEqual([false, false, false, false, true])
  })

  it('counts a jump that takes off during acquisition', () => {
    const jumper = createSyntheticJumper()
    jumper.jump(10)
    const fixture = createCameraFixture({ people: [{ sampleFrame: timestampMs => jumper.sampleFrame(timestampMs + 300) }] })
    jumper.sampleFrame(0)

    fixture.captureFor(6000)

    expect(fixture.getJumpCount()).toBe(10)
  })

  it('rejects a body whose presence stays under the gate', () => {
    const fixture = createCameraFixture({ people: [transformPoses(createSyntheticJumper(), pose => ({ ...pose, presence: 0.7 }))] })

    fixture.captureFor(3000)

    expect(fixture.samples.filter(sample => sample.players[0].pose.landmarks !== null)).toEqual([])
  })

  it('rejects a horizontal body', () => {
    const rotatePose = pose => ({ ...pose, landmarks: pose.landmarks.map(({ x, y, visibility }) => ({ x: y, y: x, visibility })) })
    const fixture = createCameraFixture({ people: [transformPoses(createSyntheticJumper({ aspectRatio: 1 }), rotatePose)] })

    fixture.captureFor(3000)

    expect(fixture.samples.filter(sample => sample.players[0].pose.landmarks !== null)).toEqual([])
  })
})

describe('an onlooker at the side', () => {
  function createScene() {
    const sidePerson = createSyntheticJumper({ aspectRatio: LANDSCAPE, centreX: 0.2 })
    const centerPerson = createSyntheticJumper({ aspectRatio: LANDSCAPE })
    centerPerson.setInView(false)
    const fixture = createCameraFixture({ people: [centerPerson, sidePerson] })
    fixture.captureFor(2000)
    return { sidePerson, centerPerson, fixture }
  }

  it('is dropped for a player who steps into the centre', () => {
    const { centerPerson, fixture } = createScene()

    centerPerson.setInView(true)
    fixture.captureFor(3000)

    expect(getNoseX(fixture.getPose())).toBeCloseTo(0.5, 1)
  })

  it('is kept as the player once they have jumped', () => {
    const { sidePerson, centerPerson, fixture } = createScene()
    sidePerson.jump(4)
    fixture.captureFor(3000)

    centerPerson.setInView(true)
    fixture.captureFor(3000)

    expect(getNoseX(fixture.getPose())).toBeCloseTo(0.2, 1)
  })
})

describe('tracking', () => {
  it('keeps the crop still while the person jumps', () => {
    const jumper = createSyntheticJumper()
    const fixture = createCameraFixture({ people: [jumper] })
    fixture.captureFor(1000)
    const runSync = jest.spyOn(fixture.engine.model, 'runSync')
    const centerPixels = new Set()
    jumper.jump(6)

    for (let index = 0; index < 100; index++) {
      fixture.captureFrames(1)
      centerPixels.add(new Float32Array(runSync.mock.lastCall[0][0]).subarray(98_688, 98_690).join())
    }

    expect(centerPixels.size).toBe(1)
  })

  it('follows a person who walks away from the camera', () => {
    const person = createSyntheticJumper({ bodyHeight: 0.9, floorY: 0.98 })
    const fixture = createCameraFixture({ people: [person] })
    fixture.captureFor(1000)

    for (let step = 1; step <= 90; step++) {
      person.setFraming({ bodyHeight: 0.9 - step * 0.006, floorY: 0.98 - step * 0.003 })
      fixture.captureFrames(1)
    }

    expect(fixture.samples.slice(30).filter(sample => sample.players[0].pose.landmarks === null)).toEqual([])
  })

  it('counts with the feet out of frame', () => {
    const jumper = createSyntheticJumper(FRAMING_PRESETS.feetHidden)
    const fixture = createCameraFixture({ people: [jumper] })
    fixture.captureFor(1000)

    jumper.jump(20)
    fixture.captureFor(11_000)

    expect(fixture.getJumpCount()).toBe(20)
  })

  it('reports no person once they have left', () => {
    const jumper = createSyntheticJumper()
    const fixture = createCameraFixture({ people: [jumper] })
    fixture.captureFor(1000)

    jumper.setInView(false)
    fixture.captureFrames(1)

    expect(fixture.getPose().landmarks).toBeNull()
  })

  it('counts again after the person returns to another part of the frame', () => {
    const jumper = createSyntheticJumper({ aspectRatio: LANDSCAPE, centreX: 0.25 })
    const fixture = createCameraFixture({ people: [jumper] })
    jumper.jump(5)
    fixture.captureFor(3500)
    jumper.setInView(false)
    fixture.captureFor(5000)

    jumper.setFraming({ centreX: 0.75 })
    jumper.setInView(true)
    fixture.captureFor(2000)
    jumper.jump(5)
    fixture.captureFor(3500)

    expect(fixture.getJumpCount()).toBe(10)
  })

  it('keeps counting when a knock to the phone shifts the picture', () => {
    const person = createSyntheticJumper({ aspectRatio: LANDSCAPE })
    const fixture = createCameraFixture({ people: [person] })
    fixture.captureFor(1000)

    person.setFraming({ centreX: 0.57 })
    person.jump(6)
    fixture.captureFor(4000)

    expect(fixture.getJumpCount()).toBe(6)
  })

  it('restarts tracking when the phone is rotated', () => {
    const jumper = createSyntheticJumper({ aspectRatio: PORTRAIT, centreX: 0.4 })
    const fixture = createCameraFixture({ people: [jumper] })
    fixture.captureFor(1000)

    jumper.setFraming({ aspectRatio: LANDSCAPE })
    fixture.captureFor(1000)

    expect(fixture.getPose().aspectRatio).toBeCloseTo(LANDSCAPE)
    expect(getNoseX(fixture.getPose())).toBeCloseTo(0.4, 1)
  })

  it('returns to the jumper after a bystander has carried the crop away', () => {
    const jumper = createSyntheticJumper({ aspectRatio: LANDSCAPE })
    const fixture = createCameraFixture({ people: [createBystander(2000, 4000), jumper] })
    fixture.captureFor(3800)
    jumper.setInView(false)
    fixture.captureFor(1000)
    expect(getNoseX(fixture.getPose())).toBeGreaterThan(0.65)

    jumper.setInView(true)
    fixture.captureFor(300)

    expect(getNoseX(fixture.getPose())).toBeCloseTo(0.5, 1)
  })

  it('fault 4: keeps the count when a bystander crosses the frame for 1 s', () => {
    const jumper = createSyntheticJumper({ aspectRatio: LANDSCAPE })
    const fixture = createCameraFixture({ people: [createBystander(4000, 1000), jumper] })

    jumper.jump(20)
    fixture.captureFor(11_000)

    expect(fixture.getJumpCount()).toBe(20)
  })

  it('plans finite crops and counts nothing from arbitrary model output', () => {
    const outputArbitrary = fc.record({ presence: fc.float(), landmarkValues: fc.float32Array({ minLength: 195, maxLength: 195 }) })
    fc.assert(fc.property(fc.array(outputArbitrary, { maxLength: 30 }), (outputs) => {
      const pipeline = createPosePipeline({ playerCount: 1, detectorMode: 'workout' })
      outputs.forEach((output, index) => {
        const [{ left, top }] = planCrops(pipeline, PORTRAIT)
        expect(Number.isFinite(left + top)).toBe(true)
        expect(stepPosePipeline(pipeline, [output], index * 33)[0].jumps).toEqual([])
      })
    }), { seed: 1, numRuns: 50 })
  })
})

describe('two players', () => {
  function createPlayers() {
    return [0.27, 0.73].map((centreX, seed) => createSyntheticJumper({ aspectRatio: LANDSCAPE, centreX, seed }))
  }

  it('counts each half separately', () => {
    const [left, right] = createPlayers()
    const fixture = createCameraFixture({ people: [left, right], playerCount: 2 })

    left.jump(12)
    right.jump(7, 100)
    fixture.captureFor(7000)

    expect([fixture.getJumpCount(0), fixture.getJumpCount(1)]).toEqual([12, 7])
  })

  it('does not move a tracker to the remaining player', () => {
    const [left, right] = createPlayers()
    right.setFraming({ centreX: 0.55 })
    const fixture = createCameraFixture({ people: [left, right], playerCount: 2 })
    fixture.captureFor(1000)

    left.setInView(false)
    fixture.captureFor(3000)

    expect(fixture.samples.slice(30).filter(sample => sample.players[0].pose.landmarks !== null)).toEqual([])
  })

  it('fault 4: keeps both counts and sides when a bystander crosses the frame for 1 s', () => {
    const [left, right] = createPlayers()
    const fixture = createCameraFixture({ people: [createBystander(4000, 1000), left, right], playerCount: 2 })

    left.jump(20)
    right.jump(14, 100)
    fixture.captureFor(11_000)

    expect([fixture.getJumpCount(0), fixture.getJumpCount(1)]).toEqual([20, 14])
  })
})
